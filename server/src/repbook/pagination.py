"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import UTC, date, datetime
from http import HTTPStatus
from typing import Annotated, Any, NamedTuple, TypeVar

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, SQLColumnExpression

from repbook.errors import ApiError
from repbook.records import Record, fetch_records
from repbook.schemas import QueryModel

SortKey = TypeVar("SortKey")

# The bounds exclude values that overflow when they are converted to UTC.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC))
]


class PageQuery(QueryModel):
    cursor: str | None = Field(default=None, description="`nextCursor` of the previous page.")
    limit: int = Field(default=50, ge=1, le=200)


class Page(NamedTuple):
    records: list[Record]
    next_cursor: str | None


def fetch_page(
    statement: Select[*tuple[Any, ...]], limit: int, sort_key_names: Sequence[str]
) -> Page:
    """Return the first `limit` rows of `statement`, which is ordered by `sort_key_names`."""
    records = fetch_records(statement.limit(limit + 1))
    if len(records) <= limit:
        return Page(records, next_cursor=None)
    sort_key = [records[limit - 1][name] for name in sort_key_names]
    return Page(records[:limit], urlsafe_b64encode(to_json(sort_key)).decode())


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKey]) -> SortKey:
    """Return the sort key in `cursor`, or raise a 422 if it has another type or encoding."""
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor), strict=True)
    except ValueError as error:
        message = "cursor: Input should be the nextCursor of a previous page of this collection"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_cursor", message) from error


def is_older_than(
    sort_key: tuple[date, int],
    date_column: SQLColumnExpression[date],
    id_column: SQLColumnExpression[int],
) -> ColumnElement[bool]:
    """Match the rows that follow `sort_key` when both columns are in descending order."""
    # MySQL uses an index range for this form, but scans for the equivalent tuple comparison.
    last_date, last_id = sort_key
    return (date_column < last_date) | ((date_column == last_date) & (id_column < last_id))
