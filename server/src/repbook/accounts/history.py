"""Loading the chart points of accounts, with the start date and net return of each range."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal

from sqlalchemy import CHAR, JSON, cast, func, select

from repbook.accounts.models import DailyBalance
from repbook.accounts.ranges import HistoryRange, compute_start_dates
from repbook.accounts.returns import FLOW_KINDS, SettledActivity, compute_net_return_percent
from repbook.accounts.schemas import BalancePoint, RangeSummary
from repbook.activity.models import Activity, ActivityStatus
from repbook.records import fetch_tuples


@dataclass
class CloseSeries:
    """Daily closes as parallel lists, oldest first."""

    dates: list[date] = field(default_factory=list)
    values: list[Decimal] = field(default_factory=list)
    points: list[BalancePoint] = field(default_factory=list)

    def slice_from(self, start_date: date) -> "CloseSeries":
        index = bisect_left(self.dates, start_date)
        return CloseSeries(self.dates[index:], self.values[index:], self.points[index:])


@dataclass
class AccountHistory:
    closes: CloseSeries
    flows: list[SettledActivity]
    start_dates: dict[HistoryRange, date]

    def list_points(self, *ranges: HistoryRange) -> list[BalancePoint]:
        """Return the points that cover all of `ranges`, oldest first."""
        start_date = min(self.start_dates[history_range] for history_range in ranges)
        return self.closes.slice_from(start_date).points

    def summarize_range(self, history_range: HistoryRange) -> RangeSummary:
        start_date = self.start_dates[history_range]
        closes = self.closes.slice_from(start_date)
        net_return = compute_net_return_percent(closes.dates, closes.values, self.flows)
        return RangeSummary(range=history_range, start_date=start_date, net_return_pct=net_return)


def load_histories(account_ids: Sequence[int], today: date) -> dict[int, AccountHistory]:
    year_end_dates = _load_last_close_dates(account_ids, today.year - 1)
    start_dates = {
        account_id: compute_start_dates(today, year_end_dates.get(account_id))
        for account_id in account_ids
    }
    first_date = min((min(dates.values()) for dates in start_dates.values()), default=today)
    closes = _load_closes(account_ids, first_date, today)
    flows = _load_flows(account_ids, first_date, today)
    return {
        account_id: AccountHistory(closes[account_id], flows[account_id], start_dates[account_id])
        for account_id in account_ids
    }


def _load_last_close_dates(account_ids: Sequence[int], year: int) -> dict[int, date]:
    statement = (
        select(DailyBalance.account_id, func.max(DailyBalance.date))
        .where(
            DailyBalance.account_id.in_(account_ids),
            DailyBalance.date.between(date(year, 1, 1), date(year, 12, 31)),
        )
        .group_by(DailyBalance.account_id)
    )
    return dict(fetch_tuples(statement))


def _load_closes(
    account_ids: Sequence[int], first_date: date, last_date: date
) -> defaultdict[int, CloseSeries]:
    """Fetch one row per account: the driver takes far longer over a row than over a JSON pair."""
    # Without the cast a total would be a JSON number, which is parsed as a float.
    totals = func.json_objectagg(DailyBalance.date, cast(DailyBalance.total, CHAR), type_=JSON)
    statement = (
        select(DailyBalance.account_id, totals)
        .where(
            DailyBalance.account_id.in_(account_ids),
            DailyBalance.date.between(first_date, last_date),
        )
        .group_by(DailyBalance.account_id)
    )
    closes: defaultdict[int, CloseSeries] = defaultdict(CloseSeries)
    for account_id, totals_by_date in fetch_tuples(statement):
        closes[account_id] = _build_series(str(account_id), totals_by_date)
    return closes


def _build_series(account_id: str, totals_by_date: Mapping[str, str]) -> CloseSeries:
    iso_dates = sorted(totals_by_date)
    totals = [totals_by_date[iso_date] for iso_date in iso_dates]
    return CloseSeries(
        dates=list(map(date.fromisoformat, iso_dates)),
        values=list(map(Decimal, totals)),
        points=[
            {"accountId": account_id, "date": iso_date, "value": total}
            for iso_date, total in zip(iso_dates, totals, strict=True)
        ],
    )


def _load_flows(
    account_ids: Sequence[int], first_date: date, last_date: date
) -> defaultdict[int, list[SettledActivity]]:
    statement = select(
        Activity.account_id, Activity.trade_date, Activity.kind, Activity.amount
    ).where(
        Activity.account_id.in_(account_ids),
        Activity.kind.in_(FLOW_KINDS),
        Activity.status == ActivityStatus.SETTLED,
        Activity.trade_date.between(first_date, last_date),
    )
    flows = defaultdict(list)
    for account_id, trade_date, kind, amount in fetch_tuples(statement):
        flows[account_id].append(SettledActivity(trade_date, kind, amount))
    return flows
