"""Request and response bodies of the account routes."""

import datetime as dt
from typing import Annotated

from pydantic import BaseModel, Field
from typing_extensions import TypedDict

from repbook.accounts.ranges import HistoryRange
from repbook.schemas import ApiModel, Money, Percent, Quantity, QueryModel, ResourceId


class AccountPath(BaseModel):
    account_id: int


class HistoryQuery(QueryModel):
    range: HistoryRange = HistoryRange.ONE_YEAR


class Position(ApiModel):
    id: str = Field(description="Unique across accounts; a symbol can repeat within one.")
    account_id: ResourceId
    symbol: str
    description: str
    quantity: Quantity | None
    price: Quantity | None
    market_value: Money | None
    day_change: Money | None
    cost_basis: Money | None


class PositionList(ApiModel):
    items: list[Position]


class Balance(ApiModel):
    account_id: ResourceId
    cash: Money | None
    margin: Money | None = Field(description="Negative for a margin debit.")
    money_market: Money | None
    total: Money
    available_to_withdraw: Money | None
    as_of: dt.datetime


# Text that is already formatted, and not a model, because a snapshot page has over 10,000 points.
class BalancePoint(TypedDict):
    accountId: ResourceId
    date: Annotated[str, Field(json_schema_extra={"format": "date"})]
    value: Annotated[str, Field(examples=["1234.56"])]


class RangeSummary(ApiModel):
    range: HistoryRange
    start_date: dt.date = Field(description="The range has every point on or after this date.")
    net_return_pct: Percent | None


class BalanceHistory(ApiModel):
    items: list[BalancePoint]
    net_return_pct: Percent | None
