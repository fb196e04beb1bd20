from contextlib import contextmanager

from benchmarks.deployment import wait_until
from distributed_tests import support


@contextmanager
def cause_outage(service):
    service.kill()
    try:
        yield
    finally:
        service.start()


def test_deposit_decided_while_redis_is_down_is_announced_later(deployment, api, back_office):
    with support.open_socket(deployment.urls[1], api.token) as socket:
        with cause_outage(deployment.redis):
            deposit = support.submit_deposit(api)
            support.accept_deposit(back_office, deposit)

        expected = {"reference": deposit["reference"], "status": "Accepted"}
        assert wait_until(lambda: expected in socket.statuses)


def test_deposit_decided_while_redis_is_down_is_kept(deployment, api, back_office):
    with cause_outage(deployment.redis):
        deposit = support.submit_deposit(api)
        support.accept_deposit(back_office, deposit)

    assert api.get(f"/deposits/{deposit['id']}").json()["status"] == "Accepted"


def test_advisor_signs_in_while_redis_is_down(deployment, advisor):
    with cause_outage(deployment.redis):
        assert support.sign_in(deployment, advisor).get("/me").status_code == 200


def test_unreachable_mail_gateway_is_named_in_a_503(deployment, advisor):
    with cause_outage(deployment.smtp):
        response = support.submit_password(deployment.urls[0], advisor)

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")
