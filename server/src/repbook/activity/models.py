"""An account's transactions and orders."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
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


class ActivityKind(StrEnum):
    TRADE = "Trade"
    DEPOSIT = "Deposit"
    WITHDRAWAL = "Withdrawal"
    DIVIDEND = "Dividend"
    INTEREST = "Interest"
    FEE = "Fee"
    TRANSFER = "Transfer"
    OTHER = "Other"


class ActivityStatus(StrEnum):
    PENDING = "Pending"
    SETTLED = "Settled"


class OrderSide(StrEnum):
    BUY = "Buy"
    SELL = "Sell"


class OrderType(StrEnum):
    MARKET = "Market"
    LIMIT = "Limit"
    STOP = "Stop"


class OrderStatus(StrEnum):
    OPEN = "Open"
    PARTIALLY_FILLED = "PartiallyFilled"
    FILLED = "Filled"
    CANCELLED = "Cancelled"
    REJECTED = "Rejected"


class Activity(Base):
    __tablename__ = "activities"
    __table_args__ = (
        UniqueConstraint("account_id", "source_key"),
        Index(None, "account_id", "trade_date", "id"),
        Index(None, "account_id", "status", "trade_date", "id"),
        Index(None, "account_id", "kind", "trade_date", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[int] = mapped_column(ForeignKey("accounts.id"))
    # A digest of the file's activity_id, or else of the row's content and occurrence index.
    source_key: Mapped[DigestColumn]
    kind: Mapped[ActivityKind]
    status: Mapped[ActivityStatus]
    # Signed cash flow into the account; null for a share movement with no cash value.
    amount: Mapped[MoneyColumn | None]
    symbol: Mapped[str | None] = mapped_column(create_key_type(40))
    trade_date: Mapped[date]
    settle_date: Mapped[date | None]
    description: Mapped[str] = mapped_column(String(500), default="")


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("account_id", "external_id"),
        Index(None, "account_id", "placed_at", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[int] = mapped_column(ForeignKey("accounts.id"))
    external_id: Mapped[str] = mapped_column(create_key_type(64))
    symbol: Mapped[str] = mapped_column(create_key_type(40))
    side: Mapped[OrderSide]
    quantity: Mapped[QuantityColumn]
    order_type: Mapped[OrderType]
    limit_price: Mapped[QuantityColumn | None]
    stop_price: Mapped[QuantityColumn | None]
    status: Mapped[OrderStatus]
    filled_quantity: Mapped[QuantityColumn] = mapped_column(default=Decimal(0))
    placed_at: Mapped[datetime]
