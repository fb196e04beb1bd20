from datetime import UTC, datetime

import pytest

from repbook.activity.models import Order
from repbook.imports.report import ImportRefusedError
from tests.imports.queries import get_only_row, list_values
from tests.support.factories import create_order


@pytest.fixture
def import_order(account, import_text):
    def run_import(**overrides):
        cells = {
            "account_number": "00441122",
            "order_id": "O-1",
            "symbol": "VTI",
            "side": "Buy",
            "quantity": "10",
            "order_type": "Market",
            "status": "Open",
            "placed_at": "2026-03-02 09:45",
        } | overrides
        import_text("orders", f"{','.join(cells)}\n{','.join(cells.values())}")

    return run_import


def test_time_without_a_zone_is_eastern(import_order):
    import_order()

    assert get_only_row(Order).placed_at == datetime(2026, 3, 2, 14, 45, tzinfo=UTC)


def test_order_is_updated_by_its_id(import_order):
    import_order()

    import_order(status="Partially Filled", filled_quantity="4")

    order = get_only_row(Order)
    assert (order.status, order.filled_quantity) == ("PartiallyFilled", 4)


def test_omitted_order_is_kept(account, import_order):
    create_order(account, external_id="O-0")

    import_order()

    assert list_values(Order.external_id) == ["O-0", "O-1"]


@pytest.mark.parametrize(("status", "expected"), [("Filled", 10), ("Cancelled", 4)])
def test_absent_filled_quantity_changes_only_when_filled(import_order, status, expected):
    import_order(status="Partial", filled_quantity="4")

    import_order(status=status)

    assert get_only_row(Order).filled_quantity == expected


@pytest.mark.parametrize(
    ("overrides", "cause"),
    [
        ({"quantity": "0"}, "'0' is not positive"),
        ({"filled_quantity": "11"}, "'11' is not between 0 and the quantity, 10"),
        ({"side": "Hold"}, "'Hold' is not one of: Buy, Sell"),
    ],
)
def test_invalid_order_is_refused(import_order, overrides, cause):
    with pytest.raises(ImportRefusedError, match=cause):
        import_order(**overrides)
