import pytest
from sqlalchemy import select

from repbook.audit.models import AuditEvent
from repbook.back_office.models import ApiKey
from repbook.database import db
from tests.support.sign_in import get_error


def test_created_key_authorizes_the_back_office_routes(app, run_cli):
    secret = run_cli("api-keys", "create", "posting").stdout.strip()

    response = app.test_client().get(
        "/back-office/deposits", headers={"Authorization": f"Bearer {secret}"}
    )

    assert response.status_code == 200


def test_secret_is_not_stored(run_cli):
    secret = run_cli("api-keys", "create", "posting").stdout.strip()

    assert secret not in str(db.session.execute(select(ApiKey.__table__)).one())


def test_revoked_key_is_refused(back_office, run_cli):
    run_cli("api-keys", "revoke", "posting")

    assert get_error(back_office.get("/back-office/deposits")) == (401, "invalid_api_key")


def test_list_shows_which_keys_are_revoked(run_cli):
    run_cli("api-keys", "create", "new")
    run_cli("api-keys", "create", "old")
    run_cli("api-keys", "revoke", "old")

    *_, new_line, old_line = run_cli("api-keys", "list").stdout.splitlines()

    assert "active" in new_line
    assert "revoked" in old_line


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("create", "posting"), "already named 'posting'"),
        (("create", "two words"), "must be 1 to 64"),
        (("revoke", "unknown"), "No API key is named 'unknown'"),
    ],
)
def test_refused_command_exits_1_with_its_cause(back_office, run_cli, arguments, expected_message):
    result = run_cli("api-keys", *arguments)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_creation_and_revocation_are_audited(run_cli):
    run_cli("api-keys", "create", "posting")
    run_cli("api-keys", "revoke", "posting")

    actions = db.session.scalars(select(AuditEvent.action).order_by(AuditEvent.id)).all()
    assert actions == ["api_key.created", "api_key.revoked"]
