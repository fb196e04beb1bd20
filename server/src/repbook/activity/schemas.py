"""Request and response bodies of the activity and order routes."""

from datetime import date, datetime

from pydantic import Field, ValidationInfo, field_validator

from repbook.activity.models import ActivityKind, ActivityStatus, OrderSide, OrderStatus, OrderType
from repbook.pagination import PageQuery
from repbook.schemas import ApiModel, Money, Quantity, ResourceId


class DateRangeQuery(PageQuery):
    from_date: date | None = Field(default=None, alias="from", description="Inclusive.")
    to_date: date | None = Field(default=None, alias="to", description="Inclusive.")

    @field_validator("to_date")
    @classmethod
    def validate_date_order(cls, to_date: date | None, info: ValidationInfo) -> date | None:
        from_date = info.data.get("from_date")
        if from_date and to_date and to_date < from_date:
            raise ValueError(f"must not be before from ({from_date})")
        return to_date


class ActivityQuery(DateRangeQuery):
    kind: ActivityKind | None = Field(default=None, alias="type")
    status: ActivityStatus | None = None


class Activity(ApiModel):
    id: ResourceId
    account_id: ResourceId
    kind: ActivityKind
    status: ActivityStatus
    amount: Money | None
    symbol: str | None
    trade_date: date
    settle_date: date | None
    description: str


class ActivityPage(ApiModel):
    items: list[Activity]
    next_cursor: str | None


class Order(ApiModel):
    id: ResourceId
    account_id: ResourceId
    symbol: str
    side: OrderSide
    quantity: Quantity
    order_type: OrderType
    limit_price: Quantity | None
    stop_price: Quantity | None
    status: OrderStatus
    filled_qty: Quantity
    placed_at: datetime


class OrderPage(ApiModel):
    items: list[Order]
    next_cursor: str | None
