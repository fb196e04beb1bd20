import pytest

from tests.support.factories import create_account, create_client


@pytest.fixture
def client(advisor):
    return create_client(advisor, full_name="Morgan Reyes")


@pytest.fixture
def account(client):
    return create_account(client, number="918273645")
