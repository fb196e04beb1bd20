"""Loading deposits as response bodies, in three statements for any number of them."""

from collections import defaultdict
from typing import Any

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import ColumnElement, Select, select

from repbook.database import Base, db
from repbook.deposits import schemas
from repbook.deposits.models import Deposit, DepositAllocation, DepositEvent
from repbook.errors import NotFoundError
from repbook.pagination import PageQuery, Timestamp, decode_cursor, fetch_page, is_older_than
from repbook.records import Record, fetch_grouped_records

DEPOSIT_SORT_KEY = TypeAdapter(tuple[Timestamp, int])


def get_deposit_row(condition: ColumnElement[bool]) -> Deposit:
    """Return the row that meets `condition`, or raise `NotFoundError`."""
    deposit = db.session.scalar(select(Deposit).where(condition))
    if deposit is None:
        raise NotFoundError("Deposit")
    return deposit


def load_deposit(condition: ColumnElement[bool]) -> schemas.Deposit:
    """Return the body of the deposit that meets `condition`, or raise `NotFoundError`."""
    page = load_deposit_page(PageQuery(limit=1), condition)
    if not page.items:
        raise NotFoundError("Deposit")
    return page.items[0]


def load_deposit_page(query: PageQuery, *conditions: ColumnElement[bool]) -> schemas.DepositList:
    """Return one page of the deposits that meet `conditions`, newest first."""
    statement = (
        _select_fields(Deposit, schemas.Deposit)
        .where(*conditions)
        .order_by(Deposit.created_at.desc(), Deposit.id.desc())
    )
    if query.cursor:
        sort_key = decode_cursor(query.cursor, DEPOSIT_SORT_KEY)
        statement = statement.where(is_older_than(sort_key, Deposit.created_at, Deposit.id))
    page = fetch_page(statement, query.limit, ["created_at", "id"])

    deposit_ids = [record["id"] for record in page.records]
    allocations = _load_children(DepositAllocation, schemas.DepositAllocation, deposit_ids)
    events = _load_children(DepositEvent, schemas.DepositEvent, deposit_ids)
    for record in page.records:
        record.update(
            allocations=allocations[record["id"]],
            events=events[record["id"]],
            front_image_path=f"/deposits/{record['id']}/images/front",
            back_image_path=f"/deposits/{record['id']}/images/back",
        )
    return schemas.DepositList(items=page.records, next_cursor=page.next_cursor)


def _load_children(
    model: type[DepositAllocation | DepositEvent], schema: type[BaseModel], deposit_ids: list[int]
) -> defaultdict[int, list[Record]]:
    statement = (
        _select_fields(model, schema)
        .add_columns(model.deposit_id)
        .where(model.deposit_id.in_(deposit_ids))
        .order_by(*model.__table__.primary_key)
    )
    return fetch_grouped_records(statement, "deposit_id")


def _select_fields(model: type[Base], schema: type[BaseModel]) -> Select[*tuple[Any, ...]]:
    """Select the columns of `model` that are also fields of `schema`."""
    field_names = schema.model_fields
    return select(*(column for column in model.__table__.columns if column.name in field_names))
