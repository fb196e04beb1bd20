from datetime import UTC, datetime

import pytest

from tests.support.factories import create_activity, create_daily_balance

# March 16 in Eastern time.
pytestmark = pytest.mark.time_machine(datetime(2026, 3, 17, 1, tzinfo=UTC))


def create_closes(account, totals_by_date):
    for close_date, total in totals_by_date.items():
        create_daily_balance(account, close_date, total)


def get_history(api, account, history_range):
    return api.get(f"/accounts/{account.id}/history?range={history_range}").json


def test_year_to_date_starts_at_the_last_close_of_the_previous_year(api, account):
    create_closes(
        account, {"2025-12-30": 90, "2025-12-31": 100, "2026-01-02": 98, "2026-03-16": 99}
    )

    history = get_history(api, account, "YTD")

    assert [point["value"] for point in history["items"]] == ["100.00", "98.00", "99.00"]
    assert history["netReturnPct"] == "-1.00"


def test_year_to_date_reaches_a_previous_year_close_older_than_one_year(api, account):
    create_closes(account, {"2025-01-31": 100, "2026-03-16": 120})

    assert get_history(api, account, "YTD")["netReturnPct"] == "20.00"


def test_year_to_date_ignores_a_close_from_before_the_previous_year(api, account):
    create_closes(account, {"2024-12-31": 50, "2026-01-02": 100, "2026-03-16": 120})

    assert get_history(api, account, "YTD")["netReturnPct"] == "20.00"


def test_range_is_inclusive_and_ends_today_in_eastern_time(api, account):
    create_closes(account, {"2026-02-15": 1, "2026-02-16": 2, "2026-03-16": 3, "2026-03-17": 4})

    points = get_history(api, account, "1M")["items"]

    assert [point["date"] for point in points] == ["2026-02-16", "2026-03-16"]


@pytest.mark.parametrize(("status", "expected"), [("Settled", "0.00"), ("Pending", "50.00")])
def test_only_a_settled_deposit_is_a_flow(api, account, status, expected):
    create_closes(account, {"2026-03-13": 100_000, "2026-03-16": 150_000})
    create_activity(account, kind="Deposit", status=status, amount=50_000, trade_date="2026-03-16")

    assert get_history(api, account, "1M")["netReturnPct"] == expected


def test_other_row_makes_only_the_ranges_that_contain_it_unknown(api, account):
    create_closes(account, {"2026-01-02": 90, "2026-03-02": 100, "2026-03-16": 110})
    create_activity(account, kind="Other", trade_date="2026-01-20")

    assert get_history(api, account, "3M")["netReturnPct"] is None
    assert get_history(api, account, "1M")["netReturnPct"] == "10.00"


def test_account_without_closes_has_an_empty_history(api, account):
    assert get_history(api, account, "1Y") == {"items": [], "netReturnPct": None}


def test_unknown_range_is_refused(api, account):
    assert api.get(f"/accounts/{account.id}/history?range=5Y").status_code == 422
