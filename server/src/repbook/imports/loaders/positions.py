"""A positions file replaces the positions of each account that it names.

Cash and sweep fund rows are not positions: they go to the account's cash and money market.
"""

from collections import Counter

from repbook.accounts.models import Position
from repbook.imports import vocabulary
from repbook.imports.amounts import sum_known_amounts
from repbook.imports.loaders.position_merge import VALUE_NAMES, replace_positions
from repbook.imports.report import FileReport, InputError
from repbook.imports.run import CashAmounts, ImportRun
from repbook.imports.staging import StagingTable
from repbook.imports.table_reader import CellError, Record, SkipRow, TableReader


def load_positions(run: ImportRun, reader: TableReader) -> None:
    inputs = run.summary_inputs
    row_counts: Counter[int] = Counter()

    def convert_record(record: Record) -> Record:
        account_id = record["account_id"] = run.resolve_account_id(record)
        if account_id not in inputs.cash_amounts:
            inputs.cash_amounts[account_id] = CashAmounts()
        _validate_holding(record)
        if record["market_value"] is None and account_id not in inputs.missing_value_errors:
            inputs.missing_value_errors[account_id] = _create_value_error(record, reader.report)
        _skip_cash_row(record, inputs.cash_amounts)
        if record["cost_basis"] and (record["quantity"] or record["market_value"] or 0) < 0:
            record["cost_basis"] = -abs(record["cost_basis"])
        record["description"] = record["description"] or ""
        record["row_index"] = row_counts[account_id]
        row_counts[account_id] += 1
        return record

    table = StagingTable(
        Position, ["account_id", "symbol"], [*VALUE_NAMES, "row_index"], ["row_index"]
    )
    run.stage_file(reader, convert_record, table)
    if run.options.is_full_snapshot and not inputs.cash_amounts:
        message = "the file has no valid rows, so --full-snapshot would clear every position"
        run.error_log.add_error(InputError(reader.report.path, message))
    for account_id in run.get_implied_account_ids():
        inputs.cash_amounts.setdefault(account_id, CashAmounts())

    changed_account_ids = replace_positions(table, inputs.cash_amounts, row_counts, reader.report)
    run.changed_account_ids |= changed_account_ids
    inputs.changed_account_ids |= changed_account_ids
    inputs.account_ids.update(inputs.cash_amounts)


def _validate_holding(record: Record) -> None:
    """Raise unless the row is a security, cash or a sweep fund."""
    symbol = record["symbol"]
    label = symbol or (record["description"] or "").upper()
    if label == vocabulary.PENDING_ACTIVITY_SYMBOL:
        raise SkipRow("Pending Activity is not a position")
    if label in vocabulary.TOTAL_LABELS:
        raise SkipRow("total row")
    if label == vocabulary.FUTURES_SUBTOTAL_SYMBOL and not record["market_value"]:
        raise SkipRow("empty futures subtotal")
    if symbol is None:
        if all(record[name] is None for name in VALUE_NAMES):
            raise SkipRow("no symbol or value")
        raise CellError("symbol", "is empty, but a value is required")


def _skip_cash_row(record: Record, amounts_by_account_id: dict[int, CashAmounts]) -> None:
    """Add a cash or sweep fund row to its account's amounts, and raise `SkipRow` for it."""
    account_id, symbol, value = record["account_id"], record["symbol"], record["market_value"]
    cash, money_market = amounts_by_account_id[account_id]
    # CASH and USD are also the tickers of listed securities, which have a price of their own.
    if symbol in vocabulary.CASH_SYMBOLS and _has_unit_price(record):
        cash = sum_known_amounts(cash, value)
        reason = "cash belongs to the balance, not the positions"
    elif symbol.endswith(vocabulary.SWEEP_FUND_SUFFIX):
        money_market = sum_known_amounts(money_market, value)
        reason = "a sweep fund belongs to the money market balance, not the positions"
    else:
        return
    amounts_by_account_id[account_id] = CashAmounts(cash, money_market)
    raise SkipRow(reason)


def _has_unit_price(record: Record) -> bool:
    if record["price"]:
        return bool(record["price"] == 1)
    return record["quantity"] in (None, 0, record["market_value"])


def _create_value_error(record: Record, report: FileReport) -> InputError:
    message = (
        f"{record['symbol']} has no market_value, so the account's total is unknown; "
        "import a balance for the account"
    )
    return InputError(report.path, message, record["line_number"])
