"""Deposits for tests: as rows, or submitted through the API."""

import json
import os
from io import BytesIO
from uuid import uuid4

from repbook.clients.models import Client
from repbook.clock import get_current_time, get_eastern_date
from repbook.context import get_settings
from repbook.database import db
from repbook.deposits.models import Deposit, DepositAllocation, DepositEvent, DepositStatus
from repbook.deposits.references import generate_reference
from repbook.deposits.status import change_status
from tests.support.check_images import create_back_image, create_front_image
from tests.support.factories import save_row


def create_deposit(advisor, account, **columns):
    """Commit a deposit allocated wholly to `account`, with delivered events and no image files."""
    created_at = columns.get("created_at", get_current_time())
    defaults = {
        "reference": generate_reference(),
        "idempotency_key": str(uuid4()),
        "submission_digest": os.urandom(32),
        "check_amount": "500.00",
        "image_key": uuid4().hex,
        "flags": [],
        "status": DepositStatus.SUBMITTED,
        "processing_date": get_eastern_date(created_at),
        "created_at": created_at,
        "updated_at": created_at,
    }
    deposit = Deposit(advisor_id=advisor.id, **defaults | columns)
    deposit.allocations = [
        DepositAllocation(
            row_index=0,
            account_id=account.id,
            amount=deposit.check_amount,
            client_name=db.session.get_one(Client, account.client_id).full_name,
            registration=account.registration,
            number_last4=account.number_last4,
        )
    ]
    deposit.events = [_build_delivered_event(DepositStatus.SUBMITTED, created_at)]
    if deposit.status != DepositStatus.SUBMITTED:
        deposit.events.append(_build_delivered_event(deposit.status, deposit.updated_at))
    return save_row(deposit)


def _build_delivered_event(status, occurred_at):
    return DepositEvent(
        status=status, occurred_at=occurred_at, is_socket_pending=False, is_mail_pending=False
    )


def post_deposit(api, account, *, key=None, front=None, back=None, **metadata):
    """Submit a 500.00 check for `account`; `metadata` overrides fields by their API names."""
    defaults = {"checkAmount": "500.00", "allocations": [build_allocation(account)]}
    return api.post(
        "/deposits",
        headers={"Idempotency-Key": key or str(uuid4())},
        data={
            "frontImage": (BytesIO(front or create_front_image()), "front.jpg"),
            "backImage": (BytesIO(back or create_back_image()), "back.jpg"),
            "metadata": json.dumps(defaults | metadata),
        },
    )


def build_allocation(account, amount="500.00", **fields):
    return {"accountId": str(account.id), "amount": amount, **fields}


def set_status(deposit_id, status):
    return change_status(int(deposit_id), DepositStatus(status), get_current_time(), actor="test")


def list_stored_files():
    return [path for path in get_settings().image_storage_directory.rglob("*") if path.is_file()]
