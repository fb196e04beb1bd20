"""The firm's alert thresholds."""

from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class AlertSettings(BaseSettings):
    alert_withdrawal_minimum: Decimal = Field(default=Decimal("25000.00"), gt=0)
    alert_cash_minimum: Decimal = Field(default=Decimal("25000.00"), gt=0)
    alert_cash_minimum_percent: Decimal = Field(default=Decimal(20), gt=0, le=100)
    alert_lookback_days: int = Field(default=14, ge=1, le=365)
