from smtplib import SMTPRecipientsRefused

import pytest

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
