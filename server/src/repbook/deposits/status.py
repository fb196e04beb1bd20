"""The one way that a submitted deposit changes status."""

from datetime import datetime
from http import HTTPStatus

from sqlalchemy import update

from repbook.audit.service import add_audit_event
from repbook.database import db
from repbook.deposits import schemas
from repbook.deposits.models import VOID_STATUSES, Deposit, DepositEvent, DepositStatus
from repbook.deposits.queries import load_deposit
from repbook.errors import ApiError
from repbook.notifications.tasks import enqueue_delivery

PREVIOUS_STATUSES: dict[DepositStatus, list[DepositStatus]] = {
    DepositStatus.SUBMITTED: [],
    DepositStatus.UNDER_REVIEW: [DepositStatus.SUBMITTED],
    DepositStatus.ACCEPTED: [DepositStatus.SUBMITTED, DepositStatus.UNDER_REVIEW],
    DepositStatus.REJECTED: [DepositStatus.SUBMITTED, DepositStatus.UNDER_REVIEW],
    DepositStatus.CANCELLED: [DepositStatus.SUBMITTED],
}


def change_status(
    deposit_id: int,
    status: DepositStatus,
    now: datetime,
    *,
    actor: str,
    reject_reason: str | None = None,
) -> schemas.Deposit:
    """Move the deposit to `status`, or raise a 409. `actor` goes into the audit trail.

    The UPDATE names the statuses that it may replace, so of two racing changes one wins.
    """
    statement = (
        update(Deposit)
        .where(Deposit.id == deposit_id, Deposit.status.in_(PREVIOUS_STATUSES[status]))
        .values(status=status, reject_reason=reject_reason, updated_at=now)
    )
    if status in VOID_STATUSES:
        statement = statement.values(
            front_image_digest=None, scanned_micr_digest=None, confirmed_micr_digest=None
        )
    if db.session.connection().execute(statement).rowcount == 0:
        db.session.rollback()
        current_status = load_deposit(Deposit.id == deposit_id).status
        message = f"This deposit is already {current_status.label}."
        raise ApiError(HTTPStatus.CONFLICT, "invalid_status_change", message)

    db.session.add(DepositEvent(deposit_id=deposit_id, status=status, occurred_at=now))
    db.session.flush()
    deposit = load_deposit(Deposit.id == deposit_id)
    add_audit_event(
        "deposit.status_changed",
        int(deposit.advisor_id),
        reference=deposit.reference,
        status=status,
        actor=actor,
    )
    db.session.commit()
    enqueue_delivery()
    return deposit
