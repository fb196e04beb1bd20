"""Snapshots: everything that the app needs to show an account offline."""

from collections.abc import Sequence
from datetime import date, timedelta

from pydantic import TypeAdapter
from sqlalchemy import select

from repbook.accounts.history import load_histories
from repbook.accounts.models import Account
from repbook.accounts.ranges import HistoryRange
from repbook.accounts.service import load_balances, load_positions
from repbook.audit.service import commit_audit_event
from repbook.clients.models import Client
from repbook.pagination import Page, PageQuery, decode_cursor, fetch_page
from repbook.scope import scope_accounts
from repbook.snapshots.recent_activity import (
    load_activity_start_dates,
    load_recent_activity,
    load_recent_orders,
)
from repbook.snapshots.schemas import AccountSnapshot, AccountSnapshotPage

RECENT_PERIOD = timedelta(days=90)
ACCOUNT_SORT_KEY = TypeAdapter(tuple[int, int])


def list_account_versions(advisor_id: int, query: PageQuery) -> Page:
    """Return the IDs and `data_version` of one page of the advisor's accounts, by client."""
    statement = scope_accounts(
        select(Account.client_id, Account.id, Account.data_version), advisor_id
    )
    if query.cursor:
        client_id, account_id = decode_cursor(query.cursor, ACCOUNT_SORT_KEY)
        statement = statement.where(
            Client.id >= client_id, (Client.id > client_id) | (Account.id > account_id)
        )
    # An index gives the page's clients in order, so only their accounts are sorted, not the book.
    page_clients = statement.order_by(Client.id).limit(query.limit + 1).subquery()
    statement = statement.where(Client.id.in_(select(page_clients.c.client_id)))
    return fetch_page(
        statement.order_by(Account.client_id, Account.id), query.limit, ["client_id", "id"]
    )


def list_snapshots(advisor_id: int, account_versions: Page, today: date) -> AccountSnapshotPage:
    account_ids = [record["id"] for record in account_versions.records]
    snapshots = _load_snapshots(account_ids, today)
    commit_audit_event("snapshots.list", advisor_id, account_ids=account_ids)
    return AccountSnapshotPage(items=snapshots, next_cursor=account_versions.next_cursor)


def get_snapshot(advisor_id: int, account: Account, today: date) -> AccountSnapshot:
    [snapshot] = _load_snapshots([account.id], today)
    commit_audit_event("snapshot.read", advisor_id, account_id=account.id)
    return snapshot


def _load_snapshots(account_ids: Sequence[int], today: date) -> list[AccountSnapshot]:
    first_recent_date = today - RECENT_PERIOD
    positions = load_positions(account_ids)
    balances = load_balances(account_ids)
    histories = load_histories(account_ids, today)
    activity_start_dates = load_activity_start_dates(account_ids, first_recent_date)
    activity = load_recent_activity(activity_start_dates)
    orders = load_recent_orders(account_ids, first_recent_date)
    snapshots = []
    for account_id, history in histories.items():
        snapshot = AccountSnapshot(
            account_id=account_id,
            positions=positions[account_id],
            balance=balances[account_id],
            history=[],
            ranges=[history.summarize_range(history_range) for history_range in HistoryRange],
            activity=activity[account_id],
            activity_from=activity_start_dates[account_id],
            orders=orders[account_id],
            orders_from=first_recent_date,
        )
        # Assigned afterwards because the constructor would validate and copy every point.
        snapshot.history = history.list_points(*HistoryRange)
        snapshots.append(snapshot)
    return snapshots
