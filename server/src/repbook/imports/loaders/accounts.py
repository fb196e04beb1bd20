"""Accounts are upserted by full number."""

from functools import cache

from sqlalchemy import select

from repbook.accounts.models import ACCOUNT_NUMBER_PURPOSE, Account, RestrictionType
from repbook.clients.models import Client
from repbook.context import get_cipher
from repbook.imports.run import ImportRun, compute_number_digest
from repbook.imports.staging import StagingTable
from repbook.imports.table_reader import CellError, Record, SkipRow, TableReader
from repbook.imports.versions import find_advisor_ids
from repbook.records import fetch_tuples

INSERT_ONLY_NAMES = ("encrypted_number", "number_last4", "as_of")
VALUE_NAMES = (
    *INSERT_ONLY_NAMES,
    "client_id",
    "registration",
    "deposit_eligible",
    "restriction_type",
    "restriction_reason",
    "restriction_since",
    "closed_on",
)


def load_accounts(run: ImportRun, reader: TableReader) -> None:
    client_ids = dict(fetch_tuples(select(Client.external_id, Client.id)))

    # Encryption is randomized, so without the cache a repeated row would differ from its first.
    @cache
    def encrypt_number(number: str) -> bytes:
        return get_cipher().encrypt(number.encode(), ACCOUNT_NUMBER_PURPOSE)

    def convert_record(record: Record) -> Record:
        number = record["account_number"]
        if record["client_id"] in run.rejected_client_ids:
            run.rejected_account_numbers.add(number)
            raise SkipRow("its client has an error")
        if record["client_id"] not in client_ids:
            raise CellError("client_id", "is not a known client; import it in clients first")
        if record["restriction_reason"] and record["restriction_type"] is None:
            raise CellError("restriction_reason", "needs a restriction_type")
        # Any closing date hides the account, even a placeholder such as 2099-12-31.
        run.validate_past_date(record, "closed_on")
        if run.accounts.find_id(number) is None:
            run.validate_leading_zeros(number)
        return record | {
            "number_digest": compute_number_digest(number),
            "encrypted_number": encrypt_number(number),
            "number_last4": number[-4:],
            "as_of": run.started_at,
            "client_id": client_ids[record["client_id"]],
            "restriction_type": record["restriction_type"] or RestrictionType.NONE,
        }

    insert_only_names = reader.absent_names.union(INSERT_ONLY_NAMES)
    table = StagingTable(Account, ["number_digest"], VALUE_NAMES, insert_only_names)
    run.stage_file(reader, convert_record, table)
    run.rejected_account_numbers |= {record["account_number"] for record in reader.rejected_records}
    table.remove_duplicates("account_number", reader.report, run.error_log)
    table.count_differences(reader.report)

    changed_ids = table.find_differing_ids(table.stored.c.id)
    # Read before the update, to include the advisor that an account moves away from.
    run.changed_advisor_ids |= find_advisor_ids(changed_ids)
    previous_ids = run.accounts.get_ids()
    table.insert_new_rows()
    run.accounts.load_accounts()
    run.changed_account_ids |= changed_ids | (run.accounts.get_ids() - previous_ids)
    run.deferred_updates.append(table)
