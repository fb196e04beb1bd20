"""The `audit` commands."""

from datetime import date
from typing import IO

from repbook.audit.export import export_audit_events
from repbook.command_group import CommandGroup
from repbook.export_options import add_export_options

audit_group = CommandGroup("audit", "Read the audit trail.")


@audit_group.command("export")
@add_export_options
def export_events(output: IO[str], from_date: date | None, to_date: date | None) -> None:
    """Write audit events as CSV, oldest first, with times in UTC."""
    export_audit_events(output, from_date, to_date)
