import json
from datetime import UTC, datetime

import pytest

from repbook.market.quote_parser import parse_quote


def parse_fields(**fields):
    return parse_quote(json.dumps(fields).encode(), "ACME", {})


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (190, "190.00"),
        ("190.5000", "190.50"),
        (0.1 + 0.2, "0.30"),
        (12.3456, "12.3456"),
        (2e-7, "0.0000002"),
    ],
)
def test_price_has_two_to_eight_decimal_places(value, expected_text):
    assert parse_fields(last=value).last == expected_text


@pytest.mark.parametrize("last", [0, -1, None, "N/A", True, [], float("nan"), "1e999999"])
def test_document_without_a_usable_last_price_is_no_quote(last):
    assert parse_fields(last=last) is None


def test_omitted_fields_are_null():
    quote = parse_fields(last=190)

    assert quote.model_dump(exclude_none=True).keys() == {"symbol", "last", "time", "is_stale"}


def test_zero_day_range_is_null():
    quote = parse_fields(last=190, high=0, low=0, open=0)

    assert (quote.high, quote.low, quote.open) == (None, None, None)


def test_change_is_derived_from_the_previous_close():
    quote = parse_fields(last=190.1, prevClose=200)

    assert (quote.change, quote.change_pct) == ("-9.90", "-4.95")


def test_previous_close_is_derived_from_the_change():
    assert parse_fields(last=190, change=-10).prev_close == "200.00"


def test_reported_change_is_not_replaced_by_a_derived_one():
    assert parse_fields(last=190, prevClose=200, change=-9.5).change == "-9.50"


def test_zero_change_has_no_sign():
    assert parse_fields(last=190, change=-0.0).change == "0.00"


@pytest.mark.parametrize(
    "value",
    [
        "2026-03-02T15:30:00Z",
        "2026-03-02T16:30:00+01:00",
        "2026-03-02 10:30:00",
        1772465400,
        "1772465400",
        1772465400000,
    ],
)
def test_time_is_converted_to_utc(value):
    assert parse_fields(last=190, time=value).time.isoformat() == "2026-03-02T15:30:00+00:00"


@pytest.mark.usefixtures("clock")
@pytest.mark.parametrize("value", [None, 0, "closed"])
def test_missing_time_is_the_fetch_time(value):
    assert parse_fields(last=190, time=value).time == datetime.now(UTC)
