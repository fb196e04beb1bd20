"""The parser of JSON request bodies."""

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class StrictJsonProvider(DefaultJSONProvider):
    """Treats lone surrogates and deep nesting as invalid JSON.

    The standard parser accepts the first, which then fails to encode, and raises `RecursionError`
    on the second.
    """

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        return from_json(s)
