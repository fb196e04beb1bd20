"""Inserting rows faster than the driver's `executemany`, which escapes every value in Python."""

from collections.abc import Iterable, Mapping, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from typing import Any

import sqlalchemy as sa

Batch = Sequence[Mapping[str, Any]]


def insert_batches(connection: sa.Connection, table: sa.Table, batches: Iterable[Batch]) -> None:
    """Insert each non-empty batch in a second thread, while `batches` produces the next one.

    `batches` must not use `connection`, which runs one statement at a time.
    """
    with ThreadPoolExecutor(max_workers=1) as executor:
        pending_insert: Future[object] | None = None
        for batch in batches:
            statement, parameters = _build_insert(table, batch)
            if pending_insert:
                pending_insert.result()
            pending_insert = executor.submit(connection.exec_driver_sql, statement, parameters)
        if pending_insert:
            pending_insert.result()


def _build_insert(table: sa.Table, batch: Batch) -> tuple[str, tuple[object, ...]]:
    """Write numbers as literals, and leave every other value to the driver as a parameter."""
    sql_columns = []
    parameter_names = []
    for column in table.columns:
        if isinstance(column.type, sa.Integer):
            sql_columns.append(_format_numbers(batch, column.name, "d"))
        elif isinstance(column.type, sa.Numeric):
            sql_columns.append(_format_numbers(batch, column.name, "f"))
        else:
            sql_columns.append(["%s"] * len(batch))
            parameter_names.append(column.name)
    sql_rows = "),(".join(map(",".join, zip(*sql_columns, strict=True)))
    parameters = [record[name] for record in batch for name in parameter_names]
    return f"INSERT INTO {table.name} VALUES ({sql_rows})", tuple(parameters)  # noqa: S608


def _format_numbers(batch: Batch, name: str, format_spec: str) -> list[str]:
    """`format` raises `ValueError` for a string, so no text can become SQL."""
    values = [record[name] for record in batch]
    return ["NULL" if value is None else format(value, format_spec) for value in values]
