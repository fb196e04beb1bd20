"""The fields of a MICR line."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class MicrFields:
    routing_number: str
    account_number: str = field(repr=False)
    # As printed, with any leading zeros.
    check_number: str
