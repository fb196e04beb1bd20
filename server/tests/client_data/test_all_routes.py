"""Properties that every route for client data has."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from repbook.audit.models import AuditEvent
from repbook.clock import get_current_time, get_eastern_date
from repbook.database import db
from tests.support.factories import (
    create_account,
    create_activity,
    create_advisor,
    create_client,
    create_daily_balance,
    create_order,
    create_position,
)

ACCOUNT_PATHS = [
    "/accounts/{account.id}/positions",
    "/accounts/{account.id}/balances",
    "/accounts/{account.id}/history?range=1Y",
    "/accounts/{account.id}/activity",
    "/accounts/{account.id}/orders",
    "/accounts/{account.id}/snapshot",
]
COLLECTION_PATHS = [
    "/clients",
    "/account-snapshots",
    "/holdings?symbol=VTI",
    "/holdings/symbols",
    "/alerts",
]
ALL_PATHS = [*ACCOUNT_PATHS, *COLLECTION_PATHS, "/clients/{account.client_id}"]


def create_populated_account(advisor, **columns):
    account = create_account(create_client(advisor), margin="-500.00", **columns)
    add_account_rows(account, age_days=0)
    return account


def add_account_rows(account, age_days):
    moment = get_current_time() - timedelta(days=age_days)
    row_date = get_eastern_date(moment)
    create_position(account, symbol="VTI")
    create_daily_balance(account, row_date, "1000.00")
    create_activity(account, kind="Withdrawal", amount="-30000.00", trade_date=row_date)
    create_order(account, status="Rejected", placed_at=moment)


@pytest.mark.parametrize("path", ACCOUNT_PATHS)
def test_account_of_another_advisor_is_not_found(api, path):
    account = create_populated_account(create_advisor())

    assert api.get(path.format(account=account)).status_code == 404


@pytest.mark.parametrize("path", ACCOUNT_PATHS)
def test_closed_account_is_not_found(api, advisor, path):
    account = create_populated_account(advisor, closed_on="2026-01-05")

    assert api.get(path.format(account=account)).status_code == 404


@pytest.mark.parametrize("path", COLLECTION_PATHS)
def test_collection_omits_the_data_of_another_advisor(api, path):
    create_populated_account(create_advisor())

    assert api.get(path).json["items"] == []


@pytest.mark.parametrize("path", ALL_PATHS)
def test_read_is_audited_once(api, advisor, path):
    account = create_populated_account(advisor)

    response = api.get(path.format(account=account))

    assert response.status_code == 200
    assert db.session.scalars(select(AuditEvent.advisor_id)).all() == [advisor.id]


@pytest.mark.parametrize("path", ALL_PATHS)
def test_statement_count_is_constant_as_data_grows(api, advisor, count_statements, path):
    account = create_populated_account(advisor)
    url = path.format(account=account)
    initial_count = count_statements(lambda: api.get(url))

    for age_days in range(1, 4):
        add_account_rows(account, age_days)
        create_populated_account(advisor)

    assert count_statements(lambda: api.get(url)) == initial_count
