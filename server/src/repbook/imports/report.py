"""What an import did, or why it was refused."""

from collections import defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from pathlib import Path

MAX_ERROR_COUNT = 100
MAX_LISTED_LINE_COUNT = 10
MAX_SHOWN_VALUE_LENGTH = 60


@dataclass(frozen=True)
class InputError:
    """One fault in the input, located as exactly as its kind allows."""

    path: Path
    message: str
    line_number: int | None = None
    column: str | None = None
    value: str = ""

    def __str__(self) -> str:
        location = f"{self.path}, line {self.line_number}" if self.line_number else str(self.path)
        if self.column is None:
            return f"{location}: {self.message}"
        ellipsis = "..." if len(self.value) > MAX_SHOWN_VALUE_LENGTH else ""
        value = self.value[:MAX_SHOWN_VALUE_LENGTH] + ellipsis
        return f"{location}, column {self.column}: {value!r} {self.message}"


class ImportRefusedError(Exception):
    """The import changed nothing. The message has one line per cause."""


class ErrorLog:
    """Collects the errors of every file, so that one run reports them all."""

    def __init__(self) -> None:
        self._errors: list[InputError] = []

    def add_error(self, error: InputError) -> None:
        self._errors.append(error)
        if len(self._errors) == MAX_ERROR_COUNT:
            raise ImportRefusedError(f"{self}\nStopped after {MAX_ERROR_COUNT} errors.")

    def raise_errors(self) -> None:
        if self._errors:
            raise ImportRefusedError(str(self))

    def __str__(self) -> str:
        return "\n".join(map(str, self._errors))


@dataclass
class LineGroup:
    """A count of lines, with the numbers of the first few."""

    count: int = 0
    line_numbers: list[int] = field(default_factory=list)

    def add_line(self, line_number: int) -> None:
        self.count += 1
        if self.count <= MAX_LISTED_LINE_COUNT:
            self.line_numbers.append(line_number)


@dataclass
class FileReport:
    path: Path
    added_count: int = 0
    changed_count: int = 0
    unchanged_count: int = 0
    removed_count: int = 0
    ignored_columns: list[str] = field(default_factory=list)
    skips_by_reason: dict[str, LineGroup] = field(default_factory=lambda: defaultdict(LineGroup))
    # Rows that were imported but deserve a look, by message.
    warnings: dict[str, LineGroup] = field(default_factory=lambda: defaultdict(LineGroup))

    def get_counts(self) -> dict[str, int]:
        return {
            "added": self.added_count,
            "changed": self.changed_count,
            "removed": self.removed_count,
            "unchanged": self.unchanged_count,
            "skipped": sum(group.count for group in self.skips_by_reason.values()),
        }


@dataclass(frozen=True, slots=True)
class Mismatch:
    """An account whose positions and cash do not add up to its newest balance."""

    account_label: str
    balance_total: Decimal
    computed_total: Decimal

    @property
    def difference(self) -> Decimal:
        return self.balance_total - self.computed_total


@dataclass
class ImportReport:
    files_by_kind: dict[str, FileReport] = field(default_factory=dict)
    mismatches: list[Mismatch] = field(default_factory=list)
    ignored_paths: list[Path] = field(default_factory=list)
