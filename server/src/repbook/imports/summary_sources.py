"""Reading the stored rows that an account's derived columns are computed from.

No query has a join. Statistics are stale right after a bulk load, and MariaDB then plans
a join of grouped subqueries that takes quadratic time.
"""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import func, select, tuple_

from repbook.accounts.models import Account, DailyBalance, Position
from repbook.clients.models import Client
from repbook.database import db
from repbook.imports.run import CashAmounts
from repbook.imports.staging import split_batches


class Balance(NamedTuple):
    date: date
    total: Decimal
    cash: Decimal | None
    margin: Decimal | None
    money_market: Decimal | None
    available_to_withdraw: Decimal | None

    @property
    def has_cash_amounts(self) -> bool:
        return self.cash is not None or self.money_market is not None


class PositionSums(NamedTuple):
    market_value: Decimal | None = None
    day_change: Decimal | None = None


@dataclass(frozen=True, slots=True)
class SummarySource:
    account_id: int
    account_label: str
    stored_as_of: datetime
    stored_cash_amounts: CashAmounts
    newest_balance: Balance | None
    position_sums: PositionSums


def find_accounts_with_balance_cash(account_ids: Iterable[int]) -> set[int]:
    """Return the accounts whose newest balance states cash or money market."""
    return {
        account_id
        for batch in split_batches(account_ids)
        for account_id, balance in _load_newest_balances(batch).items()
        if balance.has_cash_amounts
    }


def load_sources(account_ids: list[int]) -> Iterator[SummarySource]:
    balances = _load_newest_balances(account_ids)
    position_sums = _load_position_sums(account_ids)
    client_id = select(Client.external_id).where(Client.id == Account.client_id).label("client_id")
    statement = select(
        Account.id,
        client_id,
        Account.registration,
        Account.number_last4,
        Account.as_of,
        Account.cash,
        Account.money_market,
    ).where(Account.id.in_(account_ids))
    for row in db.session.execute(statement):
        yield SummarySource(
            account_id=row.id,
            account_label=f"client {row.client_id}, {row.registration} ending {row.number_last4}",
            stored_as_of=row.as_of,
            stored_cash_amounts=CashAmounts(row.cash, row.money_market),
            newest_balance=balances.get(row.id),
            position_sums=position_sums.get(row.id, PositionSums()),
        )


def _load_newest_balances(account_ids: list[int]) -> dict[int, Balance]:
    keys = db.session.execute(
        select(DailyBalance.account_id, func.max(DailyBalance.date))
        .where(DailyBalance.account_id.in_(account_ids))
        .group_by(DailyBalance.account_id)
    ).all()
    if not keys:
        return {}
    columns = [getattr(DailyBalance, name) for name in Balance._fields]
    is_newest = tuple_(DailyBalance.account_id, DailyBalance.date).in_(keys)
    rows = db.session.execute(select(DailyBalance.account_id, *columns).where(is_newest))
    return {row[0]: Balance(*row[1:]) for row in rows}


def _load_position_sums(account_ids: list[int]) -> dict[int, PositionSums]:
    rows = db.session.execute(
        select(Position.account_id, func.sum(Position.market_value), func.sum(Position.day_change))
        .where(Position.account_id.in_(account_ids))
        .group_by(Position.account_id)
    )
    return {row[0]: PositionSums(*row[1:]) for row in rows}
