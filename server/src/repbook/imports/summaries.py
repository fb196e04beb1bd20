"""The derived columns of `accounts`, and their reconciliation with positions and cash."""

from datetime import UTC, datetime, time
from decimal import Decimal

from repbook.accounts.models import Account
from repbook.clock import EASTERN
from repbook.imports.amounts import MAX_MONEY, sum_known_amounts
from repbook.imports.report import ImportRefusedError, Mismatch
from repbook.imports.run import CashAmounts, ImportRun, SummaryInputs
from repbook.imports.staging import StagingTable, split_batches
from repbook.imports.summary_sources import Balance, SummarySource, load_sources
from repbook.imports.table_reader import Record

MARKET_CLOSE_TIME = time(16)
AMOUNT_NAMES = (
    "total_value",
    "day_change",
    "cash",
    "margin",
    "money_market",
    "available_to_withdraw",
)


def stage_summaries(run: ImportRun) -> list[Mismatch]:
    """Defer an update of each outdated summary, and return the accounts that do not reconcile."""
    inputs = run.summary_inputs
    table = StagingTable(Account, ["id"], [*AMOUNT_NAMES, "as_of"])
    mismatches = []
    for batch in split_batches(sorted(inputs.account_ids)):
        summaries = []
        for source in load_sources(batch):
            balance = source.newest_balance
            if balance is None and source.account_id in inputs.missing_value_errors:
                run.error_log.add_error(inputs.missing_value_errors[source.account_id])
            cash_amounts = _choose_cash_amounts(source, inputs)
            summaries.append(_build_summary(source, cash_amounts, run))
            computed_total = _compute_total(source, cash_amounts)
            if balance and computed_total is not None and computed_total != balance.total:
                mismatches.append(Mismatch(source.account_label, balance.total, computed_total))
        table.add_batches([summaries])
    run.changed_account_ids |= table.find_differing_ids(table.stored.c.id)
    run.deferred_updates.append(table)
    return mismatches


def _choose_cash_amounts(source: SummarySource, inputs: SummaryInputs) -> CashAmounts:
    """Prefer the newest balance's amounts to the cash rows of the latest positions file."""
    balance = source.newest_balance
    fallback = inputs.cash_amounts.get(source.account_id, source.stored_cash_amounts)
    if balance and balance.has_cash_amounts:
        # A balance's cash may already include the sweep fund, so fill a gap only if it adds up.
        combined = CashAmounts(
            fallback.cash if balance.cash is None else balance.cash,
            fallback.money_market if balance.money_market is None else balance.money_market,
        )
        is_reconciled = _compute_total(source, combined) == balance.total
        return combined if is_reconciled else CashAmounts(balance.cash, balance.money_market)
    is_from_older_balance = (
        source.account_id in inputs.balance_cash_account_ids
        and source.account_id not in inputs.cash_amounts
    )
    return CashAmounts() if is_from_older_balance else fallback


def _compute_total(source: SummarySource, cash_amounts: CashAmounts) -> Decimal | None:
    margin = source.newest_balance.margin if source.newest_balance else None
    return sum_known_amounts(source.position_sums.market_value, margin, *cash_amounts)


def _build_summary(source: SummarySource, cash_amounts: CashAmounts, run: ImportRun) -> Record:
    balance = source.newest_balance
    has_changed = (
        source.account_id in run.summary_inputs.changed_account_ids
        or cash_amounts != source.stored_cash_amounts
    )
    total_value = balance.total if balance else _compute_total(source, cash_amounts) or 0
    is_all_cash = (
        source.position_sums.market_value is None
        and sum_known_amounts(*cash_amounts) == total_value
    )
    summary: Record = {
        "id": source.account_id,
        "line_number": 0,
        "total_value": total_value,
        "day_change": 0 if is_all_cash else source.position_sums.day_change,
        "cash": cash_amounts.cash,
        "margin": balance.margin if balance else None,
        "money_market": cash_amounts.money_market,
        "available_to_withdraw": balance.available_to_withdraw if balance else None,
        "as_of": _compute_as_of(balance, run.started_at) if has_changed else source.stored_as_of,
    }
    for name in AMOUNT_NAMES:
        if abs(summary[name] or 0) > MAX_MONEY:
            raise ImportRefusedError(f"{source.account_label}: {name} exceeds {MAX_MONEY:,}")
    return summary


def _compute_as_of(balance: Balance | None, import_time: datetime) -> datetime:
    if balance is None:
        return import_time
    close_time = datetime.combine(balance.date, MARKET_CLOSE_TIME, EASTERN)
    return min(close_time.astimezone(UTC), import_time)
