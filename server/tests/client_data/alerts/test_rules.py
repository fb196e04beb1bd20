from datetime import UTC, datetime

import pytest

from repbook.clock import EASTERN
from repbook.database import db
from tests.support.deposits import create_deposit
from tests.support.factories import (
    create_account,
    create_activity,
    create_advisor,
    create_client,
    create_order,
)

# 14 days after 2026-03-02.
pytestmark = pytest.mark.time_machine(datetime(2026, 3, 16, 15, tzinfo=UTC))

LOOKBACK_START = datetime(2026, 3, 2, 0, 0, tzinfo=EASTERN)
BEFORE_LOOKBACK = datetime(2026, 3, 1, 23, 59, tzinfo=EASTERN)


def list_alerts(api):
    return api.get("/alerts").json["items"]


def list_kinds(api):
    return [alert["kind"] for alert in list_alerts(api)]


@pytest.mark.parametrize(
    ("status", "updated_at", "expected"),
    [
        ("Rejected", LOOKBACK_START, ["RejectedDeposit"]),
        ("Rejected", BEFORE_LOOKBACK, []),
        ("Cancelled", LOOKBACK_START, []),
    ],
)
def test_rejected_deposit_threshold(api, advisor, account, status, updated_at, expected):
    create_deposit(advisor, account, status=status, updated_at=updated_at)

    assert list_kinds(api) == expected


@pytest.mark.parametrize(
    ("restriction_type", "since", "expected"),
    [
        ("Frozen", "2026-03-02", ["NewRestriction"]),
        ("Frozen", "2026-03-01", []),
        ("None", "2026-03-02", []),
    ],
)
def test_new_restriction_threshold(api, advisor, restriction_type, since, expected):
    client = create_client(advisor)
    create_account(client, restriction_type=restriction_type, restriction_since=since)

    assert list_kinds(api) == expected


@pytest.mark.parametrize(
    ("status", "placed_at", "expected"),
    [
        ("Rejected", LOOKBACK_START, ["RejectedOrder"]),
        ("Rejected", BEFORE_LOOKBACK, []),
        ("Cancelled", LOOKBACK_START, []),
    ],
)
def test_rejected_order_threshold(api, account, status, placed_at, expected):
    create_order(account, status=status, placed_at=placed_at)

    assert list_kinds(api) == expected


@pytest.mark.parametrize(
    ("kind", "amount", "trade_date", "expected"),
    [
        ("Withdrawal", "-25000.00", "2026-03-02", ["LargeWithdrawal"]),
        ("Withdrawal", "-24999.99", "2026-03-02", []),
        ("Withdrawal", "-25000.00", "2026-03-01", []),
        ("Trade", "-25000.00", "2026-03-02", []),
    ],
)
def test_large_withdrawal_threshold(api, account, kind, amount, trade_date, expected):
    create_activity(account, kind=kind, amount=amount, trade_date=trade_date)

    assert list_kinds(api) == expected


@pytest.mark.parametrize(("margin", "expected"), [("-0.01", ["MarginDebit"]), (0, []), (None, [])])
def test_margin_debit_threshold(api, advisor, margin, expected):
    create_account(create_client(advisor), margin=margin)

    assert list_kinds(api) == expected


@pytest.mark.parametrize(
    ("cash", "total_value", "expected"),
    [
        ("25000.00", "125000.00", ["HighCash"]),
        ("25000.00", "125000.01", []),
        ("24999.99", "30000.00", []),
        ("25000.00", "0.00", []),
    ],
)
def test_high_cash_threshold(api, advisor, cash, total_value, expected):
    create_account(create_client(advisor), cash=cash, total_value=total_value)

    assert list_kinds(api) == expected


def test_high_cash_includes_the_money_market_balance(api, advisor):
    create_account(create_client(advisor), cash=10_000, money_market=20_000, total_value=90_000)

    [alert] = list_alerts(api)

    assert (alert["amount"], alert["percent"]) == ("30000.00", "33.33")


@pytest.mark.parametrize(
    ("settings", "expected"),
    [
        ({}, ["LargeWithdrawal", "HighCash"]),
        ({"alert_withdrawal_minimum": 30_001}, ["HighCash"]),
        ({"alert_lookback_days": 13}, ["HighCash"]),
        ({"alert_cash_minimum": 30_001}, ["LargeWithdrawal"]),
        ({"alert_cash_minimum_percent": 31}, ["LargeWithdrawal"]),
    ],
)
def test_thresholds_are_firm_settings(api, advisor, override_settings, settings, expected):
    account = create_account(create_client(advisor), cash=30_000, total_value=100_000)
    create_activity(account, kind="Withdrawal", amount=-30_000, trade_date="2026-03-02")

    override_settings(**settings)

    assert list_kinds(api) == expected


def test_alert_names_its_client_account_and_reason(api, advisor):
    account = create_account(
        create_client(advisor, full_name="Dana Ito"),
        number="55501234",
        restriction_type="Frozen",
        restriction_reason="Court order",
        restriction_since="2026-03-10",
    )

    [alert] = list_alerts(api)

    assert {name: value for name, value in alert.items() if value and name != "id"} == {
        "kind": "NewRestriction",
        "date": "2026-03-10",
        "clientId": str(account.client_id),
        "clientName": "Dana Ito",
        "accountId": str(account.id),
        "registration": "Individual",
        "numberLast4": "1234",
        "restrictionType": "Frozen",
        "detail": "Court order",
    }


def test_alerts_of_one_kind_and_date_are_sorted_by_amount(api, advisor):
    for margin in [-90, -2500, -400]:
        create_account(create_client(advisor), margin=margin)

    assert [alert["amount"] for alert in list_alerts(api)] == ["2500.00", "400.00", "90.00"]


@pytest.mark.parametrize(("is_own_client", "expected_count"), [(True, 6), (False, 0)])
def test_every_rule_is_limited_to_the_advisor(api, advisor, is_own_client, expected_count):
    owner = advisor if is_own_client else create_advisor()
    account = create_account(
        create_client(owner),
        restriction_type="Frozen",
        restriction_since="2026-03-10",
        margin=-1,
        cash=30_000,
        total_value=30_000,
    )
    create_deposit(owner, account, status="Rejected")
    create_order(account, status="Rejected")
    create_activity(account, kind="Withdrawal", amount=-30_000)

    assert len(set(list_kinds(api))) == expected_count


def test_rejected_deposit_has_no_current_data_of_a_reassigned_client(api, advisor):
    client = create_client(advisor, full_name="Dana Ito")
    create_deposit(advisor, create_account(client), status="Rejected")

    client.advisor_id = create_advisor().id
    client.full_name = "Dana Okafor"
    db.session.commit()

    [alert] = list_alerts(api)
    assert (alert["clientName"], alert["clientId"], alert["accountId"]) == ("Dana Ito", None, None)
