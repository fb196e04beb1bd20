"""The alert rules. Each returns the alerts of one kind for one advisor."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from typing import Any

from sqlalchemy import Select, func, select

from repbook.accounts.models import Account, RestrictionType
from repbook.activity.models import Activity, ActivityKind, Order, OrderStatus
from repbook.activity.statements import is_placed_since
from repbook.alerts.schemas import Alert, AlertKind
from repbook.alerts.settings import AlertSettings
from repbook.clients.models import Client
from repbook.clock import EASTERN, get_eastern_date
from repbook.deposits.models import Deposit, DepositAllocation, DepositStatus
from repbook.fingerprints import compute_fingerprint
from repbook.percentages import convert_to_percent
from repbook.records import Record, fetch_records
from repbook.scope import scope_accounts

BUCKET_RATIO = 1.5
SMALLEST_BUCKET_AMOUNT = Decimal(1000)


@dataclass(frozen=True)
class RuleContext:
    advisor_id: int
    # Events before this date raise no alert.
    first_date: date
    settings: AlertSettings


def find_rejected_deposits(context: RuleContext) -> Iterator[Alert]:
    """Read only the deposit's own record, because its client may since have been reassigned."""
    statement = (
        select(
            Deposit.id.label("deposit_id"),
            Deposit.check_amount.label("amount"),
            Deposit.reject_reason.label("detail"),
            Deposit.updated_at,
            DepositAllocation.client_name,
            DepositAllocation.registration,
            DepositAllocation.number_last4,
        )
        .join_from(Deposit, DepositAllocation)
        .where(
            Deposit.advisor_id == context.advisor_id,
            Deposit.status == DepositStatus.REJECTED,
            Deposit.updated_at >= datetime.combine(context.first_date, time.min, EASTERN),
            DepositAllocation.row_index == 0,
        )
    )
    for record in fetch_records(statement):
        facts = [record["deposit_id"], record["detail"]]
        rejected_on = get_eastern_date(record["updated_at"])
        yield _create_alert(AlertKind.REJECTED_DEPOSIT, facts, date=rejected_on, **record)


def find_new_restrictions(context: RuleContext) -> Iterator[Alert]:
    statement = select(
        Account.restriction_type,
        Account.restriction_reason.label("detail"),
        Account.restriction_since.label("date"),
    ).where(
        Account.restriction_type != RestrictionType.NONE,
        Account.restriction_since >= context.first_date,
    )
    for record in _fetch_with_account(statement, context):
        facts = [record["restriction_type"], record["detail"], record["date"]]
        yield _create_alert(AlertKind.NEW_RESTRICTION, facts, **record)


def find_rejected_orders(context: RuleContext) -> Iterator[Alert]:
    statement = (
        select(
            Order.external_id,
            Order.side.label("order_side"),
            Order.symbol,
            Order.quantity,
            Order.placed_at,
        )
        .join_from(Account, Order)
        .where(Order.status == OrderStatus.REJECTED, is_placed_since(context.first_date))
    )
    for record in _fetch_with_account(statement, context):
        facts = [record["external_id"], record["order_side"], record["symbol"], record["quantity"]]
        placed_on = get_eastern_date(record["placed_at"])
        yield _create_alert(AlertKind.REJECTED_ORDER, facts, date=placed_on, **record)


def find_large_withdrawals(context: RuleContext) -> Iterator[Alert]:
    # Imports replace Pending rows, so the row's ID cannot identify a withdrawal.
    occurrence = func.row_number().over(
        partition_by=[Activity.account_id, Activity.trade_date, Activity.amount],
        order_by=Activity.id,
    )
    statement = (
        select(
            (-Activity.amount).label("amount"),
            Activity.trade_date.label("date"),
            Activity.status.label("activity_status"),
            occurrence.label("occurrence"),
        )
        .join_from(Account, Activity)
        .where(
            Activity.kind == ActivityKind.WITHDRAWAL,
            Activity.amount <= -context.settings.alert_withdrawal_minimum,
            Activity.trade_date >= context.first_date,
        )
    )
    for record in _fetch_with_account(statement, context):
        facts = [record["date"], record["amount"], record["occurrence"]]
        yield _create_alert(AlertKind.LARGE_WITHDRAWAL, facts, **record)


def find_margin_debits(context: RuleContext) -> Iterator[Alert]:
    statement = select((-Account.margin).label("amount"), Account.as_of).where(Account.margin < 0)
    for record in _fetch_with_account(statement, context):
        yield _create_balance_alert(AlertKind.MARGIN_DEBIT, record)


def find_high_cash(context: RuleContext) -> Iterator[Alert]:
    """Cash includes the money-market balance, where custodians sweep uninvested cash."""
    cash = func.coalesce(Account.cash, 0) + func.coalesce(Account.money_market, 0)
    statement = select(cash.label("amount"), Account.total_value, Account.as_of).where(
        Account.total_value > 0,
        cash >= context.settings.alert_cash_minimum,
        cash * 100 >= Account.total_value * context.settings.alert_cash_minimum_percent,
    )
    for record in _fetch_with_account(statement, context):
        percent = convert_to_percent(record["amount"] / record["total_value"])
        yield _create_balance_alert(AlertKind.HIGH_CASH, record | {"percent": percent})


def _fetch_with_account(statement: Select[*tuple[Any, ...]], context: RuleContext) -> list[Record]:
    """Run `statement` over the advisor's accounts, adding the account and client fields."""
    statement = statement.add_columns(
        Account.id.label("account_id"),
        Account.registration,
        Account.number_last4,
        Account.client_id,
        Client.full_name.label("client_name"),
    )
    return fetch_records(scope_accounts(statement, context.advisor_id))


def _create_alert(kind: AlertKind, facts: list[object], **fields: object) -> Alert:
    """Return an alert whose ID depends only on `kind`, its account and `facts`."""
    alert_id = compute_fingerprint([kind, fields.get("account_id"), facts])
    return Alert.model_validate({"id": alert_id, "kind": kind, **fields})


def _create_balance_alert(kind: AlertKind, record: Record) -> Alert:
    """A balance drifts daily, so the ID depends on its logarithmic bucket, not its exact value."""
    bucket_index = int(math.log(max(record["amount"], SMALLEST_BUCKET_AMOUNT), BUCKET_RATIO))
    return _create_alert(kind, [bucket_index], date=get_eastern_date(record["as_of"]), **record)
