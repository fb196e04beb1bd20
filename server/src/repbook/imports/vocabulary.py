"""The words that back offices and brokerages use for Repbook's values. Case is ignored."""

from repbook.accounts.models import Registration, RestrictionType
from repbook.activity.models import ActivityKind, ActivityStatus, OrderSide, OrderStatus, OrderType

BOOLEANS = {
    **dict.fromkeys(("true", "yes", "y", "t", "1"), True),
    **dict.fromkeys(("false", "no", "n", "f", "0"), False),
}

REGISTRATION_ALIASES = {
    "JTWROS": Registration.JOINT,
    "Joint WROS": Registration.JOINT,
    "Traditional IRA": Registration.IRA,
    "Rollover IRA": Registration.IRA,
    "Roth IRA": Registration.ROTH,
}
RESTRICTION_ALIASES = {"Closing Only": RestrictionType.CLOSE_ONLY}
ACTIVITY_STATUS_ALIASES = {
    "Processing": ActivityStatus.PENDING,
    "Posted": ActivityStatus.SETTLED,
    "Completed": ActivityStatus.SETTLED,
}
ORDER_SIDE_ALIASES = {
    **dict.fromkeys(("Buy to Open", "Buy to Close", "Buy to Cover"), OrderSide.BUY),
    **dict.fromkeys(("Sell to Open", "Sell to Close", "Sell Short"), OrderSide.SELL),
}
ORDER_TYPE_ALIASES = dict.fromkeys(("Stop Loss", "Stop Limit"), OrderType.STOP)
ORDER_STATUS_ALIASES = {
    "Working": OrderStatus.OPEN,
    "Partial": OrderStatus.PARTIALLY_FILLED,
    "Executed": OrderStatus.FILLED,
    "Canceled": OrderStatus.CANCELLED,
    "Expired": OrderStatus.CANCELLED,
}

# An action takes the kind of its earliest phrase, and of the longest one among those that start
# there. "YOU BOUGHT ACME DIVIDEND FUND" is a Trade, and "Transfer Fee" is a Fee.
ACTION_PHRASES = {
    ActivityKind.TRADE: (
        *("trade", "buy", "bought", "purchase", "sell", "sold", "sale", "redemption"),
        *("reinvestment", "reinvest shares", "dividend reinvestment"),
        *("assigned", "exercise", "exercised", "expired"),
    ),
    ActivityKind.DEPOSIT: (
        *("deposit", "contribution", "check received", "funds received", "wire received"),
        *("wire funds received", "wire transfer from", "electronic funds transfer received"),
    ),
    ActivityKind.WITHDRAWAL: (
        *("withdrawal", "check paid", "funds paid", "direct debit", "debit card", "bill payment"),
        *("wire funds", "wire sent", "wire transfer to", "electronic funds transfer paid"),
        *("normal distribution", "early distribution", "visa purchase"),
    ),
    ActivityKind.DIVIDEND: ("dividend", "dividends", "div", "cap gain", "capital gain"),
    ActivityKind.INTEREST: ("interest",),
    ActivityKind.FEE: ("fee", "fees", "transfer fee", "commission", "tax", "atm rebate"),
    ActivityKind.TRANSFER: ("transfer", "transferred", "journal", "journaled", "rollover"),
    ActivityKind.OTHER: ("other",),
}
EMPTY_DESCRIPTIONS = frozenset({"", "no description"})

# Share classes that some brokerages write without a separator.
SYMBOL_ALIASES = {"BRKA": "BRK.A", "BRKB": "BRK.B", "BFA": "BF.A", "BFB": "BF.B"}

TOTAL_LABELS = frozenset(
    {
        *("TOTAL", "TOTALS", "SUBTOTAL", "SUB-TOTAL", "GRAND TOTAL", "ACCOUNT TOTAL"),
        *("PORTFOLIO TOTAL", "POSITIONS TOTAL", "TRANSACTIONS TOTAL"),
    }
)

# Values of a positions file's symbol column, in upper case, that are not securities.
CASH_SYMBOLS = frozenset(
    {
        *("CASH", "$CASH", "USD", "FCASH", "FCASH**", "CASH BALANCE", "FUTURES CASH"),
        *("CASH & MONEY MARKET", "CASH & CASH INVESTMENTS", "CASH AND MONEY MARKET"),
    }
)
SWEEP_FUND_SUFFIX = "**"
PENDING_ACTIVITY_SYMBOL = "PENDING ACTIVITY"
FUTURES_SUBTOTAL_SYMBOL = "FUTURES POSITIONS MARKET VALUE"
