"""Outgoing mail."""

import ssl
from smtplib import SMTP, SMTP_SSL
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message

from deskline.core.schemas import Schema

SMTP_TIMEOUT_SEC = 20


class Email(Schema):
    to: str
    subject: str
    body: str


class MailGateway(Protocol):
    def send_email(self, email: Email) -> None:
        """Raise OSError if the mail server is unreachable or refuses `email`."""


class SmtpMailGateway:
    """Sends with the Flask-Mail configuration of the current application."""

    def send_email(self, email: Email) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(email.subject, recipients=[email.to], body=email.body))


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> SMTP:
        mail, context = self.mail, ssl.create_default_context()
        if mail.use_ssl:
            host: SMTP = SMTP_SSL(mail.server, mail.port, timeout=SMTP_TIMEOUT_SEC, context=context)
        else:
            host = SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SEC)
            if mail.use_tls:
                host.starttls(context=context)
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host
