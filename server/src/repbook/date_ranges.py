"""Filtering a timestamp column by a range of Eastern dates."""

from datetime import date, datetime, time

from sqlalchemy import ColumnElement, SQLColumnExpression

from repbook.clock import EASTERN


def build_date_conditions(
    column: SQLColumnExpression[datetime], from_date: date | None, to_date: date | None
) -> list[ColumnElement[bool]]:
    """Limit `column` to the dates `from_date` to `to_date`, inclusive. `None` sets no limit."""
    conditions = []
    if from_date is not None:
        conditions.append(column >= datetime.combine(from_date, time.min, EASTERN))
    if to_date is not None and to_date < date.max:  # The end of `date.max` overflows in UTC.
        conditions.append(column <= datetime.combine(to_date, time.max, EASTERN))
    return conditions
