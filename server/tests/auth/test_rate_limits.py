import pytest
from pydantic import ValidationError

from tests.support.sign_in import create_sms_advisor, get_error


def test_branch_of_100_advisors_signs_in_from_one_address(device):
    user_ids = [create_sms_advisor(f"branch{index}").user_id for index in range(100)]

    assert {device.sign_in(user_id=user_id).status_code for user_id in user_ids} == {200}


def test_address_over_the_limit_gets_429_with_retry_after(device, override_settings):
    override_settings(sign_in_rate_limit="2 per minute")

    response = device.submit_wrong_passwords(3)[-1]

    assert get_error(response) == (429, "rate_limited")
    assert response.json["retryAfter"] == pytest.approx(60, abs=1)


def test_forwarded_address_is_ignored_by_default(app, override_settings):
    override_settings(sign_in_rate_limit="1 per minute")
    client = app.test_client()
    body = {"challengeId": "unknown"}
    client.post("/auth/resend", json=body, headers={"X-Forwarded-For": "192.0.2.1"})

    response = client.post("/auth/resend", json=body, headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == 429


def test_sms_limit_is_shared_by_sign_in_step_up_and_resend(device, override_settings, clock):
    override_settings(sms_rate_limit="2 per hour")
    device.sign_in()
    device.post("/auth/step-up")
    clock.shift(30)

    response = device.resend_code()

    assert get_error(response) == (429, "rate_limited")
    assert response.json["retryAfter"] == pytest.approx(3570, abs=1)


def test_sms_limit_is_per_advisor(device, override_settings):
    override_settings(sms_rate_limit="1 per hour")
    device.submit_password()

    assert device.submit_password(user_id=create_sms_advisor("second").user_id).status_code == 200


def test_unparsable_limit_setting_is_refused(override_settings):
    with pytest.raises(ValidationError, match="sms_rate_limit"):
        override_settings(sms_rate_limit="often")
