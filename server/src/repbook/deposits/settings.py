"""The firm's check deposit policy."""

from datetime import time
from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class DepositSettings(BaseSettings):
    deposit_limit: Decimal = Field(default=Decimal("50000.00"), gt=0, decimal_places=2)
    deposit_cutoff_time: time = Field(default=time(16, 0), description="Eastern time.")
    deposit_endorsement: str = "For mobile deposit only"
    prior_year_contribution_deadline: str = Field(
        default="04-15", pattern=r"^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$", description="MM-DD."
    )
