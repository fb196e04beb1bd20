"""The activity and orders that a snapshot holds."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date, timedelta

from sqlalchemy import func, or_, select

from repbook.activity.models import Activity, ActivityStatus, Order, OrderStatus
from repbook.activity.statements import (
    ACTIVITY_COLUMNS,
    ACTIVITY_ORDERING,
    ORDER_COLUMNS,
    ORDER_ORDERING,
    is_placed_since,
)
from repbook.database import db
from repbook.records import Record, fetch_grouped_records

MAX_SETTLED_ROW_COUNT = 500
OPEN_ORDER_STATUSES = (OrderStatus.OPEN, OrderStatus.PARTIALLY_FILLED)


def load_activity_start_dates(account_ids: Sequence[int], first_date: date) -> dict[int, date]:
    """Return each account's earliest date, from `first_date`, whose Settled rows fit the limit."""
    row_number = func.row_number().over(
        partition_by=Activity.account_id, order_by=Activity.trade_date.desc()
    )
    numbered_rows = (
        select(Activity.account_id, Activity.trade_date, row_number.label("number"))
        .where(
            Activity.account_id.in_(account_ids),
            Activity.status == ActivityStatus.SETTLED,
            Activity.trade_date >= first_date,
        )
        .subquery()
    )
    first_excess_rows = select(numbered_rows).where(
        numbered_rows.c.number == MAX_SETTLED_ROW_COUNT + 1
    )
    start_dates = dict.fromkeys(account_ids, first_date)
    for row in db.session.execute(first_excess_rows):
        start_dates[row.account_id] = row.trade_date + timedelta(days=1)
    return start_dates


def load_recent_activity(start_dates: Mapping[int, date]) -> defaultdict[int, list[Record]]:
    """Return each account's Pending rows, and its Settled rows from its date in `start_dates`."""
    account_ids_by_date = defaultdict(list)
    for account_id, start_date in start_dates.items():
        account_ids_by_date[start_date].append(account_id)
    is_pending = Activity.account_id.in_(list(start_dates)) & (
        Activity.status == ActivityStatus.PENDING
    )
    date_conditions = [
        Activity.account_id.in_(account_ids) & (Activity.trade_date >= start_date)
        for start_date, account_ids in account_ids_by_date.items()
    ]
    statement = select(*ACTIVITY_COLUMNS).where(or_(is_pending, *date_conditions))
    return fetch_grouped_records(statement.order_by(*ACTIVITY_ORDERING), "account_id")


def load_recent_orders(
    account_ids: Sequence[int], first_date: date
) -> defaultdict[int, list[Record]]:
    """Return each account's open orders, and its other orders from `first_date`."""
    statement = select(*ORDER_COLUMNS).where(
        Order.account_id.in_(account_ids),
        Order.status.in_(OPEN_ORDER_STATUSES) | is_placed_since(first_date),
    )
    return fetch_grouped_records(statement.order_by(*ORDER_ORDERING), "account_id")
