import base64
import os

import pytest
from sqlalchemy import select

from repbook.accounts.models import Account
from repbook.database import db
from repbook.encryption import Cipher
from tests.support.deposits import create_deposit, list_stored_files, post_deposit
from tests.support.factories import create_account, create_client
from tests.support.sign_in import create_authenticator_advisor, get_error


@pytest.fixture
def account(advisor):
    return create_account(create_client(advisor, external_id="K-1"), "00441122")


@pytest.fixture
def accounts_path(tmp_path, account):
    path = tmp_path / "accounts.csv"
    path.write_text("account_number,client_id,registration,deposit_eligible\n00441122,K-1,IRA,yes")
    return path


@pytest.fixture
def replace_key(app, monkeypatch):
    """Return a function that gives later requests and commands another key."""
    cipher = Cipher(base64.urlsafe_b64encode(os.urandom(32)).decode())
    return lambda: monkeypatch.setitem(app.extensions, "repbook.cipher", cipher)


def assert_key_is_refused(result):
    assert result.exit_code == 1
    assert result.stderr.startswith("Error: DATA_ENCRYPTION_KEY does not decrypt")


def test_import_names_the_setting(accounts_path, replace_key, run_cli):
    replace_key()

    assert_key_is_refused(run_cli("import", "accounts", accounts_path))


def test_import_duplicates_no_account(account, accounts_path, replace_key, run_cli):
    replace_key()

    run_cli("import", "accounts", accounts_path)

    assert db.session.scalars(select(Account.id)).all() == [account.id]


def test_api_key_creation_is_refused(account, replace_key, run_cli):
    replace_key()

    assert_key_is_refused(run_cli("api-keys", "create", "posting-system"))


def test_totp_secret_identifies_the_key_before_any_account_exists(replace_key, run_cli):
    advisor = create_authenticator_advisor()
    replace_key()

    assert_key_is_refused(run_cli("advisors", "reset-mfa", advisor.user_id))


def test_deposit_gets_a_503(api, account, replace_key):
    replace_key()

    assert get_error(post_deposit(api, account)) == (503, "encryption_key_mismatch")


def test_deposit_leaves_no_files(api, account, replace_key):
    replace_key()

    post_deposit(api, account)

    assert list_stored_files() == []


def test_health_check_fails(app, account, replace_key):
    replace_key()

    assert get_error(app.test_client().get("/health")) == (503, "encryption_key_mismatch")


def test_committed_decision_is_not_reported_as_refused(advisor, account, replace_key, run_cli):
    deposit = create_deposit(advisor, account)
    replace_key()

    result = run_cli("deposits", "set-status", deposit.reference, "Accepted")

    assert result.stdout == f"{deposit.reference} is now Accepted.\n"
