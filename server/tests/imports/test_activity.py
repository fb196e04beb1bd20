import pytest

from repbook.activity.models import Activity
from repbook.imports.report import ImportRefusedError
from tests.imports.queries import get_line_numbers, get_nonzero_counts, list_values
from tests.support.factories import create_activity

HEADER = "trade_date,kind,amount,activity_id,status"
FEE = "2026-03-02,Fee,-25.00,,"
PENDING_DEPOSIT = "2026-03-02,Deposit,500.00,P-1,Pending"


@pytest.fixture
def import_rows(account, import_text):
    def run_import(*rows, header=HEADER):
        return import_text("activity", "\n".join([header, *rows]), account_number="00441122")

    return run_import


@pytest.mark.parametrize("settled_id", ["S-7", "P-1", ""])
def test_pending_500_that_settles_is_one_row(import_rows, settled_id):
    import_rows(PENDING_DEPOSIT)

    import_rows(f"2026-03-03,Deposit,500.00,{settled_id},Settled")

    assert list_values(Activity.status) == ["Settled"]


def test_two_identical_fees_are_two_rows(import_rows):
    import_rows(FEE, FEE)

    assert list_values(Activity.amount) == [-25, -25]


def test_overlapping_exports_add_only_the_new_rows(import_rows):
    import_rows("2026-02-27,Dividend,8.00,,", FEE, FEE)

    import_rows("2026-03-04,Interest,1.00,,", FEE, FEE, FEE)

    assert list_values(Activity.amount) == [-25, -25, -25, 1, 8]


def test_resaved_export_matches_the_stored_rows(import_rows):
    import_rows(FEE)

    report = import_rows("($25),FEE,3/2/2026", header="Amount,Action,Date")

    assert get_nonzero_counts(report) == {"unchanged": 1}


def test_identical_rows_of_two_accounts_are_counted_apart(account, other_account, import_text):
    import_text("activity", f"account,{HEADER}\n00441122,{FEE}\nZ9003344,{FEE}")

    report = import_text("activity", f"account,{HEADER}\nZ9003344,{FEE}")

    assert get_nonzero_counts(report) == {"unchanged": 1}


def test_row_with_an_id_can_be_corrected(import_rows):
    import_rows("2026-03-02,Fee,-25.00,S-1,")

    import_rows("2026-03-02,Fee,-20.00,S-1,")

    assert list_values(Activity.amount) == [-20]


def test_older_export_does_not_make_a_settled_row_pending(import_rows):
    import_rows("2026-03-02,Deposit,500.00,P-1,Settled")

    import_rows(PENDING_DEPOSIT)

    assert list_values(Activity.status) == ["Settled"]


def test_removing_a_pending_row_increments_the_account(account, import_rows):
    import_rows(FEE, PENDING_DEPOSIT)

    report = import_rows(FEE)

    assert (report.removed_count, account.data_version) == (1, 2)


def test_empty_export_of_one_account_clears_its_pending_rows(import_rows):
    import_rows(FEE, PENDING_DEPOSIT)

    import_rows()

    assert list_values(Activity.status) == ["Settled"]


@pytest.mark.parametrize(
    ("is_full_snapshot", "expected"), [(False, ["Pending", "Settled"]), (True, ["Settled"])]
)
def test_only_a_full_snapshot_clears_omitted_accounts(
    account, import_text, is_full_snapshot, expected
):
    create_activity(account, status="Pending")
    create_activity(account, status="Settled")

    import_text("activity", f"account,{HEADER}", is_full_snapshot=is_full_snapshot)

    assert list_values(Activity.status) == expected


def test_share_movement_has_a_null_amount(import_rows):
    import_rows("2026-03-02,Security Transfer,,,")

    assert list_values(Activity.amount) == [None]


def test_unknown_action_becomes_other_and_is_reported(import_rows):
    report = import_rows("2026-03-02,Class Action Award,3.10,,")

    assert list_values(Activity.kind) == ["Other"]
    assert get_line_numbers(report.warnings) == {
        "unknown action 'Class Action Award' imported as Other": [2]
    }


def test_positive_withdrawal_is_reported(import_rows):
    report = import_rows("2026-03-02,Withdrawal,80.00,,")

    assert "positive amount" in next(iter(report.warnings))


def test_two_different_rows_with_one_id_are_refused(import_rows):
    with pytest.raises(ImportRefusedError, match="activity_id as line 2"):
        import_rows("2026-03-02,Fee,-25.00,S-1,", "2026-03-02,Fee,-20.00,S-1,")
