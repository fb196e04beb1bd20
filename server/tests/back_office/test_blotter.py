import csv
from datetime import UTC, datetime
from io import StringIO

from sqlalchemy import select

from repbook.audit.models import AuditEvent
from repbook.clock import EASTERN
from repbook.database import db
from tests.support.check_images import create_front_image
from tests.support.deposits import build_allocation, create_deposit, post_deposit
from tests.support.factories import create_account, create_client


def export_rows(run_cli, *options):
    return list(csv.DictReader(StringIO(run_cli("deposits", "export", *options).stdout)))


def test_split_check_has_one_row_per_allocation(run_cli, api, advisor, account):
    other_account = create_account(create_client(advisor), number="4440001")
    allocations = [build_allocation(account, "300"), build_allocation(other_account, "200")]
    post_deposit(api, account, allocations=allocations)

    rows = export_rows(run_cli)

    assert [(row["account_number"], row["amount"], row["check_amount"]) for row in rows] == [
        ("0918273645", "300.00", "500.00"),
        ("4440001", "200.00", "500.00"),
    ]


def test_row_has_the_scanned_routing_and_check_numbers(run_cli, api, account):
    post_deposit(api, account, front=create_front_image(2001, routing_number="011000015"))

    [row] = export_rows(run_cli)

    assert (row["routing_number"], row["check_number"]) == ("011000015", "2001")


def test_cancelled_deposit_is_included_with_each_status_time(run_cli, advisor, account):
    create_deposit(
        advisor,
        account,
        status="Cancelled",
        created_at=datetime(2026, 3, 2, 15, tzinfo=UTC),
        updated_at=datetime(2026, 3, 2, 16, tzinfo=UTC),
    )

    [row] = export_rows(run_cli)

    assert {column: cell for column, cell in row.items() if column.endswith("_at")} == {
        "submitted_at": "2026-03-02T15:00:00+00:00",
        "under_review_at": "",
        "accepted_at": "",
        "rejected_at": "",
        "cancelled_at": "2026-03-02T16:00:00+00:00",
    }


def test_range_covers_whole_eastern_days(run_cli, advisor, account):
    for day, hour in [(1, 23), (2, 0), (3, 23), (4, 0)]:
        create_deposit(advisor, account, created_at=datetime(2026, 3, day, hour, tzinfo=EASTERN))

    rows = export_rows(run_cli, "--from", "2026-03-02", "--to", "2026-03-03")

    assert [row["received_date"] for row in rows] == ["2026-03-03", "2026-03-02"]


def test_reversed_range_leaves_an_existing_file_intact(run_cli, tmp_path):
    output_path = tmp_path / "blotter.csv"
    output_path.write_text("earlier export")

    result = run_cli(
        "deposits", "export", "--from", "2026-03-03", "--to", "2026-03-02", "--output", output_path
    )

    assert (result.exit_code, output_path.read_text()) == (2, "earlier export")


def test_export_writes_every_batch_newest_first(run_cli, advisor, account, monkeypatch):
    monkeypatch.setattr("repbook.csv_export.BATCH_ROW_COUNT", 2)
    references = [create_deposit(advisor, account).reference for _ in range(5)]

    assert [row["reference"] for row in export_rows(run_cli)] == references[::-1]


def test_text_cannot_run_as_a_formula(run_cli, advisor):
    account = create_account(create_client(advisor, full_name="=1+1"))
    create_deposit(advisor, account, status="Rejected", reject_reason="@SUM(A1)")

    [row] = export_rows(run_cli)

    assert (row["client_name"], row["reject_reason"]) == ("'=1+1", "'@SUM(A1)")


def test_images_are_exported_decrypted(run_cli, api, account, tmp_path):
    deposit = post_deposit(api, account).json

    run_cli("deposits", "export", "--images", tmp_path / "images")

    assert {path.name: path.read_bytes() for path in (tmp_path / "images").iterdir()} == {
        f"{deposit['reference']}-front.jpg": api.get(deposit["frontImagePath"]).data,
        f"{deposit['reference']}-back.jpg": api.get(deposit["backImagePath"]).data,
    }


def test_missing_image_file_fails_the_export(run_cli, deposit, tmp_path):
    result = run_cli("deposits", "export", "--images", tmp_path)

    assert result.exit_code == 1
    assert deposit.image_key in result.stderr


def test_export_is_audited(run_cli):
    run_cli("deposits", "export", "--from", "2026-03-02")

    details = db.session.scalar(select(AuditEvent.details).filter_by(action="deposits.exported"))
    expected = {"from_date": "2026-03-02", "to_date": None, "includes_images": False}
    assert details.items() >= expected.items()


def test_unwritable_output_fails_with_its_cause(run_cli, tmp_path):
    result = run_cli("deposits", "export", "--output", tmp_path / "missing" / "blotter.csv")

    assert result.exit_code == 1
    assert "No such file or directory" in result.stderr
