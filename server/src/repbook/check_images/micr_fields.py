"""Splits the text of a MICR line into its fields.

In that text, T is the transit symbol, U the on-us symbol, A the amount symbol, and ? is ink that
matches no character. No pattern accepts a ? inside or next to a field.
"""

import re
from dataclasses import dataclass, field

ROUTING_WEIGHTS = (3, 7, 1) * 3

ROUTING = r"T(?P<routing>\d{9})T *"
ACCOUNT = r"U?(?P<account>\d(?:[ -]?\d){3,16}) ?U"
# A decorative border can pass for one character.
BORDER = r"(?:.[ ?]*)?"
LAYOUT_PATTERNS = [
    # Business: the check number comes first, between on-us symbols. A second on-us symbol soon
    # after the account number would leave it unclear which field that is.
    re.compile(rf".*U ?(?P<check>\d{{3,12}}) ?U *{ROUTING}{ACCOUNT}(?!.{{0,12}}U).*"),
    # Personal: the check number follows the account number.
    re.compile(rf"{BORDER}{ROUTING}{ACCOUNT} *(?P<check>\d{{3,6}})U?(?:  .*| ?A.*)"),
    # Personal: the check number precedes the account number, and nothing follows closely.
    re.compile(rf"{BORDER}{ROUTING}(?P<check>\d{{4,5}})[-U ] *{ACCOUNT}(?: {{6}}.*| *A.*)"),
]


@dataclass(frozen=True)
class MicrFields:
    routing_number: str
    account_number: str = field(repr=False)
    # As printed, with any leading zeros.
    check_number: str


def parse_micr_text(text: str) -> MicrFields | None:
    """Return None unless `text` has a known layout and a valid routing number."""
    for pattern in LAYOUT_PATTERNS:
        match = pattern.fullmatch(text)
        if match and is_valid_routing_number(match["routing"]):
            return MicrFields(match["routing"], re.sub(r"\D", "", match["account"]), match["check"])
    return None


def is_valid_routing_number(digits: str) -> bool:
    """Apply the ABA checksum. All zeros, as printed on specimens, would otherwise pass it."""
    total = sum(int(digit) * weight for digit, weight in zip(digits, ROUTING_WEIGHTS, strict=True))
    return total > 0 and total % 10 == 0
