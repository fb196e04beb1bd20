import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask
from sqlalchemy import MetaData, insert, select

from repbook.application import MIGRATIONS_DIRECTORY
from repbook.database import Base, db
from tests.support.database import create_temporary_database
from tests.support.deposits import create_deposit
from tests.support.factories import create_populated_account


@pytest.fixture
def first_release_app():
    """Yield an application whose own database has the schema of the first release."""
    with create_temporary_database() as database_url:
        app = Flask(__name__)
        app.config["SQLALCHEMY_DATABASE_URI"] = database_url
        db.init_app(app)
        flask_migrate.Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
        with app.app_context():
            flask_migrate.upgrade(revision="0001")
        yield app
        with app.app_context():
            db.engine.dispose()


def read_rows(tables):
    with db.engine.connect() as connection:
        return {table: connection.execute(select(table)).mappings().all() for table in tables}


def write_rows(rows_by_table):
    with db.engine.begin() as connection:
        for table, rows in rows_by_table.items():
            if rows:
                connection.execute(insert(table), rows)


def test_migrated_schema_matches_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_rows_of_the_first_release_survive_an_upgrade(advisor, first_release_app):
    create_deposit(advisor, create_populated_account(advisor))
    schema = MetaData()
    with first_release_app.app_context():
        schema.reflect(db.engine, only=lambda name, _: name != "alembic_version")
    expected_rows = read_rows(schema.sorted_tables)

    with first_release_app.app_context():
        write_rows(expected_rows)
        flask_migrate.upgrade()

        assert read_rows(schema.sorted_tables) == expected_rows
