from datetime import UTC, date, datetime

import pytest

from repbook.clock import EASTERN
from tests.support.bulk_factories import insert_activities
from tests.support.factories import (
    create_account,
    create_activity,
    create_client,
    create_daily_balance,
    create_order,
    create_position,
)

# 90 days after 2025-12-16.
pytestmark = pytest.mark.time_machine(datetime(2026, 3, 16, 15, tzinfo=UTC))


def get_snapshot(api, account):
    return api.get(f"/accounts/{account.id}/snapshot").json


def test_page_holds_the_same_snapshots_as_the_single_account_route(api, advisor):
    accounts = [create_account(create_client(advisor)) for _ in range(2)]
    for account, close_date in zip(accounts, ["2025-01-31", "2025-12-31"], strict=True):
        create_position(account)
        create_activity(account)
        create_order(account)
        create_daily_balance(account, "2025-02-28", 100)
        create_daily_balance(account, close_date, 100)

    snapshots = api.get("/account-snapshots").json["items"]

    assert snapshots == [get_snapshot(api, account) for account in accounts]


def test_positions_match_their_own_route(api, account):
    create_position(account)

    snapshot = get_snapshot(api, account)

    assert snapshot["positions"] == api.get(f"/accounts/{account.id}/positions").json["items"]


def test_balance_matches_its_own_route(api, account):
    snapshot = get_snapshot(api, account)

    assert snapshot["balance"] == api.get(f"/accounts/{account.id}/balances").json


@pytest.mark.parametrize("history_range", ["1M", "3M", "6M", "1Y", "YTD"])
def test_points_from_a_start_date_match_the_history_route(api, account, history_range):
    for index in range(15):
        create_daily_balance(account, date(2025 + index // 12, index % 12 + 1, 16), 100 + index)

    snapshot = get_snapshot(api, account)

    [summary] = [item for item in snapshot["ranges"] if item["range"] == history_range]
    assert api.get(f"/accounts/{account.id}/history?range={history_range}").json == {
        "items": [point for point in snapshot["history"] if point["date"] >= summary["startDate"]],
        "netReturnPct": summary["netReturnPct"],
    }


@pytest.mark.parametrize(
    ("status", "trade_date", "expected_count"),
    [("Settled", "2025-12-16", 1), ("Settled", "2025-12-15", 0), ("Pending", "2025-01-02", 1)],
)
def test_activity_is_pending_or_within_90_days(api, account, status, trade_date, expected_count):
    create_activity(account, status=status, trade_date=trade_date)

    assert len(get_snapshot(api, account)["activity"]) == expected_count


@pytest.mark.parametrize(
    ("status", "day", "expected_count"),
    [("Filled", 16, 1), ("Filled", 15, 0), ("Open", 15, 1), ("PartiallyFilled", 15, 1)],
)
def test_orders_are_open_or_within_90_days(api, account, status, day, expected_count):
    create_order(account, status=status, placed_at=datetime(2025, 12, day, 23, tzinfo=EASTERN))

    assert len(get_snapshot(api, account)["orders"]) == expected_count


def test_activity_at_the_row_limit_is_complete_for_90_days(api, account):
    insert_activities(account, [date(2026, 3, 2)] * 500)

    snapshot = get_snapshot(api, account)

    assert (len(snapshot["activity"]), snapshot["activityFrom"]) == (500, "2025-12-16")


def test_activity_over_the_row_limit_starts_after_the_incomplete_day(api, account):
    insert_activities(account, [date(2026, 3, 9)] * 499 + [date(2026, 3, 2)] * 2)

    snapshot = get_snapshot(api, account)

    assert (len(snapshot["activity"]), snapshot["activityFrom"]) == (499, "2026-03-03")


def test_row_limit_drops_no_pending_activity(api, account):
    insert_activities(account, [date(2026, 3, 9)] * 501)
    pending = create_activity(account, status="Pending", trade_date="2026-03-02")

    assert [row["id"] for row in get_snapshot(api, account)["activity"]] == [str(pending.id)]


def test_row_limit_applies_to_each_account_of_a_page_separately(api, advisor, account):
    insert_activities(account, [date(2026, 3, 9)] * 501)
    create_activity(create_account(create_client(advisor)), trade_date="2026-03-02")

    snapshots = api.get("/account-snapshots").json["items"]

    assert [len(snapshot["activity"]) for snapshot in snapshots] == [0, 1]
