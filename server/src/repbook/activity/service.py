"""Reading an account's activity and orders, newest first, a page at a time."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, select

from repbook.activity.models import Activity, ActivityStatus, Order
from repbook.activity.schemas import ActivityPage, ActivityQuery, DateRangeQuery, OrderPage
from repbook.activity.statements import (
    ACTIVITY_COLUMNS,
    ACTIVITY_ORDERING,
    ORDER_COLUMNS,
    ORDER_ORDERING,
)
from repbook.audit.service import commit_audit_event
from repbook.date_ranges import build_date_conditions
from repbook.pagination import Timestamp, decode_cursor, fetch_page, is_older_than
from repbook.scope import get_scoped_account

ACTIVITY_SORT_KEY = TypeAdapter(tuple[date, int])
ORDER_SORT_KEY = TypeAdapter(tuple[Timestamp, int])
ORDER_INDEX_NAME = "ix_orders_account_id_placed_at_id"


def list_activity(advisor_id: int, account_id: int, query: ActivityQuery) -> ActivityPage:
    account = get_scoped_account(advisor_id, account_id)
    statement = _scan_account_index(ACTIVITY_COLUMNS, Activity, _choose_index(query), account.id)
    statement = statement.order_by(*ACTIVITY_ORDERING)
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
        statement = statement.where(is_older_than(sort_key, Activity.trade_date, Activity.id))
    page = fetch_page(statement, query.limit, ["trade_date", "id"])
    commit_audit_event("activity.list", advisor_id, account_id=account.id)
    return ActivityPage(items=page.records, next_cursor=page.next_cursor)


def list_orders(advisor_id: int, account_id: int, query: DateRangeQuery) -> OrderPage:
    account = get_scoped_account(advisor_id, account_id)
    statement = _scan_account_index(ORDER_COLUMNS, Order, ORDER_INDEX_NAME, account.id)
    date_conditions = build_date_conditions(Order.placed_at, query.from_date, query.to_date)
    statement = statement.where(*date_conditions).order_by(*ORDER_ORDERING)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, ORDER_SORT_KEY)
        statement = statement.where(is_older_than(sort_key, Order.placed_at, Order.id))
    page = fetch_page(statement, query.limit, ["placed_at", "id"])
    commit_audit_event("orders.list", advisor_id, account_id=account.id)
    return OrderPage(items=page.records, next_cursor=page.next_cursor)


def _choose_index(query: ActivityQuery) -> str:
    # An account has fewer Pending rows than rows of one kind, and nearly all rows are Settled.
    if query.status is ActivityStatus.PENDING:
        return "ix_activities_account_id_status_trade_date_id"
    if query.kind:
        return "ix_activities_account_id_kind_trade_date_id"
    return "ix_activities_account_id_trade_date_id"


def _scan_account_index(
    columns: Sequence[SQLColumnExpression[Any]],
    model: type[Activity | Order],
    index_name: str,
    account_id: int,
) -> Select[*tuple[Any, ...]]:
    """Select an account's rows by a backward range scan of `index_name`, which seeks to a cursor.

    Given `account_id = ?`, MariaDB seeks by the account alone and reads every earlier page.
    """
    return (
        select(*columns)
        .with_hint(model, f"FORCE INDEX ({index_name})")
        .where(model.account_id >= account_id, model.account_id <= account_id)
        .order_by(model.account_id.desc())
    )
