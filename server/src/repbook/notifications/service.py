"""Delivering the pending rows of `deposit_events`, by socket and by mail."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from typing import NamedTuple

import structlog
from flask_mail import Message
from sqlalchemy import ColumnExpressionArgument, func, select

from repbook.advisors.models import Advisor
from repbook.auth.models import AdvisorSession
from repbook.auth.sessions import is_active
from repbook.context import get_dependencies
from repbook.database import db
from repbook.deposits.models import Deposit, DepositEvent
from repbook.extensions import socketio

# After a long gateway outage, older events are dropped instead of flooding inboxes.
MAX_MAIL_AGE = timedelta(days=3)
MIN_PERMANENT_SMTP_CODE = 500

logger = structlog.get_logger(__name__)


class Notification(NamedTuple):
    event: DepositEvent
    reference: str
    advisor: Advisor


def emit_pending_events(now: datetime) -> None:
    for event, reference, advisor in _lock_pending_events(DepositEvent.is_socket_pending):
        sessions = db.session.scalars(select(AdvisorSession).filter_by(advisor_id=advisor.id))
        for session_id in [session.id for session in sessions if is_active(session, now)]:
            socketio.emit("depositsChanged", to=session_id)
            if advisor.deposit_notifications_enabled:
                payload = {"reference": reference, "status": event.status}
                socketio.emit("depositStatus", payload, to=session_id)
        event.is_socket_pending = False
        db.session.commit()


def mail_pending_events(now: datetime) -> None:
    """Send pending mail in order. Continue past a refused message; stop if the gateway fails."""
    # Mail takes only emitted events, so that its row lock never delays an emission.
    conditions = (DepositEvent.is_mail_pending, ~DepositEvent.is_socket_pending)
    for notification in _lock_pending_events(*conditions):
        try:
            if _should_mail(notification, now):
                get_dependencies().send_mail(_build_message(notification))
            notification.event.is_mail_pending = False
        except (SMTPDataError, SMTPRecipientsRefused) as error:
            smtp_code = _get_smtp_code(error)
            logger.error("deposit_mail_refused", reference=notification.reference, code=smtp_code)
            notification.event.is_mail_pending = smtp_code < MIN_PERMANENT_SMTP_CODE
        except OSError as error:
            logger.error("deposit_mail_failed", reference=notification.reference, exc_info=error)
            db.session.rollback()
            return
        db.session.commit()


def _lock_pending_events(*conditions: ColumnExpressionArgument[bool]) -> Iterator[Notification]:
    """Yield each event that meets `conditions`, oldest first, locked until the caller commits.

    Stops at an event that another worker holds, since that worker goes on to the later ones.
    Events therefore keep their order, and a stalled gateway occupies one worker only.
    """
    last_event_id = 0
    while True:
        next_id_statement = select(func.min(DepositEvent.id)).where(
            DepositEvent.id > last_event_id, *conditions
        )
        event = db.session.scalar(
            select(DepositEvent)
            .where(DepositEvent.id == db.session.scalar(next_id_statement), *conditions)
            .with_for_update(skip_locked=True)
        )
        if event is None:
            db.session.rollback()
            return
        reference, advisor = db.session.execute(
            select(Deposit.reference, Advisor).join(Advisor).where(Deposit.id == event.deposit_id)
        ).one()
        last_event_id = event.id
        yield Notification(event, reference, advisor)


def _should_mail(notification: Notification, now: datetime) -> bool:
    event, _, advisor = notification
    is_recent = now - event.occurred_at <= MAX_MAIL_AGE
    return is_recent and advisor.deposit_notifications_enabled and advisor.disabled_at is None


def _get_smtp_code(error: SMTPDataError | SMTPRecipientsRefused) -> int:
    if isinstance(error, SMTPDataError):
        return error.smtp_code
    [(smtp_code, _)] = error.recipients.values()
    return smtp_code


def _build_message(notification: Notification) -> Message:
    event, reference, advisor = notification
    return Message(
        subject=f"Deposit {reference} {event.status.label}",
        recipients=[advisor.email],
        body=f"Deposit {reference} is now {event.status.label}. Open Repbook for the details.\n",
    )
