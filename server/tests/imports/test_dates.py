from datetime import UTC, date, datetime

import pytest

from repbook.imports.dates import parse_date, parse_timestamp


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-04",
        "20260304",
        "03/04/2026",
        "3/4/26",
        "4-Mar-26",
        "March 4, 2026",
        "2026-03-04T00:00:00Z",
        "3/4/2026 12:00:00 AM",
        "03/06/2026 as of 03/04/2026",
    ],
)
def test_date_formats_agree(text):
    assert parse_date(text) == date(2026, 3, 4)


@pytest.mark.parametrize("text", ["25/03/2026", "04.03.2026", "46085", "202634", "2026-02-30"])
def test_other_date_formats_are_refused(text):
    with pytest.raises(ValueError, match="YYYY-MM-DD or MM/DD/YYYY"):
        parse_date(text)


def test_placeholder_year_is_refused():
    with pytest.raises(ValueError, match="outside the years"):
        parse_date("9999-12-31")


@pytest.mark.parametrize(
    "text",
    [
        "2026-07-01T18:30:00Z",
        "2026-07-01T11:30:00.000-07:00",
        "2026-07-01 14:30",
        "07/01/2026 2:30 PM ET",
        "07/01/2026 02:30:00 PM EDT",
    ],
)
def test_timestamp_formats_agree(text):
    assert parse_timestamp(text) == datetime(2026, 7, 1, 18, 30, tzinfo=UTC)


def test_timestamp_without_a_time_is_noon_eastern():
    assert parse_timestamp("2026-07-01") == datetime(2026, 7, 1, 16, tzinfo=UTC)


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("2026-11-01 01:30", "daylight saving"),
        ("2026-07-01 14:30 IST", "unknown time zone"),
        ("2026-07-01 25:30", "no valid time"),
    ],
)
def test_timestamp_refusal_names_the_cause(text, cause):
    with pytest.raises(ValueError, match=cause):
        parse_timestamp(text)
