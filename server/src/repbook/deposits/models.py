"""Check deposits, their allocations and their status history."""

from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import (
    JSON,
    VARBINARY,
    BigInteger,
    Double,
    ForeignKey,
    Index,
    String,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from repbook.accounts.models import Registration
from repbook.database import (
    TABLE_OPTIONS,
    Base,
    DigestColumn,
    MoneyColumn,
    PrimaryKey,
    create_key_type,
)

# The `Cipher` purpose of `encrypted_micr`.
MICR_PURPOSE = "check-micr"
MAX_REJECT_REASON_LENGTH = 255


class DepositStatus(StrEnum):
    """The statuses of a submitted deposit. A draft exists only on the phone."""

    SUBMITTED = "Submitted"
    UNDER_REVIEW = "UnderReview"
    ACCEPTED = "Accepted"
    REJECTED = "Rejected"
    CANCELLED = "Cancelled"

    @property
    def label(self) -> str:
        """The status as it reads within a sentence."""
        return self.name.lower().replace("_", " ")


# The check of such a deposit can be deposited again.
VOID_STATUSES = (DepositStatus.REJECTED, DepositStatus.CANCELLED)


class DepositFlag(StrEnum):
    """What the back office should look at, besides the image warnings."""

    CHECK_NUMBER_CORRECTED = auto()
    CONTRIBUTION_DETAILS_MISSING = auto()
    POSSIBLE_DUPLICATE = auto()


class ContributionType(StrEnum):
    CONTRIBUTION = "Contribution"
    ROLLOVER = "Rollover"
    TRANSFER = "Transfer"


class DepositAllocation(Base):
    __tablename__ = "deposit_allocations"
    __table_args__ = (TABLE_OPTIONS,)

    deposit_id: Mapped[int] = mapped_column(ForeignKey("deposits.id"), primary_key=True)
    row_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # No foreign key: its shared lock would make a submission wait for a running import.
    account_id: Mapped[int] = mapped_column(BigInteger, index=True)
    amount: Mapped[MoneyColumn]
    contribution_type: Mapped[ContributionType | None]
    tax_year: Mapped[int | None]

    # Copied at submission, so that the advisor's record outlives a reassignment of the client.
    client_name: Mapped[str] = mapped_column(String(200))
    registration: Mapped[Registration]
    number_last4: Mapped[str] = mapped_column(String(4))


class DepositEvent(Base):
    """One status change: a timeline entry, a blotter time and a notification to deliver."""

    __tablename__ = "deposit_events"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKey]
    deposit_id: Mapped[int] = mapped_column(ForeignKey("deposits.id"), index=True)
    status: Mapped[DepositStatus]
    occurred_at: Mapped[datetime]
    is_socket_pending: Mapped[bool] = mapped_column(default=True, index=True)
    is_mail_pending: Mapped[bool] = mapped_column(default=True, index=True)


class Deposit(Base):
    __tablename__ = "deposits"
    __table_args__ = (
        UniqueConstraint("advisor_id", "idempotency_key"),
        Index(None, "advisor_id", "created_at"),
        Index(None, "status", "created_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    advisor_id: Mapped[int] = mapped_column(ForeignKey("advisors.id"))
    reference: Mapped[str] = mapped_column(create_key_type(13), unique=True)
    idempotency_key: Mapped[str] = mapped_column(create_key_type(64))
    # Distinguishes a replay from a different submission under the same idempotency key.
    submission_digest: Mapped[DigestColumn]
    check_amount: Mapped[MoneyColumn]
    check_number: Mapped[str | None] = mapped_column(String(20))
    encrypted_micr: Mapped[bytes | None] = mapped_column(VARBINARY(255))
    # Names the deposit's two files in the image storage directory.
    image_key: Mapped[str] = mapped_column(create_key_type(32), index=True)
    flags: Mapped[list[str]] = mapped_column(JSON)
    status: Mapped[DepositStatus]
    reject_reason: Mapped[str | None] = mapped_column(String(MAX_REJECT_REASON_LENGTH))
    captured_lat: Mapped[float | None] = mapped_column(Double)
    captured_lon: Mapped[float | None] = mapped_column(Double)
    processing_date: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(index=True)
    updated_at: Mapped[datetime]

    # These unique digests refuse a second deposit of one check, also under a race.
    # Rejection and cancellation set them to NULL, which frees the check.
    front_image_digest: Mapped[DigestColumn | None] = mapped_column(unique=True)
    scanned_micr_digest: Mapped[DigestColumn | None] = mapped_column(unique=True)
    confirmed_micr_digest: Mapped[DigestColumn | None] = mapped_column(unique=True)

    allocations: Mapped[list[DepositAllocation]] = relationship(
        order_by=DepositAllocation.row_index
    )
    events: Mapped[list[DepositEvent]] = relationship(order_by=DepositEvent.id)
