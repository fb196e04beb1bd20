"""The rules for what an administrator enters about an advisor."""

import re

from click import ClickException

from repbook.advisors.schemas import normalize_user_id
from repbook.auth.passwords import MAX_PASSWORD_LENGTH
from repbook.context import get_settings

EMAIL_PATTERN = r"[A-Za-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@[A-Za-z0-9.-]{1,189}"


class AdvisorError(ClickException):
    """A refused change. The CLI prints the message and exits with status 1."""


def parse_user_id(text: str) -> str:
    rule = "1 to 64 letters, digits or the characters . _ @ -"
    return _parse_field("User ID", normalize_user_id(text), r"[a-z0-9._@-]{1,64}", rule)


def parse_rep_code(text: str) -> str:
    return _parse_field("Rep code", text, r"\S{1,16}", "1 to 16 characters with no spaces")


def parse_display_name(text: str) -> str:
    return _parse_field("Name", text, r".{1,120}", "1 to 120 printable characters")


def parse_email(text: str) -> str:
    """Refuse an address that Flask-Mail cannot encode, which would block all later deposit mail."""
    rule = "an ASCII address such as name@example.com"
    return _parse_field("Email", text, EMAIL_PATTERN, rule)


def parse_phone(text: str) -> str:
    """Return the digits of `text`, which replace `{number}` in `SMS_ADDRESS_TEMPLATE`."""
    digits = re.sub(r"[\s().+-]", "", text)
    return _parse_field("Phone", digits, r"[0-9]{10,15}", "10 to 15 digits")


def validate_password(password: str) -> None:
    min_length = get_settings().password_min_length
    if not (min_length <= len(password) <= MAX_PASSWORD_LENGTH and password.isprintable()):
        raise AdvisorError(
            f"The password must be {min_length} to {MAX_PASSWORD_LENGTH} printable characters."
        )


def _parse_field(label: str, text: str, pattern: str, rule: str) -> str:
    value = text.strip()
    if not (value.isprintable() and re.fullmatch(pattern, value)):
        raise AdvisorError(f"{label} {value!r} must be {rule}.")
    return value
