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


def test_list_item_has_every_field_in_its_wire_format(api, advisor):
    client = create_client(
        advisor,
        full_name="José Ito",
        phone="4155550101",
        email="jose@example.com",
        address_line1="12 Elm Street",
        city="Salem",
        state="MA",
        zip="01970",
    )
    account = create_account(
        client,
        number="55501234",
        total_value=2500,
        day_change="-1.5",
        restriction_type="Frozen",
        restriction_reason="Court order",
        restriction_since=date(2026, 1, 5),
    )

    [item] = api.get("/clients").json["items"]

    assert item == {
        "id": str(client.id),
        "advisorId": str(advisor.id),
        "fullName": "José Ito",
        "phone": "4155550101",
        "email": "jose@example.com",
        "address": {"line1": "12 Elm Street", "city": "Salem", "state": "MA", "zip": "01970"},
        "accountIds": [str(account.id)],
        "accounts": [
            {
                "id": str(account.id),
                "clientId": str(client.id),
                "numberLast4": "1234",
                "registration": "Individual",
                "totalValue": "2500.00",
                "dayChange": "-1.50",
                "depositEligible": True,
                "restriction": {"type": "Frozen", "reason": "Court order", "since": "2026-01-05"},
                "asOf": "2026-03-02T21:00:00Z",
            }
        ],
    }


def test_one_client_matches_its_list_item(api, account):
    assert [api.get(f"/clients/{account.client_id}").json] == api.get("/clients").json["items"]
