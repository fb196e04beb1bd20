"""Accounts, their daily balances and their positions."""

import datetime as dt
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import VARBINARY, BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from repbook.database import (
    TABLE_OPTIONS,
    Base,
    DigestColumn,
    MoneyColumn,
    PrimaryKey,
    QuantityColumn,
    create_key_type,
)

# The `Cipher` purpose of `encrypted_number` and `number_digest`.
ACCOUNT_NUMBER_PURPOSE = "account-number"


class Registration(StrEnum):
    INDIVIDUAL = "Individual"
    JOINT = "Joint"
    IRA = "IRA"
    ROTH = "Roth"
    TRUST = "Trust"


class RestrictionType(StrEnum):
    NONE = "None"
    CLOSE_ONLY = "CloseOnly"
    NO_DEPOSITS = "NoDeposits"
    FROZEN = "Frozen"


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKey]
    client_id: Mapped[int] = mapped_column(ForeignKey("clients.id"), index=True)
    encrypted_number: Mapped[bytes] = mapped_column(VARBINARY(128))
    number_digest: Mapped[DigestColumn] = mapped_column(unique=True)
    number_last4: Mapped[str] = mapped_column(String(4))
    registration: Mapped[Registration]
    deposit_eligible: Mapped[bool]
    restriction_type: Mapped[RestrictionType] = mapped_column(default=RestrictionType.NONE)
    restriction_reason: Mapped[str | None] = mapped_column(String(255))
    restriction_since: Mapped[dt.date | None]
    closed_on: Mapped[dt.date | None]

    # Imports derive the columns below from the newest daily balance and the positions,
    # so that listing accounts reads one table.
    total_value: Mapped[MoneyColumn] = mapped_column(default=Decimal("0.00"))
    day_change: Mapped[MoneyColumn | None]
    cash: Mapped[MoneyColumn | None]
    # Negative for a margin debit.
    margin: Mapped[MoneyColumn | None]
    money_market: Mapped[MoneyColumn | None]
    available_to_withdraw: Mapped[MoneyColumn | None]
    as_of: Mapped[dt.datetime]
    # Incremented by every import that changes this account or any of its rows; the ETag source.
    data_version: Mapped[int] = mapped_column(BigInteger, default=0)


class DailyBalance(Base):
    __tablename__ = "daily_balances"
    __table_args__ = (TABLE_OPTIONS,)

    account_id: Mapped[int] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    total: Mapped[MoneyColumn]
    cash: Mapped[MoneyColumn | None]
    margin: Mapped[MoneyColumn | None]
    money_market: Mapped[MoneyColumn | None]
    available_to_withdraw: Mapped[MoneyColumn | None]


class Position(Base):
    __tablename__ = "positions"
    __table_args__ = (TABLE_OPTIONS,)

    account_id: Mapped[int] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    # The row's index within its account. A symbol can repeat, as with cash and margin lots.
    row_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    symbol: Mapped[str] = mapped_column(create_key_type(40))
    description: Mapped[str] = mapped_column(String(255), default="")
    quantity: Mapped[QuantityColumn | None]
    price: Mapped[QuantityColumn | None]
    market_value: Mapped[MoneyColumn | None]
    day_change: Mapped[MoneyColumn | None]
    # Negative for a short, so that unrealized gain is always market_value - cost_basis.
    cost_basis: Mapped[MoneyColumn | None]
