"""When a deposit is processed, and which tax years a contribution may name."""

from datetime import UTC, datetime

from holidays import financial_holidays

from repbook.clock import EASTERN, get_eastern_date
from repbook.context import get_settings
from repbook.deposits.schemas import DepositSchedule

FEDERAL_RESERVE_MARKET_CODE = "XFED"


def get_schedule(now: datetime) -> DepositSchedule:
    """Return the schedule of a deposit submitted at `now`."""
    settings = get_settings()
    calendar = financial_holidays(FEDERAL_RESERVE_MARKET_CODE)
    today = get_eastern_date(now)

    is_before_cutoff = now < datetime.combine(today, settings.deposit_cutoff_time, EASTERN)
    if is_before_cutoff and calendar.is_working_day(today):
        processing_date = today
    else:
        processing_date = calendar.get_nth_working_day(today, 1)
    cutoff_at = datetime.combine(processing_date, settings.deposit_cutoff_time, EASTERN)

    is_prior_year_open = f"{today:%m-%d}" <= settings.prior_year_contribution_deadline
    return DepositSchedule(
        processing_date=processing_date,
        cutoff_at=cutoff_at.astimezone(UTC),
        tax_years=[today.year, today.year - 1] if is_prior_year_open else [today.year],
    )
