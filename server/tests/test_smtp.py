import socket
import ssl
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask_mail import Message

from repbook.clock import get_current_time
from repbook.extensions import mail

RECIPIENT = "4155550188@sms.example.com"


class RecordingHandler:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"


def create_self_signed_context(path):
    key = Ed25519PrivateKey.generate()
    name = x509.Name.from_rfc4514_string("CN=127.0.0.1")
    now = get_current_time()
    builder = x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
    path.write_bytes(
        key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        + builder.sign(key, None).public_bytes(Encoding.PEM)
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(path)
    return context


def send_message():
    mail.send(Message(recipients=[RECIPIENT], body="123456"))


@pytest.fixture
def listener(app, monkeypatch):
    """A socket at the configured SMTP address that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        monkeypatch.setitem(app.config, "MAIL_SERVER", "127.0.0.1")
        monkeypatch.setitem(app.config, "MAIL_PORT", server_socket.getsockname()[1])
        yield server_socket


@pytest.fixture
def smtp_handler(listener, tmp_path):
    host, port = listener.getsockname()
    listener.close()
    tls_context = create_self_signed_context(tmp_path / "server.pem")
    controller = Controller(RecordingHandler(), host, port, tls_context=tls_context)
    controller.start()
    yield controller.handler
    controller.stop()


def test_message_is_delivered(smtp_handler):
    send_message()

    assert smtp_handler.recipients == [RECIPIENT]


@pytest.mark.usefixtures("smtp_handler")
def test_untrusted_certificate_is_refused(app, monkeypatch):
    monkeypatch.setitem(app.config, "MAIL_USE_TLS", True)

    with pytest.raises(ssl.SSLCertVerificationError):
        send_message()


@pytest.mark.usefixtures("listener")
def test_server_that_never_answers_times_out(monkeypatch):
    monkeypatch.setattr("repbook.smtp.SMTP_TIMEOUT_SECONDS", 0.1)

    with pytest.raises(OSError, match="timed out"):
        send_message()
