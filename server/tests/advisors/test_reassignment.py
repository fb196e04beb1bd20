"""What each advisor can read after an import gives a client a new rep code."""

import pytest

from tests.support.api import create_signed_in_client
from tests.support.deposits import create_deposit, post_deposit
from tests.support.factories import create_account, create_advisor, create_client

CLIENT_PATHS = ["/clients/{account.client_id}", "/accounts/{account.id}/snapshot"]


@pytest.fixture
def account(advisor):
    return create_account(create_client(advisor, external_id="K-1", full_name="Morgan Reyes"))


@pytest.fixture
def deposit(advisor, account):
    return create_deposit(advisor, account)


@pytest.fixture(autouse=True)
def new_api(app, deposit, run_cli, tmp_path):
    """A test client of the advisor to whom the client is reassigned after `deposit`."""
    new_advisor = create_advisor()
    path = tmp_path / "clients.csv"
    path.write_text(f"client_id,rep_code,full_name\nK-1,{new_advisor.rep_code},Morgan Okafor\n")
    assert run_cli("import", "clients", path).exit_code == 0
    return create_signed_in_client(app, new_advisor)


@pytest.mark.parametrize("path", CLIENT_PATHS)
def test_old_advisor_gets_404_for_the_client(api, account, path):
    assert api.get(path.format(account=account)).status_code == 404


@pytest.mark.parametrize("path", CLIENT_PATHS)
def test_new_advisor_reads_the_client(new_api, account, path):
    assert new_api.get(path.format(account=account)).status_code == 200


def test_old_advisor_cannot_deposit_into_the_account(api, account):
    assert post_deposit(api, account).status_code == 404


def test_old_advisor_keeps_the_deposit_as_it_was_submitted(api, deposit):
    [item] = api.get("/deposits").json["items"]

    assert item["reference"] == deposit.reference
    assert item["allocations"][0]["clientName"] == "Morgan Reyes"


def test_new_advisor_does_not_receive_the_deposit(new_api, deposit):
    assert new_api.get(f"/deposits/{deposit.id}").status_code == 404
