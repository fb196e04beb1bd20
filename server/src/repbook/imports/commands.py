"""The `import` commands."""

from collections.abc import Callable
from functools import partial
from pathlib import Path

import click

from repbook.command_group import CommandGroup
from repbook.imports.output import format_report
from repbook.imports.report import ImportRefusedError, ImportReport
from repbook.imports.run import ROW_BATCH_SIZE, ImportOptions
from repbook.imports.service import import_directory, import_files

PROGRESS_INTERVAL_ROW_COUNT = 25 * ROW_BATCH_SIZE

import_group = CommandGroup(
    "import", "Load back-office files. An import is all or nothing, and safe to run again."
)

dry_run_option = click.option(
    "--dry-run", "is_dry_run", is_flag=True, help="Validate and report, but change nothing."
)
account_option = click.option(
    "--account",
    "account_number",
    metavar="NUMBER",
    help="The full account number, for a file with no account column.",
)
full_snapshot_option = click.option(
    "--full-snapshot",
    "is_full_snapshot",
    is_flag=True,
    help="The input covers the whole firm: also clear the positions and Pending activity "
    "of the accounts that it omits.",
)


@import_group.command("all")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@dry_run_option
@full_snapshot_option
def import_all(directory: Path, is_dry_run: bool, is_full_snapshot: bool) -> None:
    """Load a directory's files together.

    Reads whichever of clients.csv, accounts.csv, balances.csv, positions.csv, activity.csv and
    orders.csv are in DIRECTORY.
    """
    options = ImportOptions(is_dry_run, None, is_full_snapshot, _print_progress)
    _run_import(partial(import_directory, directory), options)


def _add_file_command(
    kind: str, help_text: str, *extra_options: Callable[[click.Command], click.Command]
) -> None:
    @import_group.command(kind, help=help_text)
    @click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
    @dry_run_option
    def import_file(
        file: Path,
        is_dry_run: bool,
        account_number: str | None = None,
        is_full_snapshot: bool = False,
    ) -> None:
        options = ImportOptions(is_dry_run, account_number, is_full_snapshot, _print_progress)
        _run_import(partial(import_files, {kind: file}), options)

    for add_option in extra_options:
        add_option(import_file)


def _run_import(start: Callable[[ImportOptions], ImportReport], options: ImportOptions) -> None:
    try:
        report = start(options)
    except ImportRefusedError as error:
        click.echo(str(error), err=True)
        raise click.ClickException("Nothing was imported.") from None
    for line in format_report(report):
        click.echo(line)
    click.echo("Dry run: nothing was changed." if options.is_dry_run else "Import complete.")


def _print_progress(path: Path, row_count: int) -> None:
    if row_count <= ROW_BATCH_SIZE:
        click.echo(f"Reading {path.name}", err=True)
    elif row_count % PROGRESS_INTERVAL_ROW_COUNT == 0:
        click.echo(f"  {row_count:,} rows", err=True)


_add_file_command("clients", "Add, update and reassign clients.")
_add_file_command("accounts", "Add, update, restrict and close accounts.")
_add_file_command("balances", "Add and update daily balances.", account_option)
_add_file_command(
    "positions",
    "Replace the positions of each account in FILE.",
    account_option,
    full_snapshot_option,
)
_add_file_command(
    "activity",
    "Add Settled activity and replace Pending activity.",
    account_option,
    full_snapshot_option,
)
_add_file_command("orders", "Add and update orders.", account_option)
