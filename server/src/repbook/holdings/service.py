"""Finding which of an advisor's clients hold a symbol."""

import re
from decimal import Decimal

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, literal, select

from repbook.accounts.models import Account, Position
from repbook.audit.service import commit_audit_event
from repbook.clients.models import Client
from repbook.holdings.schemas import HeldSymbolList, HoldingList
from repbook.records import fetch_records
from repbook.scope import scope_accounts


def list_holdings(advisor_id: int, symbol: str) -> HoldingList:
    sums_statement = (
        select(
            Account.client_id,
            _sum_if_complete(Position.quantity).label("quantity"),
            _sum_if_complete(Position.market_value).label("market_value"),
        )
        .join_from(Account, Position)
        .where(_has_symbol(symbol))
        .group_by(Account.client_id)
    )
    sums = scope_accounts(sums_statement, advisor_id).subquery()
    statement = (
        select(
            sums,
            Client.full_name.label("client_name"),
            Client.phone.label("client_phone"),
            func.sum(Account.total_value).label("client_total_value"),
        )
        .join_from(Account, sums, Account.client_id == sums.c.client_id)
        .group_by(*sums.c, Client.full_name, Client.phone)
        .order_by(sums.c.market_value.desc(), Client.full_name, sums.c.client_id)
    )
    holdings = fetch_records(scope_accounts(statement, advisor_id))
    client_ids = [holding["client_id"] for holding in holdings]
    commit_audit_event("holdings.list", advisor_id, client_ids=client_ids)
    return HoldingList(items=holdings)


def list_held_symbols(advisor_id: int) -> HeldSymbolList:
    positions_statement = select(
        _normalize_symbol(Position.symbol).label("symbol"), Position.description, Account.client_id
    ).join_from(Account, Position)
    positions = scope_accounts(positions_statement, advisor_id).subquery()
    statement = (
        select(
            positions.c.symbol,
            func.max(positions.c.description).label("description"),
            func.count(positions.c.client_id.distinct()).label("client_count"),
        )
        .group_by(positions.c.symbol)
        .order_by(positions.c.symbol)
    )
    symbols = fetch_records(statement)
    commit_audit_event("held_symbols.list", advisor_id)
    return HeldSymbolList(items=symbols)


def _has_symbol(symbol: str) -> ColumnElement[bool]:
    """Compare the prefix first, which rules out most rows without normalizing them."""
    prefix = re.split("[./-]", symbol)[0]
    return Position.symbol.startswith(prefix, autoescape=True) & (
        _normalize_symbol(Position.symbol) == _normalize_symbol(literal(symbol))
    )


def _normalize_symbol(symbol: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Write a share class as quotes do: a custodian's BRK/B or BRK-B becomes BRK.B."""
    has_class_suffix = symbol.like("%/_") | symbol.like("%-_")
    dotted_symbol = func.replace(func.replace(symbol, "/", "."), "-", ".")
    return case((has_class_suffix, dotted_symbol), else_=symbol)


def _sum_if_complete(column: SQLColumnExpression[Decimal | None]) -> ColumnElement[Decimal | None]:
    """Sum `column`, or give null if any value is null; SUM alone would skip it."""
    return case((func.count(column) == func.count(), func.sum(column)))
