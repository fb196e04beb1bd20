"""Issuing, checking and revoking API keys. Only a keyed digest of each secret is stored."""

import re
import secrets
from collections.abc import Sequence
from datetime import datetime

from click import ClickException
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from repbook.audit.service import commit_audit_event
from repbook.back_office.models import ApiKey
from repbook.context import get_cipher
from repbook.database import db

API_KEY_PURPOSE = "api-key"
NAME_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9._-]{0,63}")


class ApiKeyError(ClickException):
    """A refused change. The CLI prints the message and exits with status 1."""


def create_api_key(name: str, now: datetime) -> str:
    """Store a new key and return its secret, which cannot be recovered later."""
    secret = f"repbook_{secrets.token_urlsafe(32)}"
    store_api_key(name, secret, now)
    return secret


def store_api_key(name: str, secret: str, now: datetime) -> None:
    if not NAME_PATTERN.fullmatch(name):
        raise ApiKeyError(
            f"Name {name!r} must be 1 to 64 letters, digits, dots, hyphens or underscores, "
            "and start with a letter or digit."
        )
    db.session.add(ApiKey(name=name, secret_digest=_compute_digest(secret), created_at=now))
    try:
        commit_audit_event("api_key.created", None, name=name)
    except IntegrityError as error:
        db.session.rollback()
        raise ApiKeyError(f"An active or revoked API key is already named {name!r}.") from error


def list_api_keys() -> Sequence[ApiKey]:
    return db.session.scalars(select(ApiKey).order_by(ApiKey.name)).all()


def revoke_api_key(name: str, now: datetime) -> None:
    api_key = db.session.scalar(select(ApiKey).filter_by(name=name))
    if api_key is None:
        raise ApiKeyError(f"No API key is named {name!r}. See `api-keys list`.")
    api_key.revoked_at = api_key.revoked_at or now
    commit_audit_event("api_key.revoked", None, name=name)


def find_active_api_key(secret: str) -> ApiKey | None:
    statement = select(ApiKey).filter_by(secret_digest=_compute_digest(secret), revoked_at=None)
    return db.session.scalar(statement)


def _compute_digest(secret: str) -> bytes:
    return get_cipher().compute_digest(secret.encode(), API_KEY_PURPOSE)
