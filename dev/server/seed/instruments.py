"""What seeded accounts can hold, and how each asset class moves and pays income."""

from dataclasses import asdict, dataclass
from decimal import Decimal

from dev.server.securities import SECURITIES

CENT = Decimal("0.01")


@dataclass(frozen=True)
class AssetClass:
    # The sensitivity to the market's daily return, and the deviation of the remainder.
    beta: float
    daily_volatility: float
    annual_yield: Decimal = Decimal(0)
    payment_interval_months: int = 3
    # Market value per unit of quantity * price.
    multiplier: Decimal = Decimal(1)


GROWTH_STOCK = AssetClass(1.3, 0.012)
DIVIDEND_STOCK = AssetClass(0.9, 0.009, Decimal("0.014"))
STOCK_FUND = AssetClass(1.0, 0.002, Decimal("0.016"))
BOND_FUND = AssetClass(0.05, 0.002, Decimal("0.038"), payment_interval_months=1)
COMMODITY_FUND = AssetClass(0.3, 0.008)
BOND = AssetClass(0, 0.001, Decimal("0.0425"), payment_interval_months=6, multiplier=CENT)
OPTION = AssetClass(4.0, 0.02, multiplier=Decimal(100))

# Securities that are not listed here are dividend stocks.
ASSET_CLASS_BY_SYMBOL = {
    **dict.fromkeys(("ADBE", "AMD", "AMZN", "BRK.B", "NFLX", "NVDA", "TSLA"), GROWTH_STOCK),
    **dict.fromkeys(("IWM", "QQQ", "SCHD", "SPY", "VEA", "VNQ", "VTI", "VWO", "VXUS"), STOCK_FUND),
    **dict.fromkeys(("AGG", "BND", "MUB"), BOND_FUND),
    "GLD": COMMODITY_FUND,
}


@dataclass(frozen=True)
class Instrument:
    symbol: str
    description: str
    price: Decimal
    previous_close: Decimal
    asset_class: AssetClass

    def compute_value(self, quantity: Decimal, price: Decimal) -> Decimal:
        return (quantity * price * self.asset_class.multiplier).quantize(CENT)


TREASURY_NOTE = Instrument(
    "91282CZZ7",
    "U.S. Treasury Note 4.250% due 11/15/2035",
    Decimal("99.14"),
    Decimal("99.22"),
    BOND,
)
CALL_OPTION = Instrument(
    "SPY291221C650", "Call SPY Dec 21 2029 $650", Decimal("64.35"), Decimal("62.90"), OPTION
)

INSTRUMENTS = {
    security.symbol: Instrument(
        **asdict(security), asset_class=ASSET_CLASS_BY_SYMBOL.get(security.symbol, DIVIDEND_STOCK)
    )
    for security in SECURITIES
} | {TREASURY_NOTE.symbol: TREASURY_NOTE, CALL_OPTION.symbol: CALL_OPTION}
