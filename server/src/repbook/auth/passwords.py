"""Password hashing with Argon2id."""

from argon2 import PasswordHasher
from argon2.exceptions import InvalidHashError, VerifyMismatchError

from repbook.native_threads import get_native_executor

MAX_PASSWORD_LENGTH = 256
# Each running hash takes 64 MiB.
HASHING_THREAD_COUNT = 2

_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return _hasher.hash(password)


def verify_password(password_hash: str | None, password: str) -> bool:
    """Check `password`. A `password_hash` of `None` fails after the same amount of hashing."""
    executor = get_native_executor("passwords", HASHING_THREAD_COUNT)
    return executor.submit(_compare_password, password_hash, password).result()


def _compare_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        hash_password(password)
        return False
    try:
        return _hasher.verify(password_hash, password)
    except (InvalidHashError, VerifyMismatchError):
        return False
