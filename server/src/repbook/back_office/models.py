"""The back office's API keys."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from repbook.database import TABLE_OPTIONS, Base, DigestColumn, PrimaryKey, create_key_type


class ApiKey(Base):
    __tablename__ = "api_keys"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKey]
    # Never reused, so that a name in the audit trail identifies one key.
    name: Mapped[str] = mapped_column(create_key_type(64), unique=True)
    secret_digest: Mapped[DigestColumn] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
