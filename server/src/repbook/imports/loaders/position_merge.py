"""Replacing the positions of exactly those accounts whose staged rows differ.

A symbol can repeat within an account, so rows have no key to upsert by. An account's rows are
compared as a whole instead, in any order.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import Table, column, delete, func, insert, select

from repbook.database import db
from repbook.imports.report import FileReport
from repbook.imports.staging import StagingTable, split_batches

NUMBER_NAMES = ("quantity", "price", "market_value", "day_change", "cost_basis")
VALUE_NAMES = ("description", *NUMBER_NAMES)


class ControlTotals(NamedTuple):
    """Sums over an account's rows, which reveal added rows and changes among identical lots."""

    row_count: int = 0
    column_sums: tuple[object, ...] = ()


def replace_positions(
    table: StagingTable, account_ids: Iterable[int], report: FileReport
) -> set[int]:
    """Return the IDs of the accounts whose positions changed."""
    changed_account_ids: set[int] = set()
    for batch in split_batches(sorted(account_ids)):
        if changed_ids := _compare_accounts(table, batch, report):
            _copy_staged_rows(table, changed_ids)
            changed_account_ids.update(changed_ids)
    return changed_account_ids


def _compare_accounts(table: StagingTable, account_ids: list[int], report: FileReport) -> list[int]:
    """Add the accounts' rows to the counts in `report`, and return the IDs of those that differ."""
    staged_totals = _compute_control_totals(table.staged, account_ids)
    stored_totals = _compute_control_totals(table.stored, account_ids)
    symbol_match_counts, exact_match_counts = _count_matches(table, account_ids)
    changed_ids = []
    for account_id in account_ids:
        staged, stored = staged_totals[account_id], stored_totals[account_id]
        kept_count = min(symbol_match_counts[account_id], staged.row_count)
        unchanged_count = min(exact_match_counts[account_id], kept_count)
        report.added_count += staged.row_count - kept_count
        report.removed_count += stored.row_count - kept_count
        report.changed_count += kept_count - unchanged_count
        report.unchanged_count += unchanged_count
        if unchanged_count < stored.row_count or staged != stored:
            changed_ids.append(account_id)
    return changed_ids


def _compute_control_totals(table: Table, account_ids: list[int]) -> dict[int, ControlTotals]:
    text_checksum = func.crc32(func.concat(table.c.symbol, " ", table.c.description))
    summed_values = (text_checksum, *(table.c[name] for name in NUMBER_NAMES))
    rows = db.session.execute(
        select(table.c.account_id, func.count(), *map(func.sum, summed_values))
        .where(table.c.account_id.in_(account_ids))
        .group_by(table.c.account_id)
    )
    return defaultdict(ControlTotals, {row[0]: ControlTotals(row[1], row[2:]) for row in rows})


def _count_matches(
    table: StagingTable, account_ids: list[int]
) -> tuple[Counter[int], Counter[int]]:
    """Count, by account ID, the stored rows whose symbol is staged and those staged unchanged."""
    # Null if the symbol is not staged.
    is_equal = (
        select(func.max(table.has_same_values))
        .where(table.has_same_key)
        .correlate(table.stored)
        .label("is_equal")
    )
    rows = db.session.execute(
        select(table.stored.c.account_id, is_equal, func.count().label("row_count"))
        .where(table.stored.c.account_id.in_(account_ids))
        # By name, because MySQL allows one reference to a temporary table per statement.
        .group_by(table.stored.c.account_id, column("is_equal"))
    )
    symbol_match_counts: Counter[int] = Counter()
    exact_match_counts: Counter[int] = Counter()
    for row in rows:
        if row.is_equal is not None:
            symbol_match_counts[row.account_id] += row.row_count
        if row.is_equal:
            exact_match_counts[row.account_id] += row.row_count
    return symbol_match_counts, exact_match_counts


def _copy_staged_rows(table: StagingTable, account_ids: list[int]) -> None:
    stored, staged = table.stored, table.staged
    names = stored.c.keys()
    rows = select(*(staged.c[name] for name in names)).where(staged.c.account_id.in_(account_ids))
    db.session.execute(delete(stored).where(stored.c.account_id.in_(account_ids)))
    db.session.execute(insert(stored).from_select(names, rows))
