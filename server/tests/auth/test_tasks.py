from datetime import timedelta

import pytest
from pyotp import TOTP
from sqlalchemy import func, select

from repbook.auth.models import AdvisorSession, AttemptCounter, Challenge, UsedTotpStep
from repbook.auth.tasks import remove_expired_auth_rows
from repbook.database import db
from tests.support.sign_in import TOTP_SECRET, create_authenticator_advisor


def count_rows_after_cleanup(model):
    remove_expired_auth_rows()
    return db.session.scalar(select(func.count()).select_from(model))


@pytest.fixture
def assert_retention(clock):
    def assert_removed_at(model, retention):
        clock.shift(retention - timedelta(seconds=1))
        assert count_rows_after_cleanup(model) == 1
        clock.shift(1)
        assert count_rows_after_cleanup(model) == 0

    return assert_removed_at


def test_challenge_is_removed_when_it_expires(device, assert_retention):
    device.submit_password()

    assert_retention(Challenge, timedelta(minutes=5))


def test_expired_session_is_removed_after_7_days(device, assert_retention):
    device.sign_in()

    assert_retention(AdvisorSession, timedelta(days=7, hours=12))


def test_revoked_session_is_removed(device):
    device.sign_in()
    device.post("/auth/logout")

    assert count_rows_after_cleanup(AdvisorSession) == 0


def test_lock_is_removed_when_it_expires(device, assert_retention):
    device.submit_wrong_passwords(5)

    assert_retention(AttemptCounter, timedelta(minutes=15))


def test_counter_below_the_limit_is_removed_after_30_days(device, assert_retention):
    device.submit_wrong_passwords(4)

    assert_retention(AttemptCounter, timedelta(days=30))


def test_used_totp_step_is_removed_after_an_hour(device, assert_retention):
    device.submit_password(user_id=create_authenticator_advisor("second").user_id)
    device.submit_code(TOTP(TOTP_SECRET).now())

    assert_retention(UsedTotpStep, timedelta(hours=1))
