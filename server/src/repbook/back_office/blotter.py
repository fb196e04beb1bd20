"""The checks-received blotter: one CSV row per allocation, and optionally the check images."""

from collections.abc import Iterator
from datetime import date
from itertools import chain
from pathlib import Path
from typing import IO, get_args

from sqlalchemy import select

from repbook.audit.service import commit_audit_event
from repbook.back_office.schemas import BackOfficeDeposit, BackOfficeQuery
from repbook.back_office.service import load_page
from repbook.check_images.analysis import Side
from repbook.clock import get_eastern_date
from repbook.csv_export import write_csv
from repbook.database import db
from repbook.deposits.image_storage import read_image
from repbook.deposits.models import Deposit, DepositStatus

PAGE_SIZE = 200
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
    query = BackOfficeQuery(from_date=from_date, to_date=to_date, limit=PAGE_SIZE)
    write_csv(stream, COLUMNS, _generate_rows(query))
    if image_directory is not None:
        _export_images(query, image_directory)


def _generate_pages(query: BackOfficeQuery) -> Iterator[list[BackOfficeDeposit]]:
    page = load_page(query)
    yield page.items
    while page.next_cursor:
        page = load_page(query.model_copy(update={"cursor": page.next_cursor}))
        yield page.items


def _generate_rows(query: BackOfficeQuery) -> Iterator[list[object]]:
    for deposit in chain.from_iterable(_generate_pages(query)):
        deposit_cells = {
            **dict(deposit),
            **dict.fromkeys(STATUS_TIME_COLUMNS.values()),
            **{STATUS_TIME_COLUMNS[event.status]: event.occurred_at for event in deposit.events},
            "received_date": get_eastern_date(deposit.created_at),
            "routing_number": deposit.micr and deposit.micr.routing_number,
            "flags": " ".join(deposit.flags),
        }
        for allocation in deposit.allocations:
            cells = deposit_cells | dict(allocation)
            yield [cells[column] for column in COLUMNS]


def _export_images(query: BackOfficeQuery, image_directory: Path) -> None:
    image_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    for deposits in _generate_pages(query):
        statement = select(Deposit.reference, Deposit.image_key).where(
            Deposit.reference.in_([deposit.reference for deposit in deposits])
        )
        for reference, image_key in db.session.execute(statement):
            for side in get_args(Side):
                image_path = image_directory / f"{reference}-{side}.jpg"
                image_path.write_bytes(read_image(image_key, side))
