"""Query results as plain tuples and dictionaries, which cost far less than ORM entities."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any, TypeVarTuple

from sqlalchemy import Executable, Select

from repbook.database import db

Columns = TypeVarTuple("Columns")
Record = dict[str, Any]


def fetch_tuples(statement: Select[*Columns]) -> Sequence[tuple[*Columns]]:
    """Return the rows of `statement` for unpacking, which is 20 times faster than `row.name`."""
    return db.session.connection().execute(statement).all()


def fetch_records(statement: Executable) -> list[Record]:
    """Return each row of `statement` keyed by column name."""
    result = db.session.connection().execute(statement)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def fetch_grouped_records(statement: Executable, key_name: str) -> defaultdict[int, list[Record]]:
    """Return the records of `statement`, in order, grouped by the column `key_name`."""
    groups = defaultdict(list)
    for record in fetch_records(statement):
        groups[record[key_name]].append(record)
    return groups
