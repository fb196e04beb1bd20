"""Short identifiers that change when the value behind them does."""

from hashlib import blake2b

from pydantic_core import to_json


def compute_fingerprint(value: object) -> str:
    """Return a 24-character hexadecimal digest of the JSON form of `value`."""
    return blake2b(to_json(value), digest_size=12).hexdigest()
