"""A `MailGateway` that keeps the latest messages in memory."""

from collections import deque

from deskline.gateways.mail import Email


class FakeMailGateway:
    def __init__(self) -> None:
        self.messages: deque[Email] = deque(maxlen=1000)

    def send_email(self, email: Email) -> None:
        self.messages.append(email)
