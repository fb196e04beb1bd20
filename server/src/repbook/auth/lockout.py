"""The lock after consecutive password and code failures.

An attempt is counted and committed before its credential is checked, so parallel requests cannot
check more than `MAX_ATTEMPT_COUNT` guesses.
"""

from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import ColumnElement, and_, case, delete, select, update
from sqlalchemy.dialects.mysql import insert

from repbook.auth.errors import AuthError, AuthErrorCode
from repbook.auth.models import AttemptCounter
from repbook.context import get_cipher
from repbook.database import db

MAX_ATTEMPT_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)
USER_ID_PURPOSE = "user-id"


def reserve_attempt(user_id: str, now: datetime) -> int:
    """Commit one attempt and return the new attempt count, or raise if `user_id` is locked."""
    _prepare_counter(user_id, now)
    reservation = db.session.connection().execute(
        update(AttemptCounter)
        .where(_match_user_id(user_id), AttemptCounter.attempt_count < MAX_ATTEMPT_COUNT)
        .values(attempt_count=AttemptCounter.attempt_count + 1, last_attempt_at=now)
    )
    statement = select(AttemptCounter.attempt_count, AttemptCounter.last_attempt_at)
    attempt_count, last_attempt_at = db.session.execute(
        statement.where(_match_user_id(user_id))
    ).one()
    db.session.commit()
    if reservation.rowcount == 0:
        raise create_lock_error(min(last_attempt_at + LOCK_DURATION - now, LOCK_DURATION))
    return attempt_count


def release_attempt(user_id: str) -> None:
    """Give back the attempt of a correct credential, and keep earlier failures."""
    db.session.execute(
        update(AttemptCounter)
        .where(_match_user_id(user_id), AttemptCounter.attempt_count > 0)
        .values(attempt_count=AttemptCounter.attempt_count - 1)
    )


def reset_attempts(user_id: str) -> None:
    db.session.execute(delete(AttemptCounter).where(_match_user_id(user_id)))


def get_lock_expiry(user_id: str, now: datetime) -> datetime | None:
    """Return when the lock on `user_id` expires, or `None` if it is not locked."""
    locked_at = db.session.scalar(
        select(AttemptCounter.last_attempt_at).where(
            _match_user_id(user_id),
            AttemptCounter.attempt_count >= MAX_ATTEMPT_COUNT,
            AttemptCounter.last_attempt_at > now - LOCK_DURATION,
        )
    )
    return None if locked_at is None else locked_at + LOCK_DURATION


def require_unlocked_account(user_id: str, now: datetime) -> None:
    lock_expiry = get_lock_expiry(user_id, now)
    if lock_expiry is not None:
        raise create_lock_error(lock_expiry - now)


def create_lock_error(remaining_time: timedelta) -> AuthError:
    return AuthError(AuthErrorCode.ACCOUNT_LOCKED, ceil(remaining_time.total_seconds()))


def match_expired_lock(now: datetime) -> ColumnElement[bool]:
    return and_(
        AttemptCounter.attempt_count >= MAX_ATTEMPT_COUNT,
        AttemptCounter.last_attempt_at <= now - LOCK_DURATION,
    )


def _prepare_counter(user_id: str, now: datetime) -> None:
    """Create the counter or clear its expired lock, and hold its row lock until the commit."""
    db.session.execute(
        insert(AttemptCounter)
        .values(user_id_digest=_compute_digest(user_id), attempt_count=0, last_attempt_at=now)
        .on_duplicate_key_update(
            attempt_count=case((match_expired_lock(now), 0), else_=AttemptCounter.attempt_count)
        )
    )


def _match_user_id(user_id: str) -> ColumnElement[bool]:
    return AttemptCounter.user_id_digest == _compute_digest(user_id)


def _compute_digest(user_id: str) -> bytes:
    return get_cipher().compute_digest(user_id.encode(), USER_ID_PURPOSE)
