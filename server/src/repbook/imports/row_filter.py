"""Telling a table's data rows from the totals, notes and malformed rows among them."""

import re
from collections.abc import Iterable, Iterator

from repbook.imports.columns import NULL_MARKERS
from repbook.imports.header import Header
from repbook.imports.report import ErrorLog, FileReport, InputError
from repbook.imports.vocabulary import PENDING_ACTIVITY_SYMBOL, TOTAL_LABELS

NumberedRow = tuple[int, list[str]]

# Two or more words, the first without a digit, which rules out identifiers and dates.
_PROSE = re.compile(r"[^\d\s]+\s+\S")
_SPLIT_AMOUNT = re.compile(r"(?:^|,)[-+($]*\d{1,3},\d{3}\.\d\d\)?(?:,|$)")


class RowFilter:
    def __init__(self, header: Header, report: FileReport, error_log: ErrorLog) -> None:
        self._header = header
        self._report = report
        self._error_log = error_log
        self._min_cell_count = max(header.indexes_by_column.values()) + 1
        self._key_indexes = [
            index
            for column, index in header.indexes_by_column.items()
            if column.is_required and not column.is_numeric
        ]
        self._has_trailing_delimiter: bool | None = None

    def select_data_rows(self, rows: Iterable[NumberedRow]) -> Iterator[NumberedRow]:
        """Yield the data rows, and report every other non-blank row as a skip or an error."""
        note_line_number = None
        for line_number, cells in rows:
            label = next(filter(None, cells), None)
            if label is None:
                continue
            if cells == self._header.cells:
                self._add_skip(line_number, "repeated header")
            elif label.upper().rstrip(":") in TOTAL_LABELS and self._lacks_keys(cells, label):
                self._add_skip(line_number, "total row")
            elif _PROSE.match(label) and self._is_note(cells):
                self._add_skip(line_number, "text below the table")
                note_line_number = note_line_number or line_number
            else:
                if note_line_number:
                    # It may be the title of another account's section.
                    self._add_error(note_line_number, "text interrupts the table; remove the line")
                    note_line_number = None
                if self._is_aligned(cells):
                    yield line_number, cells
                elif PENDING_ACTIVITY_SYMBOL in map(str.upper, cells):
                    # Brokerages write this summary with fewer cells than a position.
                    self._add_skip(line_number, "Pending Activity summary")
                else:
                    self._add_error(line_number, self._describe_misalignment(cells))

    def _lacks_keys(self, cells: list[str], label: str) -> bool:
        """Return whether only `label` identifies the row, unlike a security described as Total."""
        keys = {cell for index, cell in enumerate(cells) if index in self._key_indexes}
        return keys <= NULL_MARKERS | {label}

    def _is_note(self, cells: list[str]) -> bool:
        """Return whether the row is one text, which unquoted delimiters may have split."""
        if len(cells) < self._min_cell_count:
            return all(not cell or cell.isalpha() or _PROSE.match(cell) for cell in cells)
        return sum(bool(cells[index]) for index in self._header.indexes_by_column.values()) <= 1

    def _is_aligned(self, cells: list[str]) -> bool:
        """Return whether each cell is certainly under its own header."""
        extra_cells = cells[len(self._header.cells) :]
        if len(cells) < self._min_cell_count or any(extra_cells):
            return False
        # An empty extra cell is a trailing delimiter only if every row has one. Otherwise an
        # unquoted delimiter has shifted an empty last cell.
        if extra_cells and _SPLIT_AMOUNT.search(self._header.delimiter.join(cells)):
            return False
        if self._has_trailing_delimiter is None:
            self._has_trailing_delimiter = bool(extra_cells)
        return self._has_trailing_delimiter == bool(extra_cells)

    def _describe_misalignment(self, cells: list[str]) -> str:
        header_cell_count = len(self._header.cells)
        comparison = (
            "the first row has more"
            if len(cells) == header_cell_count
            else f"the header has {header_cell_count}"
        )
        return (
            f"the row has {len(cells)} cells, but {comparison}; give each row one cell per column "
            f"and quote values that contain {self._header.delimiter!r}"
        )

    def _add_skip(self, line_number: int, reason: str) -> None:
        self._report.skips_by_reason[reason].add_line(line_number)

    def _add_error(self, line_number: int, message: str) -> None:
        self._error_log.add_error(InputError(self._report.path, message, line_number))
