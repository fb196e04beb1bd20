"""Reading and cancelling submitted deposits."""

from datetime import datetime

from sqlalchemy import ColumnElement

from repbook.audit.service import commit_audit_event
from repbook.check_images.analysis import Side
from repbook.deposits import image_storage, schemas
from repbook.deposits.models import Deposit, DepositStatus
from repbook.deposits.queries import get_deposit_row, load_deposit, load_deposit_page
from repbook.deposits.status import change_status

ADVISOR_ACTOR = "advisor"


def list_deposits(advisor_id: int, query: schemas.DepositQuery) -> schemas.DepositList:
    conditions = [Deposit.advisor_id == advisor_id]
    if query.idempotency_key is not None:
        conditions.append(Deposit.idempotency_key == query.idempotency_key)
    page = load_deposit_page(query, *conditions)
    commit_audit_event("deposits.list", advisor_id, actor=ADVISOR_ACTOR)
    return page


def get_deposit(advisor_id: int, deposit_id: int) -> schemas.Deposit:
    deposit = load_deposit(_is_own_deposit(advisor_id, deposit_id))
    commit_audit_event("deposit.read", advisor_id, reference=deposit.reference, actor=ADVISOR_ACTOR)
    return deposit


def cancel_deposit(advisor_id: int, deposit_id: int, now: datetime) -> schemas.Deposit:
    deposit = get_deposit_row(_is_own_deposit(advisor_id, deposit_id))
    return change_status(deposit.id, DepositStatus.CANCELLED, now, actor=ADVISOR_ACTOR)


def read_own_image(advisor_id: int, deposit_id: int, side: Side) -> bytes:
    deposit = get_deposit_row(_is_own_deposit(advisor_id, deposit_id))
    return read_deposit_image(deposit, side, ADVISOR_ACTOR)


def read_deposit_image(deposit: Deposit, side: Side, actor: str) -> bytes:
    """Return one side's JPEG, and record that `actor` read it."""
    commit_audit_event(
        "deposit.image_read",
        deposit.advisor_id,
        reference=deposit.reference,
        side=side,
        actor=actor,
    )
    return image_storage.read_image(deposit.image_key, side)


def _is_own_deposit(advisor_id: int, deposit_id: int) -> ColumnElement[bool]:
    return (Deposit.advisor_id == advisor_id) & (Deposit.id == deposit_id)
