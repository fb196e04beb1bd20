"""The tables behind sign-in and sessions."""

from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from repbook.advisors.models import Advisor
from repbook.database import TABLE_OPTIONS, Base, create_key_type


class AdvisorSession(Base):
    __tablename__ = "advisor_sessions"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[str] = mapped_column(create_key_type(36), primary_key=True)
    advisor_id: Mapped[int] = mapped_column(ForeignKey("advisors.id"), index=True)
    last_activity_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    advisor: Mapped[Advisor] = relationship(lazy="joined", innerjoin=True)
