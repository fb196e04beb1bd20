"""Request and response bodies of `/me`."""

from datetime import time
from typing import Annotated, Literal

from pydantic import Field, WithJsonSchema

from repbook.schemas import ApiModel, Money, ResourceId

SessionTimeout = Literal[5, 10, 15]
# JSON Schema's `time` format requires a UTC offset.
LocalTime = Annotated[time, WithJsonSchema({"type": "string"})]


def normalize_user_id(user_id: str) -> str:
    return user_id.strip().lower()


class Policy(ApiModel):
    deposit_limit: Money
    deposit_cutoff_time: LocalTime = Field(description="Eastern time.", examples=["16:00:00"])
    endorsement: str
    prior_year_contribution_deadline: str = Field(description="MM-DD.", examples=["04-15"])


class Advisor(ApiModel):
    id: ResourceId
    user_id: str
    rep_code: str
    display_name: str
    mfa_enrolled: bool
    biometric_enabled: bool = Field(description="For the device of this session.")
    session_timeout_min: SessionTimeout
    deposit_notifications_enabled: bool
    policy: Policy


class AdvisorUpdate(ApiModel):
    session_timeout_min: SessionTimeout | None = None
    deposit_notifications_enabled: bool | None = None
