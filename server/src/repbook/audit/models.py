"""The append-only audit table."""

from datetime import datetime

from sqlalchemy import JSON, BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from repbook.database import TABLE_OPTIONS, Base, PrimaryKey


class AuditEvent(Base):
    __tablename__ = "audit_events"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKey]
    occurred_at: Mapped[datetime] = mapped_column(index=True)
    action: Mapped[str] = mapped_column(String(64))
    # No foreign key: its shared lock would make audited reads wait for a running import.
    advisor_id: Mapped[int | None] = mapped_column(BigInteger)
    remote_address: Mapped[str | None] = mapped_column(String(45))
    details: Mapped[dict[str, object]] = mapped_column(JSON)
