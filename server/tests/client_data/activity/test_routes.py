from base64 import urlsafe_b64encode
from datetime import UTC, date, datetime

import pytest
from sqlalchemy import text

from repbook.clock import EASTERN
from repbook.database import db
from tests.support.bulk_factories import insert_activities
from tests.support.factories import create_activity, create_order
from tests.support.pagination import fetch_all_items, fetch_pages


def list_ids(api, account, path):
    return [int(item["id"]) for item in api.get(f"/accounts/{account.id}/{path}").json["items"]]


def count_descending_index_reads():
    """Return the pooled connection's counter of rows read backwards from an index."""
    with db.engine.connect() as connection:
        _, count = connection.execute(text("SHOW SESSION STATUS LIKE 'Handler_read_prev'")).one()
    return int(count)


def test_activity_is_listed_newest_first(api, account):
    newer = create_activity(account, trade_date="2026-03-03")
    older = create_activity(account, trade_date="2026-03-02")

    assert list_ids(api, account, "activity") == [newer.id, older.id]


def test_status_filter_keeps_only_pending_activity(api, account):
    pending = create_activity(account, status="Pending")
    create_activity(account, status="Settled")

    assert list_ids(api, account, "activity?status=Pending") == [pending.id]


def test_type_filter_keeps_only_that_kind(api, account):
    fee = create_activity(account, kind="Fee")
    create_activity(account, kind="Dividend")

    assert list_ids(api, account, "activity?type=Fee") == [fee.id]


def test_activity_date_filter_includes_both_ends(api, account):
    ids = {day: create_activity(account, trade_date=date(2026, 3, day)).id for day in range(1, 5)}

    assert list_ids(api, account, "activity?from=2026-03-02&to=2026-03-03") == [ids[3], ids[2]]


def test_paging_50000_rows_that_share_dates_neither_repeats_nor_drops_one(api, account):
    insert_activities(account, [date(2026, 3, 1 + index % 7) for index in range(50_000)])

    items = fetch_all_items(api, f"/accounts/{account.id}/activity", limit=200)

    assert len(items) == len({item["id"] for item in items}) == 50_000


def test_middle_page_reads_no_row_before_its_cursor(api, account):
    insert_activities(account, [date(2026, 3, 1 + index % 20) for index in range(4000)])
    path = f"/accounts/{account.id}/activity"
    cursor = api.get(path, query_string={"to": "2026-03-10"}).json["nextCursor"]
    # An empty pool makes the request and the counter share one new connection.
    db.session.close()
    db.engine.dispose()

    api.get(path, query_string={"cursor": cursor, "limit": 50})

    assert count_descending_index_reads() == 50


def test_full_last_page_has_no_next_cursor(api, account):
    insert_activities(account, [date(2026, 3, 2)] * 4)

    assert len(fetch_pages(api, f"/accounts/{account.id}/activity", limit=2)) == 2


def test_order_has_its_fill_progress_and_prices(api, account):
    create_order(account, order_type="Stop", stop_price="41.50", filled_quantity="2.5")

    [order] = api.get(f"/accounts/{account.id}/orders").json["items"]

    assert (order["filledQty"], order["stopPrice"], order["limitPrice"]) == ("2.5", "41.5", None)


def test_orders_placed_within_one_second_are_paged_newest_first(api, account):
    ids = [
        create_order(account, placed_at=datetime(2026, 3, 2, 15, 0, 0, microsecond, UTC)).id
        for microsecond in [1, 2, 2, 3]
    ]

    orders = fetch_all_items(api, f"/accounts/{account.id}/orders", limit=1)

    assert [int(order["id"]) for order in orders] == ids[::-1]


@pytest.mark.parametrize(
    ("placed_at", "expected_count"),
    [
        (datetime(2026, 3, 1, 23, 59, tzinfo=EASTERN), 0),
        (datetime(2026, 3, 2, 0, 0, tzinfo=EASTERN), 1),
        (datetime(2026, 3, 2, 23, 59, tzinfo=EASTERN), 1),
        (datetime(2026, 3, 3, 0, 0, tzinfo=EASTERN), 0),
    ],
)
def test_order_date_filter_uses_eastern_dates(api, account, placed_at, expected_count):
    create_order(account, placed_at=placed_at)

    assert len(list_ids(api, account, "orders?from=2026-03-02&to=2026-03-02")) == expected_count


def test_order_date_filter_accepts_the_minimum_and_maximum_dates(api, account):
    order = create_order(account)

    assert list_ids(api, account, "orders?from=0001-01-01&to=9999-12-31") == [order.id]


@pytest.mark.parametrize("collection", ["activity", "orders"])
@pytest.mark.parametrize(
    "cursor",
    [
        "not a cursor",
        "é",
        urlsafe_b64encode(b"\xff\xfe").decode(),
        urlsafe_b64encode(b"[17]").decode(),
        urlsafe_b64encode(b'["2026-02-30",17]').decode(),
        urlsafe_b64encode(b'["2026-03-02T15:00:00",17]').decode(),
        urlsafe_b64encode(b'["0001-01-01T00:00:01+14:00",17]').decode(),
    ],
)
def test_invalid_cursor_is_refused(api, account, collection, cursor):
    response = api.get(f"/accounts/{account.id}/{collection}", query_string={"cursor": cursor})

    assert (response.status_code, response.json["code"]) == (422, "invalid_cursor")


@pytest.mark.parametrize(
    ("query", "parameter_name"),
    [
        ("limit=0", "limit"),
        ("limit=201", "limit"),
        ("type=Gift", "type"),
        ("from=yesterday", "from"),
        ("from=2026-03-03&to=2026-03-02", "to"),
    ],
)
def test_invalid_parameter_is_refused_by_name(api, account, query, parameter_name):
    response = api.get(f"/accounts/{account.id}/activity?{query}")

    assert response.status_code == 422
    assert response.json["message"].startswith(f"{parameter_name}: ")
