"""The real application, with stand-ins for Redis, the Celery worker and SMTP."""

import base64
import logging
from typing import Any

import click
import structlog
from cachelib import SimpleCache
from flask import Flask, Response, request
from flask_cors import CORS
from pyotp import TOTP
from sqlalchemy import URL

from dev.server.console_mail import SMS_DOMAIN, ConsoleMailServer
from dev.server.database import get_image_directory
from dev.server.sample_checks import get_sample_check
from repbook.advisors.models import TOTP_PURPOSE
from repbook.application import create_app
from repbook.auth.models import Challenge
from repbook.context import get_cipher
from repbook.database import db
from repbook.dependencies import Dependencies
from repbook.settings import Settings

JWT_SECRET_KEY = "repbook-development-only-token-signing-key"  # noqa: S105
DATA_ENCRYPTION_KEY = base64.urlsafe_b64encode(b"repbook-development-only-aes-key").decode()
# High enough that an end-to-end run never reaches it. The lockout is unaffected.
SIGN_IN_RATE_LIMIT = "10000 per minute"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"
PREFLIGHT_MAX_AGE_SECONDS = 7200


def create_development_app(database_url: URL, **setting_values: Any) -> Flask:  # noqa: ANN401
    settings = Settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url="unused",
        jwt_secret_key=JWT_SECRET_KEY,
        data_encryption_key=DATA_ENCRYPTION_KEY,
        image_storage_directory=get_image_directory(database_url),
        sms_address_template=f"{{number}}@{SMS_DOMAIN}",
        sign_in_rate_limit=SIGN_IN_RATE_LIMIT,
        sms_rate_limit=SIGN_IN_RATE_LIMIT,
        **setting_values,
    )
    mail_server = ConsoleMailServer()
    dependencies = Dependencies(
        send_mail=mail_server.send_message,
        cache=SimpleCache(),
        celery_config={"broker_url": "memory://localhost", "task_always_eager": True},
        rate_limit_storage_uri="memory://",
        socket_message_queue_url=None,
        socket_async_mode="threading",
    )
    _configure_console_logging()
    app = create_app(settings, dependencies)
    CORS(
        app,
        origins=LOOPBACK_ORIGIN_PATTERN,
        expose_headers=["ETag", "Retry-After"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
    app.add_url_rule("/dev/messages", view_func=mail_server.list_messages)
    app.add_url_rule("/dev/sample-checks/<any(front, back):side>", view_func=get_sample_check)
    app.after_request(_print_authenticator_code)
    return app


def _configure_console_logging() -> None:
    """Print warnings and full tracebacks. Request lines would push sign-in codes out of view."""
    renderer = structlog.dev.ConsoleRenderer(
        colors=False, exception_formatter=structlog.dev.plain_traceback
    )
    handler = logging.StreamHandler()
    handler.setLevel(logging.WARNING)
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(processor=renderer))
    logging.basicConfig(handlers=[handler])
    logging.getLogger("werkzeug").setLevel(logging.WARNING)


def _print_authenticator_code(response: Response) -> Response:
    """Stand in for the authenticator app when a response asks for its code."""
    body = response.json if request.path in ("/auth/login", "/auth/step-up") else None
    if body and "challengeId" in body:
        advisor = db.session.get_one(Challenge, body["challengeId"]).advisor
        if advisor.encrypted_totp_secret:
            secret = get_cipher().decrypt(advisor.encrypted_totp_secret, TOTP_PURPOSE).decode()
            click.secho(
                f"Authenticator code for {advisor.user_id}: {TOTP(secret).now()}", bold=True
            )
    return response
