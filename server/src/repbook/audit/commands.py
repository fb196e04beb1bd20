"""The `audit` commands."""

from datetime import datetime
from typing import IO

import click
from flask.cli import AppGroup

from repbook.audit.export import export_audit_events

audit_group = AppGroup("audit", help="Read the audit trail.")

ISO_DATE = click.DateTime(["%Y-%m-%d"])


@audit_group.command("export")
@click.option("--from", "start", type=ISO_DATE, help="The first day, Eastern. Default: no limit.")
@click.option("--to", "end", type=ISO_DATE, help="The last day, Eastern. Default: no limit.")
@click.option(
    "--output",
    type=click.File("w", encoding="utf-8"),
    default="-",
    help="The CSV file to write. Default: standard output.",
)
def export_events(start: datetime | None, end: datetime | None, output: IO[str]) -> None:
    """Write audit events as CSV, oldest first, with times in UTC."""
    if start and end and start > end:
        raise click.UsageError(f"--from {start.date()} is after --to {end.date()}.")
    export_audit_events(output, start and start.date(), end and end.date())
