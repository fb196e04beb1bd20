"""The streaming reader that turns any import file into typed records."""

import csv
import re
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from functools import partial
from typing import Any, TextIO

from repbook.imports.columns import Column
from repbook.imports.header import TableError, read_header
from repbook.imports.report import ErrorLog, FileReport, InputError
from repbook.imports.row_filter import NumberedRow, RowFilter
from repbook.imports.text import normalize_cell

MAX_LINE_LENGTH = 65_536

# Parsed values by column name, plus "line_number". An absent column's value is None.
Record = dict[str, Any]

_UNDECODABLE_CHARACTER = re.compile("[\udc80-\udcff]")
_ONE_COMMA_NUMBER = re.compile(r"\D*\d{1,3},\d{3}\D*")
_DECIMAL_POINT_NUMBER = re.compile(r"\W*[\d,]+\.(?:\d{1,2}|\d{4,})\W*")


class CellError(Exception):
    """Raised by a record converter to refuse the value in the column `column_name`."""

    def __init__(self, column_name: str, message: str) -> None:
        super().__init__(message)
        self.column_name = column_name


class SkipRow(Exception):  # noqa: N818
    """Raised by a record converter to leave a row out; the message is the reason."""


class TableReader:
    """Reads the header on construction, then one row at a time."""

    def __init__(
        self, file: TextIO, columns: Sequence[Column], report: FileReport, error_log: ErrorLog
    ) -> None:
        self.report = report
        # The valid cells of each row that has an error.
        self.rejected_records: list[Record] = []
        self._error_log = error_log
        self._lines = _read_lines(file)
        self._header = read_header(self._lines, columns, report)
        self._empty_record = dict.fromkeys(column.name for column in columns)
        self._indexes_by_name = {
            column.name: index for column, index in self._header.indexes_by_column.items()
        }
        self._cell_parsers = [
            (column, index, column.create_parser())
            for column, index in self._header.indexes_by_column.items()
        ]
        self.absent_names = self._empty_record.keys() - self._indexes_by_name.keys()

    def read_records(self, convert_record: Callable[[Record], Record]) -> Iterator[Record]:
        """Yield `convert_record` of each valid row. Invalid rows go to the error log."""
        row_filter = RowFilter(self._header, self.report, self._error_log)
        for line_number, cells in row_filter.select_data_rows(self._read_rows()):
            record, is_valid = self._parse_row(line_number, cells)
            if not is_valid:
                self.rejected_records.append(record)
                continue
            try:
                yield convert_record(record)
            except SkipRow as skip:
                self.report.skips_by_reason[str(skip)].add_line(line_number)
            except CellError as error:
                self.rejected_records.append(record)
                index = self._indexes_by_name[error.column_name]
                self._add_cell_error(line_number, cells, index, str(error))

    def _read_rows(self) -> Iterator[NumberedRow]:
        rows = csv.reader(
            self._lines, delimiter=self._header.delimiter, skipinitialspace=True, strict=True
        )
        first_line_number = line_number = self._header.line_number + 1
        try:
            for row in rows:
                text = "".join(row)
                is_plain = text.isascii() and text.isprintable()
                yield line_number, list(map(str.strip if is_plain else normalize_cell, row))
                line_number = first_line_number + rows.line_num
        except csv.Error as error:
            raise TableError(f"a quoted value is malformed ({error})", line_number) from None

    def _parse_row(self, line_number: int, cells: list[str]) -> tuple[Record, bool]:
        record: Record = {**self._empty_record, "line_number": line_number}
        is_valid = True
        may_have_decimal_commas = self._header.delimiter != ","
        for column, index, parse_cell in self._cell_parsers:
            try:
                record[column.name] = parse_cell(cells[index])
                if may_have_decimal_commas and "," in cells[index]:
                    _validate_thousands_comma(column, cells[index], cells)
            except ValueError as error:
                self._add_cell_error(line_number, cells, index, str(error))
                is_valid = False
        return record, is_valid

    def _add_cell_error(self, line_number: int, cells: list[str], index: int, message: str) -> None:
        column_label = self._header.cells[index]
        self._error_log.add_error(
            InputError(self.report.path, message, line_number, column_label, cells[index])
        )


@contextmanager
def open_table(
    columns: Sequence[Column], report: FileReport, error_log: ErrorLog
) -> Iterator[TableReader]:
    """Yield a reader of `report.path`. A file that is no readable table raises `TableError`."""
    try:
        # Undecodable bytes become surrogates, so that the error can name their line.
        with report.path.open(encoding="utf-8-sig", errors="surrogateescape", newline="") as file:
            yield TableReader(file, columns, report, error_log)
    except OSError as error:
        raise TableError(f"the file cannot be read ({error.strerror})") from None


def _read_lines(file: TextIO) -> Iterator[str]:
    lines = iter(partial(file.readline, MAX_LINE_LENGTH + 1), "")
    for line_number, line in enumerate(lines, start=1):
        if "\0" in line or (not line.isascii() and _UNDECODABLE_CHARACTER.search(line)):
            raise TableError('the file is not UTF-8 text; save it as "CSV UTF-8"', line_number)
        if len(line) > MAX_LINE_LENGTH:
            raise TableError(f"the line is longer than {MAX_LINE_LENGTH:,} characters", line_number)
        yield line


def _validate_thousands_comma(column: Column, text: str, cells: list[str]) -> None:
    """Refuse `1,234` unless another number in the row shows that the decimal mark is a point."""
    if (
        column.is_numeric
        and _ONE_COMMA_NUMBER.fullmatch(text)
        and not any(map(_DECIMAL_POINT_NUMBER.fullmatch, cells))
    ):
        raise ValueError("is ambiguous: the comma may be a decimal mark; write it as 1234.56")
