"""The checks-received blotter: one CSV row per allocation, and optionally the check images."""

from datetime import date
from pathlib import Path
from typing import IO, Any, get_args

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import aliased

from repbook.accounts.models import ACCOUNT_NUMBER_PURPOSE, Account
from repbook.advisors.models import Advisor
from repbook.audit.service import commit_audit_event
from repbook.back_office.service import decrypt_micr
from repbook.check_images.analysis import Side
from repbook.clock import get_eastern_date
from repbook.context import get_cipher
from repbook.csv_export import BATCH_ROW_COUNT, Cell, write_csv
from repbook.database import db
from repbook.date_ranges import build_date_conditions
from repbook.deposits.image_storage import read_image
from repbook.deposits.models import Deposit, DepositAllocation, DepositEvent, DepositStatus
from repbook.encryption import Cipher
from repbook.records import Record

STATUS_TIME_COLUMNS = {status: f"{status.name.lower()}_at" for status in DepositStatus}
COLUMNS = (
    "reference",
    "received_date",
    "processing_date",
    "rep_code",
    "advisor_name",
    "client_name",
    "account_number",
    "registration",
    "amount",
    "contribution_type",
    "tax_year",
    "check_amount",
    "check_number",
    "routing_number",
    "status",
    "reject_reason",
    "flags",
    *STATUS_TIME_COLUMNS.values(),
)


def export_blotter(
    stream: IO[str], from_date: date | None, to_date: date | None, image_directory: Path | None
) -> None:
    """Write the deposits submitted between the two Eastern dates, inclusive, newest first."""
    commit_audit_event(
        "deposits.exported",
        None,
        from_date=from_date and from_date.isoformat(),
        to_date=to_date and to_date.isoformat(),
        includes_images=image_directory is not None,
    )
    conditions = build_date_conditions(Deposit.created_at, from_date, to_date)
    # Verifying the key runs a query, which the connection cannot do while it streams a result.
    cipher = get_cipher()
    statement = (
        _select_allocations().where(*conditions).execution_options(yield_per=BATCH_ROW_COUNT)
    )
    with db.session.connection().execute(statement) as result:
        column_names = tuple(result.keys())
        records = (dict(zip(column_names, row, strict=True)) for row in result)
        write_csv(stream, COLUMNS, (_build_row(record, cipher) for record in records))
    if image_directory is not None:
        _export_images(conditions, image_directory)


def _select_allocations() -> Select[*tuple[Any, ...]]:
    statement = (
        select(
            Deposit.reference,
            Deposit.created_at,
            Deposit.processing_date,
            Advisor.rep_code,
            Advisor.display_name.label("advisor_name"),
            DepositAllocation.client_name,
            Account.encrypted_number,
            DepositAllocation.registration,
            DepositAllocation.amount,
            DepositAllocation.contribution_type,
            DepositAllocation.tax_year,
            Deposit.check_amount,
            Deposit.check_number,
            Deposit.encrypted_micr,
            Deposit.status,
            Deposit.reject_reason,
            Deposit.flags,
        )
        .join_from(Deposit, Advisor)
        .join(Deposit.allocations)
        .join(Account, Account.id == DepositAllocation.account_id)
        .order_by(Deposit.created_at.desc(), Deposit.id.desc(), DepositAllocation.row_index)
    )
    # A deposit takes each status at most once, so these joins add no rows.
    for status, column_name in STATUS_TIME_COLUMNS.items():
        event = aliased(DepositEvent)
        statement = statement.add_columns(event.occurred_at.label(column_name)).outerjoin(
            event, (event.deposit_id == Deposit.id) & (event.status == status)
        )
    return statement


def _build_row(record: Record, cipher: Cipher) -> list[Cell]:
    micr = decrypt_micr(record["encrypted_micr"], cipher)
    record.update(
        received_date=get_eastern_date(record["created_at"]),
        account_number=cipher.decrypt(record["encrypted_number"], ACCOUNT_NUMBER_PURPOSE).decode(),
        routing_number=micr and micr["routing_number"],
        flags=" ".join(record["flags"]),
    )
    return [record[column] for column in COLUMNS]


def _export_images(conditions: list[ColumnElement[bool]], image_directory: Path) -> None:
    image_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    statement = select(Deposit.reference, Deposit.image_key).where(*conditions)
    for reference, image_key in db.session.execute(statement):
        for side in get_args(Side):
            image_path = image_directory / f"{reference}-{side}.jpg"
            image_path.write_bytes(read_image(image_key, side))
