"""Sign-in settings."""

from typing import Annotated

from limits import parse_many
from pydantic import AfterValidator, Field
from pydantic_settings import BaseSettings


def validate_rate_limit(notation: str) -> str:
    """Refuse a limit that Flask-Limiter cannot parse, which it would otherwise skip."""
    parse_many(notation)
    return notation


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class AuthSettings(BaseSettings):
    sms_address_template: str | None = Field(default=None, pattern=r"\{number\}")
    password_min_length: int = Field(default=12, ge=8, le=128)
    sign_in_rate_limit: RateLimit = Field(
        default="600 per 5 minutes", description="For each sign-in route and remote address."
    )
    sms_rate_limit: RateLimit = Field(
        default="30 per 10 minutes", description="Codes sent to one advisor."
    )
