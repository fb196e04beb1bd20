"""Request and response bodies of the client routes.

The list has thousands of items, so they are typed dictionaries, which cost less than models.
"""

from datetime import date, datetime

from pydantic import BaseModel, RootModel
from typing_extensions import TypedDict

from repbook.accounts.models import Registration, RestrictionType
from repbook.schemas import ApiModel, Money, ResourceId


class ClientPath(BaseModel):
    client_id: int


class Restriction(TypedDict):
    type: RestrictionType
    reason: str | None
    since: date | None


class Account(TypedDict):
    id: ResourceId
    clientId: ResourceId
    numberLast4: str
    registration: Registration
    totalValue: Money
    dayChange: Money | None
    depositEligible: bool
    restriction: Restriction
    asOf: datetime


class Address(TypedDict):
    line1: str | None
    city: str | None
    state: str | None
    zip: str | None


class Client(TypedDict):
    id: ResourceId
    advisorId: ResourceId
    fullName: str
    phone: str | None
    email: str | None
    address: Address
    accountIds: list[ResourceId]
    accounts: list[Account]


class ClientDetail(RootModel[Client]):
    """One client as a response body."""


class ClientList(ApiModel):
    items: list[Client]
