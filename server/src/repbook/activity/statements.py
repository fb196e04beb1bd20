"""The columns and sort order of activity and order lists. Callers add the conditions."""

from datetime import date, datetime, time

from sqlalchemy import ColumnElement

from repbook.activity.models import Activity, Order
from repbook.clock import EASTERN

ACTIVITY_COLUMNS = (
    Activity.id,
    Activity.account_id,
    Activity.kind,
    Activity.status,
    Activity.amount,
    Activity.symbol,
    Activity.trade_date,
    Activity.settle_date,
    Activity.description,
)
ACTIVITY_ORDERING = (Activity.trade_date.desc(), Activity.id.desc())

ORDER_COLUMNS = (
    Order.id,
    Order.account_id,
    Order.symbol,
    Order.side,
    Order.quantity,
    Order.order_type,
    Order.limit_price,
    Order.stop_price,
    Order.status,
    Order.filled_quantity.label("filled_qty"),
    Order.placed_at,
)
ORDER_ORDERING = (Order.placed_at.desc(), Order.id.desc())


def is_placed_since(first_date: date) -> ColumnElement[bool]:
    """Match the orders placed on or after `first_date` in Eastern time."""
    return Order.placed_at >= datetime.combine(first_date, time.min, EASTERN)
