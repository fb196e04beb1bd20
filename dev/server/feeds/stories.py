"""The text of the sample news. Every event, figure and quoted firm is made up."""

from typing import NamedTuple


class Story(NamedTuple):
    headline: str
    summary: str


MARKET_STORIES = (
    Story(
        "Stocks edge higher as chipmakers offset a slide in energy",
        "Semiconductor shares led a third day of gains after Halvern Microsystems raised its "
        "outlook, while oil producers fell with crude.",
    ),
    Story(
        "Treasury yields rise ahead of the 10-year auction",
        "The benchmark yield added three basis points as dealers made room for new supply.",
    ),
    Story(
        "Orrindale Rail agrees to buy Tessway Freight for $8.4 billion",
        "The cash-and-stock offer is a 22% premium and would join two Midwestern networks. "
        "Both boards expect a year-long review.",
    ),
    Story(
        "Municipal bond funds draw a ninth week of inflows",
        "Buyers in high-tax states favored intermediate maturities, according to Quillmere "
        "Fund Research.",
    ),
    Story(
        "Crude slips after a surprise build in inventories",
        "Stockpiles grew by 3.1 million barrels as Gulf Coast refineries began maintenance.",
    ),
    Story(
        "Brackwell Stores lifts its dividend after a record quarter",
        "Comparable sales rose 5.2% on grocery demand. The payout increases to 46 cents a share.",
    ),
    Story(
        "Retirees are holding more cash than they plan to spend, survey finds",
        "The median household in a Penhallow Institute poll keeps 26 months of expenses in "
        "sweep and savings accounts.",
    ),
    Story(
        "Veltrana Therapeutics falls after a late-stage trial misses its goal",
        "The migraine treatment did not beat a placebo. The company says that its cash will "
        "last through next year.",
    ),
    Story(
        "Small caps lag as regional lenders set aside more for losses",
        "Office loans drove provisions higher at Corvane Bancorp and two of its peers.",
    ),
    Story(
        "Gold holds near its high while the dollar drifts",
        "Bullion traded in a narrow range, with steady fund buying offsetting profit-taking.",
    ),
)

# Each template fits a stock, a fund or an index.
SECURITY_STORIES = (
    Story(
        "{name} draws heavier volume into the close",
        "Trading tied to {symbol} ran a third above its 30-day average as funds rebalanced.",
    ),
    Story(
        "Quillmere analysts keep a neutral view on {symbol}",
        "The firm says that {name} is fairly valued after its recent run.",
    ),
    Story(
        "Options traders price a calmer month for {symbol}",
        "Implied volatility on {name} fell to its lowest level in twelve weeks.",
    ),
    Story(
        "What the rate outlook means for {name}",
        "Strategists at Penhallow compare how {symbol} fared in the last three easing cycles.",
    ),
    Story(
        "Pension funds added {symbol} exposure last quarter",
        "Seven of ten plans in a Corvane survey raised their allocation to {name} this year.",
    ),
    Story(
        "{symbol} tests a level that chart watchers have marked",
        "{name} is trading near its 50-day average for the third time this quarter.",
    ),
)
