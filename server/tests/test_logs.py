import json
import logging
from io import StringIO
from smtplib import SMTPRecipientsRefused, SMTPResponseException
from unittest.mock import Mock

import pytest
import redis
from celery import shared_task
from flask import Flask
from pydantic import TypeAdapter

from repbook.context import get_dependencies
from repbook.logs import create_log_formatter, init_logging
from tests.support.check_images import create_front_image
from tests.support.deposits import create_deposit, post_deposit, set_status
from tests.support.factories import create_account, create_client
from tests.support.sign_in import PASSWORD, AuthClient, create_sms_advisor

NAME = "Ottoline Quillfeather"
PHONE = "2125550199"
EMAIL = "ottoline@example.com"
ACCOUNT_NUMBER = "ZQ918273645"
IMAGE_BASE64 = "/9j/4AAQSkZJRgABAQ"
# The header of a JPEG file as raw bytes, in hexadecimal and in base64.
JPEG_SIGNATURES = ("JFIF", "ffd8ffe0", IMAGE_BASE64)
PLANTED_VALUES = (NAME, PHONE, EMAIL, ACCOUNT_NUMBER, IMAGE_BASE64)


@pytest.fixture
def read_logs(app, caplog):
    """Return a function that parses the lines that the production formatter has rendered."""
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(create_log_formatter())
    yield lambda: [json.loads(line) for line in caplog.text.splitlines()]
    caplog.handler.setFormatter(original_formatter)


@pytest.fixture
def run_in_request(api, monkeypatch):
    """Return a function that makes `GET /clients` call `action`."""

    def send_request(action):
        monkeypatch.setattr("repbook.clients.routes.get_current_advisor", action)
        return api.get("/clients")

    return send_request


def find_leaks(logs, values=PLANTED_VALUES):
    assert logs
    return [value for value in values if value in json.dumps(logs)]


@shared_task
def raise_planted_values():
    raise ValueError(*PLANTED_VALUES)


def test_response_repeats_the_logged_request_id(api, read_logs):
    response = api.get("/clients/404")

    [line] = read_logs()
    assert line["request_id"] == response.headers["X-Request-ID"]


def test_request_is_logged_by_its_route_pattern(api, read_logs):
    api.get("/clients/404")

    [line] = read_logs()
    assert (line["route"], line["status"]) == ("/clients/<int:client_id>", 404)


def test_request_is_logged_with_its_advisor(api, advisor, read_logs):
    api.get("/clients")

    [line] = read_logs()
    assert line["advisor_id"] == advisor.id


def test_client_data_in_a_response_is_not_logged(api, advisor, read_logs):
    create_account(create_client(advisor, full_name=NAME, phone=PHONE, email=EMAIL), ACCOUNT_NUMBER)

    assert NAME in api.get("/clients").text
    assert find_leaks(read_logs()) == []


def test_path_query_and_body_are_not_logged(api, read_logs):
    api.get(f"/accounts/{ACCOUNT_NUMBER}?email={EMAIL}")
    api.post("/deposits", data={"metadata": NAME, "frontImage": IMAGE_BASE64})

    assert find_leaks(read_logs()) == []


@pytest.mark.parametrize(
    ("byte_count", "expected_status_code"), [(None, 201), (1000, 422)], ids=["whole", "truncated"]
)
def test_uploaded_image_is_not_logged(api, advisor, read_logs, byte_count, expected_status_code):
    account = create_account(create_client(advisor))

    response = post_deposit(api, account, front=create_front_image()[:byte_count])

    assert response.status_code == expected_status_code
    assert find_leaks(read_logs(), JPEG_SIGNATURES) == []


def test_credentials_are_not_logged(app, mail_server, read_logs):
    create_sms_advisor()
    device = AuthClient(app, mail_server)
    device.sign_in()

    credentials = (PASSWORD, device.access_token, device.refresh_token, device.enable_biometrics())

    assert find_leaks(read_logs(), credentials) == []


def test_exception_is_logged_by_type_and_stack(run_in_request, read_logs):
    run_in_request(raise_planted_values.run)

    [exception] = read_logs()[0]["exception"]
    assert exception["type"] == "builtins.ValueError"
    assert exception["stack"][-1].endswith("in raise_planted_values")


def test_exception_message_reaches_neither_log_nor_response(run_in_request, read_logs):
    response = run_in_request(raise_planted_values.run)

    assert find_leaks([*read_logs(), response.json]) == []


def test_duplicate_key_error_is_logged_without_the_key(run_in_request, advisor, read_logs):
    create_client(advisor, external_id=ACCOUNT_NUMBER)

    run_in_request(lambda: create_client(advisor, external_id=ACCOUNT_NUMBER))

    assert read_logs()[0]["exception"][-1]["errno"] == 1062
    assert find_leaks(read_logs()) == []


def test_validation_error_is_logged_without_its_input(run_in_request, read_logs):
    run_in_request(lambda: TypeAdapter(int).validate_python(NAME))

    assert find_leaks(read_logs()) == []


def test_smtp_error_is_logged_without_the_phone_number(app, mail_server, read_logs):
    create_sms_advisor(phone=PHONE)
    mail_server.error = SMTPRecipientsRefused({f"{PHONE}@sms.example.com": (550, b"Unknown")})

    AuthClient(app, mail_server).submit_password()

    assert read_logs()[0]["event"] == "sms_delivery_failed"
    assert find_leaks(read_logs()) == []


def test_deposit_mail_failure_is_logged_without_the_gateway_reply(advisor, mail_server, read_logs):
    deposit = create_deposit(advisor, create_account(create_client(advisor)))
    mail_server.error = SMTPResponseException(421, f"Too many messages for {EMAIL}")

    set_status(deposit.id, "Accepted")

    assert find_leaks(read_logs()) == []


def test_cache_failure_is_logged_without_its_message(
    api, override_settings, monkeypatch, read_logs
):
    override_settings(quote_feed_url="https://feed.invalid/{symbol}")
    get_many = Mock(side_effect=redis.ConnectionError(*PLANTED_VALUES))
    monkeypatch.setattr(get_dependencies().cache, "get_many", get_many)

    api.get("/market/quotes?symbols=ACME")

    assert read_logs()[0]["event"] == "market_cache_unavailable"
    assert find_leaks(read_logs()) == []


def test_celery_task_failure_is_logged_without_its_message(read_logs):
    raise_planted_values.apply(throw=False)

    assert find_leaks(read_logs()) == []


def test_gunicorn_logs_an_exception_without_its_message(monkeypatch):
    stream = StringIO()
    gunicorn_logger = logging.getLogger("gunicorn.error")
    monkeypatch.setattr(gunicorn_logger, "handlers", [logging.StreamHandler(stream)])
    init_logging(Flask(__name__))

    gunicorn_logger.error("Error handling request", exc_info=ValueError(*PLANTED_VALUES))

    assert find_leaks([json.loads(stream.getvalue())]) == []


def test_exception_in_a_library_message_is_replaced_by_its_type(read_logs):
    logging.getLogger("library").warning("Attempt %d failed: %s", 2, ValueError(NAME))

    assert read_logs()[0]["event"] == "Attempt 2 failed: ValueError"
