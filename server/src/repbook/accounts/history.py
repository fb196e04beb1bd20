"""Loading the chart points of accounts, with the start date and net return of each range."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from typing import NamedTuple

from sqlalchemy import func, select

from repbook.accounts.models import DailyBalance
from repbook.accounts.ranges import HistoryRange, compute_start_dates
from repbook.accounts.returns import FLOW_KINDS, SettledActivity, compute_net_return_percent
from repbook.accounts.schemas import RangeSummary
from repbook.activity.models import Activity, ActivityStatus
from repbook.database import db
from repbook.records import Record, fetch_grouped_records


class AccountHistory(NamedTuple):
    points: list[Record]
    flows: list[SettledActivity]
    start_dates: dict[HistoryRange, date]

    def get_points(self, ranges: Collection[HistoryRange]) -> list[Record]:
        """Return the points that cover all of `ranges`, oldest first."""
        start_date = min(self.start_dates[history_range] for history_range in ranges)
        return [point for point in self.points if point["date"] >= start_date]

    def summarize_range(self, history_range: HistoryRange) -> RangeSummary:
        closes = {point["date"]: point["value"] for point in self.get_points([history_range])}
        return RangeSummary(
            range=history_range,
            start_date=self.start_dates[history_range],
            net_return_pct=compute_net_return_percent(closes, self.flows),
        )


def load_histories(account_ids: Sequence[int], today: date) -> dict[int, AccountHistory]:
    year_end_dates = _load_last_close_dates(account_ids, today.year - 1)
    start_dates = {
        account_id: compute_start_dates(today, year_end_dates.get(account_id))
        for account_id in account_ids
    }
    first_date = min((min(dates.values()) for dates in start_dates.values()), default=today)
    points = _load_points(account_ids, first_date, today)
    flows = _load_flows(account_ids, first_date, today)
    return {
        account_id: AccountHistory(points[account_id], flows[account_id], start_dates[account_id])
        for account_id in account_ids
    }


def _load_last_close_dates(account_ids: Sequence[int], year: int) -> dict[int, date]:
    statement = (
        select(DailyBalance.account_id, func.max(DailyBalance.date).label("date"))
        .where(
            DailyBalance.account_id.in_(account_ids),
            DailyBalance.date.between(date(year, 1, 1), date(year, 12, 31)),
        )
        .group_by(DailyBalance.account_id)
    )
    return {row.account_id: row.date for row in db.session.execute(statement)}


def _load_points(
    account_ids: Sequence[int], first_date: date, last_date: date
) -> defaultdict[int, list[Record]]:
    statement = (
        select(DailyBalance.account_id, DailyBalance.date, DailyBalance.total.label("value"))
        .where(
            DailyBalance.account_id.in_(account_ids),
            DailyBalance.date.between(first_date, last_date),
        )
        .order_by(DailyBalance.account_id, DailyBalance.date)
    )
    return fetch_grouped_records(statement, "account_id")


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
    for account_id, trade_date, kind, amount in db.session.execute(statement):
        flows[account_id].append(SettledActivity(trade_date, kind, amount))
    return flows
