from datetime import date

import pytest

from repbook.accounts.models import Position
from repbook.imports.report import ImportRefusedError
from tests.imports.queries import get_line_numbers, get_nonzero_counts, list_values
from tests.support.factories import create_daily_balance

HEADER = "account_number,symbol,market_value"
BROKERAGE_EXPORT = """
    "Holdings as of 03/02/2026"

    Symbol,Description,Quantity,Last Price,Current Value,Today's Gain/Loss Dollar,Cost Basis Total
    ABCXX**,Sweep,,,$300.00,,
    KO,Soft drinks,100,$70.00,"$7,000.00",+$50.00,"$6,000.00"
     -KO260918C75,Call,-1,$2.00,-$200.00,-$20.00,$350.00
    912000AA1,Bill,"5,000",$99.50,"$4,975.00",--,N/A
    Cash & Cash Investments,--,--,--,$25.00,--,--
    Pending Activity,,,,$999.00,,
    Account Total,--,--,--,"$55,555.00",--,--
"""


@pytest.fixture
def export_report(account, import_text):
    return import_text("positions", BROKERAGE_EXPORT, account_number="0044-1122")


def test_only_securities_become_positions(export_report):
    assert list_values(Position.symbol) == ["912000AA1", "KO", "KO260918C75"]


def test_market_value_comes_from_the_file(export_report):
    assert list_values(Position.market_value) == [-200, 4975, 7000]


def test_cost_basis_of_a_short_is_negative(export_report):
    assert list_values(Position.cost_basis) == [None, -350, 6000]


def test_pending_activity_is_reported_as_skipped(export_report):
    line_numbers = get_line_numbers(export_report.skips_by_reason)

    assert line_numbers["Pending Activity is not a position"] == [9]


def test_account_without_a_balance_totals_its_positions_and_cash(account, export_report):
    assert (account.total_value, account.cash, account.money_market) == (12_100, 25, 300)


def test_day_change_sums_the_known_changes(account, export_report):
    assert account.day_change == 30


def test_day_change_is_unknown_when_no_position_has_one(account, export_report, import_text):
    import_text("positions", f"{HEADER}\n00441122,VTI,10")

    assert account.day_change is None


@pytest.mark.parametrize(("cash", "expected"), [("500.00", 0), ("20.00", None)])
def test_day_change_without_positions_is_zero_only_when_all_is_cash(
    account, import_text, cash, expected
):
    import_text("balances", f"account_number,date,total,cash\n00441122,2026-03-02,500.00,{cash}")

    assert account.day_change == expected


def test_listed_security_named_cash_is_a_position(account, import_text):
    import_text("positions", f"{HEADER},price\n00441122,CASH,750,75.00")

    assert list_values(Position.symbol) == ["CASH"]


def test_unpriced_position_without_a_balance_is_refused(account, import_text):
    with pytest.raises(ImportRefusedError, match=r"line 3: ESCROW1 .* import a balance"):
        import_text("positions", f"{HEADER}\n00441122,VTI,10\n00441122,ESCROW1,--")


def test_unpriced_position_with_a_balance_is_kept(account, import_text):
    create_daily_balance(account, date(2026, 3, 2), 500)

    import_text("positions", f"{HEADER}\n00441122,ESCROW1,--")

    assert (list_values(Position.market_value), account.total_value) == ([None], 500)


def test_value_without_a_symbol_is_refused(account, import_text):
    with pytest.raises(ImportRefusedError, match="column symbol: '' is empty"):
        import_text("positions", f"{HEADER}\n00441122,,10")


def test_total_beyond_the_column_is_refused(account, import_text):
    with pytest.raises(ImportRefusedError, match="ending 1122: total_value exceeds"):
        import_text("positions", HEADER + "\n00441122,VTI,9000000000000" * 2)


def test_counts_compare_positions_by_symbol(account, import_text):
    import_text("positions", f"{HEADER}\n00441122,A,1\n00441122,B,2\n00441122,C,3")

    report = import_text("positions", f"{HEADER}\n00441122,D,4\n00441122,A,1\n00441122,B,9")

    assert get_nonzero_counts(report) == {"added": 1, "changed": 1, "removed": 1, "unchanged": 1}


@pytest.mark.parametrize(
    ("rows", "expected_version"),
    [
        pytest.param("B,1\nA,1\nA,1", 1, id="reordered"),
        pytest.param("A,1\nB,1\nB,1", 2, id="one lot became another symbol"),
        pytest.param("A,1\nB,1", 2, id="one lot was sold"),
    ],
)
def test_identical_lots_are_compared_in_any_order(account, import_text, rows, expected_version):
    import_text("positions", "symbol,value\nA,1\nA,1\nB,1", account_number="00441122")

    import_text("positions", f"symbol,value\n{rows}", account_number="00441122")

    assert account.data_version == expected_version


class TestWithTwoFundedAccounts:
    @pytest.fixture(autouse=True)
    def import_interleaved_rows(self, account, other_account, import_text):
        import_text("positions", f"{HEADER}\n00441122,A,1\nZ9003344,B,20\n00441122,C,300")

    def test_rows_need_not_be_grouped_by_account(self, account, other_account):
        assert (account.total_value, other_account.total_value) == (301, 20)

    def test_only_the_named_account_is_replaced(self, import_text):
        import_text("positions", f"{HEADER}\n00441122,D,5")

        assert list_values(Position.symbol) == ["B", "D"]

    def test_row_with_only_a_number_empties_the_account(self, import_text):
        import_text("positions", f"{HEADER}\n00441122,,")

        assert list_values(Position.symbol) == ["B"]

    def test_full_snapshot_clears_the_omitted_account(self, other_account, import_text):
        import_text("positions", f"{HEADER}\n00441122,D,5", is_full_snapshot=True)

        assert (list_values(Position.symbol), other_account.total_value) == (["D"], 0)

    def test_empty_full_snapshot_is_refused(self, import_text):
        with pytest.raises(ImportRefusedError, match="would clear every position"):
            import_text("positions", HEADER, is_full_snapshot=True)
