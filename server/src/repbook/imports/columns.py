"""A file column's definition, and matching definitions to a header row."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import lru_cache

from repbook.imports.amounts import parse_money, parse_quantity
from repbook.imports.text import normalize_label

CACHE_SIZE = 16_384
NULL_MARKERS = frozenset(
    {"", "-", "--", "---", "\N{EN DASH}", "\N{EM DASH}", "N/A", "n/a", "NULL", "null"}
)


@dataclass(frozen=True, slots=True)
class Column:
    name: str
    parse_text: Callable[[str], object] = str
    # Other headers for this column, in order of preference.
    aliases: tuple[str, ...] = ()
    max_length: int = 64
    # A required column must be in the header and, unless `is_nullable`, have a value in each row.
    is_required: bool = False
    is_nullable: bool = False

    @property
    def is_numeric(self) -> bool:
        return self.parse_text in (parse_money, parse_quantity)

    def create_parser(self) -> Callable[[str], object]:
        """Return a cell parser for one file. It is cached, except for amounts, which vary most."""
        return self._parse_cell if self.is_numeric else lru_cache(CACHE_SIZE)(self._parse_cell)

    def _parse_cell(self, text: str) -> object:
        if text in NULL_MARKERS:
            if self.is_required and not self.is_nullable:
                raise ValueError("is empty, but a value is required")
            return None
        if len(text) > self.max_length:
            raise ValueError(f"is longer than {self.max_length} characters")
        return self.parse_text(text)


def match_columns(columns: Sequence[Column], header_cells: Sequence[str]) -> dict[Column, int]:
    """Return the cell index of each of `columns` that `header_cells` names."""
    labels = [normalize_label(cell) for cell in header_cells]
    indexes = {}
    for column in columns:
        for label in map(normalize_label, (column.name, *column.aliases)):
            if label in labels:
                indexes[column] = labels.index(label)
                break
    return indexes
