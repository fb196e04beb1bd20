"""The lifetime of a signed-in session: active, locked by inactivity, or ended."""

from datetime import datetime, timedelta
from uuid import uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import select, update

from repbook.advisors.models import Advisor
from repbook.auth.models import AdvisorSession
from repbook.database import db

SESSION_LIFETIME = timedelta(hours=12)
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)

# The app's last touch can follow its last heartbeat by 30 seconds, and a request can take 15.
# Without this allowance the server would lock a session that the app still considers active.
HEARTBEAT_GRACE_PERIOD = timedelta(seconds=45)


def start_session(advisor: Advisor, now: datetime, device_id: str | None = None) -> AdvisorSession:
    """Add a session to the transaction. Without `device_id` it counts as a device of its own."""
    session_id = str(uuid4())
    session = AdvisorSession(
        id=session_id,
        advisor_id=advisor.id,
        device_id=device_id or session_id,
        second_factor_at=now,
        last_activity_at=now,
        timeout_min=advisor.session_timeout_min,
        expires_at=now + SESSION_LIFETIME,
    )
    db.session.add(session)
    return session


def issue_access_token(session: AdvisorSession) -> str:
    return str(create_access_token(session.id, expires_delta=ACCESS_TOKEN_LIFETIME))


def has_ended(session: AdvisorSession, now: datetime) -> bool:
    is_revoked = session.revoked_at is not None or session.advisor.disabled_at is not None
    return is_revoked or now >= session.expires_at


def is_locked(session: AdvisorSession, now: datetime) -> bool:
    timeout = timedelta(minutes=session.timeout_min) + HEARTBEAT_GRACE_PERIOD
    return now >= session.last_activity_at + timeout


def is_active(session: AdvisorSession, now: datetime) -> bool:
    return not has_ended(session, now) and not is_locked(session, now)


def record_activity(session: AdvisorSession, now: datetime) -> None:
    session.last_activity_at = now
    session.timeout_min = session.advisor.session_timeout_min


def apply_timeout_setting(advisor: Advisor, now: datetime) -> None:
    """Copy the advisor's timeout to their active sessions. Locked sessions stay locked."""
    for session in db.session.scalars(select(AdvisorSession).filter_by(advisor_id=advisor.id)):
        if is_active(session, now):
            session.timeout_min = advisor.session_timeout_min


def revoke_all_sessions(advisor: Advisor, now: datetime) -> int:
    """End every session of `advisor` and return how many had not ended yet."""
    statement = (
        update(AdvisorSession)
        .filter_by(advisor_id=advisor.id, revoked_at=None)
        .where(AdvisorSession.expires_at > now)
        .values(revoked_at=now)
    )
    return db.session.connection().execute(statement).rowcount
