"""Importing back-office files: every file of a run in one transaction, one run at a time."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import replace
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import func, select

from repbook.accounts.models import Account
from repbook.advisors.models import Advisor
from repbook.audit.service import add_audit_event
from repbook.database import db
from repbook.imports import formats
from repbook.imports.columns import Column
from repbook.imports.header import TableError
from repbook.imports.loaders.accounts import load_accounts
from repbook.imports.loaders.activity import load_activity
from repbook.imports.loaders.balances import load_balances
from repbook.imports.loaders.clients import load_clients
from repbook.imports.loaders.orders import load_orders
from repbook.imports.loaders.positions import load_positions
from repbook.imports.report import FileReport, ImportRefusedError, ImportReport, InputError
from repbook.imports.run import ImportOptions, ImportRun
from repbook.imports.summaries import stage_summaries
from repbook.imports.table_reader import TableReader, open_table
from repbook.imports.text import parse_account_number
from repbook.imports.versions import find_advisor_ids, increment_versions

LOCK_TIMEOUT_SECONDS = 10
DEFAULT_OPTIONS = ImportOptions()


class FileKind(NamedTuple):
    columns: Sequence[Column]
    load_file: Callable[[ImportRun, TableReader], None]
    # Whether later files refer to this one's rows.
    is_referenced: bool = False


# In load order.
FILE_KINDS = {
    "clients": FileKind(formats.CLIENT_COLUMNS, load_clients, is_referenced=True),
    "accounts": FileKind(formats.ACCOUNT_COLUMNS, load_accounts, is_referenced=True),
    "balances": FileKind(formats.BALANCE_COLUMNS, load_balances),
    "positions": FileKind(formats.POSITION_COLUMNS, load_positions),
    "activity": FileKind(formats.ACTIVITY_COLUMNS, load_activity),
    "orders": FileKind(formats.ORDER_COLUMNS, load_orders),
}


def import_directory(directory: Path, options: ImportOptions = DEFAULT_OPTIONS) -> ImportReport:
    """Import each file of `directory` that is named after a kind, such as `clients.csv`."""
    paths_by_kind: dict[str, Path] = {}
    ignored_paths = []
    for path in sorted(directory.iterdir()):
        kind = path.stem.lower()
        if kind not in FILE_KINDS or path.suffix.lower() != ".csv":
            ignored_paths.append(path)
        elif paths_by_kind.setdefault(kind, path) != path:
            raise ImportRefusedError(f"{paths_by_kind[kind]} and {path} are both {kind} files.")
    if not paths_by_kind:
        file_names = ", ".join(f"{kind}.csv" for kind in FILE_KINDS)
        raise ImportRefusedError(f"{directory} contains none of: {file_names}")
    return replace(import_files(paths_by_kind, options), ignored_paths=ignored_paths)


def import_files(
    paths_by_kind: Mapping[str, Path], options: ImportOptions = DEFAULT_OPTIONS
) -> ImportReport:
    """Commit all of the files, or raise `ImportRefusedError` and change nothing."""
    try:
        _acquire_import_lock()
        run = _start_run(options)
        report = ImportReport()
        for kind, file_kind in FILE_KINDS.items():
            if kind in paths_by_kind:
                report.files_by_kind[kind] = _load_file(run, file_kind, paths_by_kind[kind])
        run.error_log.raise_errors()
        report.mismatches = stage_summaries(run)
        run.error_log.raise_errors()
        if not options.is_dry_run:
            _commit_run(run, report)
        return report
    finally:
        db.session.rollback()
        db.session.expire_all()


def _acquire_import_lock() -> None:
    # A detached connection closes when its transaction ends instead of returning to the pool,
    # which releases the lock and drops the staging tables.
    db.session.connection().detach()
    # Lock names are server-wide and at most 64 characters long.
    lock_name = func.left(func.concat("repbook.import.", func.database()), 64)
    if not db.session.scalar(select(func.get_lock(lock_name, LOCK_TIMEOUT_SECONDS))):
        raise ImportRefusedError("Another import is running. Try again when it has finished.")


def _start_run(options: ImportOptions) -> ImportRun:
    if options.account_number is None:
        return ImportRun(options)
    if options.is_full_snapshot:
        raise ImportRefusedError("--full-snapshot covers the whole firm, so it excludes --account.")
    try:
        account_number = parse_account_number(options.account_number)
    except ValueError as error:
        raise ImportRefusedError(f"--account {options.account_number!r} {error}") from None
    run = ImportRun(replace(options, account_number=account_number))
    if run.accounts.find_id(account_number) is None:
        raise ImportRefusedError(f"--account {options.account_number!r} is not a known account")
    return run


def _load_file(run: ImportRun, file_kind: FileKind, path: Path) -> FileReport:
    report = FileReport(path)
    columns = [
        replace(column, is_required=False)
        if column is formats.ACCOUNT_NUMBER and run.options.account_number
        else column
        for column in file_kind.columns
    ]
    try:
        with open_table(columns, report, run.error_log) as reader:
            file_kind.load_file(run, reader)
    except TableError as error:
        run.error_log.add_error(InputError(path, str(error), error.line_number))
        if file_kind.is_referenced:
            run.error_log.raise_errors()
    return report


def _commit_run(run: ImportRun, report: ImportReport) -> None:
    """Update account and advisor rows last: deposits and sign-ins wait for their locks."""
    for table in run.deferred_updates:
        table.update_changed_rows()
    increment_versions(Account, run.changed_account_ids)
    increment_versions(Advisor, run.changed_advisor_ids | find_advisor_ids(run.changed_account_ids))
    add_audit_event(
        "import.run",
        None,
        files={kind: file.get_counts() for kind, file in report.files_by_kind.items()},
        is_full_snapshot=run.options.is_full_snapshot,
    )
    db.session.commit()
