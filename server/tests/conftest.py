"""Fixtures shared by every test: one migrated database per worker, emptied after each test."""

import base64
import os
import shutil

import flask_migrate
import pytest
from cachelib import SimpleCache
from sqlalchemy import create_engine, event
from sqlalchemy.exc import OperationalError

from repbook.application import create_app
from repbook.context import get_dependencies, get_settings
from repbook.database import Base, db
from repbook.dependencies import Dependencies
from repbook.extensions import limiter
from repbook.settings import Settings
from tests.support.api import IsolatedClient, create_signed_in_client
from tests.support.database import create_temporary_database, get_server_url
from tests.support.factories import create_advisor


class FakeMailServer:
    """Collects sent messages; set `error` to make sending raise it."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.error = None

    def send(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)


def pytest_sessionstart():
    url = get_server_url()
    try:
        create_engine(url).connect().close()
    except OperationalError:
        pytest.exit(f"MySQL is unreachable at {url}. Start it or set DATABASE_URL.", returncode=1)


@pytest.fixture(scope="session")
def mail_server():
    return FakeMailServer()


@pytest.fixture(scope="session")
def migrated_app(tmp_path_factory, mail_server):
    dependencies = Dependencies(
        send_mail=mail_server.send,
        cache=SimpleCache(),
        celery_config={"task_always_eager": True},
        rate_limit_storage_uri="memory://",
        socket_message_queue_url=None,
        socket_async_mode="threading",
    )
    with create_temporary_database() as database_url:
        settings = Settings(
            database_url=database_url,
            redis_url="unused",
            jwt_secret_key=os.urandom(32).hex(),
            data_encryption_key=base64.urlsafe_b64encode(os.urandom(32)).decode(),
            image_storage_directory=tmp_path_factory.mktemp("storage") / "images",
            sms_address_template="{number}@sms.example.com",
        )
        app = create_app(settings, dependencies)
        app.test_client_class = IsolatedClient
        with app.app_context():
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(migrated_app, mail_server):
    with migrated_app.app_context():
        get_settings().image_storage_directory.mkdir(exist_ok=True)
        yield migrated_app
        db.session.rollback()
        with db.engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.exec_driver_sql(f"DELETE FROM `{table.name}`")
        shutil.rmtree(get_settings().image_storage_directory)
        get_dependencies().cache.clear()
        limiter.reset()
        mail_server.reset()


@pytest.fixture
def override_settings(app):
    """Return a function that changes settings for the current test."""
    original_settings = get_settings()

    def apply_overrides(**values):
        app.extensions["repbook.settings"] = Settings(**get_settings().model_dump() | values)

    yield apply_overrides
    app.extensions["repbook.settings"] = original_settings


@pytest.fixture
def advisor(app):
    return create_advisor()


@pytest.fixture
def api(app, advisor):
    """A test client signed in as `advisor`."""
    return create_signed_in_client(app, advisor)


@pytest.fixture
def run_cli(app):
    """Return a function that runs a `flask` command in its own application context."""

    def run_command(*arguments, **options):
        with app.app_context():
            return app.test_cli_runner().invoke(args=list(map(str, arguments)), **options)

    return run_command


@pytest.fixture
def count_statements(app):
    """Return a function that runs a callable and returns how many SQL statements it executed."""

    def run_and_count(action):
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", record_statement)
        action()
        event.remove(db.engine, "before_cursor_execute", record_statement)
        return len(statements)

    return run_and_count
