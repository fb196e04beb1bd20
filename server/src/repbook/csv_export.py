"""CSV output that is safe to open in a spreadsheet."""

import csv
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from io import StringIO
from itertools import chain, islice
from typing import IO

FORMULA_PREFIXES = ("=", "+", "-", "@")
BATCH_ROW_COUNT = 1000

Cell = str | int | Decimal | date | None


def write_csv(stream: IO[str], header: Iterable[str], rows: Iterable[Iterable[Cell]]) -> None:
    """Write `header` and `rows` to `stream`, in batches because standard output flushes each write.

    Numbers stay numbers, dates are ISO 8601 and `None` is an empty cell. Text that a spreadsheet
    would evaluate as a formula gets a leading apostrophe.
    """
    remaining_rows = chain([header], rows)
    while batch := list(islice(remaining_rows, BATCH_ROW_COUNT)):
        buffer = StringIO()
        csv.writer(buffer).writerows(map(_format_cell, row) for row in batch)
        stream.write(buffer.getvalue())


def _format_cell(value: Cell) -> str | int | None:
    if isinstance(value, str):
        return f"'{value}" if value.lstrip().startswith(FORMULA_PREFIXES) else value
    if isinstance(value, date):
        return value.isoformat()
    if isinstance(value, Decimal):
        return format(value, "f")
    return value
