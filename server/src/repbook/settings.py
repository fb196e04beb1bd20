"""Server settings, read from environment variables of the same name in upper case."""

import base64
from pathlib import Path

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from repbook.alerts.settings import AlertSettings
from repbook.auth.settings import AuthSettings
from repbook.deposits.settings import DepositSettings
from repbook.market.settings import MarketSettings

ENCRYPTION_KEY_BYTE_COUNT = 32


class MailSettings(BaseSettings):
    """The SMTP server, under the names that Flask-Mail reads."""

    mail_server: str = "localhost"
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str = "repbook@localhost"


class Settings(AlertSettings, AuthSettings, DepositSettings, MailSettings, MarketSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^(mysql|mariadb)\+pymysql://", repr=False)
    redis_url: str = Field(repr=False)
    jwt_secret_key: SecretStr = Field(min_length=32)
    data_encryption_key: SecretStr
    image_storage_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)

    @field_validator("data_encryption_key")
    @classmethod
    def validate_encryption_key(cls, key: SecretStr) -> SecretStr:
        if len(base64.urlsafe_b64decode(key.get_secret_value())) != ENCRYPTION_KEY_BYTE_COUNT:
            raise ValueError(f"must be {ENCRYPTION_KEY_BYTE_COUNT} bytes in URL-safe base64")
        return key


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"Setting {'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
