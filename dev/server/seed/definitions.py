"""The current state of a seeded client. Every `age` counts trading days before the latest one."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from dev.server.seed.instruments import INSTRUMENTS
from dev.server.seed.market import TRADING_DAY_COUNT
from repbook.accounts.models import Registration, RestrictionType
from repbook.activity.models import ActivityKind, ActivityStatus, OrderSide, OrderStatus, OrderType

ZERO = Decimal("0.00")


@dataclass(frozen=True)
class SeedHolding:
    symbol: str
    quantity: Decimal
    # None when the position is older than the account's history.
    opening_age: int | None = None
    has_cost_basis: bool = True


@dataclass(frozen=True)
class UnpricedHolding:
    symbol: str
    description: str
    quantity: Decimal


@dataclass(frozen=True)
class SeedActivity:
    age: int
    kind: ActivityKind
    amount: Decimal
    description: str
    status: ActivityStatus = ActivityStatus.SETTLED
    symbol: str | None = None


@dataclass(frozen=True)
class SeedOrder:
    age: int
    side: OrderSide
    quantity: Decimal
    symbol: str
    order_type: OrderType
    status: OrderStatus
    filled_quantity: Decimal = Decimal(0)


@dataclass(frozen=True)
class SeedRestriction:
    type: RestrictionType
    reason: str
    age: int


@dataclass(frozen=True)
class SeedAccount:
    last4: str
    registration: Registration
    holdings: Sequence[SeedHolding] = ()
    unpriced_holdings: Sequence[UnpricedHolding] = ()
    # Negative for a margin debit.
    cash: Decimal = ZERO
    money_market: Decimal = ZERO
    deposit_eligible: bool = True
    restriction: SeedRestriction | None = None
    activities: Sequence[SeedActivity] = ()
    orders: Sequence[SeedOrder] = ()
    # Positive for a recurring deposit, negative for a recurring withdrawal.
    monthly_flow: Decimal = ZERO
    # Whether income, fees, `monthly_flow` and rebalancing trades are added to `activities`.
    has_simulated_activity: bool = True
    history_length: int = TRADING_DAY_COUNT

    @property
    def number(self) -> str:
        return f"RB7305{self.last4}"


@dataclass(frozen=True)
class SeedAddress:
    address_line1: str
    city: str
    state: str
    zip: str


@dataclass(frozen=True)
class SeedClient:
    full_name: str
    phone: str | None = None
    email: str | None = None
    address: SeedAddress | None = None
    accounts: Sequence[SeedAccount] = ()


def create_holdings(**quantities: int | str) -> list[SeedHolding]:
    return [SeedHolding(symbol, Decimal(quantity)) for symbol, quantity in quantities.items()]


def create_account_with_total(
    last4: str, registration: Registration, total: str, holdings: Sequence[SeedHolding]
) -> SeedAccount:
    """Return an account without activity, whose cash is whatever `holdings` leave of `total`."""
    cash = Decimal(total)
    for holding in holdings:
        instrument = INSTRUMENTS[holding.symbol]
        cash -= instrument.compute_value(holding.quantity, instrument.price)
    return SeedAccount(last4, registration, holdings, cash=cash, has_simulated_activity=False)
