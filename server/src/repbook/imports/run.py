"""The options and state that the files of one import share."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import select

from repbook.accounts.models import ACCOUNT_NUMBER_PURPOSE, Account
from repbook.clock import get_current_time, get_eastern_date
from repbook.context import get_cipher
from repbook.imports.report import ErrorLog, FileReport, InputError
from repbook.imports.staging import StagingTable, split_batches
from repbook.imports.table_reader import CellError, Record, SkipRow, TableReader
from repbook.records import fetch_tuples

# A row has at most 4 KB, so a batch fits in MariaDB's default `max_allowed_packet` of 16 MB.
ROW_BATCH_SIZE = 2_000
LOST_ZEROS_MESSAGE = "has lost its leading zeros; export the column as text"


@dataclass(frozen=True)
class ImportOptions:
    is_dry_run: bool = False
    # The account of a file that has no account column.
    account_number: str | None = None
    # Whether an account that the files omit has no positions and no Pending activity.
    is_full_snapshot: bool = False
    # Called after each batch with the file's path and the count of rows read so far.
    on_progress: Callable[[Path, int], None] | None = None


class CashAmounts(NamedTuple):
    cash: Decimal | None = None
    money_market: Decimal | None = None


def compute_number_digest(account_number: str) -> bytes:
    return get_cipher().compute_digest(account_number.encode(), ACCOUNT_NUMBER_PURPOSE)


class AccountIndex:
    """Finds stored accounts by full number."""

    def __init__(self) -> None:
        self._ids_by_number: dict[str, int] = {}
        self.load_accounts()

    def load_accounts(self) -> None:
        self._ids_by_digest = dict(fetch_tuples(select(Account.number_digest, Account.id)))

    def get_ids(self) -> set[int]:
        return set(self._ids_by_digest.values())

    def find_id(self, account_number: str) -> int | None:
        if account_number not in self._ids_by_number:
            account_id = self._ids_by_digest.get(compute_number_digest(account_number))
            if account_id is None:
                return None
            self._ids_by_number[account_number] = account_id
        return self._ids_by_number[account_number]


@dataclass
class SummaryInputs:
    """What the balances and positions files contribute to the derived columns of `accounts`."""

    # The accounts that either file covers, and those whose rows it changed.
    account_ids: set[int] = field(default_factory=set)
    changed_account_ids: set[int] = field(default_factory=set)
    # The sums of the cash and sweep fund rows of each account that the positions file covers.
    cash_amounts: dict[int, CashAmounts] = field(default_factory=dict)
    # The error to report if the account turns out to have no balance.
    missing_value_errors: dict[int, InputError] = field(default_factory=dict)
    # The accounts whose stored cash came from a balance that this import may supersede.
    balance_cash_account_ids: set[int] = field(default_factory=set)


class ImportRun:
    def __init__(self, options: ImportOptions) -> None:
        self.options = options
        self.started_at = get_current_time()
        # An evening export that is dated in UTC carries tomorrow's date.
        self._max_date = get_eastern_date(self.started_at) + timedelta(days=1)
        self.error_log = ErrorLog()
        self.accounts = AccountIndex()
        self.summary_inputs = SummaryInputs()
        self.changed_account_ids: set[int] = set()
        self.changed_advisor_ids: set[int] = set()
        # The client IDs and account numbers of rows with errors. Rows that refer to them are not
        # errors of their own.
        self.rejected_client_ids: set[str] = set()
        self.rejected_account_numbers: set[str] = set()
        # Updates of clients and accounts wait until just before the commit, because their
        # exclusive row locks block deposits.
        self.deferred_updates: list[StagingTable] = []

    def get_implied_account_ids(self) -> set[int]:
        """Return the accounts that a file covers even if none of its rows names them."""
        if self.options.is_full_snapshot:
            return self.accounts.get_ids()
        account_id = self.accounts.find_id(self.options.account_number or "")
        return {account_id} if account_id else set()

    def resolve_account_id(self, record: Record) -> int:
        default_number = self.options.account_number or ""
        number = record["account_number"] or default_number
        if default_number and number != default_number:
            raise CellError("account_number", "differs from --account")
        account_id = self.accounts.find_id(number)
        if account_id is not None:
            return account_id
        if number in self.rejected_account_numbers:
            raise SkipRow("its account has an error")
        self.validate_leading_zeros(number)
        raise CellError("account_number", "is not a known account; import it in accounts first")

    def validate_leading_zeros(self, unknown_number: str) -> None:
        padded_numbers = ("0" * zero_count + unknown_number for zero_count in range(1, 9))
        if unknown_number.isdigit() and any(map(self.accounts.find_id, padded_numbers)):
            raise CellError("account_number", LOST_ZEROS_MESSAGE)

    def validate_past_date(self, record: Record, column_name: str) -> None:
        if record[column_name] and record[column_name] > self._max_date:
            raise CellError(column_name, "is in the future")

    def stage_file(
        self, reader: TableReader, convert_record: Callable[[Record], Record], table: StagingTable
    ) -> None:
        """`convert_record` must not query the database, which is inserting the previous batch."""
        table.add_batches(self._read_batches(reader, convert_record))

    def _read_batches(
        self, reader: TableReader, convert_record: Callable[[Record], Record]
    ) -> Iterator[list[Record]]:
        row_count = 0
        for batch in split_batches(reader.read_records(convert_record), ROW_BATCH_SIZE):
            yield batch
            row_count += len(batch)
            if self.options.on_progress:
                self.options.on_progress(reader.report.path, row_count)

    def merge_account_rows(self, table: StagingTable, report: FileReport) -> set[int]:
        """Upsert rows that belong to accounts, and return the IDs of the accounts that changed."""
        table.count_differences(report)
        account_ids = table.find_differing_ids(table.staged.c.account_id)
        if report.changed_count:
            table.update_changed_rows()
        if report.added_count:
            table.insert_new_rows()
        self.changed_account_ids |= account_ids
        return account_ids
