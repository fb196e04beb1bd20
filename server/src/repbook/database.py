"""The SQLAlchemy base class and the column types that every model shares."""

import enum
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

import orjson
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BINARY, BigInteger, Dialect, Enum, MetaData, Numeric, String, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

# Declared on each table because some MySQL builds default to utf8mb3.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_unicode_ci"}

PrimaryKey = Annotated[int, mapped_column(BigInteger, primary_key=True)]
MoneyColumn = Annotated[Decimal, mapped_column(Numeric(15, 2))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(22, 8))]
DigestColumn = Annotated[bytes, mapped_column(BINARY(32))]


def create_key_type(length: int) -> String:
    """Return a string type that compares exactly; the default collation ignores accents."""
    return String(length, collation="utf8mb4_bin")


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime stored as `DATETIME(6)` in UTC, since MySQL drops offsets."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"datetime {value.isoformat()} has no time zone")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
            }
        ),
        type_annotation_map={
            datetime: UtcDateTime,
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"expire_on_commit": False},
    engine_options={
        "isolation_level": "READ COMMITTED",
        "pool_pre_ping": True,
        # Per process, opened on demand. An overflow connection would be reopened for each use.
        "pool_size": 15,
        "max_overflow": 0,
        # Seconds. The 503 then arrives before the app abandons the request at 15.
        "pool_timeout": 10,
        # Keeps client data out of exception messages, and so out of logs.
        "hide_parameters": True,
        "json_deserializer": orjson.loads,
    },
)
