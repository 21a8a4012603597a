import email.policy
import socket
from unittest.mock import Mock

import pytest
from aiosmtpd.controller import Controller
from flask import Flask
from flask_mail import Mail

from deskline.core.transactions import commit_transaction
from deskline.gateways.mail import Email, SmtpMailGateway
from deskline.mail.service import send_email

EMAIL = Email(to="jose@acme.example", subject="You’re invited", body="Hi José <b>")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    server = Controller(RecordingHandler(), hostname="127.0.0.1", port=port, ready_timeout=30)
    server.start()
    yield server
    server.stop()


def send_through(smtp_server, *, use_tls):
    app = Flask(__name__)
    app.config.update(
        MAIL_SERVER=smtp_server.hostname,
        MAIL_PORT=smtp_server.port,
        MAIL_USE_TLS=use_tls,
        MAIL_DEFAULT_SENDER="deskline@acme.example",
    )
    Mail(app)
    with app.app_context():
        SmtpMailGateway().send_email(EMAIL)


def test_email_arrives_as_plain_text(smtp_server):
    send_through(smtp_server, use_tls=False)

    [envelope] = smtp_server.handler.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.rcpt_tos, message["Subject"]) == ([EMAIL.to], EMAIL.subject)
    assert (message.get_content_type(), message.get_content().strip()) == ("text/plain", EMAIL.body)


def test_server_without_the_required_tls_gets_no_email(smtp_server):
    with pytest.raises(OSError, match="STARTTLS"):
        send_through(smtp_server, use_tls=True)

    assert smtp_server.handler.envelopes == []


def test_unreachable_server_is_retried(app, gateways):
    gateways.mail.send_email = Mock(side_effect=[ConnectionRefusedError(), None])

    send_email(EMAIL)
    commit_transaction()

    assert gateways.mail.send_email.call_count == 2
