"""Writing the audit trail."""

from flask import has_request_context, request
from sqlalchemy import insert

from repbook.audit.models import MAX_ADDRESS_LENGTH, AuditEvent
from repbook.clock import get_current_time
from repbook.database import db

INSERT_EVENT = insert(AuditEvent)


def add_audit_event(action: str, advisor_id: int | None, **details: object) -> None:
    """Add an event to the caller's transaction. `details` holds IDs, never client data."""
    # Behind a trusted proxy the address is header text, which can be of any length.
    remote_address = request.remote_addr if has_request_context() else None
    values = {
        "occurred_at": get_current_time(),
        "action": action,
        "advisor_id": advisor_id,
        "remote_address": remote_address and remote_address[:MAX_ADDRESS_LENGTH],
        "details": details,
    }
    db.session.connection().execute(INSERT_EVENT, values)


def commit_audit_event(action: str, advisor_id: int | None, **details: object) -> None:
    """Record an event that has no transaction of its own, such as a read of client data."""
    add_audit_event(action, advisor_id, **details)
    db.session.commit()
