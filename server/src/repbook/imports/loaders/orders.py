"""Orders are upserted by account and order ID."""

from sqlalchemy import update

from repbook.activity.models import Order, OrderStatus
from repbook.database import db
from repbook.imports.run import ImportRun
from repbook.imports.staging import StagingTable
from repbook.imports.table_reader import CellError, Record, TableReader

VALUE_NAMES = (
    "symbol",
    "side",
    "quantity",
    "order_type",
    "status",
    "placed_at",
    "limit_price",
    "stop_price",
    "filled_quantity",
)


def load_orders(run: ImportRun, reader: TableReader) -> None:
    def convert_record(record: Record) -> Record:
        quantity, filled_quantity = record["quantity"], record["filled_quantity"]
        if quantity <= 0:
            raise CellError("quantity", "is not positive")
        if filled_quantity is None:
            filled_quantity = quantity if record["status"] is OrderStatus.FILLED else 0
        if not 0 <= filled_quantity <= quantity:
            raise CellError("filled_quantity", f"is not between 0 and the quantity, {quantity}")
        return record | {
            "account_id": run.resolve_account_id(record),
            "external_id": record["order_id"],
            "filled_quantity": filled_quantity,
        }

    # The Filled status implies a filled quantity even in a file without that column.
    insert_only_names = reader.absent_names - {"filled_quantity"}
    table = StagingTable(Order, ["account_id", "external_id"], VALUE_NAMES, insert_only_names)
    run.stage_file(reader, convert_record, table)
    table.remove_duplicates("account_number and order_id", reader.report, run.error_log)
    if "filled_quantity" in reader.absent_names:
        _keep_stored_partial_fills(table)
    run.merge_account_rows(table, reader.report)


def _keep_stored_partial_fills(table: StagingTable) -> None:
    db.session.execute(
        update(table.staged)
        .where(table.has_same_key, table.staged.c.status != OrderStatus.FILLED)
        .values(filled_quantity=table.stored.c.filled_quantity)
    )
