"""Settled activity accumulates. The Pending rows of each account in the file are replaced."""

import hashlib
from collections import Counter

from sqlalchemy import delete, exists, select

from repbook.activity.models import Activity, ActivityKind, ActivityStatus
from repbook.database import db
from repbook.imports.actions import build_description, find_kind
from repbook.imports.report import FileReport
from repbook.imports.run import ImportRun
from repbook.imports.staging import StagingTable, split_batches
from repbook.imports.table_reader import Record, TableReader

VALUE_NAMES = ("kind", "status", "amount", "symbol", "trade_date", "settle_date", "description")


def load_activity(run: ImportRun, reader: TableReader) -> None:
    account_ids = run.get_implied_account_ids()
    occurrence_counts: Counter[bytes] = Counter()

    def convert_record(record: Record) -> Record:
        record["account_id"] = run.resolve_account_id(record)
        record["status"] = record["status"] or ActivityStatus.SETTLED
        record["description"] = record["description"] or ""
        account_ids.add(record["account_id"])
        return record | {
            "source_key": _compute_source_key(record, occurrence_counts),
            "kind": _classify_record(record, reader.report),
            "description": build_description(record["kind"], record["description"]),
        }

    # A file without a status column lists settled rows, so it settles a stored Pending row.
    insert_only_names = reader.absent_names - {"status"}
    table = StagingTable(Activity, ["account_id", "source_key"], VALUE_NAMES, insert_only_names)
    run.stage_file(reader, convert_record, table)
    table.remove_duplicates("account_number and activity_id", reader.report, run.error_log)
    _skip_already_settled_rows(table, reader.report)
    run.changed_account_ids |= _delete_omitted_pending_rows(table, account_ids, reader.report)
    run.merge_account_rows(table, reader.report)


def _classify_record(record: Record, report: FileReport) -> ActivityKind:
    kind = find_kind(record["kind"])
    if kind is None:
        message = f"unknown action {record['kind']!r} imported as Other"
        report.warnings[message].add_line(record["line_number"])
    elif kind is ActivityKind.WITHDRAWAL and (record["amount"] or 0) > 0:
        message = "withdrawal with a positive amount imported as money into the account"
        report.warnings[message].add_line(record["line_number"])
    return kind or ActivityKind.OTHER


def _compute_source_key(record: Record, occurrence_counts: Counter[bytes]) -> bytes:
    """Identify a row across exports. Changing the digested fields would duplicate stored rows."""
    if record["activity_id"]:
        return _compute_digest("id", record["activity_id"])
    # The settlement date is left out because a later export may fill it in.
    content_digest = _compute_digest(
        str(record["account_id"]),
        record["status"],
        record["trade_date"].isoformat(),
        "" if record["amount"] is None else f"{record['amount']:z.2f}",
        record["symbol"] or "",
        *f"{record['kind']} {record['description']}".casefold().split(),
    )
    occurrence_counts[content_digest] += 1
    return _compute_digest("content", content_digest.hex(), str(occurrence_counts[content_digest]))


def _compute_digest(*fields: str) -> bytes:
    return hashlib.sha256("\0".join(fields).encode()).digest()


def _skip_already_settled_rows(table: StagingTable, report: FileReport) -> None:
    """Keep an older export from making a Settled row Pending, and so deletable, again."""
    is_outdated = (table.staged.c.status == ActivityStatus.PENDING) & exists().where(
        table.has_same_key, Activity.status == ActivityStatus.SETTLED
    ).correlate(table.staged)
    line_numbers = db.session.scalars(select(table.staged.c.line_number).where(is_outdated))
    for line_number in sorted(line_numbers):
        report.skips_by_reason["pending, but already settled"].add_line(line_number)
    db.session.execute(delete(table.staged).where(is_outdated))


def _delete_omitted_pending_rows(
    table: StagingTable, account_ids: set[int], report: FileReport
) -> set[int]:
    """Return the IDs of the accounts that lost a row."""
    changed_account_ids: set[int] = set()
    for batch in split_batches(account_ids):
        rows = db.session.execute(
            select(Activity.id, Activity.account_id).where(
                Activity.account_id.in_(batch),
                Activity.status == ActivityStatus.PENDING,
                ~exists().where(table.has_same_key).correlate(table.stored),
            )
        ).all()
        db.session.execute(delete(table.stored).where(Activity.id.in_(row.id for row in rows)))
        report.removed_count += len(rows)
        changed_account_ids.update(row.account_id for row in rows)
    return changed_account_ids
