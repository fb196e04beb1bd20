"""Parsers for identifiers, symbols and choices. Each raises `ValueError` with the cause."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from enum import StrEnum
from functools import lru_cache
from typing import TypeVar

from repbook.imports.vocabulary import SYMBOL_ALIASES

Value = TypeVar("Value")

_SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
_FORMATTED_INTEGER = re.compile(r"\d+\.0+|\d{1,3}(?:,\d{3})+(?:\.0+)?")
# The two ways to make a spreadsheet keep leading zeros: ="0012" and '0012.
_SPREADSHEET_TEXT = re.compile(r"""="(.+)"|'(.+)""")
_SPACE_OR_CONTROL = re.compile(r"\r\n|[\s\x00-\x1f\x7f-\x9f]")
_INVISIBLE_CHARACTER = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
_ACCOUNT_NUMBER = re.compile(r"(?!XXXX)[A-Z0-9]{4,64}")
_SHARE_CLASS = re.compile(r"^([A-Z]{1,5})[-/ ]([A-Z])$")


def normalize_cell(text: str) -> str:
    """Return `text` on one line and in one Unicode form, so that equal text compares equal."""
    visible_text = _SPACE_OR_CONTROL.sub(" ", _INVISIBLE_CHARACTER.sub("", text))
    return unicodedata.normalize("NFC", visible_text).strip()


@lru_cache(maxsize=8192)
def normalize_label(text: str) -> str:
    """Reduce a header or choice to what identifies it: "Amount ($)" becomes "amount"."""
    return re.sub(r"[^\w%#]|_", "", text.casefold())


def parse_identifier(text: str) -> str:
    """Read text that may consist of digits, refusing what a spreadsheet rewrote as a number."""
    if match := _SPREADSHEET_TEXT.fullmatch(text):
        text = match[1] or match[2]
    if _SCIENTIFIC_NOTATION.fullmatch(text) or _FORMATTED_INTEGER.fullmatch(text):
        raise ValueError("was rewritten as a number by a spreadsheet; export the column as text")
    return text


def parse_account_number(text: str) -> str:
    """Return the number in upper case, without hyphens or spaces."""
    number = parse_identifier(text).upper().replace("-", "").replace(" ", "")
    if not _ACCOUNT_NUMBER.fullmatch(number):
        raise ValueError("is not a full account number of at least 4 letters and digits")
    return number


def parse_symbol(text: str) -> str:
    """Drop the hyphen that marks an option, and write a share class as quotes do: BRK.B."""
    symbol = parse_identifier(text).upper().lstrip("- ")
    if not symbol or not symbol.isascii():
        raise ValueError("is not a symbol of ASCII characters")
    return SYMBOL_ALIASES.get(symbol) or _SHARE_CLASS.sub(r"\1.\2", symbol)


def create_choice_parser(values_by_label: Mapping[str, Value]) -> Callable[[str], Value]:
    """Return a parser that looks a label up, ignoring case, spaces and punctuation."""
    values_by_key = {normalize_label(label): value for label, value in values_by_label.items()}

    def parse_choice(text: str) -> Value:
        try:
            return values_by_key[normalize_label(text)]
        except KeyError:
            raise ValueError(f"is not one of: {', '.join(values_by_label)}") from None

    return parse_choice


def create_enum_parser(
    enum_type: type[StrEnum], aliases: Mapping[str, StrEnum]
) -> Callable[[str], StrEnum]:
    return create_choice_parser({**{member.value: member for member in enum_type}, **aliases})
