"""Second-factor challenges: issuing, resending and consuming their codes."""

import secrets
from datetime import datetime, timedelta
from math import ceil
from uuid import uuid4

from sqlalchemy import delete, update

from repbook.advisors.models import Advisor
from repbook.audit.service import add_audit_event
from repbook.auth.errors import AuthError, AuthErrorCode
from repbook.auth.models import Challenge
from repbook.auth.sms import enforce_sms_rate_limit, send_code
from repbook.auth.totp import consume_totp_code
from repbook.context import get_cipher
from repbook.database import db

CHALLENGE_LIFETIME = timedelta(minutes=5)
RESEND_COOLDOWN_SECONDS = 30
MAX_RESEND_COUNT = 3
SMS_CODE_PURPOSE = "sms-code"


def issue_challenge(advisor: Advisor, now: datetime, session_id: str | None = None) -> Challenge:
    """Commit a challenge and send its code. `session_id` makes it a step-up for that session."""
    challenge = Challenge(
        id=str(uuid4()), advisor=advisor, session_id=session_id, resend_count=0, issued_at=now
    )
    code = None
    if not advisor.uses_authenticator:
        enforce_sms_rate_limit(advisor)
        code = _generate_code()
        challenge.code_digest = _compute_digest(challenge, code)
    db.session.add(challenge)
    add_audit_event("auth.challenge_issued", advisor.id, is_step_up=session_id is not None)
    db.session.commit()
    if code is not None:
        send_code(advisor, code)
    return challenge


def get_pending_challenge(challenge_id: str, now: datetime) -> Challenge:
    challenge = db.session.get(Challenge, challenge_id)
    if (
        challenge is None
        or now >= challenge.issued_at + CHALLENGE_LIFETIME
        or challenge.advisor.disabled_at is not None
    ):
        raise AuthError(AuthErrorCode.CHALLENGE_EXPIRED)
    return challenge


def replace_code(challenge: Challenge, now: datetime) -> None:
    """Send a new code, which invalidates the previous one and restarts the lifetime."""
    if challenge.advisor.uses_authenticator:
        raise AuthError(AuthErrorCode.RESEND_UNSUPPORTED)
    if challenge.resend_count >= MAX_RESEND_COUNT:
        raise AuthError(AuthErrorCode.RESEND_LIMIT_REACHED)
    remaining_seconds = RESEND_COOLDOWN_SECONDS - (now - challenge.issued_at).total_seconds()
    if remaining_seconds > 0:
        raise AuthError(AuthErrorCode.RESEND_TOO_SOON, ceil(remaining_seconds))
    enforce_sms_rate_limit(challenge.advisor)

    code = _generate_code()
    replacement = db.session.connection().execute(
        update(Challenge)
        .where(Challenge.id == challenge.id, Challenge.resend_count == challenge.resend_count)
        .values(
            code_digest=_compute_digest(challenge, code),
            resend_count=challenge.resend_count + 1,
            issued_at=now,
        )
    )
    if replacement.rowcount == 0:  # A parallel request has just sent a code.
        raise AuthError(AuthErrorCode.RESEND_TOO_SOON, RESEND_COOLDOWN_SECONDS)
    add_audit_event("auth.code_resent", challenge.advisor_id)
    db.session.commit()
    send_code(challenge.advisor, code)


def consume_code(challenge: Challenge, code: str, now: datetime) -> bool:
    """Delete `challenge` if `code` answers it. Of parallel calls, at most one returns `True`."""
    statement = delete(Challenge).where(Challenge.id == challenge.id)
    if not challenge.advisor.uses_authenticator:
        statement = statement.where(Challenge.code_digest == _compute_digest(challenge, code))
    elif not consume_totp_code(challenge.advisor, code, now):
        return False
    return db.session.connection().execute(statement).rowcount == 1


def _generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def _compute_digest(challenge: Challenge, code: str) -> bytes:
    return get_cipher().compute_digest(f"{challenge.id}:{code}".encode(), SMS_CODE_PURPOSE)
