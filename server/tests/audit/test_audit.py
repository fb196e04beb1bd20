import csv
import os
import pwd
from datetime import datetime
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from repbook.audit.models import AuditEvent
from repbook.database import db
from tests.support.factories import create_advisor, save_row


def create_event(timestamp="2026-03-02T14:00:00Z", **columns):
    defaults = {"action": "client.read", "details": {}}
    return save_row(AuditEvent(occurred_at=datetime.fromisoformat(timestamp), **defaults | columns))


def get_event_details():
    return db.session.scalars(select(AuditEvent.details)).one()


@pytest.fixture
def export_rows(run_cli):
    def run_export(*options):
        return list(csv.DictReader(run_cli("audit", "export", *options).stdout.splitlines()))

    return run_export


def test_export_writes_every_column(export_rows, advisor):
    event = create_event(advisor_id=advisor.id, remote_address="192.0.2.7", details={"id": 5})

    assert export_rows() == [
        {
            "id": str(event.id),
            "occurred_at": "2026-03-02T14:00:00+00:00",
            "action": "client.read",
            "advisor_id": str(advisor.id),
            "user_id": advisor.user_id,
            "remote_address": "192.0.2.7",
            "details": '{"id": 5}',
        }
    ]


def test_export_range_covers_whole_eastern_days(export_rows):
    create_event("2026-03-01T23:59:59-05:00", action="before")
    create_event("2026-03-02T00:00:00-05:00", action="first")
    create_event("2026-03-02T23:59:59.999999-05:00", action="last")
    create_event("2026-03-03T00:00:00-05:00", action="after")

    rows = export_rows("--from", "2026-03-02", "--to", "2026-03-02")

    assert [row["action"] for row in rows] == ["first", "last"]


def test_export_accepts_the_widest_range(export_rows):
    create_event()

    assert len(export_rows("--from", "0001-01-01", "--to", "9999-12-31")) == 1


def test_reversed_range_is_refused_and_keeps_the_output_file(run_cli, tmp_path):
    path = tmp_path / "audit.csv"
    path.write_text("earlier export")

    result = run_cli("audit", "export", "--from=2026-03-03", "--to=2026-03-02", "--output", path)

    assert result.exit_code == 2
    assert path.read_text() == "earlier export"


def test_export_writes_to_the_output_file(run_cli, tmp_path):
    create_event()

    run_cli("audit", "export", "--output", tmp_path / "audit.csv")

    assert "client.read" in (tmp_path / "audit.csv").read_text()


def test_export_escapes_formulas(export_rows):
    create_event(advisor_id=create_advisor(user_id="@sum").id)

    assert export_rows()[0]["user_id"] == "'@sum"


def test_export_is_audited(export_rows):
    export_rows()

    assert [row["action"] for row in export_rows()] == ["audit.exported"]


def test_event_of_a_request_has_its_remote_address(api):
    api.get("/clients", environ_overrides={"REMOTE_ADDR": "192.0.2.7"})

    assert db.session.scalar(select(AuditEvent.remote_address)) == "192.0.2.7"


def test_event_of_a_command_names_the_user_of_the_process(run_cli, monkeypatch):
    monkeypatch.setenv("USER", "someone-else")

    run_cli("api-keys", "create", "posting-system")

    assert get_event_details()["os_user"] == pwd.getpwuid(os.getuid()).pw_name


def test_event_of_a_command_has_the_uid_of_a_user_without_a_name(run_cli, monkeypatch):
    monkeypatch.setattr(pwd, "getpwuid", Mock(side_effect=KeyError))

    run_cli("api-keys", "create", "posting-system")

    assert get_event_details()["os_user"] == str(os.getuid())


def test_event_of_a_command_names_the_sudo_caller(run_cli, monkeypatch):
    monkeypatch.setenv("SUDO_USER", "jordan")

    run_cli("api-keys", "create", "posting-system")

    assert get_event_details()["sudo_user"] == "jordan"


def test_event_of_a_request_names_no_operator(api):
    api.get("/clients")

    assert get_event_details() == {}


def test_event_cannot_be_updated(app):
    create_event().action = "changed"

    with pytest.raises(RuntimeError, match="append-only"):
        db.session.commit()


def test_event_cannot_be_deleted(app):
    db.session.delete(create_event())

    with pytest.raises(RuntimeError, match="append-only"):
        db.session.commit()
