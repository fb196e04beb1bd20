"""Maps a JSON document of any shape to a Quote."""

import json
from collections.abc import Mapping
from datetime import UTC, datetime
from decimal import Decimal, InvalidOperation

import jmespath
from pydantic import TypeAdapter, ValidationError

from repbook.clock import EASTERN, get_current_time
from repbook.market.schemas import Quote
from repbook.market.settings import QuoteFieldName
from repbook.schemas import format_decimal

MAX_INTEGER_DIGIT_COUNT = 10
MAX_DECIMAL_PLACES = 8
PERCENT_DECIMAL_PLACES = 4

DATETIME_ADAPTER = TypeAdapter(datetime)


def parse_quote(
    body: bytes, symbol: str, field_paths: Mapping[QuoteFieldName, str]
) -> Quote | None:
    """Return the quote in `body`, or None if it has no last price."""
    document = json.loads(body)

    def read_field(name: QuoteFieldName) -> str:
        return str(jmespath.search(field_paths.get(name, name), document))

    last = _parse_price(read_field("last"))
    if last is None:
        return None
    previous_close = _parse_price(read_field("prevClose"))
    change = _parse_number(read_field("change"))
    change_percent = _parse_number(read_field("changePct").removesuffix("%"))

    if change is None and previous_close is not None:
        change = last - previous_close
    if previous_close is None and change is not None and change < last:
        previous_close = last - change
    if change_percent is None and change is not None and previous_close is not None:
        change_percent = round(change / previous_close * 100, PERCENT_DECIMAL_PLACES)

    return Quote(
        symbol=symbol,
        last=_format_number(last),
        change=_format_number(change),
        change_pct=_format_number(change_percent),
        high=_format_number(_parse_price(read_field("high"))),
        low=_format_number(_parse_price(read_field("low"))),
        open=_format_number(_parse_price(read_field("open"))),
        prev_close=_format_number(previous_close),
        time=_parse_time(read_field("time")) or get_current_time(),
        is_stale=False,
    )


def _parse_number(text: str) -> Decimal | None:
    try:
        number = Decimal(text)
    except InvalidOperation:
        return None
    if not number.is_finite() or number.adjusted() >= MAX_INTEGER_DIGIT_COUNT:
        return None
    return round(number, MAX_DECIMAL_PLACES)


def _parse_price(text: str) -> Decimal | None:
    """Feeds send 0 for an unknown symbol, and for the day's range before the first trade."""
    price = _parse_number(text)
    return price if price is not None and price > 0 else None


def _parse_time(text: str) -> datetime | None:
    """Read ISO 8601 (Eastern unless it has an offset), or Unix seconds or milliseconds."""
    try:
        moment = DATETIME_ADAPTER.validate_python(text)
    except ValidationError:
        return None
    moment = moment.replace(tzinfo=moment.tzinfo or EASTERN)
    return moment.astimezone(UTC) if moment.timestamp() > 0 else None


def _format_number(number: Decimal | None) -> str | None:
    if number is None:
        return None
    return format(number, "z.2f") if number == round(number, 2) else format_decimal(number)
