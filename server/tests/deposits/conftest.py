import pytest

from tests.support.api import create_signed_in_client
from tests.support.factories import create_account, create_advisor, create_client


@pytest.fixture
def client(advisor):
    return create_client(advisor, full_name="Morgan Reyes")


@pytest.fixture
def account(client):
    return create_account(client, number="918273645")


@pytest.fixture
def other_advisor(app):
    return create_advisor()


@pytest.fixture
def other_account(other_advisor):
    return create_account(create_client(other_advisor))


@pytest.fixture
def other_api(app, other_advisor):
    return create_signed_in_client(app, other_advisor)
