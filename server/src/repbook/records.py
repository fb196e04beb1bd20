"""Query results as plain dictionaries, which cost far less than ORM entities."""

from collections import defaultdict
from typing import Any

from sqlalchemy import Executable

from repbook.database import db

Record = dict[str, Any]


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
