from datetime import timedelta

import pytest

from tests.support.sign_in import create_sms_advisor, get_error


@pytest.fixture(autouse=True)
def sign_in(device):
    device.sign_in()


def test_secret_unlocks_a_locked_session(device, clock):
    unlock_secret = device.enable_biometrics()
    clock.shift(timedelta(hours=1))

    device.unlock_session(unlock_secret)

    assert device.get_profile().status_code == 200


def test_secret_unlocks_a_later_session_of_the_same_device(device):
    unlock_secret = device.enable_biometrics()
    device.post("/auth/logout")
    device.sign_in()

    assert device.unlock_session(unlock_secret).status_code == 200


def test_secret_does_not_unlock_a_session_of_another_device(device, other_device):
    other_device.sign_in()

    response = other_device.unlock_session(device.enable_biometrics())

    assert get_error(response) == (401, "invalid_unlock_secret")


def test_secret_does_not_unlock_a_session_of_another_advisor_on_the_same_device(device):
    unlock_secret = device.enable_biometrics()
    device.sign_in(user_id=create_sms_advisor("second").user_id)

    assert get_error(device.unlock_session(unlock_secret)) == (401, "invalid_unlock_secret")


def test_sessions_without_a_device_id_share_no_secret(device):
    device.device_id = None
    device.sign_in()
    unlock_secret = device.enable_biometrics()
    device.sign_in()

    assert get_error(device.unlock_session(unlock_secret)) == (401, "invalid_unlock_secret")


def test_wrong_secret_leaves_the_session_locked(device, clock):
    device.enable_biometrics()
    clock.shift(timedelta(hours=1))

    device.unlock_session("wrong")

    assert get_error(device.get_profile()) == (403, "session_locked")


def test_unlock_fails_after_12_hours(device, clock):
    unlock_secret = device.enable_biometrics()
    clock.shift(timedelta(hours=11, minutes=59))
    assert device.unlock_session(unlock_secret).status_code == 200

    clock.shift(timedelta(minutes=1))

    assert get_error(device.unlock_session(unlock_secret)) == (401, "session_expired")


def test_unlock_fails_after_sign_out(device):
    unlock_secret = device.enable_biometrics()
    device.post("/auth/logout")

    assert get_error(device.unlock_session(unlock_secret)) == (401, "session_ended")


def test_unlock_with_a_replayed_refresh_token_revokes_the_session(device):
    unlock_secret = device.enable_biometrics()
    first_token = device.refresh_token
    device.refresh_tokens()
    device.refresh_tokens()

    device.unlock_session(unlock_secret, first_token)

    assert get_error(device.get_profile()) == (401, "session_ended")


def test_enabling_again_invalidates_the_previous_secret(device):
    previous_secret = device.enable_biometrics()
    device.enable_biometrics()

    assert get_error(device.unlock_session(previous_secret)) == (401, "invalid_unlock_secret")


def test_disabling_invalidates_the_secret(device):
    unlock_secret = device.enable_biometrics()
    device.send_request("DELETE", "/auth/biometrics")

    assert get_error(device.unlock_session(unlock_secret)) == (401, "invalid_unlock_secret")


def test_profile_reports_biometrics_for_its_own_device_only(device, other_device):
    device.enable_biometrics()

    assert device.get_profile().json["biometricEnabled"] is True
    assert other_device.sign_in().json["advisor"]["biometricEnabled"] is False


def test_enabling_with_a_stale_second_factor_fails(device, clock):
    clock.shift(timedelta(minutes=5, seconds=1))

    assert get_error(device.post("/auth/biometrics")) == (403, "second_factor_stale")


def test_step_up_renews_the_second_factor(device, clock):
    clock.shift(timedelta(minutes=6))
    device.post("/auth/step-up")

    assert device.submit_step_up_code().status_code == 204
    assert device.post("/auth/biometrics").status_code == 200


def test_step_up_challenge_starts_no_session(device):
    device.post("/auth/step-up")

    assert get_error(device.submit_code()) == (401, "challenge_expired")


def test_step_up_challenge_is_bound_to_its_session(device, other_device):
    other_device.sign_in()
    other_device.challenge_id = device.post("/auth/step-up").json["challengeId"]

    assert get_error(other_device.submit_step_up_code()) == (401, "challenge_expired")
