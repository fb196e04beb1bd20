"""The application factory."""

from pathlib import Path

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from repbook.advisors.commands import advisors_group
from repbook.audit.commands import audit_group
from repbook.back_office.commands import api_keys_group
from repbook.database import db
from repbook.dependencies import Dependencies
from repbook.deposits.commands import deposits_group
from repbook.encryption import Cipher
from repbook.errors import register_error_handlers
from repbook.extensions import compress, jwt, limiter, mail, migrate
from repbook.imports.commands import import_group
from repbook.json_provider import StrictJsonProvider
from repbook.logs import init_logging
from repbook.notifications.sockets import init_sockets
from repbook.openapi import create_api
from repbook.responses import add_security_headers
from repbook.settings import Settings
from repbook.task_queue import init_celery

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
COMMAND_GROUPS = (advisors_group, api_keys_group, audit_group, deposits_group, import_group)

# Routes that take images raise this limit for their own request.
MAX_BODY_BYTE_COUNT = 64 * 1024
RATE_LIMIT_STORAGE_TIMEOUT_SECONDS = 1
# Between hosts: one must accept a token that another, whose clock is ahead, has just issued.
MAX_CLOCK_SKEW_SECONDS = 60


def create_app(settings: Settings, dependencies: Dependencies) -> Flask:
    app = create_api()
    app.json = StrictJsonProvider(app)
    app.config.update(_build_flask_config(settings, dependencies))
    app.extensions["repbook.settings"] = settings
    app.extensions["repbook.dependencies"] = dependencies
    app.extensions["repbook.cipher"] = Cipher(settings.data_encryption_key.get_secret_value())

    init_logging(app)  # First, so that a request has its ID before any hook can refuse it.
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    compress.init_app(app)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app, dependencies.celery_config)
    init_sockets(app, dependencies)

    register_error_handlers(app)
    app.after_request(add_security_headers)
    for group in COMMAND_GROUPS:
        app.cli.add_command(group)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _build_flask_config(settings: Settings, dependencies: Dependencies) -> dict[str, object]:
    return {
        "COMPRESS_ALGORITHM": ["gzip"],
        "COMPRESS_LEVEL": 3,
        "JWT_DECODE_LEEWAY": MAX_CLOCK_SKEW_SECONDS,
        "JWT_SECRET_KEY": settings.jwt_secret_key.get_secret_value(),
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
        "MAIL_PASSWORD": settings.mail_password and settings.mail_password.get_secret_value(),
        "MAIL_PORT": settings.mail_port,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_USE_SSL": settings.mail_use_ssl,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTE_COUNT,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_STORAGE_OPTIONS": {
            "socket_connect_timeout": RATE_LIMIT_STORAGE_TIMEOUT_SECONDS,
            "socket_timeout": RATE_LIMIT_STORAGE_TIMEOUT_SECONDS,
        },
        "RATELIMIT_STORAGE_URI": dependencies.rate_limit_storage_uri,
        # The fallback covers only the first of several requests that find Redis down together.
        "RATELIMIT_SWALLOW_ERRORS": True,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
    }
