from datetime import date
from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from repbook.accounts.returns import SettledActivity, compute_net_return_percent
from repbook.activity.models import ActivityKind


def compute_return(closes_by_day, *activities):
    """Return the percentage as text; days are in March 2026, activities (day, kind, amount)."""
    percent = compute_net_return_percent(
        [date(2026, 3, day) for day in closes_by_day],
        [Decimal(close) for close in closes_by_day.values()],
        [
            SettledActivity(date(2026, 3, day), ActivityKind(kind), amount and Decimal(amount))
            for day, kind, amount in activities
        ],
    )
    return None if percent is None else str(percent)


def test_deposit_in_a_flat_market_is_no_return():
    assert compute_return({2: 100_000, 3: 150_000}, (3, "Deposit", 50_000)) == "0.00"


def test_periods_on_either_side_of_a_deposit_are_chained():
    assert compute_return({2: 100, 3: 110, 4: 242}, (4, "Deposit", 110)) == "21.00"


def test_withdrawal_is_added_to_the_close():
    assert compute_return({2: 100, 3: 60}, (3, "Withdrawal", -50)) == "10.00"


def test_deposit_and_withdrawal_of_one_period_are_not_netted():
    assert compute_return({2: 100, 3: 110}, (3, "Deposit", 100), (3, "Withdrawal", -100)) == "5.00"


@pytest.mark.parametrize(("amount", "close"), [(100, 220), (-50, 60)])
def test_transfer_is_a_deposit_or_withdrawal_by_its_sign(amount, close):
    assert compute_return({2: 100, 3: close}, (3, "Transfer", amount)) == "10.00"


def test_flow_between_closes_belongs_to_the_next_close():
    assert compute_return({5: 100, 6: 110, 9: 242}, (7, "Deposit", 110)) == "21.00"


@pytest.mark.parametrize("day", [1, 2, 4])
@pytest.mark.parametrize("kind", ["Deposit", "Other"])
def test_activity_outside_every_period_is_ignored(kind, day):
    assert compute_return({2: 100, 3: 110}, (day, kind, 50)) == "10.00"


@pytest.mark.parametrize("kind", ["Dividend", "Interest", "Fee", "Trade"])
def test_income_fees_and_trades_are_not_flows(kind):
    assert compute_return({2: 100, 3: 110}, (3, kind, 10)) == "10.00"


def test_other_row_makes_the_return_unknown():
    assert compute_return({2: 100, 3: 110}, (3, "Other", 1)) is None


def test_transfer_of_unknown_value_makes_the_return_unknown():
    assert compute_return({2: 100, 3: 110}, (3, "Transfer", None)) is None


@pytest.mark.parametrize("close", [0, -1000])
def test_denominator_that_is_not_positive_makes_the_return_unknown(close):
    assert compute_return({2: 100, 3: close, 4: 110}) is None


def test_empty_account_funded_by_a_deposit_has_a_return():
    assert compute_return({2: 0, 3: 101}, (3, "Deposit", 100)) == "1.00"


@pytest.mark.parametrize("closes_by_day", [{}, {2: 100}])
def test_fewer_than_two_closes_have_no_return(closes_by_day):
    assert compute_return(closes_by_day) is None


def test_loss_that_rounds_to_zero_has_no_sign():
    assert compute_return({2: "100000.00", 3: "99999.99"}) == "0.00"


def test_exact_half_rounds_up_after_many_periods():
    intermediate_closes = {day: f"{100_000 + day * 137}.31" for day in range(2, 31)}

    assert compute_return({1: 100_000, **intermediate_closes, 31: 100_125}) == "0.13"


@given(
    first_close=st.integers(1, 1000),
    periods=st.lists(
        st.tuples(st.integers(1, 1000), st.just(0) | st.integers(-1000, 1000)),
        min_size=1,
        max_size=6,
    ),
)
def test_return_is_the_product_of_every_period(first_close, periods):
    closes_by_day, transfers, growth = {1: first_close}, [], Fraction(1)
    for day, (close, flow) in enumerate(periods, start=2):
        growth *= Fraction(close + max(-flow, 0), closes_by_day[day - 1] + max(flow, 0))
        closes_by_day[day] = close
        if flow:
            transfers.append((day, "Transfer", flow))

    percent = float(compute_return(closes_by_day, *transfers))

    assert percent == pytest.approx(float(growth - 1) * 100, abs=0.0051, rel=1e-12)
