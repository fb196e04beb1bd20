"""Writes seeded clients as the CSV files that `import all` reads."""

import csv
from collections.abc import Iterator, Mapping, Sequence
from contextlib import ExitStack
from dataclasses import asdict
from datetime import datetime, time, timedelta
from decimal import Decimal
from pathlib import Path
from random import Random

from dev.server.seed.definitions import ZERO, SeedAccount, SeedClient
from dev.server.seed.instruments import CENT, INSTRUMENTS
from dev.server.seed.ledger import Ledger
from dev.server.seed.market import MarketHistory
from repbook.accounts.models import RestrictionType
from repbook.activity.models import ActivityKind, ActivityStatus, OrderSide, OrderStatus, OrderType
from repbook.clock import EASTERN

HEADERS = {
    "clients": "client_id,rep_code,full_name,phone,email,address_line1,city,state,zip",
    "accounts": "account_number,client_id,registration,deposit_eligible,"
    "restriction_type,restriction_reason,restriction_since",
    "balances": "account_number,date,total,cash,margin,money_market,available_to_withdraw",
    "positions": "account_number,symbol,description,quantity,price,"
    "market_value,day_change,cost_basis",
    "activity": "account_number,trade_date,settle_date,kind,status,amount,symbol,description",
    "orders": "account_number,order_id,symbol,side,quantity,order_type,status,placed_at,"
    "limit_price,stop_price,filled_quantity",
}
MARKET_OPEN_TIME = time(9, 30, tzinfo=EASTERN)
TRADING_SECOND_COUNT = 23_400
# How far an unfilled order's limit or stop price is from the close.
ORDER_PRICE_OFFSET = Decimal("0.06")

Row = Mapping[str, object]


def write_import_files(
    output_directory: Path,
    clients_by_rep_code: Mapping[str, Sequence[SeedClient]],
    market: MarketHistory,
) -> None:
    with ExitStack() as stack:
        writers = {}
        for name, header in HEADERS.items():
            path = output_directory / f"{name}.csv"
            file = stack.enter_context(path.open("w", encoding="utf-8", newline=""))
            writers[name] = csv.DictWriter(file, header.split(","))
            writers[name].writeheader()

        for rep_code, clients in clients_by_rep_code.items():
            for index, client in enumerate(clients, start=1):
                client_id = f"{rep_code}-{index:04}"
                writers["clients"].writerow(_build_client_row(client, client_id, rep_code))
                for account in client.accounts:
                    ledger = Ledger(account, market)
                    writers["accounts"].writerow(_build_account_row(account, client_id, market))
                    writers["balances"].writerows(_build_balance_rows(account, ledger, market))
                    writers["positions"].writerows(_build_position_rows(account, ledger))
                    writers["activity"].writerows(_build_activity_rows(account, ledger, market))
                    writers["orders"].writerows(_build_order_rows(account, ledger, market))


def _build_client_row(client: SeedClient, client_id: str, rep_code: str) -> Row:
    return {
        "client_id": client_id,
        "rep_code": rep_code,
        "full_name": client.full_name,
        "phone": client.phone,
        "email": client.email,
        **(asdict(client.address) if client.address else {}),
    }


def _build_account_row(account: SeedAccount, client_id: str, market: MarketHistory) -> Row:
    restriction = account.restriction
    return {
        "account_number": account.number,
        "client_id": client_id,
        "registration": account.registration,
        "deposit_eligible": str(account.deposit_eligible).lower(),
        "restriction_type": restriction.type if restriction else RestrictionType.NONE,
        "restriction_reason": restriction and restriction.reason,
        "restriction_since": restriction and market.trading_days[restriction.age],
    }


def _build_balance_rows(
    account: SeedAccount, ledger: Ledger, market: MarketHistory
) -> Iterator[Row]:
    pending_debits = sum(
        min(activity.amount, ZERO)
        for activity in account.activities
        if activity.status is ActivityStatus.PENDING
    )
    is_frozen = account.restriction and account.restriction.type is RestrictionType.FROZEN
    available_cash = max(account.cash + account.money_market + pending_debits, ZERO)
    current_balances = {
        "cash": max(account.cash, ZERO),
        "margin": min(account.cash, ZERO),
        "money_market": account.money_market,
        "available_to_withdraw": ZERO if is_frozen else available_cash,
    }
    for age, total in reversed(list(enumerate(ledger.totals))):
        row = {"account_number": account.number, "date": market.trading_days[age], "total": total}
        yield {**row, **current_balances} if age == 0 else row


def _build_position_rows(account: SeedAccount, ledger: Ledger) -> Iterator[Row]:
    for holding in account.holdings:
        instrument = INSTRUMENTS[holding.symbol]
        price_change = instrument.price - instrument.previous_close
        cost_basis = ledger.compute_cost_basis(holding.symbol)
        yield {
            "account_number": account.number,
            "symbol": holding.symbol,
            "description": instrument.description,
            "quantity": holding.quantity,
            "price": instrument.price,
            "market_value": instrument.compute_value(holding.quantity, instrument.price),
            "day_change": instrument.compute_value(holding.quantity, price_change),
            "cost_basis": cost_basis if holding.has_cost_basis else None,
        }
    for unpriced_holding in account.unpriced_holdings:
        yield {"account_number": account.number, "market_value": "--", **asdict(unpriced_holding)}


def _build_activity_rows(
    account: SeedAccount, ledger: Ledger, market: MarketHistory
) -> Iterator[Row]:
    for activity in sorted(ledger.activities, key=lambda activity: -activity.age):
        settlement_age = activity.age - 1 if activity.kind is ActivityKind.TRADE else activity.age
        is_settled = activity.status is ActivityStatus.SETTLED
        yield {
            "account_number": account.number,
            "trade_date": market.trading_days[activity.age],
            "settle_date": market.trading_days[settlement_age] if is_settled else None,
            "kind": activity.kind,
            "status": activity.status,
            "amount": activity.amount,
            "symbol": activity.symbol,
            "description": activity.description,
        }


def _build_order_rows(account: SeedAccount, ledger: Ledger, market: MarketHistory) -> Iterator[Row]:
    random = Random(account.number)
    for index, order in enumerate(ledger.orders, start=1):
        opened_at = datetime.combine(market.trading_days[order.age], MARKET_OPEN_TIME)
        placed_at = opened_at + timedelta(seconds=random.randrange(TRADING_SECOND_COUNT))
        close = market.closes_by_symbol[order.symbol][order.age]
        offset = (close * ORDER_PRICE_OFFSET).quantize(CENT)
        if order.status is OrderStatus.PARTIALLY_FILLED:
            offset = ZERO
        elif order.side is OrderSide.BUY:
            offset = -offset
        yield {
            "account_number": account.number,
            "order_id": f"{account.last4}-{index:04}",
            "symbol": order.symbol,
            "side": order.side,
            "quantity": order.quantity,
            "order_type": order.order_type,
            "status": order.status,
            "placed_at": placed_at.isoformat(),
            "limit_price": close + offset if order.order_type is OrderType.LIMIT else None,
            "stop_price": close - offset if order.order_type is OrderType.STOP else None,
            "filled_quantity": order.filled_quantity,
        }
