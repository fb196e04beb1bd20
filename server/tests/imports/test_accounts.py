import pytest

from repbook.accounts.models import ACCOUNT_NUMBER_PURPOSE, Account
from repbook.context import get_cipher
from repbook.imports.report import ImportRefusedError
from tests.imports.queries import get_only_row, list_values
from tests.support.factories import create_account, create_advisor, create_client

HEADER = "account_number,client_id,registration,deposit_eligible"


def test_full_number_is_stored_encrypted(client, import_text):
    import_text("accounts", f"{HEADER}\n00771234,K-1,Roth IRA,no")

    encrypted_number = get_only_row(Account).encrypted_number
    assert get_cipher().decrypt(encrypted_number, ACCOUNT_NUMBER_PURPOSE) == b"00771234"


def test_accounts_with_the_same_last_four_digits_stay_apart(client, import_text):
    import_text("accounts", f"{HEADER}\n11111234,K-1,IRA,true\n22221234,K-1,IRA,true")

    assert list_values(Account.number_last4) == ["1234", "1234"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (f"{HEADER}\n5555,K-1,Joint,true", "Frozen"),
        (f"{HEADER},restriction_type\n5555,K-1,Joint,true,", "None"),
    ],
)
def test_only_a_restriction_column_lifts_a_restriction(client, import_text, text, expected):
    account = create_account(client, "5555", restriction_type="Frozen")

    import_text("accounts", text)

    assert account.restriction_type == expected


def test_closed_account_leaves_the_api(api, account, import_text):
    import_text("accounts", f"{HEADER},closed_on\n00441122,K-1,Individual,true,2026-03-02")

    assert api.get(f"/clients/{account.client_id}").json["accounts"] == []


def test_future_closing_date_is_refused(account, import_text):
    with pytest.raises(ImportRefusedError, match="'2099-12-31' is in the future"):
        import_text("accounts", f"{HEADER},closed_on\n00441122,K-1,Individual,true,2099-12-31")


def test_spreadsheet_error_value_lifts_no_restriction(account, import_text):
    with pytest.raises(ImportRefusedError, match="'#N/A' is not one of"):
        import_text("accounts", f"{HEADER},restriction_type\n00441122,K-1,Individual,true,#N/A")


def test_moving_an_account_increments_both_advisors(advisor, account, import_text):
    advisors = [advisor, create_advisor(), create_advisor()]
    create_client(advisors[1], external_id="K-2")

    import_text("accounts", f"{HEADER}\n00441122,K-2,Individual,true")

    assert [advisor.data_version for advisor in advisors] == [1, 1, 0]


def test_only_the_changed_account_is_incremented(account, other_account, import_text):
    import_text("accounts", f"{HEADER}\n00441122,K-1,Individual,no\nZ9003344,K-1,Individual,yes")

    assert (account.data_version, other_account.data_version) == (1, 0)


@pytest.mark.parametrize(
    ("rows", "cause"),
    [
        ("5555,K-7,IRA,true,", "'K-7' is not a known client"),
        ("441122,K-1,IRA,true,", "'441122' has lost its leading zeros"),
        ("1.23E+11,K-1,IRA,true,", "rewritten as a number by a spreadsheet"),
        ("5555,K-1,IRA,maybe,", "'maybe' is not one of"),
        ("5555,K-1,IRA,true,Levy", "'Levy' needs a restriction_type"),
        ("5555,K-1,IRA,true,\n5555,K-1,Roth,true,", "same account_number as line 2"),
    ],
)
def test_invalid_account_is_refused(account, import_text, rows, cause):
    with pytest.raises(ImportRefusedError, match=cause):
        import_text("accounts", f"{HEADER},restriction_reason\n{rows}")


def test_identical_repeated_row_is_one_account(client, import_text):
    import_text("accounts", HEADER + "\n5555,K-1,IRA,true" * 2)

    assert list_values(Account.number_last4) == ["5555"]
