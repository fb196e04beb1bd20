"""Sign-in settings."""

from pydantic import Field
from pydantic_settings import BaseSettings


class AuthSettings(BaseSettings):
    sms_address_template: str | None = Field(default=None, pattern=r"\{number\}")
