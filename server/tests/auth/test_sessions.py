from datetime import timedelta

import jwt
import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.sign_in import get_error


@pytest.fixture(autouse=True)
def sign_in(device):
    device.sign_in()


class TestInactivity:
    def test_session_that_only_polls_and_refreshes_locks(self, device, clock):
        for _ in range(10):
            clock.shift(timedelta(minutes=1))
            assert device.refresh_tokens().status_code == 200
            assert device.get_profile().status_code == 200

        clock.shift(timedelta(minutes=1))

        assert get_error(device.get_profile()) == (403, "session_locked")

    def test_heartbeat_postpones_the_lock(self, device, clock):
        clock.shift(timedelta(minutes=7))
        device.post("/auth/heartbeat")
        clock.shift(timedelta(minutes=7))

        assert device.get_profile().status_code == 200

    def test_touch_30_seconds_after_the_last_heartbeat_gets_its_full_timeout(self, device, clock):
        clock.shift(timedelta(minutes=10, seconds=30))

        assert device.post("/auth/heartbeat").status_code == 204

    def test_heartbeat_does_not_unlock_a_locked_session(self, device, clock):
        clock.shift(timedelta(minutes=10, seconds=45))

        assert get_error(device.post("/auth/heartbeat")) == (403, "session_locked")

    def test_refresh_does_not_unlock_a_locked_session(self, device, clock):
        clock.shift(timedelta(minutes=11))

        assert get_error(device.refresh_tokens()) == (403, "session_locked")

    def test_shorter_timeout_applies_at_once(self, device, clock):
        device.update_profile({"sessionTimeoutMin": 5})
        clock.shift(timedelta(minutes=6))

        assert get_error(device.get_profile()) == (403, "session_locked")

    def test_longer_timeout_applies_at_once(self, device, clock):
        device.update_profile({"sessionTimeoutMin": 15})
        clock.shift(timedelta(minutes=14))

        assert device.get_profile().status_code == 200

    def test_longer_timeout_does_not_unlock_a_locked_session(self, device, other_device, clock):
        clock.shift(timedelta(minutes=11))
        other_device.sign_in()

        other_device.update_profile({"sessionTimeoutMin": 15})

        assert get_error(device.get_profile()) == (403, "session_locked")


class TestExpiry:
    def test_access_token_expires_after_15_minutes(self, device, clock):
        clock.shift(timedelta(minutes=8))
        device.post("/auth/heartbeat")
        clock.shift(timedelta(minutes=7))

        assert get_error(device.get_profile()) == (401, "invalid_token")

    def test_refresh_fails_after_12_hours_of_constant_activity(self, device, clock):
        for _ in range(72):
            device.refresh_tokens()
            assert device.post("/auth/heartbeat").status_code == 204
            clock.shift(timedelta(minutes=10))

        assert get_error(device.refresh_tokens()) == (401, "session_expired")

    def test_access_token_reports_the_12_hour_limit(self, device, clock):
        clock.shift(timedelta(hours=12))

        assert get_error(device.get_profile()) == (401, "session_expired")


class TestSignOut:
    def test_sign_out_ends_the_access_token_at_once(self, device):
        device.post("/auth/logout")

        assert get_error(device.get_profile()) == (401, "session_ended")

    @pytest.mark.parametrize("token_name", ["access_token", "refresh_token"])
    def test_either_token_signs_out_a_locked_session(self, device, clock, token_name):
        clock.shift(timedelta(hours=1))

        device.post("/auth/logout", token=getattr(device, token_name))

        assert get_error(device.refresh_tokens()) == (401, "session_ended")

    def test_sign_out_is_idempotent(self, device):
        assert [device.post("/auth/logout").status_code for _ in range(2)] == [204, 204]

    def test_sign_out_keeps_the_session_of_another_device(self, device, other_device):
        other_device.sign_in()

        device.post("/auth/logout")

        assert other_device.get_profile().status_code == 200


class TestRotation:
    def test_lost_refresh_response_does_not_end_the_session(self, device):
        previous_token = device.refresh_token
        device.refresh_tokens()

        assert device.refresh_tokens(previous_token).status_code == 200
        assert device.refresh_tokens().status_code == 200

    def test_parallel_refreshes_with_one_token_all_succeed(self, device):
        token = device.refresh_token

        responses = run_in_parallel(lambda: device.refresh_tokens(token), 10)

        assert [response.status_code for response in responses] == [200] * 10

    def test_replayed_old_token_revokes_the_session(self, device):
        old_token = device.refresh_token
        device.refresh_tokens()
        device.refresh_tokens()

        assert get_error(device.refresh_tokens(old_token)) == (401, "session_ended")
        assert get_error(device.get_profile()) == (401, "session_ended")

    def test_use_of_two_successors_of_one_token_revokes_the_session(self, device, other_device):
        other_device.refresh_tokens(device.refresh_token)
        device.refresh_tokens()
        other_device.refresh_tokens()

        device.refresh_tokens()

        assert get_error(other_device.get_profile()) == (401, "session_ended")


class TestTokenValidation:
    def test_refresh_token_is_not_an_access_token(self, device):
        device.access_token = device.refresh_token

        assert get_error(device.get_profile()) == (401, "invalid_token")

    def test_access_token_is_not_a_refresh_token(self, device):
        assert get_error(device.refresh_tokens(device.access_token)) == (401, "invalid_token")

    @pytest.mark.parametrize(("key", "algorithm"), [("k" * 64, "HS256"), (None, "none")])
    def test_token_without_the_server_signature_is_refused(self, device, key, algorithm):
        claims = jwt.decode(device.access_token, options={"verify_signature": False})
        device.access_token = jwt.encode(claims, key, algorithm)

        assert get_error(device.get_profile()) == (401, "invalid_token")

    def test_new_token_works_on_a_host_whose_clock_is_behind(self, device, clock):
        clock.shift(-5)

        assert device.get_profile().status_code == 200
