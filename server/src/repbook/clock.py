"""The current time, and the time zone of the firm's business day."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

EASTERN = ZoneInfo("America/New_York")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_eastern_date(moment: datetime) -> date:
    return moment.astimezone(EASTERN).date()
