"""The per-device secret that a biometric prompt releases to unlock a session."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from repbook.audit.service import commit_audit_event
from repbook.auth.errors import AuthError, AuthErrorCode
from repbook.auth.models import AdvisorSession, BiometricEnrollment
from repbook.context import get_cipher
from repbook.database import db

MAX_SECOND_FACTOR_AGE = timedelta(minutes=5)
UNLOCK_PURPOSE = "unlock-secret"


def enroll_device(session: AdvisorSession, now: datetime) -> str:
    """Return a new unlock secret for the session's device, replacing any earlier one."""
    if now - session.second_factor_at > MAX_SECOND_FACTOR_AGE:
        raise AuthError(AuthErrorCode.SECOND_FACTOR_STALE)
    unlock_secret = secrets.token_urlsafe(32)
    digest = _compute_digest(unlock_secret)
    db.session.execute(
        insert(BiometricEnrollment)
        .values(advisor_id=session.advisor_id, device_id=session.device_id, secret_digest=digest)
        .on_duplicate_key_update(secret_digest=digest)
    )
    commit_audit_event("auth.biometrics_enabled", session.advisor_id, device_id=session.device_id)
    return unlock_secret


def unenroll_device(session: AdvisorSession) -> None:
    db.session.execute(
        delete(BiometricEnrollment).filter_by(
            advisor_id=session.advisor_id, device_id=session.device_id
        )
    )
    commit_audit_event("auth.biometrics_disabled", session.advisor_id, device_id=session.device_id)


def find_enrollment(session: AdvisorSession) -> BiometricEnrollment | None:
    return db.session.get(BiometricEnrollment, (session.advisor_id, session.device_id))


def verify_unlock_secret(session: AdvisorSession, unlock_secret: str) -> bool:
    enrollment = find_enrollment(session)
    if enrollment is None:
        return False
    return hmac.compare_digest(enrollment.secret_digest, _compute_digest(unlock_secret))


def _compute_digest(unlock_secret: str) -> bytes:
    return get_cipher().compute_digest(unlock_secret.encode(), UNLOCK_PURPOSE)
