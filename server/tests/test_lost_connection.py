"""MySQL can stop at any round trip of a request."""

from itertools import count
from socket import SHUT_RDWR
from unittest.mock import patch

import pytest
from pymysql.connections import Connection

from tests.support.deposits import post_deposit
from tests.support.factories import create_account, create_client


class FailingWriter:
    """Replaces the driver's socket write, and closes the socket from `failure_index` onwards."""

    def __init__(self, failure_index):
        self.remaining_count = failure_index
        self.write_bytes = Connection._write_bytes

    def __call__(self, connection, data):
        self.remaining_count -= 1
        if self.remaining_count < 0:
            connection._sock.shutdown(SHUT_RDWR)
        self.write_bytes(connection, data)


def collect_status_codes(send_request):
    """Send the request once for each of its writes to MySQL, which fails from that write on."""
    status_codes = set()
    for failure_index in count():
        writer = FailingWriter(failure_index)
        with patch.object(Connection, "_write_bytes", autospec=True, side_effect=writer):
            status_codes.add(send_request().status_code)
        if writer.remaining_count >= 0:
            break
    return status_codes


@pytest.fixture
def account(advisor):
    return create_account(create_client(advisor))


@pytest.mark.parametrize(("path", "status_code"), [("/clients", 200), ("/clients/0", 404)])
def test_read_gets_its_response_or_a_503(api, path, status_code):
    assert collect_status_codes(lambda: api.get(path)) == {status_code, 503}


def test_submission_gets_its_deposit_or_a_503(api, account):
    status_codes = collect_status_codes(lambda: post_deposit(api, account, key="same-key"))

    assert status_codes - {200, 201} == {503}
