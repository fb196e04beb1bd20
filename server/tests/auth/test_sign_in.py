from datetime import timedelta

import pytest
from pyotp import TOTP

from repbook.clock import get_current_time
from tests.support.concurrency import run_in_parallel
from tests.support.sign_in import TOTP_SECRET, create_authenticator_advisor, get_error


def get_totp_code(step_offset=0):
    return TOTP(TOTP_SECRET).at(get_current_time() + timedelta(seconds=30 * step_offset))


class TestPassword:
    def test_correct_password_returns_an_sms_challenge(self, device):
        assert device.submit_password().json == {
            "challengeId": device.challenge_id,
            "method": "sms",
            "phoneLast4": "0188",
            "resendAfter": 30,
        }

    def test_wrong_password_answers_invalid_credentials(self, device):
        response = device.submit_password("wrong")

        assert response.status_code == 401
        assert response.json == {"code": "invalid_credentials", "message": "Invalid credentials"}

    def test_wrong_password_sends_no_code(self, device, mail_server):
        device.submit_password("wrong")

        assert mail_server.messages == []

    def test_user_id_is_trimmed_and_case_insensitive(self, device):
        assert device.submit_password(user_id=" AStone\t").status_code == 200


class TestSmsCode:
    def test_code_goes_to_the_gateway_address_of_the_phone(self, device, mail_server):
        device.submit_password()

        assert mail_server.messages[0].recipients == ["4155550188@sms.example.com"]

    def test_correct_code_returns_a_working_access_token(self, device):
        device.sign_in()

        assert device.get_profile().json["userId"] == "astone"

    def test_session_expires_12_hours_after_sign_in(self, device):
        assert device.sign_in().json["expiresAt"] == "2026-03-03T02:00:00Z"

    def test_wrong_code_leaves_the_challenge_usable(self, device):
        device.submit_password()

        assert get_error(device.submit_code(device.get_wrong_code())) == (401, "invalid_code")
        assert device.submit_code().status_code == 200

    def test_used_code_fails(self, device):
        device.sign_in()

        assert get_error(device.submit_code()) == (401, "challenge_expired")

    def test_expired_code_fails(self, device, clock):
        device.submit_password()
        clock.shift(timedelta(minutes=5))

        assert get_error(device.submit_code()) == (401, "challenge_expired")

    def test_code_is_bound_to_its_challenge(self, device):
        device.submit_password()
        first_code = device.get_sms_code()
        device.submit_password()

        assert get_error(device.submit_code(first_code)) == (401, "invalid_code")

    def test_parallel_uses_of_one_code_start_one_session(self, device):
        device.submit_password()

        responses = run_in_parallel(device.submit_code, 4)

        assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


class TestResend:
    @pytest.fixture(autouse=True)
    def submit_password(self, device):
        device.submit_password()

    def test_resend_within_30_seconds_reports_the_remaining_time(self, device, clock):
        clock.shift(12)

        response = device.resend_code()

        assert get_error(response) == (429, "resend_too_soon")
        assert response.json["retryAfter"] == 18

    def test_resent_code_is_valid_for_its_own_five_minutes(self, device, clock):
        clock.shift(timedelta(minutes=4))
        device.resend_code()
        clock.shift(timedelta(minutes=4))

        assert device.submit_code().status_code == 200

    def test_resend_invalidates_the_previous_code(self, device, clock):
        previous_code = device.get_sms_code()
        clock.shift(30)
        device.resend_code()

        assert get_error(device.submit_code(previous_code)) == (401, "invalid_code")

    def test_fourth_resend_is_refused(self, device, clock):
        status_codes = []
        for _ in range(4):
            clock.shift(30)
            status_codes.append(device.resend_code().status_code)

        assert status_codes == [200, 200, 200, 409]

    def test_parallel_resends_send_one_code(self, device, clock, mail_server):
        mail_server.reset()
        clock.shift(30)

        run_in_parallel(device.resend_code, 6)

        assert len(mail_server.messages) == 1


class TestAuthenticatorCode:
    @pytest.fixture
    def advisor(self, app):
        return create_authenticator_advisor()

    def test_challenge_names_the_authenticator_method(self, device):
        challenge = device.submit_password().json

        assert (challenge["method"], challenge["phoneLast4"]) == ("authenticator", None)

    def test_challenge_sends_no_sms(self, device, mail_server):
        device.submit_password()

        assert mail_server.messages == []

    @pytest.mark.parametrize(
        ("step_offset", "expected_status_code"),
        [(-2, 401), (-1, 200), (0, 200), (1, 200), (2, 401)],
    )
    def test_one_step_of_clock_drift_is_allowed(self, device, step_offset, expected_status_code):
        device.submit_password()

        assert device.submit_code(get_totp_code(step_offset)).status_code == expected_status_code

    def test_used_code_fails(self, device):
        device.submit_password()
        device.submit_code(get_totp_code())
        device.submit_password()

        assert get_error(device.submit_code(get_totp_code())) == (401, "invalid_code")

    def test_resend_is_refused(self, device):
        device.submit_password()

        assert get_error(device.resend_code()) == (409, "resend_unsupported")
