"""Two years of trading days and closing prices, shared by every seeded account.

Sequences are indexed by age: the number of trading days before the latest one.
"""

import math
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from functools import cached_property
from itertools import accumulate, count, islice, pairwise
from random import Random
from statistics import fmean

import holidays

from dev.server.seed.instruments import CENT, INSTRUMENTS, Instrument

TRADING_DAY_COUNT = 504
LAST_PAYMENT_DAY_OF_MONTH = 25
MARKET_DAILY_RETURN = 0.00045
MARKET_DAILY_VOLATILITY = 0.007


@dataclass(frozen=True)
class MarketHistory:
    trading_days: list[date]
    closes_by_symbol: dict[str, list[Decimal]]

    @cached_property
    def due_days_of_month(self) -> list[range]:
        """The days of the month whose events post at each age, closed days included."""
        return [
            range(previous_day.day + 1 if previous_day.month == day.month else 1, day.day + 1)
            for day, previous_day in pairwise(self.trading_days)
        ]

    @cached_property
    def paying_symbols(self) -> list[list[str]]:
        """The symbols that pay income at each age, spread over months and days by their index."""
        return [
            [
                symbol
                for index, (symbol, instrument) in enumerate(INSTRUMENTS.items())
                if (day.month + index) % instrument.asset_class.payment_interval_months == 0
                and index % LAST_PAYMENT_DAY_OF_MONTH + 1 in due_days
            ]
            for day, due_days in zip(self.trading_days, self.due_days_of_month, strict=False)
        ]


def simulate_market(today: date) -> MarketHistory:
    market_returns = _draw_log_returns("market", MARKET_DAILY_RETURN, MARKET_DAILY_VOLATILITY)
    return MarketHistory(
        list_trading_days(today),
        {
            symbol: _simulate_closes(instrument, market_returns)
            for symbol, instrument in INSTRUMENTS.items()
        },
    )


def list_trading_days(today: date) -> list[date]:
    exchange_calendar = holidays.financial_holidays("NYSE")
    days = (today - timedelta(days=offset) for offset in count())
    return list(islice(filter(exchange_calendar.is_working_day, days), TRADING_DAY_COUNT))


def _draw_log_returns(seed: str, mean: float, deviation: float) -> list[float]:
    """Return daily returns that average exactly `mean`, so that no path drifts implausibly."""
    random = Random(seed)
    samples = [random.gauss(0, deviation) for _ in range(TRADING_DAY_COUNT - 2)]
    offset = mean - fmean(samples)
    return [sample + offset for sample in samples]


def _simulate_closes(instrument: Instrument, market_returns: list[float]) -> list[Decimal]:
    asset_class = instrument.asset_class
    residual_returns = _draw_log_returns(instrument.symbol, 0, asset_class.daily_volatility)
    cumulative_returns = accumulate(
        asset_class.beta * market_return + residual_return
        for market_return, residual_return in zip(market_returns, residual_returns, strict=True)
    )
    earlier_closes = (
        (instrument.previous_close / Decimal(math.exp(log_return))).quantize(CENT)
        for log_return in cumulative_returns
    )
    return [instrument.price, instrument.previous_close, *earlier_closes]
