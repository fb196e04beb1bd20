"""Simulated prices: a pure function of symbol and time that stays near the seeded price."""

import math
from datetime import datetime
from decimal import Decimal
from zlib import crc32

from dev.server.securities import Security

INDICES = (
    Security("^GSPC", "S&P 500", Decimal("6002.84"), Decimal("5971.16")),
    Security("^DJI", "Dow Jones", Decimal("43218.55"), Decimal("43341.90")),
    Security("^IXIC", "Nasdaq", Decimal("19684.27"), Decimal("19521.73")),
)

# The price is a sum of sine waves. Amplitudes are fractions of the seeded price.
AMPLITUDES_BY_PERIOD_SECONDS = {47: 0.0002, 380: 0.0004, 5300: 0.0009}
DAY_RANGE_MARGIN = 0.004
OPENING_GAP_FRACTION = 0.3


def simulate_quote(security: Security, now: datetime) -> dict[str, object]:
    """Return a quote without `change` and `changePct`, which the server derives."""
    price, previous_close = float(security.price), float(security.previous_close)
    phase = crc32(security.symbol.encode())
    deviation = sum(
        amplitude * math.sin(math.tau * (now.timestamp() + phase) / period_seconds)
        for period_seconds, amplitude in AMPLITUDES_BY_PERIOD_SECONDS.items()
    )
    open_price = previous_close + (price - previous_close) * OPENING_GAP_FRACTION
    return {
        "last": round(price * (1 + deviation), 2),
        "high": round(max(price, open_price) * (1 + DAY_RANGE_MARGIN), 2),
        "low": round(min(price, open_price) * (1 - DAY_RANGE_MARGIN), 2),
        "open": round(open_price, 2),
        "prevClose": previous_close,
        "time": int(now.timestamp()),
    }
