"""Request and response bodies of the client routes."""

from datetime import date, datetime

from pydantic import BaseModel

from repbook.accounts.models import Registration, RestrictionType
from repbook.schemas import ApiModel, Money, ResourceId


class ClientPath(BaseModel):
    client_id: int


class Restriction(ApiModel):
    type: RestrictionType
    reason: str | None
    since: date | None


class Account(ApiModel):
    id: ResourceId
    client_id: ResourceId
    number_last4: str
    registration: Registration
    total_value: Money
    day_change: Money | None
    deposit_eligible: bool
    restriction: Restriction
    as_of: datetime


class Address(ApiModel):
    line1: str | None
    city: str | None
    state: str | None
    zip: str | None


class Client(ApiModel):
    id: ResourceId
    advisor_id: ResourceId
    full_name: str
    phone: str | None
    email: str | None
    address: Address
    account_ids: list[ResourceId]
    accounts: list[Account]


class ClientList(ApiModel):
    items: list[Client]
