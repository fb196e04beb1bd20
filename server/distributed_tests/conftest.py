"""One deployment with two gunicorn instances, shared by every test."""

import pytest

from benchmarks.deployment import Deployment
from distributed_tests import support
from tests.support.database import create_temporary_database


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    with create_temporary_database() as database_url:
        deployment = Deployment(database_url, tmp_path_factory.mktemp("hosts"), instance_count=2)
        with deployment.run_services():
            yield deployment


@pytest.fixture(scope="session")
def advisor(deployment):
    advisor = support.create_advisor(deployment)
    support.import_account(deployment, advisor)
    return advisor


@pytest.fixture
def api(deployment, advisor):
    """A client of the first instance, signed in as `advisor`."""
    return support.sign_in(deployment, advisor)


@pytest.fixture(scope="session")
def back_office(deployment):
    """A client of the first instance that sends an API key."""
    return support.create_back_office_client(deployment)
