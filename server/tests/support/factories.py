"""Committed rows with valid defaults; keyword arguments override columns."""

import itertools
import os
from datetime import UTC, date, datetime, timedelta

from repbook.accounts.models import ACCOUNT_NUMBER_PURPOSE, Account, DailyBalance, Position
from repbook.activity.models import Activity, Order
from repbook.advisors.models import Advisor
from repbook.clients.models import Client
from repbook.clock import get_current_time, get_eastern_date
from repbook.context import get_cipher
from repbook.database import db

_sequence = itertools.count(1000)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    db.session.refresh(row)
    return row


def create_advisor(**columns):
    number = next(_sequence)
    defaults = {
        "user_id": f"advisor{number}",
        "rep_code": f"R{number}",
        "display_name": "Avery Stone",
        "email": f"advisor{number}@example.com",
        "phone": "4155550188",
        "password_hash": "unusable",
    }
    return save_row(Advisor(**defaults | columns))


def create_client(advisor, **columns):
    defaults = {"external_id": f"C-{next(_sequence)}", "full_name": "Morgan Reyes"}
    return save_row(Client(advisor_id=advisor.id, **defaults | columns))


def create_account(client, number=None, **columns):
    number = number or f"5550{next(_sequence)}"
    defaults = {
        "encrypted_number": get_cipher().encrypt(number.encode(), ACCOUNT_NUMBER_PURPOSE),
        "number_digest": get_cipher().compute_digest(number.encode(), ACCOUNT_NUMBER_PURPOSE),
        "number_last4": number[-4:],
        "registration": "Individual",
        "deposit_eligible": True,
        "as_of": datetime(2026, 3, 2, 21, tzinfo=UTC),
    }
    return save_row(Account(client_id=client.id, **defaults | columns))


def create_daily_balance(account, balance_date, total, **columns):
    return save_row(DailyBalance(account_id=account.id, date=balance_date, total=total, **columns))


def create_position(account, **columns):
    defaults = {"row_index": next(_sequence), "symbol": "VTI", "market_value": "1000.00"}
    return save_row(Position(account_id=account.id, **defaults | columns))


def create_activity(account, **columns):
    defaults = {
        "source_key": os.urandom(32),
        "kind": "Dividend",
        "status": "Settled",
        "amount": "10.00",
        "trade_date": date(2026, 3, 2),
    }
    return save_row(Activity(account_id=account.id, **defaults | columns))


def create_order(account, **columns):
    defaults = {
        "external_id": f"O-{next(_sequence)}",
        "symbol": "VTI",
        "side": "Buy",
        "quantity": "10",
        "order_type": "Market",
        "status": "Open",
        "placed_at": datetime(2026, 3, 2, 15, tzinfo=UTC),
    }
    return save_row(Order(account_id=account.id, **defaults | columns))


def create_populated_account(advisor, **columns):
    account = create_account(create_client(advisor), margin="-500.00", **columns)
    add_account_rows(account, age_days=0)
    return account


def add_account_rows(account, age_days):
    moment = get_current_time() - timedelta(days=age_days)
    row_date = get_eastern_date(moment)
    create_position(account, symbol="VTI")
    create_daily_balance(account, row_date, "1000.00")
    create_activity(account, kind="Withdrawal", amount="-30000.00", trade_date=row_date)
    create_order(account, status="Rejected", placed_at=moment)
