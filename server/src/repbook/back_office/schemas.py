"""Request and response bodies of the back-office routes."""

from datetime import date
from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from repbook.check_images.analysis import ImageWarning
from repbook.deposits.models import MAX_REJECT_REASON_LENGTH, DepositFlag, DepositStatus
from repbook.deposits.schemas import Deposit, DepositAllocation
from repbook.pagination import PageQuery
from repbook.schemas import ApiModel

DecisionStatus = Literal[DepositStatus.UNDER_REVIEW, DepositStatus.ACCEPTED, DepositStatus.REJECTED]
RejectReason = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_REJECT_REASON_LENGTH)
]


class BackOfficeQuery(PageQuery):
    model_config = ConfigDict(populate_by_name=True)

    status: DepositStatus | None = None
    reference: str | None = None
    from_date: date | None = Field(None, alias="from", description="First Eastern date submitted.")
    to_date: date | None = Field(None, alias="to", description="Last Eastern date submitted.")


class DepositDecision(ApiModel):
    status: DecisionStatus
    reason: RejectReason | None = Field(None, description="With Rejected; the advisor reads it.")

    @model_validator(mode="after")
    def validate_reason(self) -> Self:
        if (self.status == DepositStatus.REJECTED) != (self.reason is not None):
            raise PydanticCustomError(
                "invalid_reason", "Rejected requires a reason, and no other status takes one"
            )
        return self


class Micr(ApiModel):
    """The MICR line as it was scanned."""

    routing_number: str
    account_number: str
    check_number: str


class BackOfficeAllocation(DepositAllocation):
    account_number: str


class BackOfficeDeposit(Deposit):
    allocations: list[BackOfficeAllocation]  # type: ignore[assignment]  # `list` is invariant.
    rep_code: str
    advisor_name: str
    micr: Micr | None
    flags: list[ImageWarning | DepositFlag]


class BackOfficeDepositList(ApiModel):
    items: list[BackOfficeDeposit]
    next_cursor: str | None
