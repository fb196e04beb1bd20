"""Clients are upserted by client ID. A new rep code reassigns the client."""

from sqlalchemy import select

from repbook.advisors.models import Advisor
from repbook.clients.models import Client
from repbook.database import db
from repbook.imports.run import LOST_ZEROS_MESSAGE, ImportRun
from repbook.imports.staging import StagingTable
from repbook.imports.table_reader import CellError, Record, TableReader

VALUE_NAMES = ("advisor_id", "full_name", "phone", "email", "address_line1", "city", "state", "zip")
ZIP_CODE_LENGTH = 5
STATES_WITH_LEADING_ZERO_ZIP = frozenset({"CT", "MA", "ME", "NH", "NJ", "PR", "RI", "VI", "VT"})


def load_clients(run: ImportRun, reader: TableReader) -> None:
    advisors = db.session.execute(select(Advisor.rep_code, Advisor.id))
    advisor_ids = {advisor.rep_code: advisor.id for advisor in advisors}
    truncated_ids = _find_truncated_ids()

    def convert_record(record: Record) -> Record:
        rep_code = record["rep_code"]
        advisor_id = advisor_ids.get(rep_code) or advisor_ids.get(rep_code.upper())
        if advisor_id is None:
            raise CellError("rep_code", "belongs to no advisor; run `advisors create` first")
        if record["client_id"] in truncated_ids:
            raise CellError("client_id", LOST_ZEROS_MESSAGE)
        if _is_truncated_zip(record["zip"] or "", record["state"] or ""):
            raise CellError("zip", LOST_ZEROS_MESSAGE)
        return record | {"external_id": record["client_id"], "advisor_id": advisor_id}

    table = StagingTable(Client, ["external_id"], VALUE_NAMES, reader.absent_names)
    run.stage_file(reader, convert_record, table)
    run.rejected_client_ids = {record["client_id"] for record in reader.rejected_records}
    table.remove_duplicates("client_id", reader.report, run.error_log)
    table.count_differences(reader.report)
    run.changed_advisor_ids |= table.find_differing_ids(table.stored.c.advisor_id)
    run.changed_advisor_ids |= table.find_differing_ids(table.staged.c.advisor_id)
    table.insert_new_rows()
    run.deferred_updates.append(table)


def _find_truncated_ids() -> set[str]:
    """Return what a spreadsheet would make of the stored client IDs that have leading zeros."""
    stored_ids = set(db.session.scalars(select(Client.external_id)))
    return {client_id.lstrip("0") for client_id in stored_ids if client_id.isdigit()} - stored_ids


def _is_truncated_zip(zip_code: str, state: str) -> bool:
    is_short = zip_code.isdigit() and len(zip_code) < ZIP_CODE_LENGTH
    return is_short and state.upper() in STATES_WITH_LEADING_ZERO_ZIP
