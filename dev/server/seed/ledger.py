"""Derives an account's past from its current state.

The ledger steps back one trading day at a time and reverses that day's transactions, so the
history ends exactly at the defined holdings and cash, and every change in it has an activity row.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from math import ceil
from random import Random

from dev.server.seed.definitions import ZERO, SeedAccount, SeedActivity, SeedOrder
from dev.server.seed.instruments import BOND, CENT, INSTRUMENTS
from dev.server.seed.market import TRADING_DAY_COUNT, MarketHistory
from repbook.activity.models import ActivityKind, ActivityStatus, OrderSide, OrderStatus, OrderType

QUARTERLY_FEE_RATE = Decimal("0.002")
MONTHLY_MONEY_MARKET_RATE = Decimal("0.0033")
MONTHLY_MARGIN_RATE = Decimal("0.008")
BOND_PAR_PRICE = Decimal(100)
# A trade brings cash back to its current level once it differs by more than this fraction.
CASH_TOLERANCE = Decimal("0.6")

INTEREST_DAY_OF_MONTH = 1
FEE_DAY_OF_MONTH = 3
FLOW_DAY_OF_MONTH = 15


@dataclass(frozen=True)
class Trade:
    symbol: str
    # Both are negative for a sale.
    quantity: Decimal
    cost: Decimal


class Ledger:
    """An account's `totals` (indexed by age), `activities` and `orders`."""

    def __init__(self, account: SeedAccount, market: MarketHistory) -> None:
        self.totals: list[Decimal] = []
        self.activities = [
            activity for activity in account.activities if activity.status is ActivityStatus.PENDING
        ]
        self.orders = list(account.orders)
        self._account = account
        self._market = market
        self._random = Random(account.number)
        self._cash = account.cash
        self._quantities = {holding.symbol: holding.quantity for holding in account.holdings}
        self._trades: list[Trade] = []

        for age in range(account.history_length):
            self.totals.append(self._compute_total(age))
            if age < account.history_length - 1:
                self._reverse_day(age)
            elif account.history_length < TRADING_DAY_COUNT:
                self.activities.append(
                    SeedActivity(age, ActivityKind.TRANSFER, self.totals[age], "Account funded")
                )

    def compute_cost_basis(self, symbol: str) -> Decimal:
        """Return the average cost, with shares older than the history bought at a discount."""
        quantity = self._quantities[symbol]
        discount = Decimal(Random(self._account.number + symbol).uniform(0.65, 1))
        cost = self._compute_position_value(symbol, len(self.totals) - 1) * discount
        for trade in reversed(self._trades):
            if trade.symbol == symbol:
                reduces_position = trade.quantity * quantity < 0
                cost += cost * trade.quantity / quantity if reduces_position else trade.cost
                quantity += trade.quantity
        return cost.quantize(CENT)

    def _compute_position_value(self, symbol: str, age: int) -> Decimal:
        close = self._market.closes_by_symbol[symbol][age]
        return INSTRUMENTS[symbol].compute_value(self._quantities[symbol], close)

    def _compute_total(self, age: int) -> Decimal:
        total = self._cash + self._account.money_market
        for symbol in self._quantities:
            total += self._compute_position_value(symbol, age)
        return total

    def _reverse_day(self, age: int) -> None:
        for activity in self._account.activities:
            if activity.age == age and activity.status is ActivityStatus.SETTLED:
                self._reverse_activity(activity)
        for order in self._account.orders:
            if order.age == age and order.filled_quantity:
                self._reverse_fill(order)
        for holding in self._account.holdings:
            if holding.opening_age == age:
                self._reverse_market_order(age, holding.symbol, holding.quantity)
        if self._account.has_simulated_activity:
            for activity in (*self._generate_income(age), *self._generate_cash_activity(age)):
                self._reverse_activity(activity)
            # A trade on the latest day would not have settled yet.
            if age > 0:
                self._rebalance_cash(age)

    def _reverse_activity(self, activity: SeedActivity) -> None:
        if activity.amount:
            self.activities.append(activity)
            self._cash -= activity.amount

    def _reverse_market_order(self, age: int, symbol: str, quantity: Decimal) -> None:
        side = OrderSide.BUY if quantity > 0 else OrderSide.SELL
        size = abs(quantity)
        order = SeedOrder(age, side, size, symbol, OrderType.MARKET, OrderStatus.FILLED, size)
        self.orders.append(order)
        self._reverse_fill(order)

    def _reverse_fill(self, order: SeedOrder) -> None:
        symbol, size = order.symbol, order.filled_quantity
        quantity, verb = (size, "Bought") if order.side is OrderSide.BUY else (-size, "Sold")
        price = self._market.closes_by_symbol[symbol][order.age]
        cost = INSTRUMENTS[symbol].compute_value(quantity, price)
        description = f"{verb} {size:,} {symbol} at ${price:,}"
        self._reverse_activity(
            SeedActivity(order.age, ActivityKind.TRADE, -cost, description, symbol=symbol)
        )
        self._trades.append(Trade(symbol, quantity, cost))
        self._quantities[symbol] -= quantity

    def _rebalance_cash(self, age: int) -> None:
        """Add the purchase that invested an inflow, or the sale that funded an outflow."""
        shortfall = self._account.cash - self._cash
        if abs(shortfall) <= abs(self._account.cash) * CASH_TOLERANCE:
            return
        symbol = self._random.choice(
            [
                holding.symbol
                for holding in self._account.holdings
                if holding.opening_age is None
                and self._compute_position_value(holding.symbol, age) > 2 * abs(shortfall)
            ]
        )
        if quantity := ceil(shortfall / self._market.closes_by_symbol[symbol][age]):
            self._reverse_market_order(age, symbol, Decimal(quantity))

    def _generate_income(self, age: int) -> Iterator[SeedActivity]:
        for symbol in self._market.paying_symbols[age]:
            if symbol not in self._quantities:
                continue
            instrument = INSTRUMENTS[symbol]
            interval = instrument.asset_class.payment_interval_months
            if instrument.asset_class is BOND:
                kind, description = ActivityKind.INTEREST, "Semiannual coupon"
                principal = instrument.compute_value(self._quantities[symbol], BOND_PAR_PRICE)
            else:
                kind = ActivityKind.DIVIDEND
                description = "Monthly distribution" if interval == 1 else "Quarterly dividend"
                principal = self._compute_position_value(symbol, age)
            amount = (principal * instrument.asset_class.annual_yield * interval / 12).quantize(
                CENT
            )
            yield SeedActivity(age, kind, amount, description, symbol=symbol)

    def _generate_cash_activity(self, age: int) -> Iterator[SeedActivity]:
        due_days = self._market.due_days_of_month[age]
        if INTEREST_DAY_OF_MONTH in due_days:
            income = (self._account.money_market * MONTHLY_MONEY_MARKET_RATE).quantize(CENT)
            yield SeedActivity(age, ActivityKind.INTEREST, income, "Money market interest")
            charge = (min(self._cash, ZERO) * MONTHLY_MARGIN_RATE).quantize(CENT)
            yield SeedActivity(age, ActivityKind.INTEREST, charge, "Margin interest")
        starts_quarter = self._market.trading_days[age].month % 3 == 1
        if starts_quarter and FEE_DAY_OF_MONTH in due_days:
            fee = (self.totals[age] * QUARTERLY_FEE_RATE).quantize(CENT)
            yield SeedActivity(age, ActivityKind.FEE, -fee, "Quarterly advisory fee")
        if FLOW_DAY_OF_MONTH in due_days:
            flow = self._account.monthly_flow
            if flow > 0:
                yield SeedActivity(age, ActivityKind.DEPOSIT, flow, "Monthly deposit from bank")
            else:
                yield SeedActivity(age, ActivityKind.WITHDRAWAL, flow, "Monthly payment to bank")
