"""Request and response bodies of the deposit routes."""

import re
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, StrictBytes, WithJsonSchema
from werkzeug.datastructures import FileStorage

from repbook.accounts.models import Registration
from repbook.check_images.analysis import ImageWarning, Side
from repbook.deposits.models import ContributionType, DepositStatus
from repbook.pagination import PageQuery
from repbook.schemas import ApiModel, Money, ResourceId

AMOUNT_PATTERN = r"^[0-9]{1,13}(\.[0-9]{1,2})?$"
CENT = Decimal("0.01")
MAX_ALLOCATION_COUNT = 5

JPEG_RESPONSE = {
    "description": "The image.",
    "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}},
}


def parse_amount(value: object) -> Decimal:
    if not re.fullmatch(AMOUNT_PATTERN, str(value)):
        raise ValueError('must be digits with at most two decimal places, such as "1234.56"')
    return Decimal(str(value)).quantize(CENT)


def read_upload(value: object) -> object:
    return value.stream.read() if isinstance(value, FileStorage) else value


Upload = Annotated[
    StrictBytes,
    BeforeValidator(read_upload),
    WithJsonSchema({"type": "string", "format": "binary"}),
]
Amount = Annotated[
    Decimal,
    Field(ge=CENT),
    BeforeValidator(parse_amount),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]
IdempotencyKey = Annotated[str, Field(pattern=r"^[!-~]{1,64}$")]


class CheckCorner(ApiModel):
    x: float = Field(allow_inf_nan=False)
    y: float = Field(allow_inf_nan=False)


CheckCorners = Annotated[
    list[CheckCorner],
    Field(
        min_length=4,
        max_length=4,
        description="In pixels: the upright check's top left, top right, bottom right and "
        "bottom left. Without corners, the whole image is the check.",
    ),
]


class DepositPath(BaseModel):
    deposit_id: int


class DepositImagePath(DepositPath):
    side: Side


class DepositQuery(PageQuery):
    idempotency_key: IdempotencyKey | None = Field(None, alias="idempotencyKey")


class DepositHeader(BaseModel):
    idempotency_key: IdempotencyKey = Field(alias="Idempotency-Key")


class AllocationRequest(ApiModel):
    account_id: ResourceId = Field(max_length=20)
    amount: Amount
    contribution_type: ContributionType | None = Field(None, description="IRA and Roth only.")
    tax_year: int | None = Field(None, description="A contribution only.")


class DepositMetadata(ApiModel):
    check_amount: Amount
    allocations: list[AllocationRequest] = Field(min_length=1, max_length=MAX_ALLOCATION_COUNT)
    check_number: str | None = Field(None, pattern=r"^[0-9]{1,20}$")
    front_corners: CheckCorners | None = None
    back_corners: CheckCorners | None = None
    captured_lat: float | None = Field(None, ge=-90, le=90)
    captured_lon: float | None = Field(None, ge=-180, le=180)


class DepositForm(ApiModel):
    front_image: Upload
    back_image: Upload
    metadata: DepositMetadata


class ImageAnalysisMetadata(ApiModel):
    side: Side
    corners: CheckCorners | None = None


class ImageAnalysisForm(ApiModel):
    image: Upload
    metadata: ImageAnalysisMetadata


class MaskedMicr(ApiModel):
    routing_number: str
    account_last4: str
    check_number: str


class ImageAnalysis(ApiModel):
    warnings: list[ImageWarning]
    micr: MaskedMicr | None


class DepositAllocation(ApiModel):
    """A share of the check, with the account's details as they were at submission."""

    account_id: ResourceId
    amount: Money
    contribution_type: ContributionType | None
    tax_year: int | None
    client_name: str
    registration: Registration
    number_last4: str


class DepositEvent(ApiModel):
    status: DepositStatus
    occurred_at: datetime


class Deposit(ApiModel):
    id: ResourceId
    advisor_id: ResourceId
    reference: str
    idempotency_key: str
    check_amount: Money
    check_number: str | None
    allocations: list[DepositAllocation]
    front_image_path: str
    back_image_path: str
    status: DepositStatus
    reject_reason: str | None
    events: list[DepositEvent] = Field(description="Oldest first.")
    captured_lat: float | None
    captured_lon: float | None
    processing_date: date
    created_at: datetime
    updated_at: datetime


class DepositList(ApiModel):
    items: list[Deposit]
    next_cursor: str | None


class DepositSchedule(ApiModel):
    processing_date: date
    cutoff_at: datetime = Field(description="When `processingDate` stops applying.")
    tax_years: list[int] = Field(description="The years open to a contribution, newest first.")
