"""Alembic's entry point, run by `flask db`."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from repbook.database import Base, UtcDateTime, db


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `UtcDateTime` as its SQL type, so that migrations import no application code."""
    if kind == "type" and isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
