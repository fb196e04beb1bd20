import pytest

from tests.support.factories import create_account, create_client


@pytest.fixture
def account(advisor):
    return create_account(create_client(advisor))
