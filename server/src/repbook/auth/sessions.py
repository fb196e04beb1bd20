"""The lifetime of a signed-in session."""

from datetime import datetime, timedelta
from uuid import uuid4

from flask_jwt_extended import create_access_token

from repbook.advisors.models import Advisor
from repbook.auth.models import AdvisorSession
from repbook.database import db

SESSION_LIFETIME = timedelta(hours=12)


def start_session(advisor: Advisor, now: datetime) -> AdvisorSession:
    session = AdvisorSession(
        id=str(uuid4()),
        advisor_id=advisor.id,
        last_activity_at=now,
        expires_at=now + SESSION_LIFETIME,
    )
    db.session.add(session)
    return session


def issue_access_token(session: AdvisorSession) -> str:
    return str(create_access_token(session.id))


def has_ended(session: AdvisorSession, now: datetime) -> bool:
    is_revoked = session.revoked_at is not None or session.advisor.disabled_at is not None
    return is_revoked or now >= session.expires_at
