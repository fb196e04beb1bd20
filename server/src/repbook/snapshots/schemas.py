"""Response bodies of the snapshot routes."""

from datetime import date

from pydantic import Field

from repbook.accounts.schemas import Balance, BalancePoint, Position, RangeSummary
from repbook.activity.schemas import Activity, Order
from repbook.schemas import ApiModel, ResourceId


class AccountSnapshot(ApiModel):
    account_id: ResourceId
    positions: list[Position]
    balance: Balance
    history: list[BalancePoint] = Field(description="The points of every range, oldest first.")
    ranges: list[RangeSummary] = Field(description="One entry for each chart range.")
    activity: list[Activity] = Field(
        description="Every Pending row, and every Settled row since `activityFrom`; newest first."
    )
    activity_from: date = Field(
        description="90 days ago, or later when the account has too many Settled rows."
    )
    orders: list[Order] = Field(
        description="Every open order, and every order since `ordersFrom`; newest first."
    )
    orders_from: date = Field(description="90 days ago.")


class AccountSnapshotPage(ApiModel):
    items: list[AccountSnapshot]
    next_cursor: str | None
