"""An import that commits in the middle of a request is either wholly visible or not at all."""

from contextlib import contextmanager

import pytest
from sqlalchemy import event, select, update

from repbook.accounts.models import Account, Position
from repbook.advisors.models import Advisor
from repbook.clients.models import Client
from repbook.database import db
from tests.support.factories import create_position


def commit_import():
    with db.engine.begin() as connection:
        connection.execute(update(Advisor).values(data_version=1))
        connection.execute(update(Client).values(full_name="Imported Name"))
        connection.execute(update(Account).values(data_version=1, total_value=999))
        connection.execute(update(Position).values(market_value=999))


@contextmanager
def commit_import_before(statement_prefix):
    """Commit an import on another connection just before the first matching statement runs."""
    has_committed = False

    def handle_statement(_connection, _cursor, statement, *_):
        nonlocal has_committed
        if statement.startswith(statement_prefix) and not has_committed:
            has_committed = True
            commit_import()

    event.listen(db.engine, "before_cursor_execute", handle_statement)
    try:
        yield
    finally:
        event.remove(db.engine, "before_cursor_execute", handle_statement)
    assert has_committed, f"no statement starts with {statement_prefix!r}"


def test_snapshot_does_not_mix_two_imports(api, account):
    create_position(account)
    expected = api.get("/account-snapshots").json

    with commit_import_before("SELECT accounts.id AS account_id, accounts.cash"):
        response = api.get("/account-snapshots")

    assert response.json == expected


def test_client_list_does_not_mix_two_imports(api, account):
    expected = api.get("/clients").json

    with commit_import_before("SELECT clients.id"):
        response = api.get("/clients")

    assert response.json == expected


def test_import_after_the_version_is_read_changes_neither_body_nor_etag(api, account):
    expected = api.get("/clients")

    with commit_import_before("SELECT accounts.id"):
        response = api.get("/clients")

    assert (response.json, response.get_etag()) == (expected.json, expected.get_etag())


def test_import_just_after_authentication_changes_both_body_and_etag(api, account):
    with commit_import_before("SELECT advisors.data_version"):
        response = api.get("/clients")

    expected = api.get("/clients")
    assert (response.json, response.get_etag()) == (expected.json, expected.get_etag())


@pytest.mark.parametrize("path", ["/clients", "/account-snapshots?limit=0"])
def test_next_transaction_on_the_connection_sees_later_commits(api, account, path):
    db.session.close()
    db.engine.dispose()
    api.get(path)

    with db.engine.connect() as connection:
        connection.scalar(select(Account.total_value))
        commit_import()

        assert connection.scalar(select(Account.total_value)) == 999
