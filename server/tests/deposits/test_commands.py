from datetime import UTC, datetime

from tests.support.deposits import create_deposit


def test_list_prints_one_row_per_deposit(run_cli, advisor, account):
    created_at = datetime(2026, 3, 2, 15, tzinfo=UTC)
    deposit = create_deposit(
        advisor, account, check_amount="1250.00", flags=["glare"], created_at=created_at
    )

    _header, row = run_cli("deposits", "list").stdout.splitlines()

    expected = f"{deposit.reference} 2026-03-02 10:00 {advisor.rep_code} 1,250.00 Submitted glare"
    assert row.split() == expected.split()


def test_list_filters_by_status(run_cli, advisor, account):
    create_deposit(advisor, account)
    accepted = create_deposit(advisor, account, status="Accepted")

    _header, row = run_cli("deposits", "list", "--status", "Accepted").stdout.splitlines()

    assert row.startswith(accepted.reference)


def test_list_says_when_it_omits_deposits(run_cli, advisor, account):
    create_deposit(advisor, account)
    create_deposit(advisor, account)

    assert "Older deposits are not shown" in run_cli("deposits", "list", "--limit", 1).stderr


def test_set_status_accepts_a_lower_case_reference(run_cli, api, advisor, account):
    deposit = create_deposit(advisor, account)

    result = run_cli("deposits", "set-status", deposit.reference.lower(), "Accepted")

    assert result.stdout == f"{deposit.reference} is now Accepted.\n"
    assert api.get(f"/deposits/{deposit.id}").json["status"] == "Accepted"


def test_rejection_without_a_reason_is_a_usage_error(run_cli, advisor, account):
    deposit = create_deposit(advisor, account)

    result = run_cli("deposits", "set-status", deposit.reference, "Rejected")

    assert result.exit_code == 2
    assert "Rejected requires a reason" in result.stderr


def test_final_status_cannot_be_changed(run_cli, advisor, account):
    deposit = create_deposit(advisor, account, status="Cancelled")

    result = run_cli("deposits", "set-status", deposit.reference, "Accepted")

    assert result.exit_code == 1
    assert "already cancelled" in result.stderr


def test_unknown_reference_is_named(run_cli):
    result = run_cli("deposits", "set-status", "DEP-2222-3333", "Accepted")

    assert (result.exit_code, result.stderr) == (1, "Error: DEP-2222-3333: Deposit not found.\n")
