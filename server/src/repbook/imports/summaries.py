"""The derived columns of `accounts`, and their reconciliation with positions and cash."""

from collections.abc import Iterable
from datetime import UTC, datetime, time
from decimal import Decimal
from typing import Any

from sqlalchemy import Row, Select, Subquery, func, select

from repbook.accounts.models import Account, DailyBalance, Position
from repbook.clients.models import Client
from repbook.clock import EASTERN
from repbook.database import db
from repbook.imports.amounts import MAX_MONEY
from repbook.imports.report import ImportRefusedError, Mismatch
from repbook.imports.run import CashRows, ImportRun, SummaryInputs
from repbook.imports.staging import StagingTable, split_batches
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

# A row of `_select_sources`.
Source = Row[*tuple[Any, ...]]


def find_accounts_with_balance_cash(account_ids: Iterable[int]) -> set[int]:
    """Return the accounts whose newest balance states cash or money market."""
    found_ids: set[int] = set()
    for batch in split_batches(account_ids):
        balance = _select_newest_balances(batch).c
        has_cash = balance.cash.is_not(None) | balance.money_market.is_not(None)
        found_ids.update(db.session.scalars(select(balance.account_id).where(has_cash)))
    return found_ids


def stage_summaries(run: ImportRun) -> list[Mismatch]:
    """Defer an update of each outdated summary, and return the accounts that do not reconcile."""
    inputs = run.summary_inputs
    table = StagingTable(Account, ["id"], [*AMOUNT_NAMES, "as_of"])
    mismatches = []
    for batch in split_batches(sorted(inputs.account_ids)):
        summaries = []
        for source in db.session.execute(_select_sources(batch)):
            if source.date is None and source.id in inputs.missing_value_errors:
                run.error_log.add_error(inputs.missing_value_errors[source.id])
            cash_rows = _choose_cash(source, inputs)
            computed_total = _compute_total(source, cash_rows)
            summaries.append(_build_summary(source, cash_rows, computed_total, run))
            if source.date and computed_total is not None and computed_total != source.total:
                mismatches.append(Mismatch(_format_label(source), source.total, computed_total))
        table.add_records(summaries)
    run.changed_account_ids |= table.find_differing_ids(table.stored.c.id)
    run.deferred_updates.append(table)
    return mismatches


def _choose_cash(source: Source, inputs: SummaryInputs) -> CashRows:
    """Take cash and money market from one place, since a balance's cash may include the sweep."""
    if source.cash is not None or source.money_market is not None:
        return CashRows(source.cash, source.money_market)
    if source.id in inputs.cash_rows:
        return inputs.cash_rows[source.id]
    if source.id in inputs.balance_cash_account_ids:
        return CashRows()
    # The stored values came from the cash rows of an earlier positions file.
    return CashRows(source.stored_cash, source.stored_money_market)


def _compute_total(source: Source, cash_rows: CashRows) -> Decimal | None:
    amounts = (source.market_value, source.margin, cash_rows.cash, cash_rows.money_market)
    known_amounts = [amount for amount in amounts if amount is not None]
    return sum(known_amounts, Decimal(0)) if known_amounts else None


def _build_summary(
    source: Source, cash_rows: CashRows, computed_total: Decimal | None, run: ImportRun
) -> Record:
    has_new_cash = cash_rows != CashRows(source.stored_cash, source.stored_money_market)
    has_changed = has_new_cash or source.id in run.summary_inputs.changed_account_ids
    summary = {
        "id": source.id,
        "line_number": 0,
        "total_value": source.total if source.date else computed_total or 0,
        "day_change": source.day_change,
        "cash": cash_rows.cash,
        "margin": source.margin,
        "money_market": cash_rows.money_market,
        "available_to_withdraw": source.available_to_withdraw,
        "as_of": _compute_as_of(source, run.started_at) if has_changed else source.as_of,
    }
    for name in AMOUNT_NAMES:
        if abs(summary[name] or 0) > MAX_MONEY:
            raise ImportRefusedError(f"{_format_label(source)}: {name} exceeds {MAX_MONEY:,}")
    return summary


def _compute_as_of(source: Source, import_time: datetime) -> datetime:
    if source.date is None:
        return import_time
    close_time = datetime.combine(source.date, MARKET_CLOSE_TIME, EASTERN)
    return min(close_time.astimezone(UTC), import_time)


def _format_label(source: Source) -> str:
    return f"client {source.external_id}, {source.registration} ending {source.number_last4}"


def _select_sources(account_ids: list[int]) -> Select[*tuple[Any, ...]]:
    """Select each account with its newest balance and its position sums, null if it has none."""
    balances = _select_newest_balances(account_ids)
    position_sums = (
        select(
            Position.account_id,
            func.sum(Position.market_value).label("market_value"),
            func.sum(Position.day_change).label("day_change"),
        )
        .where(Position.account_id.in_(account_ids))
        .group_by(Position.account_id)
        .subquery()
    )
    return (
        select(Account.id, Account.number_last4, Account.registration, Client.external_id)
        .add_columns(
            Account.as_of,
            Account.cash.label("stored_cash"),
            Account.money_market.label("stored_money_market"),
            position_sums.c.market_value,
            position_sums.c.day_change,
            *balances.c,
        )
        .join_from(Account, Client)
        .outerjoin(balances, balances.c.account_id == Account.id)
        .outerjoin(position_sums, position_sums.c.account_id == Account.id)
        .where(Account.id.in_(account_ids))
        .order_by(Account.id)
    )


def _select_newest_balances(account_ids: list[int]) -> Subquery:
    newest = (
        select(DailyBalance.account_id, func.max(DailyBalance.date).label("date"))
        .where(DailyBalance.account_id.in_(account_ids))
        .group_by(DailyBalance.account_id)
        .subquery()
    )
    is_same_account = DailyBalance.account_id == newest.c.account_id
    is_newest = is_same_account & (DailyBalance.date == newest.c.date)
    return select(DailyBalance).join(newest, is_newest).subquery()
