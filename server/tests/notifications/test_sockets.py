from datetime import timedelta

import pytest

from benchmarks.deployment import wait_until
from repbook.advisors.service import disable_advisor, revoke_sessions
from repbook.auth.sessions import issue_access_token
from repbook.auth.tokens import issue_refresh_token
from repbook.clock import get_current_time
from repbook.database import db
from repbook.extensions import socketio
from tests.support.deposits import create_deposit, set_status
from tests.support.factories import create_advisor


def set_idle_time(session, idle_time):
    session.last_activity_at = get_current_time() - idle_time
    db.session.commit()


def receive_events(socket_client):
    return [(event["name"], *event["args"]) for event in socket_client.get_received()]


def test_status_change_carries_only_reference_and_status(socket_client, deposit):
    set_status(deposit.id, "Accepted")

    assert receive_events(socket_client) == [
        ("depositsChanged",),
        ("depositStatus", {"reference": deposit.reference, "status": "Accepted"}),
    ]


def test_notifications_off_leaves_only_the_refresh_event(socket_client, advisor, deposit):
    advisor.deposit_notifications_enabled = False
    db.session.commit()

    set_status(deposit.id, "Accepted")

    assert receive_events(socket_client) == [("depositsChanged",)]


def test_deposit_of_another_advisor_sends_nothing(socket_client, account):
    set_status(create_deposit(create_advisor(), account).id, "Accepted")

    assert receive_events(socket_client) == []


def test_locked_session_receives_nothing(socket_client, session, deposit):
    set_idle_time(session, timedelta(hours=1))

    set_status(deposit.id, "Accepted")

    assert receive_events(socket_client) == []


def test_revoked_session_receives_nothing(socket_client, advisor, deposit):
    revoke_sessions(advisor, get_current_time())

    set_status(deposit.id, "Accepted")

    assert socket_client.queue == []


@pytest.mark.parametrize("end_sessions", [disable_advisor, revoke_sessions])
def test_socket_is_disconnected_when_its_session_ends(socket_client, advisor, end_sessions):
    assert socket_client.is_connected()

    end_sessions(advisor, get_current_time())

    assert wait_until(lambda: not socket_client.is_connected())


@pytest.mark.parametrize("auth", [None, "text", {"token": "invalid"}, {"token": 5}])
def test_connection_without_a_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_refresh_token_cannot_connect(app, session):
    auth = {"token": issue_refresh_token(session)}

    assert not socketio.test_client(app, auth=auth).is_connected()


def test_locked_session_cannot_connect(app, session):
    set_idle_time(session, timedelta(hours=1))

    assert not socketio.test_client(app, auth={"token": issue_access_token(session)}).is_connected()
