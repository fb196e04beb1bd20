from datetime import date, datetime, timedelta

import pytest

from repbook.accounts.models import DailyBalance
from repbook.clock import EASTERN
from repbook.database import db
from tests.support.bulk_factories import insert_accounts, insert_rows
from tests.support.factories import create_account, create_advisor, create_client
from tests.support.pagination import fetch_pages

pytestmark = pytest.mark.time_machine(
    datetime(2026, 3, 16, 23, 59, tzinfo=EASTERN).timestamp(), tick=False
)

PAGE_PATH = "/account-snapshots"
SNAPSHOT_PATHS = [PAGE_PATH, "/accounts/{account.id}/snapshot"]


def revalidate_response(api, response):
    return api.get(response.request.url, headers={"If-None-Match": response.headers["ETag"]})


def count_bytes(responses):
    return sum(len(str(response.headers)) + len(response.data) for response in responses)


def test_600_accounts_sync_in_12_requests(api, advisor):
    account_ids = insert_accounts(create_client(advisor), 600)

    pages = fetch_pages(api, PAGE_PATH)

    synced_ids = [int(item["accountId"]) for page in pages for item in page.json["items"]]
    assert synced_ids == sorted(account_ids)
    assert len(pages) == 12


@pytest.mark.parametrize("limit", [1, 2, 3, 7])
def test_pages_hold_each_open_account_once(api, advisor, limit):
    clients = [create_client(advisor) for _ in range(6)]
    create_account(clients[1], closed_on=date(2026, 1, 5))
    accounts = [create_account(clients[index]) for index in (5, 0, 4, 0, 5, 0, 4)]

    pages = fetch_pages(api, PAGE_PATH, limit=limit)

    synced_ids = [int(item["accountId"]) for page in pages for item in page.json["items"]]
    assert sorted(synced_ids) == [account.id for account in accounts]


def test_second_sync_transfers_under_1_percent_of_the_bytes(api, advisor):
    account_ids = insert_accounts(create_client(advisor), 600)
    close = {"date": date(2026, 3, 13), "total": 100}
    insert_rows(DailyBalance, [close | {"account_id": account_id} for account_id in account_ids])
    first_sync = fetch_pages(api, PAGE_PATH)

    second_sync = [revalidate_response(api, page) for page in first_sync]

    assert {page.status_code for page in second_sync} == {304}
    assert count_bytes(second_sync) < count_bytes(first_sync) / 100


@pytest.mark.parametrize("path", SNAPSHOT_PATHS)
def test_304_runs_no_more_statements_than_a_404(api, account, count_statements, path):
    response = api.get(path.format(account=account))
    expected_count = count_statements(lambda: api.get("/accounts/0/snapshot"))

    assert count_statements(lambda: revalidate_response(api, response)) == expected_count


def test_etag_of_a_compressed_page_is_accepted(api, account):
    api.environ_base["HTTP_ACCEPT_ENCODING"] = "gzip"

    page = api.get(PAGE_PATH)

    assert page.content_encoding == "gzip"
    assert revalidate_response(api, page).status_code == 304


@pytest.mark.parametrize("path", SNAPSHOT_PATHS)
def test_new_data_version_invalidates_the_etag(api, account, path):
    response = api.get(path.format(account=account))

    account.data_version += 1
    db.session.commit()

    assert revalidate_response(api, response).status_code == 200


@pytest.mark.parametrize("path", SNAPSHOT_PATHS)
def test_eastern_midnight_invalidates_the_etag(api, account, time_machine, path):
    response = api.get(path.format(account=account))

    time_machine.shift(timedelta(minutes=1))

    assert revalidate_response(api, response).status_code == 200


def test_changed_account_invalidates_only_its_own_page(api, advisor):
    accounts = [create_account(create_client(advisor)) for _ in range(3)]
    pages = fetch_pages(api, PAGE_PATH, limit=1)

    accounts[1].data_version += 1
    db.session.commit()

    assert [revalidate_response(api, page).status_code for page in pages] == [304, 200, 304]


def test_account_added_after_a_full_last_page_gives_it_a_next_cursor(api, advisor, account):
    [page] = fetch_pages(api, PAGE_PATH, limit=1)

    create_account(create_client(advisor))

    assert revalidate_response(api, page).json["nextCursor"] is not None


def test_reassigned_account_leaves_its_page(api, account):
    page = api.get(PAGE_PATH)

    account.client_id = create_client(create_advisor()).id
    db.session.commit()

    assert revalidate_response(api, page).json["items"] == []


def test_invalid_cursor_is_refused(api):
    response = api.get(f"{PAGE_PATH}?cursor=17")

    assert (response.status_code, response.json["code"]) == (422, "invalid_cursor")
