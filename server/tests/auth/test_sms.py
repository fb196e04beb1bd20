import socket
from smtplib import SMTPRecipientsRefused

import pytest
from flask_mail import Message

from repbook.extensions import mail
from tests.support.sign_in import get_error


@pytest.mark.parametrize("error", [ConnectionRefusedError(), SMTPRecipientsRefused({})])
def test_gateway_failure_answers_503(device, mail_server, error):
    mail_server.error = error

    assert get_error(device.submit_password()) == (503, "sms_unavailable")


def test_unconfigured_gateway_answers_503(device, override_settings):
    override_settings(sms_address_template=None)

    assert get_error(device.submit_password()) == (503, "sms_unavailable")


def test_gateway_failures_do_not_lock_the_account(device, mail_server):
    mail_server.error = TimeoutError()
    for _ in range(6):
        device.submit_password()
    mail_server.reset()

    assert device.sign_in().status_code == 200


def test_smtp_server_that_never_answers_times_out(app, monkeypatch):
    monkeypatch.setattr("repbook.smtp.SMTP_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setitem(app.config, "MAIL_SERVER", "127.0.0.1")
        monkeypatch.setitem(app.config, "MAIL_PORT", listener.getsockname()[1])

        with pytest.raises(OSError, match="timed out"):
            mail.send(Message(recipients=["4155550188@sms.example.com"], body="123456"))
