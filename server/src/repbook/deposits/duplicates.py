"""Recognizing a repeated request, and a check that was already deposited."""

import hashlib
from http import HTTPStatus

from sqlalchemy import Numeric, cast, or_, select

from repbook.accounts.models import Account
from repbook.check_images.analysis import MicrFields
from repbook.context import get_cipher
from repbook.database import db
from repbook.deposits import schemas
from repbook.deposits.models import MICR_PURPOSE, VOID_STATUSES, Deposit, DepositAllocation
from repbook.deposits.queries import load_deposit
from repbook.errors import ApiError


def compute_submission_digest(form: schemas.DepositForm) -> bytes:
    """Digest everything but the coordinates, which can arrive between two attempts."""
    metadata = form.metadata.model_dump_json(
        exclude={"captured_lat", "captured_lon"}, exclude_none=True
    )
    parts = (metadata.encode(), form.front_image, form.back_image)
    return hashlib.sha256(b"".join(hashlib.sha256(part).digest() for part in parts)).digest()


def compute_micr_digest(micr: MicrFields, check_number: str) -> bytes:
    fields = (micr.routing_number, micr.account_number, check_number)
    value = ":".join(field.lstrip("0") for field in fields)
    return get_cipher().compute_digest(value.encode(), MICR_PURPOSE)


def find_replayed_deposit(
    advisor_id: int, idempotency_key: str, submission_digest: bytes
) -> schemas.Deposit | None:
    """Return the deposit that `idempotency_key` made, or raise a 409 if its content differs."""
    statement = select(Deposit.id, Deposit.reference, Deposit.submission_digest).where(
        Deposit.advisor_id == advisor_id, Deposit.idempotency_key == idempotency_key
    )
    row = db.session.execute(statement).first()
    if row is None:
        return None
    if row.submission_digest != submission_digest:
        message = f"This deposit was already submitted as {row.reference}, with different details."
        raise ApiError(
            HTTPStatus.CONFLICT, "idempotency_conflict", message, reference=row.reference
        )
    return load_deposit(Deposit.id == row.id)


def refuse_duplicate_check(deposit: Deposit) -> None:
    """Raise a 409 if another deposit holds the same check. Name only the advisor's own."""
    matches = [Deposit.front_image_digest == deposit.front_image_digest]
    if deposit.scanned_micr_digest is not None:
        matches.append(Deposit.scanned_micr_digest == deposit.scanned_micr_digest)
        matches.append(Deposit.confirmed_micr_digest == deposit.confirmed_micr_digest)
    statement = select(Deposit.advisor_id, Deposit.reference).where(or_(*matches))
    row = db.session.execute(statement).first()
    if row is not None:
        reference = row.reference if row.advisor_id == deposit.advisor_id else None
        message = "This check has already been deposited."
        raise ApiError(HTTPStatus.CONFLICT, "duplicate_check", message, reference=reference)


def is_possible_duplicate(deposit: Deposit) -> bool:
    """Return whether a client of the unsaved `deposit` has a check of that number and amount.

    Two payers' checks can share both, so a match is no reason to refuse. Two deposits that each
    have a MICR line are not compared here: `refuse_duplicate_check` decides those.
    """
    if deposit.check_number is None:
        return False
    account_ids = [allocation.account_id for allocation in deposit.allocations]
    client_ids = db.session.scalars(select(Account.client_id).where(Account.id.in_(account_ids)))
    statement = (
        select(Deposit.id)
        .join(Deposit.allocations)
        .join(Account, Account.id == DepositAllocation.account_id)
        .where(
            Account.client_id.in_(client_ids.all()),
            Deposit.check_amount == deposit.check_amount,
            # As numbers, which ignores leading zeros.
            cast(Deposit.check_number, Numeric(20)) == int(deposit.check_number),
            Deposit.status.not_in(VOID_STATUSES),
        )
    )
    if deposit.encrypted_micr is not None:
        statement = statement.where(Deposit.encrypted_micr.is_(None))
    return db.session.scalar(statement.limit(1)) is not None
