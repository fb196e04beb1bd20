"""Detects a `DATA_ENCRYPTION_KEY` other than the one that encrypted the stored data.

Under another key no stored digest matches, so an import would add every account again and a
deposited check would be accepted twice.
"""

from click import ClickException
from cryptography.exceptions import InvalidTag
from sqlalchemy import select

from repbook.accounts.models import ACCOUNT_NUMBER_PURPOSE, Account
from repbook.advisors.models import TOTP_PURPOSE, Advisor
from repbook.database import db
from repbook.encryption import Cipher

# Deposits need no entry, because each has an account.
ENCRYPTED_COLUMNS_BY_PURPOSE = {
    ACCOUNT_NUMBER_PURPOSE: Account.encrypted_number,
    TOTP_PURPOSE: Advisor.encrypted_totp_secret,
}


class KeyMismatchError(ClickException):
    """A command prints the message and exits with status 1; a request answers 503."""

    def __init__(self) -> None:
        super().__init__(
            "DATA_ENCRYPTION_KEY does not decrypt the data in this database. Set the original key."
        )


def verify_key(cipher: Cipher) -> None:
    """Raise `KeyMismatchError` unless `cipher` decrypts a stored value, or none is stored yet."""
    for purpose, column in ENCRYPTED_COLUMNS_BY_PURPOSE.items():
        statement = select(column).where(column.is_not(None)).limit(1)
        if encrypted := db.session.connection().scalar(statement):
            try:
                cipher.decrypt(encrypted, purpose)
            except InvalidTag:
                raise KeyMismatchError from None
            return
