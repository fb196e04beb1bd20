import csv
import io
from datetime import date
from decimal import Decimal

import pytest

from repbook.csv_export import write_csv


def round_trip_cell(value):
    stream = io.StringIO(newline="")
    write_csv(stream, ["value"], [[value]])
    stream.seek(0)
    [_header, [cell]] = csv.reader(stream)
    return cell


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@SUM(A1)", " =1", "\t=1", "\r=1", "\n=1"])
def test_formula_gets_an_apostrophe(text):
    assert round_trip_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (Decimal("-12.50"), "-12.50"),
        (Decimal("0E-8"), "0.00000000"),
        (-3, "-3"),
        (None, ""),
        (date(2026, 3, 2), "2026-03-02"),
        ('Reyes, "Mo"\nJr.', 'Reyes, "Mo"\nJr.'),
    ],
)
def test_other_values_keep_their_meaning(value, expected):
    assert round_trip_cell(value) == expected
