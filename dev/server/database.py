"""Creates, migrates, seeds and drops the development database."""

import os
import re
import shutil
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

import flask_migrate
from dotenv import dotenv_values
from sqlalchemy import URL, Connection, NullPool, create_engine, func, inspect, make_url, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.schema import Column, CreateSchema, DropSchema, MetaData, Table
from sqlalchemy.types import Integer

from repbook.advisors.models import Advisor
from repbook.database import db

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/repbook_dev"
LOCK_TIMEOUT_SECONDS = 600


def load_database_url() -> URL:
    value = (
        os.environ.get("DATABASE_URL")
        or dotenv_values(REPOSITORY_DIRECTORY / ".env").get("DATABASE_URL")
        or DEFAULT_DATABASE_URL
    )
    if not re.match(r"(mysql|mariadb)\+pymysql://[^/]*/[\w-]+(\?|$)", value):
        raise SystemExit(f"DATABASE_URL must have the form {DEFAULT_DATABASE_URL}.")
    return make_url(value)


def get_image_directory(database_url: URL) -> Path:
    return REPOSITORY_DIRECTORY / ".dev-data" / str(database_url.database)


def drop_database(database_url: URL) -> None:
    with _lock_database(database_url) as connection:
        _drop_database_and_images(connection, database_url)


def prepare_database(seed: Callable[[], None] | None = None) -> None:
    """Create and migrate the current application's database, and call `seed` if it is empty.

    Seeding takes many transactions, so a marker table exists while it runs. A database that still
    has the marker holds nothing but an interrupted seed, and is created again.
    """
    database_url = db.engine.url
    name = str(database_url.database)
    marker = Table("dev_seed_in_progress", MetaData(), Column("id", Integer), schema=name)
    with _lock_database(database_url) as connection:
        if inspect(connection).has_table(marker.name, schema=name):
            _drop_database_and_images(connection, database_url)
        connection.execute(CreateSchema(name, if_not_exists=True))
        get_image_directory(database_url).mkdir(parents=True, exist_ok=True)
        # MySQL cannot roll back DDL, so the marker covers the first migration too.
        if not inspect(connection).get_table_names(schema=name):
            marker.create(connection)
        flask_migrate.upgrade()
        if seed and not db.session.scalar(select(func.count(Advisor.id))):
            marker.create(connection, checkfirst=True)
            seed()
        marker.drop(connection, checkfirst=True)


@contextmanager
def _lock_database(database_url: URL) -> Iterator[Connection]:
    """Yield a server connection whose lock excludes other development entries until it closes."""
    engine = create_engine(database_url.set(database=""), poolclass=NullPool)
    try:
        connection = engine.connect()
    except OperationalError as error:
        raise SystemExit(
            f"Cannot connect to MySQL at {database_url}: start it, or set DATABASE_URL in .env."
            f" {error.orig}"
        ) from None
    with connection:
        if not connection.scalar(
            select(func.get_lock(database_url.database, LOCK_TIMEOUT_SECONDS))
        ):
            raise SystemExit(f"Another process is still preparing {database_url}. Stop it first.")
        yield connection


def _drop_database_and_images(connection: Connection, database_url: URL) -> None:
    connection.execute(DropSchema(str(database_url.database), if_exists=True))
    shutil.rmtree(get_image_directory(database_url), ignore_errors=True)
