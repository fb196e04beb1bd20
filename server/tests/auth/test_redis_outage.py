"""Runs the production entry in a subprocess, since Flask extensions keep global state."""

import json
import socket
import subprocess
import sys

import pytest

from repbook.context import get_settings
from tests.support.sign_in import PASSWORD, TOTP_SECRET, USER_ID, create_authenticator_advisor

SIGN_IN_SCRIPT = """
import sys
from pyotp import TOTP
from repbook.wsgi import app

user_id, password, totp_secret = sys.argv[1:]
client = app.test_client()
credentials = {"userId": user_id, "password": password}
challenge = client.post("/auth/login", json=credentials).json
client.post("/auth/verify", json=challenge | {"code": TOTP(totp_secret).now()})
client.post("/auth/login", json=credentials)
"""


@pytest.fixture(params=["refuses connections", "never answers"])
def unavailable_redis_url(request):
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        if request.param == "never answers":
            server_socket.listen()
        yield f"redis://127.0.0.1:{server_socket.getsockname()[1]}"


def test_sign_in_works_and_stays_limited_without_redis(app, unavailable_redis_url):
    create_authenticator_advisor()
    settings = get_settings()
    environment = {
        "DATABASE_URL": settings.database_url,
        "DATA_ENCRYPTION_KEY": settings.data_encryption_key.get_secret_value(),
        "IMAGE_STORAGE_DIRECTORY": settings.image_storage_directory,
        "JWT_SECRET_KEY": settings.jwt_secret_key.get_secret_value(),
        "REDIS_URL": unavailable_redis_url,
        "SIGN_IN_RATE_LIMIT": "1 per hour",
    }
    command = [sys.executable, "-c", SIGN_IN_SCRIPT, USER_ID, PASSWORD, TOTP_SECRET]

    result = subprocess.run(command, env=environment, capture_output=True, text=True, timeout=120)

    logs = [json.loads(line) for line in result.stderr.splitlines()]
    assert [line["status"] for line in logs if line["event"] == "request"] == [200, 200, 429]
