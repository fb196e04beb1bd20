"""Request and response bodies of the holding routes."""

from typing import Annotated

from pydantic import Field, StringConstraints

from repbook.schemas import ApiModel, Money, Quantity, QueryModel, ResourceId


class HoldingQuery(QueryModel):
    symbol: Annotated[
        str, StringConstraints(strip_whitespace=True, to_upper=True, min_length=1, max_length=40)
    ]


class Holding(ApiModel):
    """One client's positions in a symbol, summed across the client's open accounts."""

    client_id: ResourceId
    client_name: str
    client_phone: str | None
    client_total_value: Money
    quantity: Quantity | None = Field(description="Null if any position's quantity is unknown.")
    market_value: Money | None = Field(description="Null if any position's value is unknown.")


class HoldingList(ApiModel):
    items: list[Holding]


class HeldSymbol(ApiModel):
    symbol: str
    description: str
    client_count: int


class HeldSymbolList(ApiModel):
    items: list[HeldSymbol]
