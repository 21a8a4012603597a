"""Outgoing mail."""

from typing import Protocol

from flask_mail import Mail, Message

from deskline.core.schemas import Schema


class Email(Schema):
    to: str
    subject: str
    body: str


class MailGateway(Protocol):
    def send_email(self, email: Email) -> None:
        """Raise OSError if the mail server is unreachable or refuses `email`."""


class SmtpMailGateway:
    """Needs an application that `mail.init_app` has configured."""

    def __init__(self, mail: Mail) -> None:
        self._mail = mail

    def send_email(self, email: Email) -> None:
        self._mail.send(Message(email.subject, recipients=[email.to], body=email.body))
