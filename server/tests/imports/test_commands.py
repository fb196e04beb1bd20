import pytest
from sqlalchemy import select

from repbook.accounts.models import Account
from repbook.audit.models import AuditEvent
from repbook.database import Base, db
from tests.imports.queries import get_only_row, list_values
from tests.support.factories import create_advisor

FILES = {
    "clients": "client_id,rep_code,full_name\nK-5,R1,Dana Whitfield",
    "accounts": "account_number,client_id,registration,deposit_eligible\n"
    "5555,K-5,IRA,yes\n6666,K-5,Roth,no",
    "balances": "account_number,date,total,cash\n5555,2026-03-02,1100.00,100.00",
    "positions": "account_number,symbol,market_value\n5555,VTI,1000.00\n6666,BND,70.00",
    "activity": "account_number,trade_date,kind,amount,status\n5555,2026-03-02,Fee,-5.00,Pending",
    "orders": "account_number,order_id,symbol,side,quantity,order_type,status,placed_at\n"
    "5555,O-1,VTI,Buy,4,Market,Open,2026-03-02T15:00:00Z",
}


@pytest.fixture
def advisor(app):
    return create_advisor(rep_code="R1")


@pytest.fixture
def import_all(advisor, run_cli, write_file, tmp_path):
    for kind, text in FILES.items():
        write_file(kind, text)
    return lambda *options: run_cli("import", "all", tmp_path, *options)


def dump_data():
    tables = [table for table in Base.metadata.sorted_tables if table is not AuditEvent.__table__]
    return {table.name: db.session.execute(select(table)).all() for table in tables}


def test_import_all_reports_each_file(import_all):
    result = import_all()

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        f"{kind}.csv: {count} added, 0 changed, 0 removed, 0 unchanged, 0 skipped"
        for kind, count in zip(FILES, [1, 2, 1, 2, 1, 1], strict=True)
    ] + ["Import complete."]


def test_progress_goes_to_standard_error(import_all):
    assert "Reading positions.csv" in import_all().stderr


def test_second_run_changes_nothing(import_all):
    import_all()
    expected = dump_data()

    result = import_all("--full-snapshot")

    assert result.stdout.count("0 added, 0 changed, 0 removed") == len(FILES)
    assert dump_data() == expected


@pytest.mark.parametrize(
    ("kind", "old_text", "new_text"),
    [
        ("accounts", "IRA", "Trust"),
        ("balances", "2026-03-02", "2026-02-27"),
        ("positions", "VTI", "VOO"),
        ("activity", "Pending", "Settled"),
        ("orders", "Open", "Cancelled"),
    ],
)
def test_change_increments_its_account_and_advisor_once(
    advisor, import_all, write_file, kind, old_text, new_text
):
    import_all()
    write_file(kind, FILES[kind].replace(old_text, new_text))

    import_all()

    db.session.refresh(advisor)
    assert (list_values(Account.data_version), advisor.data_version) == ([1, 2], 2)


def test_dry_run_reports_without_changing_anything(import_all):
    expected = dump_data()

    result = import_all("--dry-run")

    assert "positions.csv: 2 added" in result.stdout
    assert (dump_data(), list_values(AuditEvent.action)) == (expected, [])


def test_error_in_the_last_file_changes_nothing(import_all, write_file):
    write_file("orders", FILES["orders"].replace("Buy", "Hold"))
    expected = dump_data()

    result = import_all()

    assert (result.exit_code, dump_data()) == (1, expected)


def test_one_run_reports_the_errors_of_every_file(import_all, write_file):
    write_file("balances", "account_number,date,total\n5555,soon,lots")
    write_file("positions", "")
    write_file("activity", FILES["activity"].replace("5555", "7777"))

    errors = import_all().stderr

    for cause in ("'soon'", "'lots'", "positions.csv: the file is empty", "'7777' is not a known"):
        assert cause in errors


def test_rows_of_an_invalid_client_are_not_errors_of_their_own(import_all, write_file):
    write_file("clients", FILES["clients"].replace("R1", "R7"))

    assert import_all().stderr.count(", line ") == 1


def test_import_writes_one_audit_event(import_all):
    import_all()

    event = get_only_row(AuditEvent)
    assert (event.action, event.details["files"]["accounts"]["added"]) == ("import.run", 2)


def test_account_that_does_not_reconcile_is_listed(import_all, write_file):
    write_file("balances", FILES["balances"].replace("1100.00", "1250.00"))

    assert (
        "client K-5, IRA ending 5555: total 1,250.00, positions and cash 1,100.00, "
        "difference 150.00"
    ) in import_all().stdout


def test_misnamed_file_is_reported(import_all, write_file):
    write_file("holdings", FILES["positions"])

    assert "Ignored files: holdings.csv" in import_all().stdout


def test_directory_without_import_files_is_refused(run_cli, tmp_path):
    assert "contains none of: clients.csv" in run_cli("import", "all", tmp_path).stderr


@pytest.mark.parametrize(
    ("encoding", "expected"),
    [
        ("utf-8-sig", "1 added"),
        ("cp1252", "line 2: the file is not UTF-8"),
        ("utf-16", "line 1: the file is not UTF-8"),
    ],
)
def test_only_utf8_is_read(advisor, run_cli, tmp_path, encoding, expected):
    path = tmp_path / "export.csv"
    path.write_text('"client_id",rep_code,full_name\nK-5,R1,Inés Roy', encoding=encoding)

    assert expected in run_cli("import", "clients", path).output


def test_skipped_row_is_printed_with_its_reason(account, run_cli, write_file):
    path = write_file("positions", "symbol,value\nVTI,10\nTotal,10")

    result = run_cli("import", "positions", path, "--account", "00441122")

    assert "Skipped line 3: total row" in result.stdout


@pytest.mark.parametrize(
    ("options", "cause"),
    [
        (["--account", "7777"], "--account '7777' is not a known account"),
        (["--account", "12"], "--account '12' is not a full account number"),
        (["--account", "Z9003344"], "'00441122' differs from --account"),
        (["--account", "00441122", "--full-snapshot"], "excludes --account"),
    ],
)
def test_invalid_account_option_is_refused(
    account, other_account, run_cli, write_file, options, cause
):
    path = write_file("positions", "account,symbol,value\n00441122,VTI,10")

    assert cause in run_cli("import", "positions", path, *options).stderr
