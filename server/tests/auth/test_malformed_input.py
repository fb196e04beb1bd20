import base64
import json

import pytest

from tests.support.sign_in import PASSWORD, USER_ID, get_error

ARABIC_INDIC_DIGITS = "".join(map(chr, range(0x661, 0x667)))
MALFORMED_VALUES = ("a\0b", "\ud800", "x" * 10_000, ARABIC_INDIC_DIGITS, "123456\n", "", 7, [], {})


def encode_unsigned_token(header, payload):
    segments = (base64.urlsafe_b64encode(text.encode()).rstrip(b"=") for text in (header, payload))
    return b".".join([*segments, b"AAAA"]).decode()


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/auth/login", "userId"),
        ("/auth/login", "password"),
        ("/auth/resend", "challengeId"),
        ("/auth/verify", "challengeId"),
        ("/auth/verify", "code"),
        ("/auth/verify", "deviceId"),
        ("/auth/step-up/verify", "code"),
        ("/auth/unlock", "unlockSecret"),
    ],
)
def test_malformed_field_is_refused(device, path, field):
    device.sign_in()
    device.submit_password()
    token = device.refresh_token if path == "/auth/unlock" else device.access_token
    body = {"userId": USER_ID, "password": PASSWORD, "challengeId": device.challenge_id}
    body["code"] = device.get_sms_code()

    responses = [device.post(path, body | {field: value}, token) for value in MALFORMED_VALUES]

    assert {response.status_code for response in responses} <= {401, 422}


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"null", b'"text"', b"\xff\xfe", b"[" * 50_000, b"9" * 50_000],
    ids=["empty", "truncated", "null", "string", "not UTF-8", "deep nesting", "huge integer"],
)
def test_malformed_body_answers_422(app, body):
    response = app.test_client().post("/auth/login", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalid_request")


def test_oversized_body_answers_413(device):
    assert device.submit_password("x" * 100_000).status_code == 413


def test_validation_error_does_not_echo_the_password(device):
    assert PASSWORD not in device.post("/auth/login", {"password": PASSWORD}).text


@pytest.mark.parametrize(
    "token",
    [
        pytest.param("a.b.c", id="not base64"),
        pytest.param("é.é.é", id="not ASCII"),
        pytest.param(encode_unsigned_token("[" * 5000, "{}"), id="deep header"),
        pytest.param(encode_unsigned_token('{"alg":"HS256"}', "[" * 5000), id="deep payload"),
        pytest.param(encode_unsigned_token(json.dumps({"alg": []}), "{}"), id="list algorithm"),
    ],
)
def test_malformed_token_answers_401(device, token):
    device.access_token = token

    assert get_error(device.get_profile()) == (401, "invalid_token")
