from datetime import UTC, datetime

import pytest
import time_machine

from repbook.accounts.models import DailyBalance
from repbook.imports.report import ImportRefusedError
from tests.imports.queries import get_nonzero_counts, list_values

HEADER = "account_number,date,total"
SWEEP_POSITIONS = "account_number,symbol,market_value\n00441122,VTI,900\n00441122,ABCXX**,100"


def test_newest_date_is_the_current_balance(account, import_text):
    import_text(
        "balances",
        f"""
        {HEADER},cash,margin,money_market,available_to_withdraw
        00441122,2026-03-03,"$1,000.00",300,(50.00),200,450
        00441122,2026-03-02,990,1,2,3,4
        """,
    )

    assert (account.total_value, account.cash, account.margin) == (1000, 300, -50)
    assert (account.money_market, account.available_to_withdraw) == (200, 450)


def test_backfilled_history_leaves_the_current_balance(account, import_text):
    import_text("balances", f"{HEADER}\n00441122,2026-03-03,1000")

    import_text("balances", f"{HEADER}\n00441122,2025-03-03,700")

    assert (account.total_value, list_values(DailyBalance.total)) == (1000, [700, 1000])


def test_counts_separate_added_changed_and_unchanged_rows(account, import_text):
    import_text("balances", f"{HEADER}\n00441122,2026-03-02,1\n00441122,2026-03-03,2")

    report = import_text(
        "balances", f"{HEADER}\n00441122,2026-03-02,1\n00441122,2026-03-03,5\n00441122,2026-03-04,6"
    )

    assert get_nonzero_counts(report) == {"added": 1, "changed": 1, "unchanged": 1}


@pytest.mark.parametrize(
    ("balance_date", "expected"),
    [
        ("2026-03-02", datetime(2026, 3, 2, 21, tzinfo=UTC)),
        ("2026-06-30", datetime(2026, 6, 30, 20, tzinfo=UTC)),
        ("2026-07-01", datetime(2026, 7, 1, 15, tzinfo=UTC)),
    ],
)
def test_as_of_is_the_close_or_an_earlier_import_time(account, import_text, balance_date, expected):
    with time_machine.travel(datetime(2026, 7, 1, 15, tzinfo=UTC), tick=False):
        import_text("balances", f"{HEADER}\n00441122,{balance_date},1000")

    assert account.as_of == expected


def test_future_date_is_refused(account, import_text):
    with pytest.raises(ImportRefusedError, match="'2096-03-02' is in the future"):
        import_text("balances", f"{HEADER}\n00441122,2096-03-02,1000")


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [
        pytest.param("1000,,", (None, 100), id="total only"),
        pytest.param("1000,100,", (100, None), id="cash includes the sweep fund"),
        pytest.param("1040,40,", (40, 100), id="cash excludes the sweep fund"),
        pytest.param("1040,40,100", (40, 100), id="balance states the sweep fund"),
    ],
)
def test_sweep_fund_is_counted_once(account, import_text, amounts, expected):
    import_text("positions", SWEEP_POSITIONS)

    import_text("balances", f"{HEADER},cash,money_market\n00441122,2026-03-02,{amounts}")

    assert (account.cash, account.money_market) == expected


def test_newer_balance_does_not_inherit_the_cash_of_an_older_one(account, import_text):
    import_text("balances", f"{HEADER},cash\n00441122,2026-03-02,1000,1000")

    import_text("balances", f"{HEADER},cash\n00441122,2026-03-03,20,")

    assert account.cash is None
