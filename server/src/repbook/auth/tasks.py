"""Periodic removal of authentication rows that can no longer be used."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from repbook.auth.challenges import CHALLENGE_LIFETIME
from repbook.auth.lockout import match_expired_lock
from repbook.auth.models import AdvisorSession, AttemptCounter, Challenge, UsedTotpStep
from repbook.clock import get_current_time
from repbook.database import db

# An app that is reopened within this time is still told that its session reached the time limit.
EXPIRED_SESSION_RETENTION = timedelta(days=7)
ATTEMPT_COUNTER_RETENTION = timedelta(days=30)
USED_TOTP_STEP_RETENTION = timedelta(hours=1)


@shared_task
def remove_expired_auth_rows() -> None:
    """Delete expired challenges, ended sessions, stale attempt counters and old TOTP steps."""
    now = get_current_time()
    statements = (
        delete(Challenge).where(Challenge.issued_at <= now - CHALLENGE_LIFETIME),
        delete(AdvisorSession).where(AdvisorSession.revoked_at.is_not(None)),
        delete(AdvisorSession).where(AdvisorSession.expires_at <= now - EXPIRED_SESSION_RETENTION),
        delete(AttemptCounter).where(match_expired_lock(now)),
        delete(AttemptCounter).where(
            AttemptCounter.last_attempt_at <= now - ATTEMPT_COUNTER_RETENTION
        ),
        delete(UsedTotpStep).where(UsedTotpStep.used_at <= now - USED_TOTP_STEP_RETENTION),
    )
    for statement in statements:
        db.session.execute(statement)
        db.session.commit()
