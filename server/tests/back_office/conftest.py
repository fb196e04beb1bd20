import pytest

from repbook.back_office.api_keys import create_api_key
from repbook.clock import get_current_time
from tests.support.deposits import create_deposit
from tests.support.factories import create_account, create_client


@pytest.fixture
def account(advisor):
    return create_account(create_client(advisor), number="0918273645")


@pytest.fixture
def deposit(advisor, account):
    return create_deposit(advisor, account)


@pytest.fixture
def back_office(app):
    """A test client that sends the API key named "posting"."""
    client = app.test_client()
    secret = create_api_key("posting", get_current_time())
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {secret}"
    return client
