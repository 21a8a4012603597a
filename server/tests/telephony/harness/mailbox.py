"""An SMTP server on loopback that keeps what it receives."""

import email.policy
import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.waiting import wait_until

SMTP_PORT = 2525


class Mailbox:
    def __init__(self):
        self._messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self._messages.append(message)
        return "250 OK"

    def take_code(self, address):
        """Wait for the next email to `address` and return its one-time code."""
        message = wait_until(
            lambda: next((item for item in self._messages if item["To"] == address), None),
            f"an email to {address}",
        )
        self._messages.remove(message)
        return re.search(r"code is (\d{6})", message.get_body().get_content())[1]


@contextmanager
def start_mailbox():
    server = Controller(Mailbox(), hostname="127.0.0.1", port=SMTP_PORT, ready_timeout=30)
    server.start()
    try:
        yield server.handler
    finally:
        server.stop()
