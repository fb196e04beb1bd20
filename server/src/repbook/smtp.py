"""Flask-Mail with a timeout and certificate verification, neither of which it can configure."""

import smtplib
import ssl
from contextlib import ExitStack

from flask import current_app
from flask_mail import Connection, Mail

# For each SMTP exchange. The app abandons a request after 15 seconds.
SMTP_TIMEOUT_SECONDS = 5


class StrictConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = config["MAIL_SERVER"], config["MAIL_PORT"]
        host: smtplib.SMTP
        if config["MAIL_USE_SSL"]:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        with ExitStack() as on_failure:
            on_failure.callback(host.close)
            if config["MAIL_USE_TLS"]:
                host.starttls(context=ssl.create_default_context())
            if config["MAIL_USERNAME"] and config["MAIL_PASSWORD"]:
                host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
            on_failure.pop_all()
        return host


class StrictMail(Mail):
    def connect(self) -> Connection:
        return StrictConnection(current_app.extensions["mail"])
