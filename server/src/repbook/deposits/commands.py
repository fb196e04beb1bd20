"""The `deposits` commands."""

from datetime import date
from pathlib import Path
from typing import IO, get_args

import click
from pydantic import ValidationError

from repbook.back_office import service
from repbook.back_office.blotter import export_blotter
from repbook.back_office.schemas import BackOfficeQuery, DecisionStatus, DepositDecision
from repbook.clock import EASTERN, get_current_time
from repbook.command_group import CommandGroup
from repbook.deposits.models import DepositStatus
from repbook.deposits.queries import get_deposit_row
from repbook.deposits.status import change_status
from repbook.errors import ApiError
from repbook.export_options import add_export_options

CLI_ACTOR = "cli"
ROW_FORMAT = "{:<13}  {:<16}  {:<8}  {:>12}  {:<11}  {}"

deposits_group = CommandGroup("deposits", "Review, decide and export check deposits.")


@deposits_group.command("list")
@click.option("--status", type=click.Choice(map(str, DepositStatus)), help="Show only this status.")
@click.option(
    "--limit", type=click.IntRange(1, 200), default=50, show_default=True, help="Rows to show."
)
def list_deposits(status: str | None, limit: int) -> None:
    """List the firm's newest deposits with their review flags."""
    page = service.list_deposits(BackOfficeQuery(status=status, limit=limit), CLI_ACTOR)
    _echo_row("Reference", "Submitted (ET)", "Rep code", "Amount", "Status", "Flags")
    for deposit in page.items:
        _echo_row(
            deposit.reference,
            f"{deposit.created_at.astimezone(EASTERN):%Y-%m-%d %H:%M}",
            deposit.rep_code,
            f"{deposit.check_amount:,}",
            deposit.status,
            " ".join(deposit.flags),
        )
    if page.next_cursor:
        click.echo("Older deposits are not shown. `deposits export` writes them all.", err=True)


@deposits_group.command("set-status")
@click.argument("reference")
@click.argument("status", type=click.Choice(map(str, get_args(DecisionStatus))))
@click.option("--reason", help="Why the check is rejected. The advisor reads it in the app.")
def set_deposit_status(reference: str, status: str, reason: str | None) -> None:
    """Decide a deposit and notify its advisor.

    A Submitted deposit can take any of the three statuses, and one that is UnderReview can
    become Accepted or Rejected. Both of those are final. Rejected requires --reason.
    """
    try:
        decision = DepositDecision(status=status, reason=reason)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint="--reason") from error
    try:
        deposit_id = get_deposit_row(service.has_reference(reference)).id
        deposit = change_status(
            deposit_id,
            decision.status,
            get_current_time(),
            actor=CLI_ACTOR,
            reject_reason=decision.reason,
        )
    except ApiError as error:
        raise click.ClickException(f"{reference}: {error}") from error
    click.echo(f"{deposit.reference} is now {deposit.status}.")


@deposits_group.command("export")
@add_export_options
@click.option(
    "--images",
    "image_directory",
    type=click.Path(file_okay=False, path_type=Path),
    help="Also write REFERENCE-front.jpg and REFERENCE-back.jpg here, unencrypted.",
)
def export_deposits(
    output: IO[str], from_date: date | None, to_date: date | None, image_directory: Path | None
) -> None:
    """Write the checks-received blotter as CSV.

    It has one row per allocation, with the full account number and the time of each status.
    It covers the deposits submitted in the date range, cancelled and rejected ones included.
    """
    export_blotter(output, from_date, to_date, image_directory)


def _echo_row(*cells: str) -> None:
    click.echo(ROW_FORMAT.format(*cells).rstrip())
