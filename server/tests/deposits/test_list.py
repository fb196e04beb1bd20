from datetime import UTC, datetime

import pytest

from repbook.database import db
from tests.support.deposits import create_deposit, post_deposit


def get_references(page):
    return [item["reference"] for item in page["items"]]


def test_list_is_newest_first(api, advisor, account):
    newer = create_deposit(advisor, account, created_at=datetime(2026, 3, 3, tzinfo=UTC))
    older = create_deposit(advisor, account, created_at=datetime(2026, 3, 2, tzinfo=UTC))

    assert get_references(api.get("/deposits").json) == [newer.reference, older.reference]


def test_pages_split_deposits_of_the_same_instant_without_overlap(api, advisor, account):
    created_at = datetime(2026, 3, 2, 15, 0, 0, 123456, tzinfo=UTC)
    first, second, third = (
        create_deposit(advisor, account, created_at=created_at).reference for _ in range(3)
    )

    first_page = api.get("/deposits?limit=2").json
    last_page = api.get("/deposits", query_string={"cursor": first_page["nextCursor"]}).json

    assert (get_references(first_page), get_references(last_page)) == ([third, second], [first])
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("query", ["limit=0", "limit=201", "cursor=abc"])
def test_invalid_paging_is_refused(api, query):
    assert api.get(f"/deposits?{query}").status_code == 422


def test_list_finds_a_deposit_by_idempotency_key(api, advisor, account):
    deposit = create_deposit(advisor, account, idempotency_key="draft-1")
    create_deposit(advisor, account)

    assert get_references(api.get("/deposits?idempotencyKey=draft-1").json) == [deposit.reference]


def test_list_omits_deposits_of_another_advisor(api, other_advisor, other_account):
    create_deposit(other_advisor, other_account)

    assert api.get("/deposits").json == {"items": [], "nextCursor": None}


@pytest.mark.parametrize("suffix", ["", "/images/front"])
def test_deposit_of_another_advisor_is_not_found(api, other_advisor, other_account, suffix):
    deposit = create_deposit(other_advisor, other_account)

    assert api.get(f"/deposits/{deposit.id}{suffix}").status_code == 404


def test_advisor_keeps_the_record_after_a_reassignment(api, client, account, other_advisor):
    deposit = post_deposit(api, account).json
    client.advisor_id = other_advisor.id
    client.full_name = "Morgan Okafor"
    db.session.commit()

    assert api.get(f"/deposits/{deposit['id']}").json == deposit


def test_list_statement_count_is_constant(api, advisor, account, count_statements):
    create_deposit(advisor, account)
    expected_count = count_statements(lambda: api.get("/deposits"))
    for _ in range(20):
        create_deposit(advisor, account, status="Accepted")

    assert count_statements(lambda: api.get("/deposits")) == expected_count
