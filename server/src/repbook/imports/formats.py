"""The columns of each import file, with the headers that brokerages use for them."""

from repbook.accounts.models import Registration, RestrictionType
from repbook.activity.models import ActivityStatus, OrderSide, OrderStatus, OrderType
from repbook.imports import vocabulary
from repbook.imports.amounts import parse_money, parse_quantity
from repbook.imports.columns import Column
from repbook.imports.dates import parse_date, parse_timestamp
from repbook.imports.text import (
    create_choice_parser,
    create_enum_parser,
    parse_account_number,
    parse_identifier,
    parse_symbol,
)

parse_boolean = create_choice_parser(vocabulary.BOOLEANS)
parse_registration = create_enum_parser(Registration, vocabulary.REGISTRATION_ALIASES)
parse_restriction_type = create_enum_parser(RestrictionType, vocabulary.RESTRICTION_ALIASES)
parse_activity_status = create_enum_parser(ActivityStatus, vocabulary.ACTIVITY_STATUS_ALIASES)
parse_order_side = create_enum_parser(OrderSide, vocabulary.ORDER_SIDE_ALIASES)
parse_order_type = create_enum_parser(OrderType, vocabulary.ORDER_TYPE_ALIASES)
parse_order_status = create_enum_parser(OrderStatus, vocabulary.ORDER_STATUS_ALIASES)

ACCOUNT_NUMBER = Column(
    "account_number",
    parse_account_number,
    ("account no", "account #", "acct number", "acct no", "acct #", "account", "acct"),
    is_required=True,
)
CLIENT_ID = Column("client_id", parse_identifier, ("client number", "client #"), is_required=True)
SYMBOL_HEADERS = ("ticker", "ticker symbol", "symbol/cusip", "cusip")
QUANTITY_HEADERS = ("qty", "qty (quantity)", "shares")

CLIENT_COLUMNS = (
    CLIENT_ID,
    Column("rep_code", parse_identifier, ("rep", "advisor code"), is_required=True),
    Column("full_name", str, ("client name", "name"), max_length=200, is_required=True),
    Column("phone", parse_identifier, ("phone number", "telephone"), max_length=40),
    Column("email", str, ("email address",), max_length=254),
    Column("address_line1", str, ("address 1", "street address", "address"), max_length=200),
    Column("city", max_length=100),
    Column("state", max_length=50),
    Column("zip", parse_identifier, ("zip code", "postal code"), max_length=20),
)

ACCOUNT_COLUMNS = (
    ACCOUNT_NUMBER,
    CLIENT_ID,
    Column("registration", parse_registration, ("registration type",), is_required=True),
    Column("deposit_eligible", parse_boolean, is_required=True),
    Column("restriction_type", parse_restriction_type, ("restriction",)),
    Column("restriction_reason", max_length=255),
    Column("restriction_since", parse_date, ("restriction date",)),
    Column("closed_on", parse_date, ("closed date", "date closed")),
)

BALANCE_COLUMNS = (
    ACCOUNT_NUMBER,
    Column("date", parse_date, ("balance date", "as of date", "as of"), is_required=True),
    Column("total", parse_money, ("total value", "account value"), is_required=True),
    Column("cash", parse_money, ("cash balance",)),
    Column("margin", parse_money, ("margin balance",)),
    Column("money_market", parse_money, ("money market balance",)),
    Column("available_to_withdraw", parse_money, ("cash available to withdraw",)),
)

POSITION_COLUMNS = (
    ACCOUNT_NUMBER,
    Column(
        "symbol", parse_symbol, SYMBOL_HEADERS, max_length=40, is_required=True, is_nullable=True
    ),
    Column(
        "market_value",
        parse_money,
        ("current value", "mkt val (market value)", "total value", "value"),
        is_required=True,
        is_nullable=True,
    ),
    Column("description", str, ("security description", "investment name"), max_length=255),
    Column("quantity", parse_quantity, QUANTITY_HEADERS),
    Column("price", parse_quantity, ("last price", "share price")),
    Column("day_change", parse_money, ("today's gain/loss dollar", "day chng $ (day change $)")),
    Column("cost_basis", parse_money, ("cost basis total", "total cost")),
)

ACTIVITY_COLUMNS = (
    ACCOUNT_NUMBER,
    Column("trade_date", parse_date, ("transaction date", "run date", "date"), is_required=True),
    Column(
        "kind",
        str,
        ("action", "transaction type", "activity type", "type"),
        max_length=500,
        is_required=True,
    ),
    Column("amount", parse_money, ("net amount",), is_required=True, is_nullable=True),
    Column("activity_id", parse_identifier, ("transaction id",)),
    Column("status", parse_activity_status),
    Column("symbol", parse_symbol, SYMBOL_HEADERS, max_length=40),
    Column("settle_date", parse_date, ("settlement date",)),
    Column("description", str, ("transaction description", "security description"), max_length=500),
)

ORDER_COLUMNS = (
    ACCOUNT_NUMBER,
    Column("order_id", parse_identifier, ("order number", "order #"), is_required=True),
    Column("symbol", parse_symbol, SYMBOL_HEADERS, max_length=40, is_required=True),
    Column("side", parse_order_side, ("action",), is_required=True),
    Column("quantity", parse_quantity, QUANTITY_HEADERS, is_required=True),
    Column("order_type", parse_order_type, ("type",), is_required=True),
    Column("status", parse_order_status, ("order status",), is_required=True),
    Column("placed_at", parse_timestamp, ("order time", "order date"), is_required=True),
    Column("limit_price", parse_quantity),
    Column("stop_price", parse_quantity),
    Column("filled_quantity", parse_quantity, ("filled qty",)),
)
