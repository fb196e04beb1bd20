from datetime import timedelta
from unittest.mock import patch

from argon2 import PasswordHasher

from repbook.auth import passwords
from tests.support.concurrency import run_in_parallel
from tests.support.sign_in import create_sms_advisor, get_error


def test_fifth_wrong_password_locks_for_15_minutes(device):
    responses = device.submit_wrong_passwords(5)

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]
    assert responses[-1].json["retryAfter"] == 900


def test_correct_password_is_refused_while_locked(device, clock):
    device.submit_wrong_passwords(5)
    clock.shift(timedelta(minutes=14, seconds=59))

    assert get_error(device.submit_password()) == (423, "account_locked")


def test_refused_attempts_do_not_extend_the_lock(device, clock):
    device.submit_wrong_passwords(5)
    clock.shift(timedelta(minutes=10))
    device.submit_wrong_passwords(2)

    assert device.submit_password().json["retryAfter"] == 300


def test_lock_expiry_resets_the_counter(device, clock):
    device.submit_wrong_passwords(5)
    clock.shift(timedelta(minutes=15))

    assert device.submit_wrong_passwords(4)[-1].status_code == 401


def test_completed_sign_in_resets_the_counter(device):
    device.submit_wrong_passwords(4)

    assert device.sign_in().status_code == 200
    assert device.submit_wrong_passwords(4)[-1].status_code == 401


def test_correct_password_does_not_reset_the_counter(device):
    device.submit_wrong_passwords(4)
    device.submit_password()

    assert device.submit_password("wrong").status_code == 423


def test_wrong_codes_count_toward_the_same_lock(device):
    device.submit_wrong_passwords(3)
    device.submit_password()

    responses = [device.submit_code(device.get_wrong_code()) for _ in range(2)]

    assert [response.status_code for response in responses] == [401, 423]


def test_wrong_step_up_codes_count_toward_the_same_lock(device):
    device.sign_in()
    device.submit_wrong_passwords(4)
    device.post("/auth/step-up")

    assert device.submit_step_up_code(device.get_wrong_code()).status_code == 423


def test_correct_code_is_refused_while_locked(device):
    device.submit_password()
    device.submit_wrong_passwords(5)

    assert get_error(device.submit_code()) == (423, "account_locked")


def test_resend_is_refused_while_locked(device, clock):
    device.submit_password()
    device.submit_wrong_passwords(5)
    clock.shift(30)

    assert device.resend_code().status_code == 423


def test_step_up_is_refused_while_locked(device):
    device.sign_in()
    device.submit_wrong_passwords(5)

    assert device.post("/auth/step-up").status_code == 423


def test_of_20_parallel_wrong_passwords_5_are_checked(device):
    with patch.object(passwords, "verify_password", wraps=passwords.verify_password) as spy:
        responses = run_in_parallel(lambda: device.submit_password("wrong"), 20)

    assert spy.call_count == 5
    assert sorted(response.status_code for response in responses) == [401] * 4 + [423] * 16


def test_unknown_user_id_gets_the_same_responses(device):
    def collect_responses(user_id):
        responses = device.submit_wrong_passwords(6, user_id)
        return [(response.status_code, response.text) for response in responses]

    assert collect_responses("nobody") == collect_responses("astone")


def test_unknown_user_id_costs_one_argon2_hash(device):
    with patch.object(PasswordHasher, "hash") as spy:
        device.submit_password(user_id="nobody")

    assert spy.call_count == 1


def test_spellings_of_one_user_id_share_a_counter(device):
    device.submit_wrong_passwords(4)

    assert device.submit_password("wrong", " ASTONE").status_code == 423


def test_lock_does_not_affect_another_advisor(device):
    device.submit_wrong_passwords(5)

    assert device.sign_in(user_id=create_sms_advisor("second").user_id).status_code == 200


def test_lock_does_not_end_an_open_session(device, other_device):
    device.sign_in()

    other_device.submit_wrong_passwords(5)

    assert device.get_profile().status_code == 200
