import pytest

from repbook.database import db
from tests.support.factories import create_account, create_client, create_position


def list_holdings(api, symbol):
    return api.get("/holdings", query_string={"symbol": symbol}).json["items"]


def test_holding_sums_the_positions_of_a_clients_accounts(api, advisor):
    client = create_client(advisor, full_name="Dana Ito", phone="4155550101")
    joint, roth, _ = [create_account(client, total_value=total) for total in [5000, 3000, 2000]]
    create_position(joint, symbol="AAPL", quantity="10", market_value=1000)
    create_position(joint, symbol="AAPL", quantity="-2", market_value=-200)
    create_position(roth, symbol="AAPL", quantity="0.374", market_value="37.40")
    create_position(roth, symbol="VTI", quantity="1", market_value=300)

    assert list_holdings(api, "AAPL") == [
        {
            "clientId": str(client.id),
            "clientName": "Dana Ito",
            "clientPhone": "4155550101",
            "clientTotalValue": "10000.00",
            "quantity": "8.374",
            "marketValue": "837.40",
        }
    ]


def test_holders_are_sorted_by_market_value_with_unknown_values_last(api, advisor):
    for market_value in [None, 90, -500, 2500]:
        create_position(create_account(create_client(advisor)), market_value=market_value)

    market_values = [holding["marketValue"] for holding in list_holdings(api, "VTI")]

    assert market_values == ["2500.00", "90.00", "-500.00", None]


def test_sum_with_an_unknown_part_is_unknown(api, account):
    create_position(account, quantity=10, market_value=1000)
    create_position(account, quantity=5, market_value=None)

    [holding] = list_holdings(api, "VTI")

    assert (holding["quantity"], holding["marketValue"]) == ("15", None)


def test_closed_account_counts_toward_neither_holding_nor_total(api, advisor):
    client = create_client(advisor)
    for closed_on in [None, "2026-01-05"]:
        account = create_account(client, total_value=500, closed_on=closed_on)
        create_position(account, market_value=100)

    [holding] = list_holdings(api, "VTI")

    assert (holding["marketValue"], holding["clientTotalValue"]) == ("100.00", "500.00")


@pytest.mark.parametrize(
    ("held_symbol", "requested_symbol"),
    [
        ("VTI", " vti "),
        ("BRK/B", "BRK.B"),
        ("BRK-B", "BRK.B"),
        ("BRK.B", "BRK/B"),
        ("AAPL 01/15/2027 200.00 C", "AAPL 01/15/2027 200.00 C"),
    ],
)
def test_symbol_matches_in_any_notation(api, account, held_symbol, requested_symbol):
    create_position(account, symbol=held_symbol)

    assert len(list_holdings(api, requested_symbol)) == 1


@pytest.mark.parametrize("symbol", ["VT", "V%", "VT_"])
def test_symbol_is_neither_a_prefix_nor_a_pattern(api, account, symbol):
    create_position(account, symbol="VTI")

    assert list_holdings(api, symbol) == []


@pytest.mark.parametrize("query", ["", "symbol=%20", f"symbol={'A' * 41}"])
def test_missing_or_overlong_symbol_is_refused(api, query):
    assert api.get(f"/holdings?{query}").status_code == 422


def test_symbol_list_counts_each_client_once(api, advisor, account):
    create_position(account, symbol="BRK/B", description="Berkshire Hathaway")
    create_position(account, symbol="BRK/B")
    create_position(create_account(create_client(advisor)), symbol="BRK.B")

    assert api.get("/holdings/symbols").json["items"] == [
        {"symbol": "BRK.B", "description": "Berkshire Hathaway", "clientCount": 2}
    ]


@pytest.mark.parametrize(("data_version", "expected_status"), [(0, 304), (1, 200)])
def test_symbol_list_etag_follows_the_data_version(api, advisor, data_version, expected_status):
    headers = {"If-None-Match": api.get("/holdings/symbols").headers["ETag"]}

    advisor.data_version = data_version
    db.session.commit()

    assert api.get("/holdings/symbols", headers=headers).status_code == expected_status
