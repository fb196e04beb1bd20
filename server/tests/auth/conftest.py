from datetime import UTC, datetime

import pytest

from tests.support.sign_in import AuthClient, create_sms_advisor


@pytest.fixture(autouse=True)
def clock(time_machine):
    """A frozen clock; `clock.shift` advances it."""
    time_machine.move_to(datetime(2026, 3, 2, 14, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def advisor(app):
    return create_sms_advisor()


@pytest.fixture
def device(app, advisor, mail_server):
    return AuthClient(app, mail_server)


@pytest.fixture
def other_device(app, mail_server):
    return AuthClient(app, mail_server, "device-2")
