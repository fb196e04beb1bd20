import pytest

from tests.support.factories import create_account, create_client, create_position


def list_positions(api, account):
    return api.get(f"/accounts/{account.id}/positions").json["items"]


def test_positions_are_sorted_by_market_value_with_unpriced_ones_last(api, account):
    for market_value in [None, "90.00", "-500.00", "2500.00"]:
        create_position(account, market_value=market_value)

    market_values = [position["marketValue"] for position in list_positions(api, account)]

    assert market_values == ["2500.00", "90.00", "-500.00", None]


def test_positions_in_one_symbol_have_distinct_ids(api, account):
    create_position(account, symbol="AAPL")
    create_position(account, symbol="AAPL")

    assert len({position["id"] for position in list_positions(api, account)}) == 2


@pytest.mark.parametrize("quantity", ["10.374", "-12", "100", "0", "0.00000001"])
def test_quantity_keeps_its_precision_and_sign(api, account, quantity):
    create_position(account, quantity=quantity)

    assert list_positions(api, account)[0]["quantity"] == quantity


def test_balance_has_decimal_strings_and_null_for_an_unknown_amount(api, advisor):
    account = create_account(
        create_client(advisor), total_value=900, cash=0, margin="-100.5", money_market=25
    )

    assert api.get(f"/accounts/{account.id}/balances").json == {
        "accountId": str(account.id),
        "cash": "0.00",
        "margin": "-100.50",
        "moneyMarket": "25.00",
        "total": "900.00",
        "availableToWithdraw": None,
        "asOf": "2026-03-02T21:00:00Z",
    }
