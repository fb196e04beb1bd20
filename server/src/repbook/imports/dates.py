"""Parsers for dates and timestamps. Numeric dates are year-first or, as in the US, month-first."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from functools import lru_cache

from repbook.clock import EASTERN

MIN_YEAR = 1900
MAX_YEAR = 2100

_DATE_FORMATS = (
    "%Y-%m-%d",
    "%m/%d/%Y",
    "%m/%d/%y",
    "%m-%d-%Y",
    "%Y/%m/%d",
    "%b-%d-%Y",
    "%d-%b-%Y",
    "%d-%b-%y",
    "%b %d, %Y",
    "%B %d, %Y",
    "%d %b %Y",
    "%d %B %Y",
)
_TIME_FORMATS = ("%H:%M:%S", "%H:%M", "%H:%M:%S.%f", "%I:%M:%S%p", "%I:%M%p")
_TIMESTAMP = re.compile(
    r"(?P<date>.+?)(?:T|,? )(?P<time>\d{1,2}:[\d:.]+(?: ?[AP]M)?) ?(?P<zone>[A-Z]*|[-+][\d:]+)",
    re.IGNORECASE,
)
_TIME_ZONES: dict[str, tzinfo] = {
    "": EASTERN,
    "ET": EASTERN,
    "EST": timezone(timedelta(hours=-5)),
    "EDT": timezone(timedelta(hours=-4)),
    "Z": UTC,
    "UTC": UTC,
}


@lru_cache(maxsize=8192)
def parse_date(text: str) -> date:
    """Read a date, ignoring any time of day. "POSTED as of EFFECTIVE" gives the effective date."""
    date_text = text.lower().rpartition(" as of ")[2]
    if match := _TIMESTAMP.fullmatch(date_text):
        date_text = match["date"]
    # strptime's "%Y%m%d" would also accept six or seven digits.
    date_text = re.sub(r"^(\d{4})(\d\d)(\d\d)$", r"\1-\2-\3", date_text)
    parsed = _parse_first_format(date_text, _DATE_FORMATS)
    if parsed is None:
        raise ValueError("is not a date in the form YYYY-MM-DD or MM/DD/YYYY")
    if not MIN_YEAR <= parsed.year <= MAX_YEAR:
        raise ValueError(f"is outside the years {MIN_YEAR} to {MAX_YEAR}")
    return parsed.date()


def parse_timestamp(text: str) -> datetime:
    """Read a date with an optional time, which is Eastern unless it names a zone; return UTC."""
    match = _TIMESTAMP.fullmatch(text)
    if match is None:
        # Noon falls on the same date in every US time zone.
        return datetime.combine(parse_date(text), time(12), EASTERN).astimezone(UTC)
    parsed_time = _parse_first_format(match["time"].replace(" ", ""), _TIME_FORMATS)
    if parsed_time is None:
        raise ValueError("has no valid time such as 14:30:00 or 2:30 PM")
    zone = _parse_time_zone(match["zone"].upper())
    timestamp = datetime.combine(parse_date(match["date"]), parsed_time.time(), zone)
    if timestamp.utcoffset() != timestamp.replace(fold=1).utcoffset():
        raise ValueError("is ambiguous during a daylight saving change; add a UTC offset")
    return timestamp.astimezone(UTC)


def _parse_time_zone(text: str) -> tzinfo | None:
    if text in _TIME_ZONES:
        return _TIME_ZONES[text]
    try:
        return time.fromisoformat(f"00:00{text}").tzinfo
    except ValueError:
        raise ValueError("has an unknown time zone; use a UTC offset such as -05:00") from None


def _parse_first_format(text: str, formats: tuple[str, ...]) -> datetime | None:
    for candidate_format in formats:
        with suppress(ValueError):
            return datetime.strptime(text, candidate_format)  # noqa: DTZ007
    return None
