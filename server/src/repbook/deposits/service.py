"""What an advisor does with their own submitted deposits."""

from datetime import datetime

from sqlalchemy import select

from repbook.audit.service import commit_audit_event
from repbook.check_images.analysis import Side
from repbook.database import db
from repbook.deposits import schemas
from repbook.deposits.image_storage import read_image
from repbook.deposits.models import Deposit, DepositStatus
from repbook.deposits.queries import load_deposit, load_deposit_page
from repbook.deposits.status import change_status

ADVISOR_ACTOR = "advisor"


def list_deposits(advisor_id: int, query: schemas.DepositQuery) -> schemas.DepositList:
    conditions = [Deposit.advisor_id == advisor_id]
    if query.idempotency_key is not None:
        conditions.append(Deposit.idempotency_key == query.idempotency_key)
    return load_deposit_page(query, *conditions)


def get_deposit(advisor_id: int, deposit_id: int) -> schemas.Deposit:
    return load_deposit(Deposit.advisor_id == advisor_id, Deposit.id == deposit_id)


def cancel_deposit(advisor_id: int, deposit_id: int, now: datetime) -> schemas.Deposit:
    deposit = get_deposit(advisor_id, deposit_id)
    return change_status(int(deposit.id), DepositStatus.CANCELLED, now, actor=ADVISOR_ACTOR)


def read_deposit_image(deposit: schemas.Deposit, side: Side, actor: str) -> bytes:
    """Return one side's JPEG, and record that `actor` saw it."""
    image_key = db.session.scalars(select(Deposit.image_key).where(Deposit.id == deposit.id)).one()
    commit_audit_event(
        "deposit.image_read",
        int(deposit.advisor_id),
        reference=deposit.reference,
        side=side,
        actor=actor,
    )
    return read_image(image_key, side)
