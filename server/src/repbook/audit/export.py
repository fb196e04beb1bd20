"""The audit trail as CSV."""

import json
from datetime import date
from typing import IO

from sqlalchemy import select

from repbook.advisors.models import Advisor
from repbook.audit.models import AuditEvent
from repbook.audit.service import commit_audit_event
from repbook.csv_export import BATCH_ROW_COUNT, write_csv
from repbook.database import db
from repbook.date_ranges import build_date_conditions

HEADER = ("id", "occurred_at", "action", "advisor_id", "user_id", "remote_address", "details")
DETAILS_ENCODER = json.JSONEncoder(sort_keys=True)


def export_audit_events(stream: IO[str], from_date: date | None, to_date: date | None) -> None:
    """Write the events between two Eastern dates, inclusive and oldest first, to `stream`."""
    statement = (
        select(
            AuditEvent.id,
            AuditEvent.occurred_at,
            AuditEvent.action,
            AuditEvent.advisor_id,
            Advisor.user_id,
            AuditEvent.remote_address,
            AuditEvent.details,
        )
        .outerjoin(Advisor, Advisor.id == AuditEvent.advisor_id)
        .where(*build_date_conditions(AuditEvent.occurred_at, from_date, to_date))
        .order_by(AuditEvent.occurred_at, AuditEvent.id)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    with db.session.connection().execute(statement) as result:
        rows = ((*row[:-1], DETAILS_ENCODER.encode(row[-1])) for row in result)
        write_csv(stream, HEADER, rows)
    commit_audit_event(
        "audit.exported",
        None,
        from_date=from_date and from_date.isoformat(),
        to_date=to_date and to_date.isoformat(),
    )
