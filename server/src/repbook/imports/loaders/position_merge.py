"""Replacing the positions of exactly those accounts whose staged rows differ.

A symbol can repeat within an account, so rows have no key to upsert by. Accounts are compared
whole instead, by a checksum that ignores row order.
"""

from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import Table, cast, column, delete, func, insert, select
from sqlalchemy.dialects.mysql import BIGINT

from repbook.database import db
from repbook.imports.report import FileReport
from repbook.imports.staging import StagingTable, split_batches

VALUE_NAMES = ("description", "quantity", "price", "market_value", "day_change", "cost_basis")


class Fingerprint(NamedTuple):
    row_count: int
    checksum: int


def replace_positions(
    table: StagingTable, account_ids: Iterable[int], report: FileReport
) -> set[int]:
    """Return the IDs of the accounts whose positions changed."""
    changed_account_ids: set[int] = set()
    for batch in split_batches(sorted(account_ids)):
        staged = _compute_fingerprints(table.staged, batch)
        stored = _compute_fingerprints(table.stored, batch)
        changed_ids = [key for key in batch if staged.get(key) != stored.get(key)]
        match_counts = _count_matches(table, changed_ids)
        for account_id in batch:
            staged_count = staged[account_id].row_count if account_id in staged else 0
            stored_count = stored[account_id].row_count if account_id in stored else 0
            matched_count = stored_count - match_counts[account_id, None]
            kept_count = min(matched_count, staged_count)
            unchanged_count = min(matched_count - match_counts[account_id, False], kept_count)
            report.added_count += staged_count - kept_count
            report.removed_count += stored_count - kept_count
            report.changed_count += kept_count - unchanged_count
            report.unchanged_count += unchanged_count
        _copy_staged_rows(table, changed_ids)
        changed_account_ids.update(changed_ids)
    return changed_account_ids


def _compute_fingerprints(table: Table, account_ids: list[int]) -> dict[int, Fingerprint]:
    row_json = func.json_array(table.c.symbol, *(table.c[name] for name in VALUE_NAMES))
    first_64_bits = func.conv(func.left(func.sha2(row_json, 256), 16), 16, 10)
    checksum = func.sum(cast(first_64_bits, BIGINT(unsigned=True)))
    rows = db.session.execute(
        select(table.c.account_id, func.count(), checksum)
        .where(table.c.account_id.in_(account_ids))
        .group_by(table.c.account_id)
    )
    return {row[0]: Fingerprint(*row[1:]) for row in rows}


def _count_matches(table: StagingTable, account_ids: list[int]) -> Counter[tuple[int, bool | None]]:
    """Count stored rows by account ID and whether they are staged with equal values.

    That flag is None for a row whose symbol is not staged.
    """
    is_equal = (
        select(func.max(table.has_same_values))
        .where(table.has_same_key)
        .correlate(table.stored)
        .label("is_equal")
    )
    account_id = table.stored.c.account_id
    rows = db.session.execute(
        select(account_id, is_equal, func.count())
        .where(account_id.in_(account_ids))
        # By name, because MySQL allows one reference to a temporary table per statement.
        .group_by(account_id, column("is_equal"))
    )
    return Counter({(row[0], row[1]): row[2] for row in rows})


def _copy_staged_rows(table: StagingTable, account_ids: list[int]) -> None:
    stored, staged = table.stored, table.staged
    names = stored.c.keys()
    rows = select(*(staged.c[name] for name in names)).where(staged.c.account_id.in_(account_ids))
    db.session.execute(delete(stored).where(stored.c.account_id.in_(account_ids)))
    db.session.execute(insert(stored).from_select(names, rows))
