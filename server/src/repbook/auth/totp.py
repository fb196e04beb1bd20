"""Authenticator-app codes (RFC 6238)."""

from datetime import datetime

from pyotp import TOTP
from pyotp.exceptions import OTPVerificationError
from sqlalchemy import insert

from repbook.advisors.models import TOTP_PURPOSE, Advisor
from repbook.auth.models import UsedTotpStep
from repbook.context import get_cipher
from repbook.database import db

CLOCK_DRIFT_STEP_COUNT = 1


def encrypt_totp_secret(secret: str) -> bytes:
    return get_cipher().encrypt(secret.encode(), TOTP_PURPOSE)


def build_provisioning_uri(secret: str, user_id: str) -> str:
    return TOTP(secret).provisioning_uri(user_id, issuer_name="Repbook")


def consume_totp_code(advisor: Advisor, code: str, now: datetime) -> bool:
    """Return whether `code` is valid and unused, and mark its time step as used."""
    if advisor.encrypted_totp_secret is None:
        return False
    totp = TOTP(get_cipher().decrypt(advisor.encrypted_totp_secret, TOTP_PURPOSE).decode())
    try:
        step = totp.verify_and_get_timecode(code, for_time=now, valid_window=CLOCK_DRIFT_STEP_COUNT)
    except OTPVerificationError:
        return False
    statement = insert(UsedTotpStep).values(advisor_id=advisor.id, step=step, used_at=now)
    return db.session.connection().execute(statement.prefix_with("IGNORE")).rowcount == 1
