"""The base classes and field types of every request and response."""

from decimal import Decimal
from functools import cache
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class QueryModel(BaseModel):
    """The parameters of a query string."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """Cached, because flask-openapi3 calls this on every request."""
        return super().model_json_schema(*args, **kwargs)


def format_decimal(value: Decimal) -> str:
    """Return `value` without trailing zeros or an exponent: 10.37400000 gives "10.374"."""
    return format(value.normalize(), "f")


ResourceId = Annotated[str, Field(coerce_numbers_to_str=True)]
"""A primary key, which API consumers treat as an opaque string."""

Money = Annotated[Decimal, WithJsonSchema({"type": "string", "examples": ["1234.56"]})]
"""An amount in a response, with the two decimal places of its column."""

Quantity = Annotated[Decimal, PlainSerializer(format_decimal, return_type=str)]
"""A share count or unit price in a response, at its full precision."""

Percent = Annotated[Decimal, WithJsonSchema({"type": "string", "examples": ["-1.25"]})]
"""A percentage in a response, with two decimal places: "21.00" is 21%."""
