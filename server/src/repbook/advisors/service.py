"""Administration of advisors. Each change commits together with its audit event."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from repbook.advisors import validation
from repbook.advisors.models import Advisor
from repbook.advisors.validation import AdvisorError
from repbook.audit.service import commit_audit_event
from repbook.auth.lockout import reset_attempts
from repbook.auth.models import BiometricEnrollment, Challenge, UsedTotpStep
from repbook.auth.passwords import hash_password
from repbook.auth.sessions import revoke_all_sessions
from repbook.auth.totp import encrypt_totp_secret
from repbook.database import db


def create_advisor(
    *,
    user_id: str,
    rep_code: str,
    display_name: str,
    email: str,
    password: str,
    phone: str | None = None,
    totp_secret: str | None = None,
) -> Advisor:
    """Create an advisor whose second factor is either `phone` or the base32 `totp_secret`."""
    advisor = Advisor(
        user_id=validation.parse_user_id(user_id),
        rep_code=validation.parse_rep_code(rep_code),
        display_name=validation.parse_display_name(display_name),
        email=validation.parse_email(email),
    )
    _set_second_factor(advisor, phone, totp_secret)
    _set_password(advisor, password)
    db.session.add(advisor)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        if _find_advisor(advisor.user_id) is not None:
            raise AdvisorError(f"User ID {advisor.user_id!r} is already in use.") from error
        raise AdvisorError(f"Rep code {advisor.rep_code!r} is already in use.") from error
    commit_audit_event("advisor.created", advisor.id, rep_code=advisor.rep_code)
    return advisor


def list_advisors() -> Sequence[Advisor]:
    return db.session.scalars(select(Advisor).order_by(Advisor.user_id)).all()


def get_advisor(user_id: str) -> Advisor:
    advisor = _find_advisor(validation.parse_user_id(user_id))
    if advisor is None:
        raise AdvisorError(f"No advisor has the user ID {user_id!r}. See `advisors list`.")
    return advisor


def disable_advisor(advisor: Advisor, now: datetime) -> None:
    advisor.disabled_at = advisor.disabled_at or now
    _revoke_access(advisor, now, "advisor.disabled")


def enable_advisor(advisor: Advisor) -> None:
    advisor.disabled_at = None
    commit_audit_event("advisor.enabled", advisor.id)


def unlock_advisor(advisor: Advisor) -> None:
    reset_attempts(advisor.user_id)
    commit_audit_event("advisor.unlocked", advisor.id)


def reset_password(advisor: Advisor, password: str, now: datetime) -> None:
    _set_password(advisor, password)
    reset_attempts(advisor.user_id)
    _revoke_access(advisor, now, "advisor.password_reset")


def reset_second_factor(
    advisor: Advisor, now: datetime, *, phone: str | None, totp_secret: str | None
) -> None:
    _set_second_factor(advisor, phone, totp_secret)
    db.session.execute(delete(UsedTotpStep).filter_by(advisor_id=advisor.id))
    reset_attempts(advisor.user_id)
    _revoke_access(advisor, now, "advisor.mfa_reset")


def revoke_sessions(advisor: Advisor, now: datetime) -> int:
    return _revoke_access(advisor, now, "advisor.sessions_revoked")


def _revoke_access(advisor: Advisor, now: datetime, audit_action: str) -> int:
    """Invalidate all that earlier credentials granted, commit, and return the session count."""
    db.session.execute(delete(Challenge).filter_by(advisor_id=advisor.id))
    db.session.execute(delete(BiometricEnrollment).filter_by(advisor_id=advisor.id))
    session_count = revoke_all_sessions(advisor, now)
    commit_audit_event(audit_action, advisor.id, revoked_session_count=session_count)
    return session_count


def _find_advisor(user_id: str) -> Advisor | None:
    return db.session.scalar(select(Advisor).filter_by(user_id=user_id))


def _set_password(advisor: Advisor, password: str) -> None:
    validation.validate_password(password)
    advisor.password_hash = hash_password(password)


def _set_second_factor(advisor: Advisor, phone: str | None, totp_secret: str | None) -> None:
    if (phone is None) == (totp_secret is None):
        raise ValueError("exactly one of phone and totp_secret is required")
    advisor.phone = None if phone is None else validation.parse_phone(phone)
    advisor.encrypted_totp_secret = (
        None if totp_secret is None else encrypt_totp_secret(totp_secret)
    )
