"""Sign-in, step-up, refresh, unlock and sign-out."""

from datetime import datetime

from sqlalchemy import select

from repbook.advisors.models import Advisor
from repbook.advisors.profile import build_profile
from repbook.audit.service import add_audit_event, commit_audit_event
from repbook.auth import biometrics, challenges, lockout, passwords, schemas, sessions, tokens
from repbook.auth.errors import AuthError, AuthErrorCode
from repbook.auth.models import AdvisorSession, Challenge
from repbook.auth.tokens import TokenClaims
from repbook.database import db


def start_sign_in(user_id: str, password: str, now: datetime) -> schemas.Challenge:
    """Check the password and issue a challenge. Unknown and disabled user IDs fail alike."""
    advisor = db.session.scalar(select(Advisor).filter_by(user_id=user_id))
    attempt_count = _reserve_attempt(user_id, advisor, now)
    is_correct = passwords.verify_password(advisor.password_hash if advisor else None, password)
    if advisor is None or advisor.disabled_at is not None or not is_correct:
        raise _record_failure(AuthErrorCode.INVALID_CREDENTIALS, advisor, attempt_count)
    lockout.release_attempt(user_id)
    db.session.commit()
    return _describe_challenge(challenges.issue_challenge(advisor, now))


def resend_code(challenge_id: str, now: datetime) -> schemas.Challenge:
    challenge = challenges.get_pending_challenge(challenge_id, now)
    lockout.require_unlocked_account(challenge.advisor.user_id, now)
    challenges.replace_code(challenge, now)
    return _describe_challenge(challenge)


def complete_sign_in(request: schemas.VerifyRequest, now: datetime) -> schemas.SignInResult:
    advisor = _verify_code(request, now, session_id=None)
    lockout.reset_attempts(advisor.user_id)
    session = sessions.start_session(advisor, now, request.device_id)
    _commit_session_event("auth.signed_in", session)
    return schemas.SignInResult(
        access_token=sessions.issue_access_token(session),
        refresh_token=tokens.issue_refresh_token(session),
        advisor=build_profile(session),
        expires_at=session.expires_at,
    )


def start_step_up(session: AdvisorSession, now: datetime) -> schemas.Challenge:
    lockout.require_unlocked_account(session.advisor.user_id, now)
    return _describe_challenge(challenges.issue_challenge(session.advisor, now, session.id))


def complete_step_up(session: AdvisorSession, request: schemas.CodeRequest, now: datetime) -> None:
    advisor = _verify_code(request, now, session_id=session.id)
    lockout.release_attempt(advisor.user_id)
    session.second_factor_at = now
    _commit_session_event("auth.step_up_completed", session)


def refresh_tokens(claims: TokenClaims, now: datetime) -> schemas.TokenPair:
    session = tokens.load_session(claims, now, allow_locked=False)
    tokens.consume_refresh_token(session, claims, now)
    db.session.commit()
    return _issue_successor_tokens(session, claims)


def unlock_session(claims: TokenClaims, unlock_secret: str, now: datetime) -> schemas.TokenPair:
    session = tokens.load_session(claims, now, allow_locked=True)
    tokens.consume_refresh_token(session, claims, now)
    if not biometrics.verify_unlock_secret(session, unlock_secret):
        _commit_session_event("auth.unlock_failed", session)
        raise AuthError(AuthErrorCode.INVALID_UNLOCK_SECRET)
    sessions.record_activity(session, now)
    _commit_session_event("auth.unlocked", session)
    return _issue_successor_tokens(session, claims)


def record_heartbeat(session: AdvisorSession, now: datetime) -> None:
    sessions.record_activity(session, now)
    db.session.commit()


def sign_out(claims: TokenClaims, now: datetime) -> None:
    session = db.session.get(AdvisorSession, claims.session_id)
    if session is not None and not sessions.has_ended(session, now):
        session.revoked_at = now
        _commit_session_event("auth.signed_out", session)


def _verify_code(request: schemas.CodeRequest, now: datetime, session_id: str | None) -> Advisor:
    """Consume a challenge that was issued for `session_id` and return its advisor."""
    challenge = challenges.get_pending_challenge(request.challenge_id, now)
    if challenge.session_id != session_id:
        raise AuthError(AuthErrorCode.CHALLENGE_EXPIRED)
    advisor = challenge.advisor
    attempt_count = _reserve_attempt(advisor.user_id, advisor, now)
    if not challenges.consume_code(challenge, request.code, now):
        raise _record_failure(AuthErrorCode.INVALID_CODE, advisor, attempt_count)
    return advisor


def _reserve_attempt(user_id: str, advisor: Advisor | None, now: datetime) -> int:
    try:
        return lockout.reserve_attempt(user_id, now)
    except AuthError:
        commit_audit_event("auth.attempt_refused", advisor.id if advisor else None)
        raise


def _record_failure(code: AuthErrorCode, advisor: Advisor | None, attempt_count: int) -> AuthError:
    """Audit a wrong password or code and return the error that answers it."""
    advisor_id = advisor.id if advisor else None
    error = AuthError(code)
    add_audit_event("auth.attempt_failed", advisor_id, reason=error.body.code)
    if attempt_count >= lockout.MAX_ATTEMPT_COUNT:
        error = lockout.create_lock_error(lockout.LOCK_DURATION)
        add_audit_event("auth.account_locked", advisor_id)
    db.session.commit()
    return error


def _commit_session_event(action: str, session: AdvisorSession) -> None:
    commit_audit_event(
        action, session.advisor_id, session_id=session.id, device_id=session.device_id
    )


def _describe_challenge(challenge: Challenge) -> schemas.Challenge:
    advisor = challenge.advisor
    phone = None if advisor.uses_authenticator else advisor.phone
    return schemas.Challenge(
        challenge_id=challenge.id,
        method="sms" if phone else "authenticator",
        phone_last4=phone[-4:] if phone else None,
        resend_after=challenges.RESEND_COOLDOWN_SECONDS,
    )


def _issue_successor_tokens(session: AdvisorSession, claims: TokenClaims) -> schemas.TokenPair:
    return schemas.TokenPair(
        access_token=sessions.issue_access_token(session),
        refresh_token=tokens.issue_refresh_token(session, parent_id=claims.token_id),
    )
