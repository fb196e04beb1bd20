"""The time-weighted return of an account, net of deposits and withdrawals."""

from bisect import bisect_left
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Context, Decimal
from math import prod
from typing import NamedTuple

from repbook.activity.models import ActivityKind
from repbook.percentages import convert_to_percent

# Other is included because it may be a flow. Dividends, interest and fees are part of the return.
FLOW_KINDS = (
    ActivityKind.DEPOSIT,
    ActivityKind.WITHDRAWAL,
    ActivityKind.TRANSFER,
    ActivityKind.OTHER,
)

# Fewer digits than the default 28, which discards the rounding error of a year-long product.
GROWTH_CONTEXT = Context(prec=20)


class SettledActivity(NamedTuple):
    trade_date: date
    kind: ActivityKind
    amount: Decimal | None


def compute_net_return_percent(
    dates: Sequence[date], closes: Sequence[Decimal], activities: Iterable[SettledActivity]
) -> Decimal | None:
    """Chain (close + withdrawals) / (previous close + deposits) over consecutive `closes`.

    `dates` holds the date of each close, ascending. A flow belongs to the period that ends at the
    first close on or after its date. The result is None without a period, with a denominator that
    is not positive, or with a flow of unknown value.
    """
    numerators, denominators = list(closes[1:]), list(closes[:-1])
    flow_indexes = set()
    for trade_date, kind, amount in activities:
        period_index = bisect_left(dates, trade_date) - 1
        if kind not in FLOW_KINDS or not 0 <= period_index < len(numerators):
            continue
        if kind is ActivityKind.OTHER or amount is None:
            return None
        if amount > 0:
            denominators[period_index] += amount
        else:
            numerators[period_index] -= amount
        flow_indexes.add(period_index)
    if not denominators or min(denominators) <= 0:
        return None
    # A close between two periods without a flow is in both products, and cancels out.
    inner_indexes = {index + offset for index in flow_indexes for offset in (0, 1)}
    inner_indexes -= {0, len(numerators)}
    numerator = numerators[-1] * prod(numerators[index - 1] for index in inner_indexes)
    denominator = denominators[0] * prod(denominators[index] for index in inner_indexes)
    return convert_to_percent(GROWTH_CONTEXT.divide(numerator, denominator) - 1)
