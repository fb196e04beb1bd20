"""Reading an account's activity and orders, newest first, a page at a time."""

from datetime import UTC, date, datetime, timedelta
from typing import Annotated

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression

from repbook.activity.models import Activity, Order
from repbook.activity.schemas import ActivityPage, ActivityQuery, DateRangeQuery, OrderPage
from repbook.activity.statements import ACTIVITY_STATEMENT, ORDER_STATEMENT, is_placed_since
from repbook.audit.service import commit_audit_event
from repbook.pagination import decode_cursor, fetch_page
from repbook.scope import get_scoped_account

# The bounds exclude values that overflow when they are converted to UTC.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC))
]

ACTIVITY_SORT_KEY = TypeAdapter(tuple[date, int])
ORDER_SORT_KEY = TypeAdapter(tuple[Timestamp, int])


def list_activity(advisor_id: int, account_id: int, query: ActivityQuery) -> ActivityPage:
    account = get_scoped_account(advisor_id, account_id)
    statement = ACTIVITY_STATEMENT.where(Activity.account_id == account.id)
    if query.from_date:
        statement = statement.where(Activity.trade_date >= query.from_date)
    if query.to_date:
        statement = statement.where(Activity.trade_date <= query.to_date)
    if query.kind:
        statement = statement.where(Activity.kind == query.kind)
    if query.status:
        statement = statement.where(Activity.status == query.status)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, ACTIVITY_SORT_KEY)
        statement = statement.where(_is_older_than(sort_key, Activity.trade_date, Activity.id))
    page = fetch_page(statement, query.limit, ["trade_date", "id"])
    commit_audit_event("activity.list", advisor_id, account_id=account.id)
    return ActivityPage(items=page.records, next_cursor=page.next_cursor)


def list_orders(advisor_id: int, account_id: int, query: DateRangeQuery) -> OrderPage:
    account = get_scoped_account(advisor_id, account_id)
    statement = ORDER_STATEMENT.where(Order.account_id == account.id)
    if query.from_date:
        statement = statement.where(is_placed_since(query.from_date))
    if query.to_date and query.to_date < date.max:
        statement = statement.where(~is_placed_since(query.to_date + timedelta(days=1)))
    if query.cursor:
        sort_key = decode_cursor(query.cursor, ORDER_SORT_KEY)
        statement = statement.where(_is_older_than(sort_key, Order.placed_at, Order.id))
    page = fetch_page(statement, query.limit, ["placed_at", "id"])
    commit_audit_event("orders.list", advisor_id, account_id=account.id)
    return OrderPage(items=page.records, next_cursor=page.next_cursor)


def _is_older_than(
    sort_key: tuple[date, int],
    date_column: SQLColumnExpression[date],
    id_column: SQLColumnExpression[int],
) -> ColumnElement[bool]:
    # MySQL uses an index range for this form, but scans for the equivalent tuple comparison.
    last_date, last_id = sort_key
    return (date_column < last_date) | ((date_column == last_date) & (id_column < last_id))
