"""What starts on one gunicorn instance continues on the other."""

from contextlib import ExitStack

from benchmarks.deployment import wait_until
from distributed_tests import support

# More than a worker has database connections.
SOCKET_COUNT = 30


def test_sms_code_arrives_over_smtp(deployment, advisor):
    previous_count = len(support.list_sms_codes(deployment, advisor))

    support.submit_password(deployment.urls[0], advisor)

    assert len(support.list_sms_codes(deployment, advisor)) == previous_count + 1


def test_challenge_verifies_on_the_other_instance(deployment, advisor):
    challenge = support.submit_password(deployment.urls[0], advisor).json()
    code = support.list_sms_codes(deployment, advisor)[-1]

    response = support.submit_code(deployment.urls[1], challenge, code)

    assert response.json()["advisor"]["userId"] == advisor.user_id


def test_decision_reaches_a_socket_on_the_other_instance(deployment, api, back_office):
    deposit = support.submit_deposit(api)
    expected = {"reference": deposit["reference"], "status": "Accepted"}

    with support.open_socket(deployment.urls[1], api.token) as socket:
        support.accept_deposit(back_office, deposit)

        assert wait_until(lambda: expected in socket.statuses)


def test_disabling_an_advisor_ends_their_socket(deployment):
    advisor = support.create_advisor(deployment)
    api = support.sign_in(deployment, advisor)

    with support.open_socket(deployment.urls[1], api.token) as socket:
        deployment.run_cli("advisors", "disable", advisor.user_id)

        assert wait_until(lambda: socket.disconnect_reasons) == [socket.reason.SERVER_DISCONNECT]


def test_open_sockets_do_not_starve_requests(api):
    with ExitStack() as stack:
        for _ in range(SOCKET_COUNT):
            stack.enter_context(support.open_socket(api.url, api.token))

        assert api.get("/clients").status_code == 200
