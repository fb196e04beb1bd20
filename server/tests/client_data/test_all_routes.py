"""Properties that every route for client data has."""

import pytest
from sqlalchemy import select

from repbook.audit.models import AuditEvent
from repbook.database import db
from tests.support.factories import (
    add_account_rows,
    create_advisor,
    create_populated_account,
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
