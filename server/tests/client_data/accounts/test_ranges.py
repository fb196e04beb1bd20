from datetime import date

import pytest

from repbook.accounts.ranges import compute_start_dates


@pytest.mark.parametrize(
    ("history_range", "today", "expected"),
    [
        ("1M", date(2026, 1, 15), date(2025, 12, 15)),
        ("1M", date(2026, 3, 31), date(2026, 2, 28)),
        ("3M", date(2026, 3, 16), date(2025, 12, 16)),
        ("6M", date(2026, 3, 31), date(2025, 9, 30)),
        ("1Y", date(2028, 2, 29), date(2027, 2, 28)),
    ],
)
def test_range_starts_whole_calendar_months_before_today(history_range, today, expected):
    assert compute_start_dates(today, None)[history_range] == expected


def test_year_to_date_starts_on_january_1_without_a_close_in_the_previous_year():
    assert compute_start_dates(date(2026, 3, 16), None)["YTD"] == date(2026, 1, 1)
