from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from repbook.accounts.models import Position
from repbook.imports.amounts import MAX_MONEY, parse_money, parse_quantity

magnitudes = st.decimals(min_value=0, max_value=MAX_MONEY, places=2)


@given(magnitudes, st.sampled_from(["{:f}", "{:,f}", "${:,f}", "+${:f}", "$ {:,f}", "{:.4f}"]))
def test_positive_amount_survives_formatting(amount, template):
    assert parse_money(template.format(amount)) == amount


@given(
    magnitudes,
    st.sampled_from(
        ["-{:f}", "-${:,f}", "$-{:f}", "({:,f})", "(${:f})", "$({:f})", "{:f}-", "\u2212{:f}"]
    ),
)
def test_negative_amount_survives_formatting(amount, template):
    assert parse_money(template.format(amount)) == -amount


@given(magnitudes, st.sampled_from(["", ".", " "]))
def test_decimal_comma_is_always_refused(amount, thousands_separator):
    text = f"{amount:,f}".translate({ord(","): thousands_separator, ord("."): ","})

    with pytest.raises(ValueError, match="decimal comma"):
        parse_money(text)


@given(st.text() | st.text("0123456789.,$()+-eE _"))
def test_any_accepted_text_fits_the_column_exactly(text):
    with suppress(ValueError):
        amount = parse_money(text)
        assert abs(amount) <= MAX_MONEY
        assert amount == round(amount, 2)


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("10.005", "more than 2 decimal places"),
        ("10000000000000", "more than 13 digits"),
        ("25.000", "may separate thousands"),
        ("1.23E+11", "scientific notation"),
        ("0,125", "decimal comma"),
        ("(12.00", "not a number"),
        ("-(12.00)", "not a number"),
        ("€12.00", "not a number"),
        ("12%", "not a number"),
        ("NaN", "not a number"),
        ("1_000", "not a number"),
    ],
)
def test_refusal_names_the_cause(text, cause):
    with pytest.raises(ValueError, match=cause):
        parse_money(text)


def test_quantity_keeps_fractional_shares():
    assert parse_quantity("10.374") == Decimal("10.374")


@pytest.mark.parametrize(
    ("parse_text", "column"),
    [(parse_money, Position.market_value), (parse_quantity, Position.quantity)],
)
def test_limits_equal_those_of_the_column(parse_text, column):
    largest = "9" * (column.type.precision - column.type.scale) + "." + "9" * column.type.scale

    assert parse_text(largest) == Decimal(largest)
    for text in (f"9{largest}", f"{largest}9"):
        with pytest.raises(ValueError, match="has more than"):
            parse_text(text)
