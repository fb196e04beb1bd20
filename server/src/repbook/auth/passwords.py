"""Password hashing with Argon2id."""

from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import InvalidHashError, VerifyMismatchError
from gevent.monkey import is_module_patched
from gevent.threadpool import ThreadPool

MAX_PASSWORD_LENGTH = 256
# Each running hash takes 64 MiB.
HASHING_THREAD_COUNT = 2

_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return _hasher.hash(password)


def verify_password(password_hash: str | None, password: str) -> bool:
    """Check `password`. A `password_hash` of `None` fails after the same amount of hashing."""
    if is_module_patched("socket"):
        # In a gevent worker, hashing on the event loop would stall every other request.
        return bool(_get_thread_pool().apply(_compare_password, (password_hash, password)))
    return _compare_password(password_hash, password)


@cache
def _get_thread_pool() -> ThreadPool:
    return ThreadPool(HASHING_THREAD_COUNT)


def _compare_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        hash_password(password)
        return False
    try:
        return _hasher.verify(password_hash, password)
    except (InvalidHashError, VerifyMismatchError):
        return False
