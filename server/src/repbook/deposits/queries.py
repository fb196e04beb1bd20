"""Loading deposits as response bodies, in three statements for any number of them."""

from collections import defaultdict
from datetime import UTC, datetime, timedelta
from typing import Any

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Select, and_, or_, select

from repbook.database import Base, db
from repbook.deposits import schemas
from repbook.deposits.models import Deposit, DepositAllocation, DepositEvent
from repbook.errors import NotFoundError

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

Record = dict[str, Any]


def load_deposit(*conditions: ColumnElement[bool]) -> schemas.Deposit:
    """Return the deposit that meets `conditions`, or raise `NotFoundError`."""
    page = load_deposit_page(schemas.DepositPageQuery(limit=1), *conditions)
    if not page.items:
        raise NotFoundError("Deposit")
    return page.items[0]


def load_deposit_page(
    query: schemas.DepositPageQuery, *conditions: ColumnElement[bool]
) -> schemas.DepositList:
    """Return one page of the deposits that meet `conditions`, newest first."""
    statement = (
        _select_fields(Deposit, schemas.Deposit)
        .where(*conditions)
        .order_by(Deposit.created_at.desc(), Deposit.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        statement = statement.where(_parse_cursor(query.cursor))
    records = _load_records(statement)
    deposits = _build_deposits(records[: query.limit])
    has_next_page = len(records) > query.limit
    next_cursor = _format_cursor(deposits[-1]) if has_next_page else None
    return schemas.DepositList(items=deposits, next_cursor=next_cursor)


def _build_deposits(records: list[Record]) -> list[schemas.Deposit]:
    deposit_ids = [record["id"] for record in records]
    allocations = _load_children(DepositAllocation, schemas.DepositAllocation, deposit_ids)
    events = _load_children(DepositEvent, schemas.DepositEvent, deposit_ids)
    return [
        schemas.Deposit(
            **record,
            allocations=allocations[record["id"]],
            events=events[record["id"]],
            front_image_path=f"/deposits/{record['id']}/images/front",
            back_image_path=f"/deposits/{record['id']}/images/back",
        )
        for record in records
    ]


def _load_children(
    model: type[DepositAllocation | DepositEvent], schema: type[BaseModel], deposit_ids: list[int]
) -> defaultdict[int, list[Record]]:
    statement = (
        _select_fields(model, schema)
        .add_columns(model.deposit_id)
        .where(model.deposit_id.in_(deposit_ids))
        .order_by(*model.__table__.primary_key)
    )
    records_by_deposit_id = defaultdict(list)
    for record in _load_records(statement):
        records_by_deposit_id[record["deposit_id"]].append(record)
    return records_by_deposit_id


def _select_fields(model: type[Base], schema: type[BaseModel]) -> Select[*tuple[Any, ...]]:
    """Select the columns of `model` that are also fields of `schema`."""
    field_names = schema.model_fields
    return select(*(column for column in model.__table__.columns if column.name in field_names))


def _load_records(statement: Select[*tuple[Any, ...]]) -> list[Record]:
    result = db.session.execute(statement)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def _format_cursor(deposit: schemas.Deposit) -> str:
    return f"{(deposit.created_at - EPOCH) // MICROSECOND}-{deposit.id}"


def _parse_cursor(cursor: str) -> ColumnElement[bool]:
    """Return the condition that selects the deposits after `cursor`."""
    microsecond_count, deposit_id = map(int, cursor.split("-"))
    created_at = EPOCH + microsecond_count * MICROSECOND
    return or_(
        Deposit.created_at < created_at,
        and_(Deposit.created_at == created_at, Deposit.id < deposit_id),
    )
