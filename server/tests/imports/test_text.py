import pytest

from repbook.imports.actions import build_description, find_kind
from repbook.imports.formats import parse_restriction_type
from repbook.imports.text import normalize_cell, parse_account_number, parse_symbol


@pytest.mark.parametrize("text", ["00441122", "0044-1122", '="00441122"', "'00441122"])
def test_account_number_keeps_leading_zeros(text):
    assert parse_account_number(text) == "00441122"


@pytest.mark.parametrize("text", ["1.23E+11", "1E+11", "441122.0", "441,122"])
def test_account_number_rewritten_by_a_spreadsheet_is_refused(text):
    with pytest.raises(ValueError, match="spreadsheet"):
        parse_account_number(text)


@pytest.mark.parametrize("text", ["****1122", "...1122", "XXXX-1122"])
def test_masked_account_number_is_refused(text):
    with pytest.raises(ValueError, match="not a full account number"):
        parse_account_number(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("-KO260918C72.5", "KO260918C72.5"),
        ("KO 09/18/2026 72.50 C", "KO 09/18/2026 72.50 C"),
        ("brk/b", "BRK.B"),
        ("BRK-B", "BRK.B"),
        ("BRK B", "BRK.B"),
        ("BRKB", "BRK.B"),
        ("12345E108", "12345E108"),
    ],
)
def test_symbol_is_normalized(text, expected):
    assert parse_symbol(text) == expected


def test_choice_ignores_case_and_punctuation():
    assert parse_restriction_type("no_deposits") == "NoDeposits"


def test_unknown_choice_lists_the_valid_ones():
    with pytest.raises(ValueError, match="None, CloseOnly, NoDeposits, Frozen"):
        parse_restriction_type("Blocked")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Rene\u0301e", "Ren\u00e9e"),
        ("Suite 4\r\nFloor\u00a02", "Suite 4 Floor 2"),
        ("\u200bK-1\u00a0", "K-1"),
    ],
)
def test_cell_is_normalized(text, expected):
    assert normalize_cell(text) == expected


@pytest.mark.parametrize(
    ("action", "expected"),
    [
        ("YOU BOUGHT ACME DIVIDEND FUND", "Trade"),
        ("DIVIDEND RECEIVED BEST BUY CO", "Dividend"),
        ("Reinvest Dividend", "Dividend"),
        ("Reinvest Shares", "Trade"),
        ("Wire Funds", "Withdrawal"),
        ("Wire Funds Received", "Deposit"),
        ("TRANSFER_FEE", "Fee"),
        ("Margin Interest", "Interest"),
        ("Coffee", None),
    ],
)
def test_action_maps_to_a_kind(action, expected):
    assert find_kind(action) == expected


@pytest.mark.parametrize(
    ("action", "description", "expected"),
    [
        ("Fee", "Wire fee", "Wire fee"),
        ("Sell Short", "ACME CORP", "Sell Short: ACME CORP"),
        ("YOU SOLD ACME CORP", "ACME CORP", "YOU SOLD ACME CORP"),
        ("INTEREST PAID", "No Description", "INTEREST PAID"),
    ],
)
def test_description_keeps_the_action_once(action, description, expected):
    assert build_description(action, description) == expected
