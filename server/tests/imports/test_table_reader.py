import csv
import io
from contextlib import suppress
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from repbook.imports.formats import POSITION_COLUMNS
from repbook.imports.header import TableError
from repbook.imports.report import ErrorLog, FileReport, ImportRefusedError
from repbook.imports.table_reader import TableReader
from tests.imports.queries import get_line_numbers

HEADER = "account_number,symbol,market_value,description\n"
ROW = "00441122,VTI,10.00,Total market\n"


def read_table(text):
    report, error_log = FileReport(Path("positions.csv")), ErrorLog()
    reader = TableReader(io.StringIO(text, newline=""), POSITION_COLUMNS, report, error_log)
    records = list(reader.read_records(dict))
    error_log.raise_errors()
    return records, report


position_rows = st.fixed_dictionaries(
    {
        "account_number": st.text("0123456789", min_size=4, max_size=12),
        "symbol": st.text("VWXYZ", min_size=1, max_size=5),
        "market_value": st.decimals(-(10**9), 10**9, places=2),
        "description": st.text('ab é漢,;|"', max_size=12).map("Fund {}.".format),
    }
)


@settings(deadline=None)
@given(
    rows=st.lists(position_rows, max_size=5),
    names=st.permutations(["account_number", "symbol", "market_value", "description", "unused"]),
    delimiter=st.sampled_from(",;\t|"),
    newline=st.sampled_from(["\n", "\r\n", "\r"]),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    note=st.sampled_from(["", "Prices are delayed"]),
)
def test_layout_does_not_change_the_records(rows, names, delimiter, newline, quoting, note):
    table = io.StringIO()
    writer = csv.DictWriter(
        table, names, delimiter=delimiter, lineterminator=newline, quoting=quoting
    )
    writer.writeheader()
    writer.writerows(rows)

    records, _ = read_table(newline.join([note, table.getvalue(), note]))

    assert [{name: record[name] for name in names if name in record} for record in records] == rows


@settings(deadline=None)
@given(st.text() | st.text('0123AB ,;."\n\r-$'))
def test_any_text_yields_complete_records_or_a_refusal(text):
    with suppress(TableError, ImportRefusedError):
        records, _ = read_table(HEADER + ROW + text)
        assert all(record["account_number"] for record in records)


def test_header_aliases_ignore_case_but_not_percent_signs():
    (record,), _ = read_table(
        "ACCT #,Ticker,Current Value ($),Day Change %,Day Change $\n00441122,VTI,10.00,1.5,0.15"
    )

    assert (record["market_value"], record["day_change"]) == (Decimal(10), Decimal("0.15"))


def test_preferred_alias_wins_and_the_other_column_is_reported():
    _, report = read_table("Account,Account Number,Symbol,Value\nMy IRA,00441122,VTI,10.00")

    assert report.ignored_columns == ["Account"]


@pytest.mark.parametrize("marker", ["", "--", "N/A"])
def test_null_marker_is_an_unknown_value(marker):
    (record,), _ = read_table(f"{HEADER}00441122,VTI,{marker},Fund")

    assert record["market_value"] is None


def test_each_skipped_line_is_reported_with_its_reason():
    _, report = read_table(
        f"Holdings\n\n{HEADER}{ROW}{HEADER}{ROW},,,\nTotal,,20.00,\nNot advice, and not an offer."
    )

    assert get_line_numbers(report.skips_by_reason) == {
        "text above the header": [1],
        "repeated header": [5],
        "total row": [8],
        "text below the table": [9],
    }


def test_security_described_as_total_is_data():
    records, _ = read_table("description,account_number,symbol,value\nTotal,00441122,TTE,10.00")

    assert [record["symbol"] for record in records] == ["TTE"]


def test_trailing_delimiter_on_every_row_is_accepted():
    records, _ = read_table(HEADER + "00441122,VTI,10.00,Fund,\n" * 2)

    assert len(records) == 2


def test_short_pending_activity_row_is_skipped():
    _, report = read_table(f"{HEADER}00441122,VTI,10.00,Fund,\n00441122,Pending activity,$5.00")

    assert get_line_numbers(report.skips_by_reason) == {"Pending Activity summary": [3]}


def test_error_names_file_line_column_and_value():
    with pytest.raises(ImportRefusedError) as refusal:
        read_table(f'Holdings\n{HEADER}00441122,VTI,1,"Two\nlines"\n00441122,BND,ten,')

    assert str(refusal.value).startswith("positions.csv, line 5, column market_value: 'ten' is not")


def test_errors_stop_at_the_limit():
    with pytest.raises(ImportRefusedError, match=r"line 101, .*\nStopped after 100 errors"):
        read_table(HEADER + "00441122,VTI,ten,\n" * 500)


@pytest.mark.parametrize(
    ("rows", "cause"),
    [
        ("00441122,VTI,1,234.56,Fund\n", "line 2: the row has 5 cells"),
        ("00441122,VTI,1,234.56,\n", "line 2: the row has 5 cells"),
        (f"{ROW}00441122,VTI,1,234,\n", "line 3: the row has 5 cells"),
        (f"00441122,VTI,1,234,\n{ROW}", "the first row has more"),
        (f"{ROW}00441122,VTI,12", "line 3: the row has 3 cells"),
        (f"{ROW}00441122;BND;10.00;Bond fund", "line 3: the row has 1 cell"),
        (f"{ROW}Roth account\n{ROW}", "line 3: text interrupts the table"),
    ],
)
def test_misaligned_row_is_refused(rows, cause):
    with pytest.raises(ImportRefusedError, match=cause):
        read_table(HEADER + rows)


def test_lone_comma_in_a_semicolon_file_is_ambiguous():
    with pytest.raises(ImportRefusedError, match="'10,374' is ambiguous"):
        read_table("account;symbol;value;quantity\n00441122;VTI;2500;10,374")


def test_decimal_point_in_the_row_makes_the_comma_a_thousands_separator():
    (record,), _ = read_table("account;symbol;value;quantity\n00441122;VTI;$2,500.00;10,374")

    assert record["quantity"] == 10374


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        pytest.param("", "the file is empty", id="empty"),
        pytest.param(ROW, "no header row", id="no header"),
        pytest.param("account,symbol\n", "lacks required columns: market_value", id="missing"),
        pytest.param("symbol,value\n", "pass --account NUMBER", id="no account"),
        pytest.param("account,symbol,value,Value\n", "repeats column value", id="repeated"),
        pytest.param(f'{HEADER}00441122,VTI,1,"Fund\n{ROW}', "quoted value", id="open quote"),
        pytest.param("x" * 200_000, "longer than 65,536", id="long line"),
    ],
)
def test_unreadable_table_is_refused(text, cause):
    with pytest.raises(TableError, match=cause):
        read_table(text)
