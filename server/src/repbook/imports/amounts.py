"""Parsers for amounts and quantities. Each raises `ValueError` where MySQL would round or clip."""

import re
from decimal import Decimal

MAX_MONEY = Decimal("9999999999999.99")

_FORMATTED_NUMBER = re.compile(
    r"(?P<prefix>[-+($ ]*)"
    r"(?P<digits>(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)"
    r"(?P<suffix>[-) ]*)",
    re.ASCII,
)
_SIGN_BY_AFFIXES = {("", ""): "", ("+", ""): "", ("-", ""): "-", ("", "-"): "-", ("(", ")"): "-"}
_DECIMAL_COMMA = re.compile(r"\d,\d+\W*$")
_EXPONENT = re.compile(r"\d[eE][-+]?\d+$")
_THOUSANDS_POINT = re.compile(r"[1-9]\d{0,2}\.\d{3}")


class DecimalType:
    """The capacity of a DECIMAL column."""

    def __init__(self, integer_digit_count: int, decimal_place_count: int) -> None:
        self.integer_digit_count = integer_digit_count
        self.decimal_place_count = decimal_place_count
        self._plain_number = re.compile(
            rf"-?[0-9]{{1,{integer_digit_count}}}+(?:\.[0-9]{{1,{decimal_place_count}}}+)?+"
        )

    def parse_number(self, text: str) -> Decimal:
        """Read a number in US notation, such as `1234.5`, `-$1,234.50` or `(1,234.50)`."""
        if self._plain_number.fullmatch(text):
            return Decimal(text)
        sign, digits = _split_sign(text)
        self._validate_digits(digits)
        return Decimal(sign + digits)

    def _validate_digits(self, digits: str) -> None:
        integer_digits, _, decimal_digits = digits.partition(".")
        if len(integer_digits.lstrip("0")) > self.integer_digit_count:
            raise ValueError(f"has more than {self.integer_digit_count} digits before the point")
        if len(decimal_digits.rstrip("0")) > self.decimal_place_count:
            raise ValueError(f"has more than {self.decimal_place_count} decimal places")
        if len(decimal_digits) > self.decimal_place_count and _THOUSANDS_POINT.fullmatch(digits):
            raise ValueError("is ambiguous: the point may separate thousands; write it as 1234.56")


def _split_sign(text: str) -> tuple[str, str]:
    """Return the sign ("-" or "") and the digits without thousands separators."""
    match = _FORMATTED_NUMBER.fullmatch(text.replace("\N{MINUS SIGN}", "-"))
    if match:
        prefix = match["prefix"].replace("$", "", 1).replace(" ", "")
        sign = _SIGN_BY_AFFIXES.get((prefix, match["suffix"].strip()))
        if sign is not None:
            return sign, match["digits"].replace(",", "")
    elif _DECIMAL_COMMA.search(text):
        raise ValueError("has a decimal comma; write it as 1234.56")
    elif _EXPONENT.search(text):
        raise ValueError("is in scientific notation, which may hide digits; write it as 1234.56")
    raise ValueError("is not a number such as 1234.56, -$1,234.56 or (1,234.56)")


def sum_known_amounts(*amounts: Decimal | None) -> Decimal | None:
    """Return the sum of the amounts that are not None, or None if there are none."""
    known_amounts = [amount for amount in amounts if amount is not None]
    return sum(known_amounts, Decimal(0)) if known_amounts else None


parse_money = DecimalType(integer_digit_count=13, decimal_place_count=2).parse_number
parse_quantity = DecimalType(integer_digit_count=14, decimal_place_count=8).parse_number
