"""The tables behind sign-in and sessions."""

from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from repbook.advisors.models import Advisor
from repbook.database import TABLE_OPTIONS, Base, DigestColumn, create_key_type

MAX_DEVICE_ID_LENGTH = 64


class AdvisorSession(Base):
    __tablename__ = "advisor_sessions"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[str] = mapped_column(create_key_type(36), primary_key=True)
    advisor_id: Mapped[int] = mapped_column(ForeignKey("advisors.id"), index=True)
    device_id: Mapped[str] = mapped_column(create_key_type(MAX_DEVICE_ID_LENGTH))
    second_factor_at: Mapped[datetime]
    last_activity_at: Mapped[datetime]
    # A copy of the advisor's setting, so that raising the setting cannot reopen a locked session.
    timeout_min: Mapped[int]
    # The `jti` of the refresh token that was exchanged last.
    used_refresh_token_id: Mapped[str | None] = mapped_column(create_key_type(36))
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    advisor: Mapped[Advisor] = relationship(lazy="joined", innerjoin=True)


class Challenge(Base):
    """A pending request for a second-factor code."""

    __tablename__ = "challenges"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[str] = mapped_column(create_key_type(36), primary_key=True)
    advisor_id: Mapped[int] = mapped_column(ForeignKey("advisors.id"), index=True)
    # The session that asked for a step-up; null for a sign-in.
    session_id: Mapped[str | None] = mapped_column(create_key_type(36))
    # Null when the advisor uses an authenticator.
    code_digest: Mapped[DigestColumn | None]
    resend_count: Mapped[int]
    issued_at: Mapped[datetime]

    advisor: Mapped[Advisor] = relationship(lazy="joined", innerjoin=True)


class AttemptCounter(Base):
    """Consecutive failed or unfinished attempts for a user ID, whether or not it exists."""

    __tablename__ = "attempt_counters"
    __table_args__ = (TABLE_OPTIONS,)

    # A digest, because people type passwords into the user ID field.
    user_id_digest: Mapped[DigestColumn] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    last_attempt_at: Mapped[datetime]


class UsedTotpStep(Base):
    __tablename__ = "used_totp_steps"
    __table_args__ = (TABLE_OPTIONS,)

    advisor_id: Mapped[int] = mapped_column(ForeignKey("advisors.id"), primary_key=True)
    step: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    used_at: Mapped[datetime]


class BiometricEnrollment(Base):
    __tablename__ = "biometric_enrollments"
    __table_args__ = (TABLE_OPTIONS,)

    advisor_id: Mapped[int] = mapped_column(ForeignKey("advisors.id"), primary_key=True)
    device_id: Mapped[str] = mapped_column(create_key_type(MAX_DEVICE_ID_LENGTH), primary_key=True)
    secret_digest: Mapped[DigestColumn]
