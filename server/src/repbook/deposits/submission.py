"""Submitting a deposit exactly once."""

from datetime import datetime
from http import HTTPStatus
from typing import NamedTuple

from pydantic_core import to_json
from pymysql.constants import ER
from sqlalchemy.exc import DBAPIError

from repbook.audit.service import add_audit_event
from repbook.check_images.analysis import MicrFields
from repbook.context import get_cipher, get_settings
from repbook.database import db
from repbook.deposits import duplicates, image_storage, schemas
from repbook.deposits.allocations import (
    build_allocations,
    lacks_contribution_details,
    validate_amounts,
)
from repbook.deposits.image_analysis import analyze_both_sides
from repbook.deposits.models import MICR_PURPOSE, Deposit, DepositEvent, DepositFlag, DepositStatus
from repbook.deposits.queries import load_deposit
from repbook.deposits.references import generate_reference
from repbook.deposits.schedule import get_schedule
from repbook.errors import ApiError
from repbook.notifications.tasks import enqueue_delivery

MAX_INSERT_ATTEMPT_COUNT = 5


class SubmissionResult(NamedTuple):
    deposit: schemas.Deposit
    is_replay: bool


def submit_deposit(
    advisor_id: int, idempotency_key: str, form: schemas.DepositForm, now: datetime
) -> SubmissionResult:
    # Before validation, because a replay must succeed even if an account was restricted since.
    submission_digest = duplicates.compute_submission_digest(form)
    if replayed := duplicates.find_replayed_deposit(advisor_id, idempotency_key, submission_digest):
        return SubmissionResult(replayed, is_replay=True)

    metadata = form.metadata
    schedule = get_schedule(now)
    validate_amounts(metadata, get_settings().deposit_limit)
    allocations = build_allocations(advisor_id, metadata.allocations, schedule.tax_years)
    # Returns the connection to the pool for the duration of the image work.
    db.session.commit()
    front, back = analyze_both_sides(form)

    deposit = Deposit(
        advisor_id=advisor_id,
        idempotency_key=idempotency_key,
        submission_digest=submission_digest,
        check_amount=metadata.check_amount,
        check_number=metadata.check_number,
        allocations=allocations,
        image_key=image_storage.store_pending_images(front.jpeg, back.jpeg),
        front_image_digest=front.content_digest,
        flags=sorted({*front.warnings, *back.warnings}),
        status=DepositStatus.SUBMITTED,
        events=[DepositEvent(status=DepositStatus.SUBMITTED, occurred_at=now)],
        captured_lat=metadata.captured_lat,
        captured_lon=metadata.captured_lon,
        processing_date=schedule.processing_date,
        created_at=now,
        updated_at=now,
    )
    if front.micr is not None:
        _attach_micr(deposit, front.micr)
    if any(map(lacks_contribution_details, allocations)):
        deposit.flags.append(DepositFlag.CONTRIBUTION_DETAILS_MISSING)
    if duplicates.is_possible_duplicate(deposit):
        deposit.flags.append(DepositFlag.POSSIBLE_DUPLICATE)
    return _save_deposit(deposit)


def _attach_micr(deposit: Deposit, micr: MicrFields) -> None:
    """Record the check under both its scanned and its confirmed number.

    Editing the number then cannot hide a duplicate, and neither can a corrected misread.
    """
    deposit.check_number = deposit.check_number or micr.check_number
    deposit.encrypted_micr = get_cipher().encrypt(to_json(micr), MICR_PURPOSE)
    deposit.scanned_micr_digest = duplicates.compute_micr_digest(micr, micr.check_number)
    deposit.confirmed_micr_digest = duplicates.compute_micr_digest(micr, deposit.check_number)
    if deposit.confirmed_micr_digest != deposit.scanned_micr_digest:
        deposit.flags.append(DepositFlag.CHECK_NUMBER_CORRECTED)


def _save_deposit(deposit: Deposit) -> SubmissionResult:
    """Insert the row, then keep or delete its images.

    After a database error the commit may have succeeded, so the images stay pending.
    """
    try:
        replayed = _insert_or_find_replayed(deposit)
    except ApiError:
        image_storage.delete_pending_images(deposit.image_key)
        raise
    if replayed:
        image_storage.delete_pending_images(deposit.image_key)
        return SubmissionResult(replayed, is_replay=True)
    image_storage.confirm_pending_images(deposit.image_key)
    enqueue_delivery()
    return SubmissionResult(load_deposit(Deposit.id == deposit.id), is_replay=False)


def _insert_or_find_replayed(deposit: Deposit) -> schemas.Deposit | None:
    """Return None once `deposit` is committed, or the deposit of a parallel, equal request."""
    for _ in range(MAX_INSERT_ATTEMPT_COUNT):
        if _try_insert(deposit):
            return None
        replayed = duplicates.find_replayed_deposit(
            deposit.advisor_id, deposit.idempotency_key, deposit.submission_digest
        )
        if replayed:
            return replayed
        duplicates.refuse_duplicate_check(deposit)
    message = "The deposit could not be saved. Try again."
    raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", message)


def _try_insert(deposit: Deposit) -> bool:
    """Commit `deposit` under a new reference; return False if a unique index is contended."""
    deposit.reference = generate_reference()
    db.session.add(deposit)
    add_audit_event("deposit.submitted", deposit.advisor_id, reference=deposit.reference)
    try:
        db.session.commit()
    except DBAPIError as error:
        db.session.rollback()
        if error.orig and error.orig.args[0] in (ER.DUP_ENTRY, ER.LOCK_DEADLOCK):
            return False
        raise
    return True
