"""Committed rows by the thousand, for tests of paging and size limits."""

import os
from datetime import UTC, datetime

from sqlalchemy import insert, select

from repbook.accounts.models import Account
from repbook.activity.models import Activity
from repbook.database import db


def insert_rows(model, rows):
    db.session.execute(insert(model.__table__), rows)
    db.session.commit()


def insert_accounts(client, account_count):
    """Add `account_count` accounts to `client` and return the IDs of all its accounts."""
    columns = {
        "client_id": client.id,
        "encrypted_number": b"",
        "number_last4": "0000",
        "registration": "Individual",
        "deposit_eligible": True,
        "as_of": datetime(2026, 3, 2, 21, tzinfo=UTC),
    }
    insert_rows(
        Account, [columns | {"number_digest": os.urandom(32)} for _ in range(account_count)]
    )
    return db.session.scalars(select(Account.id).where(Account.client_id == client.id)).all()


def insert_activities(account, trade_dates):
    """Add one Settled fee to `account` for each item of `trade_dates`."""
    columns = {"account_id": account.id, "kind": "Fee", "status": "Settled", "amount": -1}
    rows = [columns | {"source_key": os.urandom(32), "trade_date": day} for day in trade_dates]
    insert_rows(Activity, rows)
