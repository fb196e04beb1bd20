"""Writing the audit trail."""

import os
import pwd

from flask import has_request_context, request
from sqlalchemy import insert

from repbook.audit.models import MAX_ADDRESS_LENGTH, AuditEvent
from repbook.clock import get_current_time
from repbook.database import db

INSERT_EVENT = insert(AuditEvent)


def add_audit_event(action: str, advisor_id: int | None, **details: object) -> None:
    """Add an event to the caller's transaction. `details` holds IDs, never client data."""
    remote_address = None
    if has_request_context():
        # Behind a trusted proxy the address is header text, which can be of any length.
        remote_address = request.remote_addr and request.remote_addr[:MAX_ADDRESS_LENGTH]
    else:
        details |= _get_operator_details()
    values = {
        "occurred_at": get_current_time(),
        "action": action,
        "advisor_id": advisor_id,
        "remote_address": remote_address,
        "details": details,
    }
    db.session.connection().execute(INSERT_EVENT, values)


def commit_audit_event(action: str, advisor_id: int | None, **details: object) -> None:
    """Record an event that has no transaction of its own, such as a read of client data."""
    add_audit_event(action, advisor_id, **details)
    db.session.commit()


def _get_operator_details() -> dict[str, str]:
    """Name the user who runs this command. `getpass.getuser` would trust the USER variable."""
    try:
        details = {"os_user": pwd.getpwuid(os.getuid()).pw_name}
    except KeyError:  # A container can run under a UID that has no name.
        details = {"os_user": str(os.getuid())}
    if sudo_user := os.environ.get("SUDO_USER"):
        details["sudo_user"] = sudo_user
    return details
