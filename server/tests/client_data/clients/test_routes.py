from datetime import date

from tests.support.factories import create_account, create_advisor, create_client


def test_list_nests_accounts_under_their_client_largest_first(api, advisor):
    client = create_client(advisor)
    create_account(client, total_value="10.50")
    create_account(client, total_value="2500.00")

    [item] = api.get("/clients").json["items"]

    assert [account["totalValue"] for account in item["accounts"]] == ["2500.00", "10.50"]


def test_list_omits_clients_of_another_advisor(api):
    create_client(create_advisor())

    assert api.get("/clients").json == {"items": []}


def test_list_omits_closed_accounts(api, advisor):
    create_account(create_client(advisor), closed_on=date(2026, 1, 5))

    assert api.get("/clients").json["items"][0]["accounts"] == []


def test_list_never_contains_a_full_account_number(api, advisor):
    create_account(create_client(advisor), number="918273645")

    assert "918273645" not in api.get("/clients").text


def test_unchanged_list_answers_304(api):
    etag = api.get("/clients").headers["ETag"]

    assert api.get("/clients", headers={"If-None-Match": etag}).status_code == 304


def test_client_of_another_advisor_is_not_found(api):
    client = create_client(create_advisor())

    assert api.get(f"/clients/{client.id}").status_code == 404
