"""The app stores the IDs of dismissed alerts, so an ID changes only when its facts do."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from repbook.accounts.models import Account
from repbook.database import db
from tests.support.factories import create_account, create_activity, create_client

pytestmark = pytest.mark.time_machine(datetime(2026, 3, 9, 15, tzinfo=UTC))


def list_alert_ids(api):
    return [alert["id"] for alert in api.get("/alerts").json["items"]]


def get_alert_id_after_update(api, account, **columns):
    db.session.execute(update(Account).where(Account.id == account.id).values(columns))
    db.session.commit()
    [alert_id] = list_alert_ids(api)
    return alert_id


@pytest.mark.parametrize(
    ("column_name", "amount", "next_amount"),
    [("margin", -9_998, -10_003), ("margin", -3, -8), ("cash", 49_998, 50_004)],
)
def test_daily_drift_of_a_balance_keeps_the_id(api, account, column_name, amount, next_amount):
    alert_id = get_alert_id_after_update(api, account, total_value=100_000, **{column_name: amount})
    next_day = {
        "as_of": account.as_of + timedelta(days=1),
        "total_value": 103_000,
        column_name: next_amount,
    }

    assert get_alert_id_after_update(api, account, **next_day) == alert_id


@pytest.mark.parametrize(("column_name", "amount"), [("margin", -10_000), ("cash", 50_000)])
def test_balance_that_grows_by_half_changes_the_id(api, account, column_name, amount):
    alert_id = get_alert_id_after_update(api, account, total_value=100_000, **{column_name: amount})

    assert get_alert_id_after_update(api, account, **{column_name: amount * 1.5}) != alert_id


def test_different_restriction_type_changes_the_id(api, advisor):
    account = create_account(create_client(advisor), restriction_since="2026-03-05")
    alert_id = get_alert_id_after_update(api, account, restriction_type="CloseOnly")

    assert get_alert_id_after_update(api, account, restriction_type="Frozen") != alert_id


def test_withdrawal_that_settles_as_a_new_row_keeps_the_id(api, account):
    pending = create_activity(account, kind="Withdrawal", amount=-30_000, status="Pending")
    [alert_id] = list_alert_ids(api)

    db.session.delete(pending)
    create_activity(account, kind="Withdrawal", amount=-30_000, status="Settled")

    assert list_alert_ids(api) == [alert_id]


def test_identical_withdrawals_have_distinct_ids(api, account):
    for _ in range(2):
        create_activity(account, kind="Withdrawal", amount=-30_000)

    assert len(set(list_alert_ids(api))) == 2


def test_equal_balances_of_two_accounts_have_distinct_ids(api, advisor):
    for _ in range(2):
        create_account(create_client(advisor), margin=-500)

    assert len(set(list_alert_ids(api))) == 2
