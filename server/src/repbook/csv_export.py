"""CSV output that is safe to open in a spreadsheet."""

import csv
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import IO

FORMULA_PREFIXES = ("=", "+", "-", "@")


def write_csv(stream: IO[str], header: Iterable[str], rows: Iterable[Iterable[object]]) -> None:
    """Write `header` and `rows` to `stream`, one row at a time.

    Numbers stay numbers, dates are ISO 8601 and `None` is an empty cell. Text that a spreadsheet
    would evaluate as a formula gets a leading apostrophe.
    """
    writer = csv.writer(stream)
    writer.writerow(map(_format_cell, header))
    writer.writerows(map(_format_cell, row) for row in rows)


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, Decimal):
        return format(value, "f")
    if isinstance(value, int | float):
        return str(value)
    if isinstance(value, date):
        return value.isoformat()
    text = str(value)
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text
