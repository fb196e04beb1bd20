import socket
from contextlib import contextmanager
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

import pytest
import time_machine
from sqlalchemy import select

from repbook.clock import get_current_time
from repbook.database import db
from repbook.deposits.models import DepositEvent
from repbook.notifications.tasks import deliver_deposit_events
from tests.support.deposits import post_deposit, set_status


@pytest.fixture(params=["refuses connections", "never answers"])
def unavailable_broker(request, app, monkeypatch):
    """Point Celery at a loopback port that refuses connections, or accepts and never answers."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        if request.param == "never answers":
            server_socket.listen()
        port = server_socket.getsockname()[1]
        config = app.extensions["celery"].conf
        monkeypatch.setitem(config, "broker_url", f"redis://127.0.0.1:{port}/0")
        monkeypatch.setitem(config, "task_always_eager", False)
        yield


def receive_statuses(socket_client):
    events = socket_client.get_received()
    return [event["args"][0]["status"] for event in events if event["name"] == "depositStatus"]


def set_status_while_mail_fails(deposit, status, mail_server, error=None):
    mail_server.error = error or ConnectionRefusedError()
    set_status(deposit.id, status)
    mail_server.error = None


@contextmanager
def lock_pending_mail_event():
    """Hold the row lock that a worker holds while it sends the event's mail."""
    event_id = db.session.scalar(select(DepositEvent.id).where(DepositEvent.is_mail_pending))
    with db.engine.begin() as worker_connection:
        worker_connection.execute(select(DepositEvent).filter_by(id=event_id).with_for_update())
        yield


def test_mail_carries_only_reference_and_status(advisor, deposit, mail_server):
    set_status(deposit.id, "UnderReview")

    [message] = mail_server.messages
    assert message.recipients == [advisor.email]
    assert message.subject == f"Deposit {deposit.reference} under review"
    assert message.body == (
        f"Deposit {deposit.reference} is now under review. Open Repbook for the details.\n"
    )


def test_notifications_off_sends_no_mail(advisor, deposit, mail_server):
    advisor.deposit_notifications_enabled = False
    db.session.commit()

    set_status(deposit.id, "Accepted")

    assert mail_server.messages == []


def test_disabled_advisor_gets_no_mail(advisor, deposit, mail_server):
    advisor.disabled_at = get_current_time()
    db.session.commit()

    set_status(deposit.id, "Accepted")

    assert mail_server.messages == []


def test_delivered_mail_is_not_repeated(deposit, mail_server):
    set_status(deposit.id, "Accepted")

    deliver_deposit_events()

    assert len(mail_server.messages) == 1


def test_failing_gateway_does_not_block_socket_events(socket_client, deposit, mail_server):
    set_status_while_mail_fails(deposit, "UnderReview", mail_server)
    set_status_while_mail_fails(deposit, "Accepted", mail_server)

    assert receive_statuses(socket_client) == ["UnderReview", "Accepted"]


def test_mail_retry_does_not_repeat_the_socket_event(socket_client, deposit, mail_server):
    set_status_while_mail_fails(deposit, "Accepted", mail_server)

    deliver_deposit_events()

    assert receive_statuses(socket_client) == ["Accepted"]


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [
        (ConnectionRefusedError(), 1),
        (SMTPRecipientsRefused({"advisor@example.com": (450, b"Mailbox busy")}), 1),
        (SMTPRecipientsRefused({"advisor@example.com": (550, b"No such user")}), 0),
        (SMTPDataError(554, b"Message refused"), 0),
    ],
)
def test_mail_is_retried_unless_permanently_refused(deposit, mail_server, error, expected_count):
    set_status_while_mail_fails(deposit, "Accepted", mail_server, error)

    deliver_deposit_events()

    assert len(mail_server.messages) == expected_count


def test_mail_older_than_three_days_is_dropped(deposit, mail_server):
    set_status_while_mail_fails(deposit, "Accepted", mail_server)

    with time_machine.travel(get_current_time() + timedelta(days=4)):
        deliver_deposit_events()

    assert mail_server.messages == []


def test_worker_stalled_on_mail_does_not_delay_socket_events(socket_client, deposit, mail_server):
    set_status_while_mail_fails(deposit, "UnderReview", mail_server)

    with lock_pending_mail_event():
        set_status(deposit.id, "Accepted")

    assert receive_statuses(socket_client) == ["UnderReview", "Accepted"]


def test_later_mail_waits_for_the_mail_of_a_stalled_worker(deposit, mail_server):
    set_status_while_mail_fails(deposit, "UnderReview", mail_server)

    with lock_pending_mail_event():
        set_status(deposit.id, "Accepted")

    assert mail_server.messages == []


def test_events_from_a_broker_outage_are_delivered_later_in_order(
    api, account, socket_client, unavailable_broker
):
    set_status(post_deposit(api, account).json["id"], "Accepted")
    assert receive_statuses(socket_client) == []

    deliver_deposit_events()

    assert receive_statuses(socket_client) == ["Submitted", "Accepted"]
