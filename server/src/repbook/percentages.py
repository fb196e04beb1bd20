"""Rounding of percentages."""

from decimal import ROUND_HALF_UP, Decimal


def convert_to_percent(ratio: Decimal) -> Decimal:
    """Return `ratio` as a percentage with two decimal places, never a negative zero."""
    basis_points = int((ratio * 10_000).to_integral_value(ROUND_HALF_UP))
    return Decimal(basis_points).scaleb(-2)
