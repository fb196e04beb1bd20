"""An import that has added a client for an advisor holds no lock that the advisor needs."""

import pytest
from sqlalchemy import event

from repbook.database import db
from repbook.imports.service import import_files
from tests.support.sign_in import USER_ID, AuthClient, create_sms_advisor


@pytest.fixture
def advisor(app):
    return create_sms_advisor()


@pytest.fixture
def run_during_import(advisor, tmp_path):
    """Return a function that calls `action` after an import inserts a client, before it commits."""
    path = tmp_path / "clients.csv"
    path.write_text(f"client_id,rep_code,full_name\nK-1,{advisor.rep_code},Morgan Reyes\n")

    def run_action(action):
        results = []

        def run_after_insert(_connection, _cursor, statement, *_):
            if statement.startswith("INSERT INTO clients"):
                results.append(action())

        event.listen(db.session.connection(), "after_cursor_execute", run_after_insert)
        import_files({"clients": path})
        [result] = results
        return result

    return run_action


def test_advisor_signs_in(app, mail_server, run_during_import):
    response = run_during_import(AuthClient(app, mail_server).sign_in)

    assert response.status_code == 200


def test_advisor_changes_a_setting(api, run_during_import):
    response = run_during_import(lambda: api.patch("/me", json={"sessionTimeoutMin": 15}))

    assert response.status_code == 200


def test_administrator_disables_the_advisor(run_cli, run_during_import):
    result = run_during_import(lambda: run_cli("advisors", "disable", USER_ID))

    assert result.exit_code == 0
