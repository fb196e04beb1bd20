import pytest

from repbook.auth.sessions import issue_access_token, start_session
from repbook.clock import get_current_time
from repbook.database import db
from repbook.extensions import socketio
from tests.support.deposits import create_deposit
from tests.support.factories import create_account, create_client


@pytest.fixture
def account(advisor):
    return create_account(create_client(advisor))


@pytest.fixture
def deposit(advisor, account):
    return create_deposit(advisor, account)


@pytest.fixture
def session(advisor):
    session = start_session(advisor, get_current_time())
    db.session.commit()
    return session


@pytest.fixture
def socket_client(app, session):
    """A Socket.IO client connected as `session`."""
    client = socketio.test_client(app, auth={"token": issue_access_token(session)})
    yield client
    if client.is_connected():
        client.disconnect()
