"""Daily balances are upserted by account and date."""

from repbook.accounts.models import DailyBalance
from repbook.imports.run import ImportRun
from repbook.imports.staging import StagingTable
from repbook.imports.summary_sources import find_accounts_with_balance_cash
from repbook.imports.table_reader import Record, TableReader

VALUE_NAMES = ("total", "cash", "margin", "money_market", "available_to_withdraw")


def load_balances(run: ImportRun, reader: TableReader) -> None:
    inputs = run.summary_inputs

    def convert_record(record: Record) -> Record:
        # A mistyped year would otherwise stay the account's current balance until that date.
        run.validate_past_date(record, "date")
        record["account_id"] = run.resolve_account_id(record)
        inputs.account_ids.add(record["account_id"])
        return record

    table = StagingTable(DailyBalance, ["account_id", "date"], VALUE_NAMES, reader.absent_names)
    run.stage_file(reader, convert_record, table)
    table.remove_duplicates("account_number and date", reader.report, run.error_log)
    inputs.balance_cash_account_ids = find_accounts_with_balance_cash(inputs.account_ids)
    inputs.changed_account_ids |= run.merge_account_rows(table, reader.report)
