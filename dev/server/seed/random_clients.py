"""Ordinary households that fill a book. Their values stay below every alert threshold."""

import unicodedata
from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from itertools import product
from random import Random

from dev.server.seed.definitions import (
    ZERO,
    SeedAccount,
    SeedActivity,
    SeedAddress,
    SeedClient,
    SeedHolding,
    SeedOrder,
    SeedRestriction,
)
from dev.server.seed.instruments import CENT, DIVIDEND_STOCK, GROWTH_STOCK, INSTRUMENTS
from dev.server.seed.market import TRADING_DAY_COUNT
from dev.server.seed.names import CITIES, GIVEN_NAMES, STREETS, SURNAMES
from repbook.accounts.models import Registration, RestrictionType
from repbook.activity.models import ActivityKind, ActivityStatus, OrderSide, OrderStatus, OrderType

STOCK_SYMBOLS = [
    symbol
    for symbol, instrument in INSTRUMENTS.items()
    if instrument.asset_class in (GROWTH_STOCK, DIVIDEND_STOCK)
]
POPULAR_SYMBOLS = ["AAPL", "AAPL", "MSFT", "NVDA", "AMZN"]
RETIREMENT_REGISTRATIONS = (Registration.IRA, Registration.ROTH)
MEDIAN_VALUES = {
    Registration.INDIVIDUAL: 290_000,
    Registration.JOINT: 380_000,
    Registration.IRA: 410_000,
    Registration.ROTH: 95_000,
    Registration.TRUST: 640_000,
}
MINIMUM_VALUE = 30_000
MAXIMUM_VALUE = 2_800_000


class RandomClientFactory:
    """Creates clients whose surnames, phones and last 4 digits are all distinct."""

    def __init__(self, existing_clients: Sequence[SeedClient]) -> None:
        self._random = Random("clients")
        used_last4s = {account.last4 for client in existing_clients for account in client.accounts}
        used_line_numbers = {client.phone[-4:] for client in existing_clients if client.phone}
        self._surnames = list(SURNAMES)
        self._last4s = sorted({str(number) for number in range(1000, 10_000)} - used_last4s)
        line_numbers = sorted({f"01{number:02}" for number in range(100)} - used_line_numbers)
        self._city_and_line_number_pairs = list(product(CITIES, line_numbers))
        self._random.shuffle(self._surnames)
        self._random.shuffle(self._last4s)
        self._random.shuffle(self._city_and_line_number_pairs)

    def create_clients(self, client_count: int) -> list[SeedClient]:
        return [self._create_client() for _ in range(client_count)]

    def _create_client(self) -> SeedClient:
        random = self._random
        given_name, surname = random.choice(GIVEN_NAMES), self._surnames.pop()
        (city, state, zip_code, area_code), line_number = self._city_and_line_number_pairs.pop()
        mailbox = unicodedata.normalize("NFD", f"{given_name}.{surname}".lower().replace("'", ""))
        street_address = f"{random.randrange(12, 4800)} {random.choice(STREETS)}"
        (account_count,) = random.choices((1, 2, 3, 4, 5), weights=(14, 29, 35, 17, 5))
        registrations = random.sample(list(Registration), account_count)
        return SeedClient(
            f"{given_name} {surname}",
            f"({area_code}) 555-{line_number}",
            f"{mailbox.encode('ascii', 'ignore').decode()}@example.com",
            SeedAddress(street_address, city, state, zip_code),
            [self._create_account(member) for member in Registration if member in registrations],
        )

    def _create_account(self, registration: Registration) -> SeedAccount:
        random = self._random
        value = MEDIAN_VALUES[registration] * random.lognormvariate(0, 0.7)
        value = min(max(value, MINIMUM_VALUE), MAXIMUM_VALUE)
        holdings = self._create_holdings(value)
        account = SeedAccount(
            self._last4s.pop(),
            registration,
            holdings,
            cash=self._draw_amount(value, 0.012, 0.035),
            money_market=self._draw_amount(value, 0.02, 0.07) if random.random() < 0.4 else ZERO,
            deposit_eligible=random.random() > 0.03,
            orders=self._create_orders(holdings),
        )
        if registration not in RETIREMENT_REGISTRATIONS:
            flow = self._draw_round_amount(value, 0.002, 0.004) * random.choice((1, 0, 0, -1))
            account = replace(account, monthly_flow=flow, activities=self._create_flows(value))
        elif random.random() < 0.02:
            reason = random.choice(("Beneficiary form needs a signature", "Mail was returned"))
            restriction = SeedRestriction(
                RestrictionType.NO_DEPOSITS, reason, age=random.randrange(30, 90)
            )
            account = replace(account, restriction=restriction)
        elif random.random() < 0.12:
            account = replace(account, history_length=random.randrange(90, 400))
        return account

    def _create_holdings(self, value: float) -> list[SeedHolding]:
        random = self._random
        weights = {
            random.choice(("VTI", "VTI", "SPY")): random.uniform(30, 50),
            random.choice(("BND", "AGG", "MUB")): random.uniform(8, 40),
            random.choice(("VXUS", "VEA", "VWO")): random.uniform(6, 16),
            random.choice(("QQQ", "SCHD", "IWM", "VNQ", "GLD")): random.uniform(4, 12),
        }
        for symbol in random.sample(STOCK_SYMBOLS + POPULAR_SYMBOLS, random.randrange(7)):
            weights[symbol] = random.uniform(2, 9)
        decimal_place_count = random.choice((0, 0, 0, 3))
        holdings = []
        for symbol, weight in weights.items():
            quantity = Decimal(value * weight / sum(weights.values())) / INSTRUMENTS[symbol].price
            holdings.append(SeedHolding(symbol, round(quantity + 1, decimal_place_count)))
        return holdings

    def _create_flows(self, value: float) -> list[SeedActivity]:
        random = self._random
        templates = (
            (ActivityKind.DEPOSIT, 1, f"Check {random.randrange(1001, 4000)}"),
            (ActivityKind.TRANSFER, 1, "Transfer from another firm"),
            (ActivityKind.WITHDRAWAL, -1, "Transfer to bank"),
        )
        flows = []
        for kind, sign, description in random.sample(templates, random.randrange(4)):
            if random.random() < 0.1:
                amount = sign * self._draw_round_amount(value, 0.003, 0.008)
                flows.append(SeedActivity(1, kind, amount, description, ActivityStatus.PENDING))
            else:
                age = random.randrange(30, TRADING_DAY_COUNT - 1)
                amount = sign * self._draw_round_amount(value, 0.01, 0.035)
                flows.append(SeedActivity(age, kind, amount, description))
        return flows

    def _create_orders(self, holdings: Sequence[SeedHolding]) -> list[SeedOrder]:
        random = self._random
        return [
            SeedOrder(
                random.randrange(1, 25),
                random.choice(list(OrderSide)),
                holding.quantity // 20 + 1,
                holding.symbol,
                OrderType.LIMIT,
                random.choice((OrderStatus.OPEN, OrderStatus.CANCELLED)),
            )
            for holding in holdings
            if random.random() < 0.05
        ]

    def _draw_amount(self, value: float, low_fraction: float, high_fraction: float) -> Decimal:
        return Decimal(value * self._random.uniform(low_fraction, high_fraction)).quantize(CENT)

    def _draw_round_amount(
        self, value: float, low_fraction: float, high_fraction: float
    ) -> Decimal:
        return round(self._draw_amount(value, low_fraction, high_fraction), -2).quantize(CENT)
