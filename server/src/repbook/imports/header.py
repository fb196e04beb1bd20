"""Finding a table's header row, which also determines its delimiter."""

import csv
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from repbook.imports.columns import Column, match_columns
from repbook.imports.formats import ACCOUNT_NUMBER
from repbook.imports.report import FileReport
from repbook.imports.text import normalize_label

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50


class TableError(Exception):
    """A fault that makes the rest of a file unreadable."""

    def __init__(self, message: str, line_number: int | None = None) -> None:
        super().__init__(message)
        self.line_number = line_number


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    cells: list[str]
    indexes_by_column: dict[Column, int]
    missing_names: list[str]


def read_header(lines: Iterator[str], columns: Sequence[Column], report: FileReport) -> Header:
    """Consume `lines` up to the first one that names every required column."""
    candidates = []
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            header = _parse_header(line, line_number, delimiter, columns)
            if not header.missing_names:
                _validate_unique_labels(header)
                report.ignored_columns = _list_ignored_cells(header)
                return header
            candidates.append(header)
        if normalize_label(line):
            report.skips_by_reason["text above the header"].add_line(line_number)
    raise _create_missing_header_error(candidates)


def _parse_header(line: str, line_number: int, delimiter: str, columns: Sequence[Column]) -> Header:
    row = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
    cells = [cell.strip() for cell in row]
    indexes = match_columns(columns, cells)
    missing_names = [
        column.name for column in columns if column.is_required and column not in indexes
    ]
    return Header(line_number, delimiter, cells, indexes, missing_names)


def _validate_unique_labels(header: Header) -> None:
    labels = [normalize_label(cell) for cell in header.cells]
    for index in header.indexes_by_column.values():
        if labels.count(labels[index]) > 1:
            raise TableError(f"the header repeats column {header.cells[index]}", header.line_number)


def _list_ignored_cells(header: Header) -> list[str]:
    used_indexes = set(header.indexes_by_column.values())
    return [cell for index, cell in enumerate(header.cells) if cell and index not in used_indexes]


def _create_missing_header_error(candidates: list[Header]) -> TableError:
    if not candidates:
        return TableError("the file is empty")
    closest = max(candidates, key=lambda header: len(header.indexes_by_column))
    names = ", ".join(closest.missing_names)
    if not closest.indexes_by_column:
        return TableError(f"no header row names the required columns: {names}")
    message = f"the header lacks required columns: {names}"
    if closest.missing_names == [ACCOUNT_NUMBER.name]:
        message += " (for one account's export, pass --account NUMBER)"
    return TableError(message, closest.line_number)
