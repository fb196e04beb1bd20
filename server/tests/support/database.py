"""A temporary database on the MySQL server that `DATABASE_URL` names."""

import os
from contextlib import contextmanager
from uuid import uuid4

from dotenv import dotenv_values, find_dotenv
from sqlalchemy import create_engine, make_url, text

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/repbook_dev"


def get_server_url():
    environment = dotenv_values(find_dotenv()) | os.environ
    return make_url(environment.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(database="")


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database, and drop it afterwards."""
    server_url = get_server_url()
    database_name = f"repbook_test_{uuid4().hex}"
    engine = create_engine(server_url, pool_pre_ping=True)
    with engine.begin() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    try:
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
    finally:
        with engine.begin() as connection:
            connection.execute(text(f"DROP DATABASE {database_name}"))
        engine.dispose()
