"""The client table."""

from sqlalchemy import BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from repbook.database import TABLE_OPTIONS, Base, PrimaryKey, create_key_type


class Client(Base):
    __tablename__ = "clients"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKey]
    # The back office's own identifier: `client_id` in import files.
    external_id: Mapped[str] = mapped_column(create_key_type(64), unique=True)
    # Not a foreign key: its check would lock the advisor's row for the rest of an import that adds
    # a client. Advisors are never deleted.
    advisor_id: Mapped[int] = mapped_column(BigInteger, index=True)
    full_name: Mapped[str] = mapped_column(String(200))
    phone: Mapped[str | None] = mapped_column(String(40))
    email: Mapped[str | None] = mapped_column(String(254))
    address_line1: Mapped[str | None] = mapped_column(String(200))
    city: Mapped[str | None] = mapped_column(String(100))
    state: Mapped[str | None] = mapped_column(String(50))
    zip: Mapped[str | None] = mapped_column(String(20))
