import pyotp
import pytest
from sqlalchemy import select

from repbook.advisors.service import list_advisors
from repbook.audit.models import AuditEvent
from repbook.database import db
from tests.support.sign_in import PASSWORD, USER_ID, AuthClient, create_sms_advisor, get_error

NEW_PASSWORD = " copper meadow 41 "
REVOKING_COMMANDS = ("disable", "reset-password", "reset-mfa", "revoke-sessions")
AUDIT_ACTIONS = {
    "disable": "advisor.disabled",
    "enable": "advisor.enabled",
    "unlock": "advisor.unlocked",
    "reset-password": "advisor.password_reset",
    "reset-mfa": "advisor.mfa_reset",
    "revoke-sessions": "advisor.sessions_revoked",
}


@pytest.fixture
def device(app, mail_server):
    return AuthClient(app, mail_server)


@pytest.fixture
def run_command(run_cli):
    def run_for_advisor(command, *options, user_id=USER_ID, password=NEW_PASSWORD):
        return run_cli("advisors", command, user_id, *options, input=f"{password}\n" * 2)

    return run_for_advisor


def get_printed_totp_code(result):
    return pyotp.parse_uri(result.stdout.splitlines()[-1]).now()


def list_audit_actions():
    return db.session.scalars(select(AuditEvent.action)).all()


class TestCreate:
    OPTIONS = ("--rep-code", "A417", "--name", "Zoë Stone", "--email", "zoe@example.com")

    def test_advisor_with_a_phone_signs_in_by_sms(self, run_command, device):
        run_command("create", *self.OPTIONS, "--phone", "4155550123", "--password-stdin")

        assert device.sign_in(NEW_PASSWORD).json["advisor"]["displayName"] == "Zoë Stone"

    def test_phone_is_normalized_for_the_sms_gateway(self, run_command, device, mail_server):
        run_command("create", *self.OPTIONS, "--phone", "(415) 555-0123")

        device.submit_password(NEW_PASSWORD)

        assert mail_server.messages[0].recipients == ["4155550123@sms.example.com"]

    def test_advisor_without_a_phone_signs_in_with_the_printed_uri(self, run_command, device):
        result = run_command("create", *self.OPTIONS)
        device.submit_password(NEW_PASSWORD)

        assert device.submit_code(get_printed_totp_code(result)).status_code == 200

    def test_password_is_stored_as_argon2id(self, run_command):
        run_command("create", *self.OPTIONS)

        assert list_advisors()[0].password_hash.startswith("$argon2id$v=19$m=65536,t=3,p=4$")

    def test_creation_is_audited(self, run_command):
        run_command("create", *self.OPTIONS)

        assert list_audit_actions() == ["advisor.created"]

    def test_user_id_that_differs_only_in_case_is_refused(self, run_command):
        create_sms_advisor()

        result = run_command("create", *self.OPTIONS, user_id="AStone")

        assert result.stderr.endswith("Error: User ID 'astone' is already in use.\n")

    def test_duplicate_rep_code_is_refused(self, run_command):
        create_sms_advisor("first", rep_code="A417")

        result = run_command("create", *self.OPTIONS)

        assert result.stderr.endswith("Error: Rep code 'A417' is already in use.\n")

    @pytest.mark.parametrize(
        ("option", "value", "label"),
        [
            ("--rep-code", "A" * 17, "Rep code"),
            ("--name", " ", "Name"),
            ("--name", "A\udcffB", "Name"),
            ("--email", "zoe", "Email"),
            ("--email", "zoë@example.com", "Email"),
            ("--email", "zoe,ann@example.com", "Email"),
            ("--phone", "555-0123", "Phone"),
            ("--phone", "4155550123@example.com", "Phone"),
        ],
    )
    def test_invalid_value_is_named_and_creates_nothing(self, run_command, option, value, label):
        result = run_command("create", *self.OPTIONS, option, value)

        assert result.exit_code == 1
        assert f"Error: {label} " in result.stderr
        assert list_advisors() == []


class TestManage:
    @pytest.fixture(autouse=True)
    def advisor(self, app):
        return create_sms_advisor()

    def test_list_shows_each_status(self, run_cli, run_command, device):
        run_command("disable", user_id=create_sms_advisor("second").user_id)
        device.submit_wrong_passwords(5, create_sms_advisor("third").user_id)

        lines = run_cli("advisors", "list").stdout.splitlines()

        assert [line.split()[-1] for line in lines] == ["STATUS", "active", "disabled", "locked"]

    @pytest.mark.parametrize("command", AUDIT_ACTIONS)
    def test_command_is_audited(self, run_command, command):
        assert run_command(command).exit_code == 0
        assert list_audit_actions() == [AUDIT_ACTIONS[command]]

    @pytest.mark.parametrize("command", AUDIT_ACTIONS)
    def test_unknown_user_id_exits_with_1(self, run_command, command):
        result = run_command(command, user_id="nobody")

        assert result.exit_code == 1
        assert "No advisor has the user ID 'nobody'" in result.stderr

    @pytest.mark.parametrize("command", REVOKING_COMMANDS)
    def test_command_ends_sessions_at_once(self, run_command, device, command):
        device.sign_in()

        run_command(command)

        assert get_error(device.get_profile()) == (401, "session_ended")

    @pytest.mark.parametrize("command", REVOKING_COMMANDS)
    def test_command_cancels_a_pending_challenge(self, run_command, device, command):
        device.submit_password()

        run_command(command)

        assert get_error(device.submit_code()) == (401, "challenge_expired")

    def test_revoke_sessions_disables_biometric_unlock(self, run_command, device):
        device.sign_in()
        device.enable_biometrics()

        run_command("revoke-sessions")

        assert device.sign_in().json["advisor"]["biometricEnabled"] is False

    def test_disabled_advisor_gets_invalid_credentials(self, run_command, device):
        run_command("disable")

        assert get_error(device.submit_password()) == (401, "invalid_credentials")

    def test_enable_allows_sign_in(self, run_command, device):
        run_command("disable")

        run_command("enable")

        assert device.sign_in().status_code == 200

    def test_enable_does_not_restore_earlier_sessions(self, run_command, device):
        device.sign_in()
        run_command("disable")

        run_command("enable")

        assert device.get_profile().status_code == 401

    @pytest.mark.parametrize(
        ("command", "password"), [("unlock", PASSWORD), ("reset-password", NEW_PASSWORD)]
    )
    def test_command_clears_the_lock(self, run_command, device, command, password):
        device.submit_wrong_passwords(5)

        run_command(command)

        assert device.sign_in(password).status_code == 200

    def test_reset_password_invalidates_the_old_password(self, run_command, device):
        run_command("reset-password", "--password-stdin")

        assert device.submit_password(PASSWORD).status_code == 401

    def test_short_password_is_refused_and_changes_nothing(self, run_command, device):
        result = run_command("reset-password", password="short")

        assert "12 to 256" in result.stderr
        assert device.sign_in().status_code == 200

    def test_reset_mfa_moves_codes_to_a_new_phone(self, run_command, device):
        run_command("reset-mfa", "--phone", "212-555-0147")

        assert device.submit_password().json["phoneLast4"] == "0147"

    def test_reset_mfa_moves_codes_to_an_authenticator(self, run_command, device):
        result = run_command("reset-mfa")
        device.submit_password()

        assert device.submit_code(get_printed_totp_code(result)).status_code == 200
