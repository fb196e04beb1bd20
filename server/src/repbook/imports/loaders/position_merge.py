"""Replacing the positions of exactly those accounts whose staged rows differ.

A symbol can repeat within an account, so rows have no key to upsert by. An account's rows are
compared as a whole instead, in any order.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import Table, case, delete, func, insert, select, true

from repbook.database import db
from repbook.imports.report import FileReport
from repbook.imports.staging import StagingTable, split_batches

NUMBER_NAMES = ("quantity", "price", "market_value", "day_change", "cost_basis")
VALUE_NAMES = ("description", *NUMBER_NAMES)


class StoredCounts(NamedTuple):
    """An account's stored rows: all, those whose symbol is staged, and those staged unchanged."""

    row_count: int = 0
    symbol_match_count: int = 0
    exact_match_count: int = 0


def replace_positions(
    table: StagingTable, account_ids: Iterable[int], staged_counts: Counter[int], report: FileReport
) -> set[int]:
    """Return the IDs of the accounts whose positions changed.

    `staged_counts` holds the number of rows in `table` by account ID.
    """
    changed_account_ids: set[int] = set()
    for batch in split_batches(sorted(account_ids)):
        matching_ids = _compare_accounts(table, batch, staged_counts, report)
        changed_ids = sorted(set(batch) - _confirm_matches(table, matching_ids))
        if changed_ids:
            _copy_staged_rows(table, changed_ids)
            changed_account_ids.update(changed_ids)
    return changed_account_ids


def _compare_accounts(
    table: StagingTable, account_ids: list[int], staged_counts: Counter[int], report: FileReport
) -> list[int]:
    """Add the accounts' rows to `report`, and return the accounts in which every row matches."""
    stored_counts = _count_stored_rows(table, account_ids)
    matching_ids = []
    for account_id in account_ids:
        staged_count, stored = staged_counts[account_id], stored_counts[account_id]
        kept_count = min(stored.symbol_match_count, staged_count)
        unchanged_count = min(stored.exact_match_count, kept_count)
        report.added_count += staged_count - kept_count
        report.removed_count += stored.row_count - kept_count
        report.changed_count += kept_count - unchanged_count
        report.unchanged_count += unchanged_count
        if unchanged_count == stored.row_count == staged_count:
            matching_ids.append(account_id)
    return matching_ids


def _count_stored_rows(table: StagingTable, account_ids: list[int]) -> dict[int, StoredCounts]:
    stored, staged = table.stored, table.staged
    is_staged = staged.c.symbol.is_not(None)
    # Distinct, because a stored row joins every staged lot of its symbol.
    counts = [
        func.count(case((condition, stored.c.row_index)).distinct())
        for condition in (true(), is_staged, is_staged & table.has_same_values)
    ]
    rows = db.session.execute(
        select(stored.c.account_id, *counts)
        .outerjoin_from(stored, staged, table.has_same_key)
        .where(stored.c.account_id.in_(account_ids))
        .group_by(stored.c.account_id)
    )
    return defaultdict(StoredCounts, {row[0]: StoredCounts(*row[1:]) for row in rows})


def _confirm_matches(table: StagingTable, account_ids: list[int]) -> set[int]:
    """Return the accounts whose column sums agree too: identical lots can match one staged row."""
    staged_sums = _sum_columns(table.staged, account_ids)
    stored_sums = _sum_columns(table.stored, account_ids)
    return {
        account_id
        for account_id in account_ids
        if staged_sums.get(account_id) == stored_sums.get(account_id)
    }


def _sum_columns(table: Table, account_ids: list[int]) -> dict[int, tuple[object, ...]]:
    text_checksum = func.crc32(func.concat(table.c.symbol, " ", table.c.description))
    summed_values = (text_checksum, *(table.c[name] for name in NUMBER_NAMES))
    rows = db.session.execute(
        select(table.c.account_id, *map(func.sum, summed_values))
        .where(table.c.account_id.in_(account_ids))
        .group_by(table.c.account_id)
    )
    return {row[0]: row[1:] for row in rows}


def _copy_staged_rows(table: StagingTable, account_ids: list[int]) -> None:
    stored, staged = table.stored, table.staged
    names = stored.c.keys()
    rows = select(*(staged.c[name] for name in names)).where(staged.c.account_id.in_(account_ids))
    db.session.execute(delete(stored).where(stored.c.account_id.in_(account_ids)))
    db.session.execute(insert(stored).from_select(names, rows))
