"""Response bodies of the alert route."""

import datetime as dt
from enum import StrEnum

from pydantic import Field

from repbook.accounts.models import Registration, RestrictionType
from repbook.activity.models import ActivityStatus, OrderSide
from repbook.schemas import ApiModel, Money, Percent, Quantity, ResourceId


class AlertKind(StrEnum):
    REJECTED_DEPOSIT = "RejectedDeposit"
    NEW_RESTRICTION = "NewRestriction"
    REJECTED_ORDER = "RejectedOrder"
    LARGE_WITHDRAWAL = "LargeWithdrawal"
    MARGIN_DEBIT = "MarginDebit"
    HIGH_CASH = "HighCash"


class Alert(ApiModel):
    """The facts of one alert. A field that does not apply to its `kind` is null.

    A RejectedDeposit has `depositId` and describes its first account as it was at submission.
    Every other kind has `clientId` and `accountId`.
    """

    id: str = Field(description="Stable until the alert's facts change.")
    kind: AlertKind
    date: dt.date = Field(description="The date of the event, or of the balance.")
    client_id: ResourceId | None = None
    client_name: str
    account_id: ResourceId | None = None
    registration: Registration
    number_last4: str
    deposit_id: ResourceId | None = None
    amount: Money | None = Field(default=None, description="Always positive.")
    percent: Percent | None = Field(default=None, description="HighCash: share of the account.")
    detail: str | None = Field(
        default=None,
        description="The back office's reason for a restriction or a rejected deposit.",
    )
    restriction_type: RestrictionType | None = None
    activity_status: ActivityStatus | None = None
    order_side: OrderSide | None = None
    symbol: str | None = None
    quantity: Quantity | None = None


class AlertList(ApiModel):
    items: list[Alert]
