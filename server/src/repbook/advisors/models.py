"""The advisor table."""

from datetime import datetime

from sqlalchemy import VARBINARY, BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from repbook.database import TABLE_OPTIONS, Base, PrimaryKey, create_key_type

# The `Cipher` purpose of `encrypted_totp_secret`.
TOTP_PURPOSE = "totp-secret"


class Advisor(Base):
    __tablename__ = "advisors"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKey]
    user_id: Mapped[str] = mapped_column(create_key_type(64), unique=True)
    rep_code: Mapped[str] = mapped_column(create_key_type(16), unique=True)
    display_name: Mapped[str] = mapped_column(String(120))
    email: Mapped[str] = mapped_column(String(254))
    phone: Mapped[str | None] = mapped_column(String(16))
    password_hash: Mapped[str] = mapped_column(String(255))
    encrypted_totp_secret: Mapped[bytes | None] = mapped_column(VARBINARY(128))
    session_timeout_min: Mapped[int] = mapped_column(default=10)
    deposit_notifications_enabled: Mapped[bool] = mapped_column(default=True)
    disabled_at: Mapped[datetime | None]
    # Incremented by every import that changes this advisor's clients or accounts; the ETag source.
    data_version: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def uses_authenticator(self) -> bool:
        """Whether codes come from an authenticator app instead of an SMS to `phone`."""
        return self.encrypted_totp_secret is not None
