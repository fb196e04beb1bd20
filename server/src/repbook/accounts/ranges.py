"""The date on which each chart range starts."""

from calendar import monthrange
from datetime import date
from enum import StrEnum


class HistoryRange(StrEnum):
    ONE_MONTH = "1M"
    THREE_MONTHS = "3M"
    SIX_MONTHS = "6M"
    ONE_YEAR = "1Y"
    YEAR_TO_DATE = "YTD"


def compute_start_dates(today: date, year_end_close_date: date | None) -> dict[HistoryRange, date]:
    """Return the first date of each range that ends on `today`.

    `year_end_close_date` is the date of the account's last close of the previous year, if any.
    """
    return {
        HistoryRange.ONE_MONTH: _subtract_months(today, 1),
        HistoryRange.THREE_MONTHS: _subtract_months(today, 3),
        HistoryRange.SIX_MONTHS: _subtract_months(today, 6),
        HistoryRange.ONE_YEAR: _subtract_months(today, 12),
        HistoryRange.YEAR_TO_DATE: year_end_close_date or date(today.year, 1, 1),
    }


def _subtract_months(end_date: date, month_count: int) -> date:
    year, month_index = divmod(end_date.year * 12 + end_date.month - 1 - month_count, 12)
    _, day_count = monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(end_date.day, day_count))
