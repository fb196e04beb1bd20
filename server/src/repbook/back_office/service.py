"""The firm-wide view of deposits, with what the back office needs to post them."""

from datetime import datetime

from pydantic_core import from_json
from sqlalchemy import ColumnElement, select

from repbook.accounts.models import ACCOUNT_NUMBER_PURPOSE, Account
from repbook.advisors.models import Advisor
from repbook.audit.service import commit_audit_event
from repbook.back_office.schemas import (
    BackOfficeDeposit,
    BackOfficeDepositList,
    BackOfficeQuery,
    DepositDecision,
)
from repbook.context import get_cipher
from repbook.database import db
from repbook.date_ranges import build_date_conditions
from repbook.deposits import schemas
from repbook.deposits.models import MICR_PURPOSE, Deposit
from repbook.deposits.queries import load_deposit, load_deposit_page
from repbook.deposits.status import change_status
from repbook.encryption import Cipher
from repbook.records import Record, fetch_records

PATH_PREFIX = "/back-office"


def list_deposits(query: BackOfficeQuery, actor: str) -> BackOfficeDepositList:
    conditions = build_date_conditions(Deposit.created_at, query.from_date, query.to_date)
    if query.status:
        conditions.append(Deposit.status == query.status)
    if query.reference is not None:
        conditions.append(has_reference(query.reference))
    page = load_deposit_page(query, *conditions)
    deposits = _add_posting_details(page.items)
    commit_audit_event("deposits.list", None, actor=actor)
    return BackOfficeDepositList(items=deposits, next_cursor=page.next_cursor)


def get_deposit(deposit_id: int, actor: str) -> BackOfficeDeposit:
    [deposit] = _add_posting_details([load_deposit(Deposit.id == deposit_id)])
    commit_audit_event(
        "deposit.read", int(deposit.advisor_id), reference=deposit.reference, actor=actor
    )
    return deposit


def decide_deposit(
    deposit_id: int, decision: DepositDecision, now: datetime, actor: str
) -> BackOfficeDeposit:
    deposit = change_status(
        deposit_id, decision.status, now, actor=actor, reject_reason=decision.reason
    )
    return _add_posting_details([deposit])[0]


def has_reference(reference: str) -> ColumnElement[bool]:
    return Deposit.reference == reference.strip().upper()


def decrypt_micr(encrypted_micr: bytes | None, cipher: Cipher) -> Record | None:
    return from_json(cipher.decrypt(encrypted_micr, MICR_PURPOSE)) if encrypted_micr else None


def _add_posting_details(deposits: list[schemas.Deposit]) -> list[BackOfficeDeposit]:
    details_by_deposit_id = _load_details(deposits)
    account_numbers = _load_account_numbers(deposits)
    detailed_deposits = []
    for deposit in deposits:
        record = deposit.model_dump() | details_by_deposit_id[deposit.id]
        record["front_image_path"] = PATH_PREFIX + deposit.front_image_path
        record["back_image_path"] = PATH_PREFIX + deposit.back_image_path
        for allocation in record["allocations"]:
            allocation["account_number"] = account_numbers[allocation["account_id"]]
        detailed_deposits.append(BackOfficeDeposit.model_validate(record))
    return detailed_deposits


def _load_details(deposits: list[schemas.Deposit]) -> dict[str, Record]:
    records = fetch_records(
        select(
            Deposit.id,
            Deposit.flags,
            Deposit.encrypted_micr,
            Advisor.rep_code,
            Advisor.display_name.label("advisor_name"),
        )
        .join_from(Deposit, Advisor)
        .where(Deposit.id.in_([int(deposit.id) for deposit in deposits]))
    )
    for record in records:
        record["micr"] = decrypt_micr(record["encrypted_micr"], get_cipher())
    return {str(record["id"]): record for record in records}


def _load_account_numbers(deposits: list[schemas.Deposit]) -> dict[str, str]:
    account_ids = {int(item.account_id) for deposit in deposits for item in deposit.allocations}
    statement = select(Account.id, Account.encrypted_number).where(Account.id.in_(account_ids))
    return {
        str(account_id): get_cipher().decrypt(encrypted_number, ACCOUNT_NUMBER_PURPOSE).decode()
        for account_id, encrypted_number in db.session.execute(statement)
    }
