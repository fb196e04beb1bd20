"""When the development entry seeds, keeps and recreates its database."""

from functools import partial
from uuid import uuid4

import pytest

from dev.server.application import create_development_app
from dev.server.database import drop_database, load_database_url, prepare_database
from repbook.advisors import service
from repbook.database import db


@pytest.fixture
def run_entry():
    """Return a function that prepares one database as a new process would, and lists its users."""
    database_url = load_database_url().set(database=f"repbook_test_{uuid4().hex}")

    def prepare_and_list_user_ids(seed=None):
        with create_development_app(database_url).app_context():
            try:
                prepare_database(seed)
                return [advisor.user_id for advisor in service.list_advisors()]
            finally:
                db.session.close()
                db.engine.dispose()

    yield prepare_and_list_user_ids
    drop_database(database_url)


def create_advisor(user_id):
    service.create_advisor(
        user_id=user_id,
        rep_code=user_id.upper(),
        display_name=user_id,
        email=f"{user_id}@example.com",
        password="a long test password",
        phone="+14155550100",
    )


def interrupt_seed():
    create_advisor("partial")
    raise KeyboardInterrupt


def test_seeded_database_is_not_seeded_again(run_entry):
    run_entry(partial(create_advisor, "first"))

    assert run_entry(partial(create_advisor, "second")) == ["first"]


def test_database_that_the_cli_only_migrated_is_seeded(run_entry):
    run_entry()

    assert run_entry(partial(create_advisor, "first")) == ["first"]


def test_interrupted_seed_is_discarded(run_entry):
    with pytest.raises(KeyboardInterrupt):
        run_entry(interrupt_seed)

    assert run_entry(partial(create_advisor, "complete")) == ["complete"]


@pytest.mark.parametrize(
    "value", ["sqlite:///repbook", "mysql+pymysql://root@127.0.0.1", "mysql+pymysql://127.0.0.1/.."]
)
def test_url_without_a_mysql_database_name_is_refused(monkeypatch, value):
    monkeypatch.setenv("DATABASE_URL", value)

    with pytest.raises(SystemExit, match="DATABASE_URL must have the form"):
        load_database_url()
