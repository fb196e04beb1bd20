"""Resolving bearer tokens to sessions, and rotating refresh tokens."""

from datetime import datetime
from typing import Literal

from flask_jwt_extended import create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import BaseModel, Field
from sqlalchemy import bindparam, or_, select, update

from repbook.audit.service import commit_audit_event
from repbook.auth.errors import AuthError, AuthErrorCode
from repbook.auth.models import AdvisorSession
from repbook.auth.sessions import has_ended, is_locked
from repbook.database import db

TokenType = Literal["access", "refresh"]

# Built once, because every request runs it.
SELECT_SESSION = select(AdvisorSession).where(AdvisorSession.id == bindparam("session_id"))


class TokenClaims(BaseModel):
    type: TokenType
    token_id: str = Field(alias="jti")
    session_id: str = Field(alias="sub")
    expires_at: datetime = Field(alias="exp")
    # The refresh token that was exchanged for this one.
    parent_id: str | None = None


def issue_refresh_token(session: AdvisorSession, parent_id: str | None = None) -> str:
    claims = {"parent_id": parent_id, "exp": session.expires_at}
    return str(create_refresh_token(session.id, additional_claims=claims))


def decode_claims(token: str, *accepted_types: TokenType) -> TokenClaims:
    """Check the signature and type of `token`, but not its expiry."""
    if not token.isascii():
        raise AuthError(AuthErrorCode.INVALID_TOKEN)
    try:
        claims = TokenClaims.model_validate(decode_token(token, allow_expired=True))
    except (JWTExtendedException, PyJWTError) as error:
        raise AuthError(AuthErrorCode.INVALID_TOKEN) from error
    if claims.type not in accepted_types:
        raise AuthError(AuthErrorCode.INVALID_TOKEN)
    return claims


def load_session(claims: TokenClaims, now: datetime, *, allow_locked: bool) -> AdvisorSession:
    """Return the session of `claims`, or raise the reason why it cannot be used."""
    session = db.session.scalar(SELECT_SESSION, {"session_id": claims.session_id})
    if session is not None and now >= session.expires_at:
        raise AuthError(AuthErrorCode.SESSION_EXPIRED)
    if session is None or has_ended(session, now):
        raise AuthError(AuthErrorCode.SESSION_ENDED)
    if is_locked(session, now) and not allow_locked:
        raise AuthError(AuthErrorCode.SESSION_LOCKED)
    return session


def authenticate_access_token(token: str, now: datetime) -> AdvisorSession:
    """Return the active session of `token`, or raise `AuthError`."""
    claims = decode_claims(token, "access")
    # The session's state is reported first: a refresh cannot help a locked or ended session.
    session = load_session(claims, now, allow_locked=False)
    if now >= claims.expires_at:
        raise AuthError(AuthErrorCode.INVALID_TOKEN)
    return session


def consume_refresh_token(session: AdvisorSession, claims: TokenClaims, now: datetime) -> None:
    """Record the use of a refresh token, or revoke `session` if the use is a replay.

    Two tokens are acceptable: a successor of the token that was used last, and that token itself,
    whose response may have been lost.
    """
    used_token_id = AdvisorSession.used_refresh_token_id
    rotation = db.session.connection().execute(
        update(AdvisorSession)
        .where(AdvisorSession.id == session.id)
        .where(or_(used_token_id == claims.parent_id, used_token_id == claims.token_id))
        .values(used_refresh_token_id=claims.token_id)
    )
    if rotation.rowcount == 0:
        session.revoked_at = now
        commit_audit_event("auth.token_replayed", session.advisor_id, session_id=session.id)
        raise AuthError(AuthErrorCode.SESSION_ENDED)
