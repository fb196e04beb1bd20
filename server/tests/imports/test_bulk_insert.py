from decimal import Decimal

import pytest
import sqlalchemy as sa
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from repbook.database import create_key_type, db
from repbook.imports.bulk_insert import insert_batches

MAX_QUANTITY = Decimal("99999999999999.99999999")


@pytest.fixture
def table(app):
    table = sa.Table(
        "inserted_rows",
        sa.MetaData(),
        sa.Column("id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("quantity", sa.Numeric(22, 8)),
        sa.Column("label", create_key_type(40)),
        prefixes=["TEMPORARY"],
    )
    db.session.connection().detach()
    table.create(db.session.connection())
    return table


def insert_rows(table, *batches):
    records = ([dict(zip(table.c.keys(), row, strict=True)) for row in rows] for rows in batches)
    insert_batches(db.session.connection(), table, records)


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], deadline=None)
@given(
    row_id=st.integers(0, 2**63 - 1),
    quantity=st.none() | st.decimals(-MAX_QUANTITY, MAX_QUANTITY, places=8),
    label=st.none() | st.text(max_size=40) | st.text("%s'\"\\),", max_size=40),
)
def test_values_are_stored_exactly(table, row_id, quantity, label):
    db.session.execute(sa.delete(table))

    insert_rows(table, [(row_id, quantity, label)])

    assert db.session.execute(sa.select(table)).all() == [(row_id, quantity, label)]


def test_every_batch_is_stored(table):
    insert_rows(table, [(1, None, "a"), (2, None, "b")], [(3, None, "c")])

    assert db.session.scalars(sa.select(table.c.label).order_by("id")).all() == ["a", "b", "c"]


@pytest.mark.parametrize("row", [("1", None, None), (1, "2", None)])
def test_text_in_a_number_column_is_refused(table, row):
    with pytest.raises(ValueError, match="Unknown format code"):
        insert_rows(table, [row])


@pytest.mark.parametrize("row_ids", [(1, 1, 2), (1, 2, 2)], ids=["middle", "last"])
def test_error_in_any_batch_reaches_the_caller(table, row_ids):
    with pytest.raises(sa.exc.IntegrityError):
        insert_rows(table, *([(row_id, None, None)] for row_id in row_ids))
