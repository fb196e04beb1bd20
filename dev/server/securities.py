"""The securities that seeded accounts hold and the simulated feed quotes. Prices are made up."""

from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True)
class Security:
    symbol: str
    description: str
    price: Decimal
    previous_close: Decimal


SECURITIES = (
    Security("AAPL", "Apple Inc.", Decimal("231.42"), Decimal("229.58")),
    Security("ABBV", "AbbVie Inc.", Decimal("192.66"), Decimal("193.41")),
    Security("ADBE", "Adobe Inc.", Decimal("438.90"), Decimal("442.15")),
    Security("AMD", "Advanced Micro Devices Inc.", Decimal("158.27"), Decimal("154.93")),
    Security("AMZN", "Amazon.com Inc.", Decimal("218.35"), Decimal("216.92")),
    Security("AVGO", "Broadcom Inc.", Decimal("246.81"), Decimal("242.60")),
    Security("BAC", "Bank of America Corp.", Decimal("46.18"), Decimal("45.97")),
    Security("BRK.B", "Berkshire Hathaway Inc. Class B", Decimal("478.12"), Decimal("479.30")),
    Security("CAT", "Caterpillar Inc.", Decimal("384.55"), Decimal("381.02")),
    Security("COST", "Costco Wholesale Corp.", Decimal("942.70"), Decimal("938.11")),
    Security("CVX", "Chevron Corp.", Decimal("154.36"), Decimal("155.88")),
    Security("DIS", "Walt Disney Co.", Decimal("112.49"), Decimal("111.73")),
    Security("GOOGL", "Alphabet Inc. Class A", Decimal("189.64"), Decimal("187.95")),
    Security("HD", "Home Depot Inc.", Decimal("398.21"), Decimal("400.47")),
    Security("JNJ", "Johnson & Johnson", Decimal("158.73"), Decimal("159.12")),
    Security("JPM", "JPMorgan Chase & Co.", Decimal("252.08"), Decimal("250.34")),
    Security("KO", "Coca-Cola Co.", Decimal("68.44"), Decimal("68.59")),
    Security("LLY", "Eli Lilly & Co.", Decimal("801.35"), Decimal("808.90")),
    Security("MA", "Mastercard Inc. Class A", Decimal("541.17"), Decimal("538.26")),
    Security("MCD", "McDonald's Corp.", Decimal("297.82"), Decimal("296.95")),
    Security("META", "Meta Platforms Inc. Class A", Decimal("628.54"), Decimal("620.18")),
    Security("MSFT", "Microsoft Corp.", Decimal("447.19"), Decimal("444.06")),
    Security("NFLX", "Netflix Inc.", Decimal("94.26"), Decimal("95.11")),
    Security("NVDA", "NVIDIA Corp.", Decimal("142.87"), Decimal("139.75")),
    Security("PEP", "PepsiCo Inc.", Decimal("151.09"), Decimal("151.64")),
    Security("PFE", "Pfizer Inc.", Decimal("26.31"), Decimal("26.48")),
    Security("PG", "Procter & Gamble Co.", Decimal("166.52"), Decimal("166.20")),
    Security("TSLA", "Tesla Inc.", Decimal("338.76"), Decimal("346.21")),
    Security("UNH", "UnitedHealth Group Inc.", Decimal("412.63"), Decimal("409.77")),
    Security("V", "Visa Inc. Class A", Decimal("329.45"), Decimal("327.81")),
    Security("WMT", "Walmart Inc.", Decimal("96.38"), Decimal("95.84")),
    Security("XOM", "Exxon Mobil Corp.", Decimal("111.92"), Decimal("113.05")),
    Security("AGG", "iShares Core U.S. Aggregate Bond ETF", Decimal("98.61"), Decimal("98.72")),
    Security("BND", "Vanguard Total Bond Market ETF", Decimal("73.18"), Decimal("73.27")),
    Security("GLD", "SPDR Gold Shares", Decimal("268.94"), Decimal("267.52")),
    Security("IWM", "iShares Russell 2000 ETF", Decimal("226.73"), Decimal("227.49")),
    Security("MUB", "iShares National Muni Bond ETF", Decimal("106.85"), Decimal("106.91")),
    Security("QQQ", "Invesco QQQ Trust", Decimal("524.36"), Decimal("519.88")),
    Security("SCHD", "Schwab U.S. Dividend Equity ETF", Decimal("27.84"), Decimal("27.79")),
    Security("SPY", "SPDR S&P 500 ETF Trust", Decimal("598.47"), Decimal("595.31")),
    Security("VEA", "Vanguard FTSE Developed Markets ETF", Decimal("52.66"), Decimal("52.51")),
    Security("VNQ", "Vanguard Real Estate ETF", Decimal("90.72"), Decimal("91.14")),
    Security("VTI", "Vanguard Total Stock Market ETF", Decimal("295.63"), Decimal("294.18")),
    Security("VWO", "Vanguard FTSE Emerging Markets ETF", Decimal("46.29"), Decimal("46.08")),
    Security("VXUS", "Vanguard Total International Stock ETF", Decimal("63.57"), Decimal("63.36")),
)
