"""The append-only audit table."""

from datetime import datetime
from typing import NoReturn

from sqlalchemy import JSON, BigInteger, String, event
from sqlalchemy.orm import Mapped, mapped_column

from repbook.database import TABLE_OPTIONS, Base, PrimaryKey

MAX_ADDRESS_LENGTH = 45


class AuditEvent(Base):
    __tablename__ = "audit_events"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKey]
    occurred_at: Mapped[datetime] = mapped_column(index=True)
    action: Mapped[str] = mapped_column(String(64))
    # No foreign key: its shared lock would make audited reads wait for a running import.
    advisor_id: Mapped[int | None] = mapped_column(BigInteger)
    remote_address: Mapped[str | None] = mapped_column(String(MAX_ADDRESS_LENGTH))
    details: Mapped[dict[str, object]] = mapped_column(JSON)


@event.listens_for(AuditEvent, "before_update")
@event.listens_for(AuditEvent, "before_delete")
def refuse_change(_mapper: object, _connection: object, target: AuditEvent) -> NoReturn:
    raise RuntimeError(f"audit_events is append-only: event {target.id} cannot change")
