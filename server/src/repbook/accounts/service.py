"""Reading an account's positions, balance and history.

The `load_` functions take account IDs that the caller has already scoped to the advisor.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, select

from repbook.accounts.history import load_histories
from repbook.accounts.models import Account, Position
from repbook.accounts.ranges import HistoryRange
from repbook.accounts.schemas import Balance, BalanceHistory, PositionList
from repbook.audit.service import commit_audit_event
from repbook.records import Record, fetch_grouped_records, fetch_records
from repbook.scope import get_scoped_account


def list_positions(advisor_id: int, account_id: int) -> PositionList:
    account = get_scoped_account(advisor_id, account_id)
    positions = load_positions([account.id])[account.id]
    commit_audit_event("positions.list", advisor_id, account_id=account.id)
    return PositionList(items=positions)


def get_balance(advisor_id: int, account_id: int) -> Balance:
    account = get_scoped_account(advisor_id, account_id)
    balance = load_balances([account.id])[account.id]
    commit_audit_event("balance.read", advisor_id, account_id=account.id)
    return balance


def get_history(
    advisor_id: int, account_id: int, history_range: HistoryRange, today: date
) -> BalanceHistory:
    account = get_scoped_account(advisor_id, account_id)
    history = load_histories([account.id], today)[account.id]
    commit_audit_event("history.read", advisor_id, account_id=account.id)
    return BalanceHistory(
        items=history.list_points(history_range),
        net_return_pct=history.summarize_range(history_range).net_return_pct,
    )


def load_positions(account_ids: Sequence[int]) -> defaultdict[int, list[Record]]:
    statement = (
        select(
            func.concat(Position.account_id, "-", Position.row_index).label("id"),
            Position.account_id,
            Position.symbol,
            Position.description,
            Position.quantity,
            Position.price,
            Position.market_value,
            Position.day_change,
            Position.cost_basis,
        )
        .where(Position.account_id.in_(account_ids))
        # MySQL sorts nulls last in descending order.
        .order_by(Position.market_value.desc(), Position.row_index)
    )
    return fetch_grouped_records(statement, "account_id")


def load_balances(account_ids: Sequence[int]) -> dict[int, Balance]:
    statement = select(
        Account.id.label("account_id"),
        Account.cash,
        Account.margin,
        Account.money_market,
        Account.total_value.label("total"),
        Account.available_to_withdraw,
        Account.as_of,
    ).where(Account.id.in_(account_ids))
    return {record["account_id"]: Balance(**record) for record in fetch_records(statement)}
