"""The mail that the server has sent."""

import re

from deskline.core.dependencies import get_gateways
from deskline.core.schemas import RequestSchema, Schema
from deskline.gateways.mail import Email
from dev.console.framework import Panel, create_console_blueprint, require_fake
from dev.mail import FakeMailGateway

blueprint = create_console_blueprint("mail")


class MailQuery(RequestSchema):
    to: str | None = None


class SentEmail(Email):
    code: str | None


class SentEmailList(Schema):
    items: list[SentEmail]


@blueprint.get("/mail")
def list_mail(query: MailQuery) -> SentEmailList:
    return SentEmailList(items=[email for email in list_emails() if query.to in (None, email.to)])


def list_emails() -> list[SentEmail]:
    messages = require_fake(get_gateways().mail, FakeMailGateway).messages
    return [SentEmail(**dict(email), code=find_code(email)) for email in reversed(messages)]


def find_code(email: Email) -> str | None:
    match = re.search(r"code is (\d{6})", email.body)
    return match[1] if match else None


PANELS = [Panel("mail", "Mail", lambda: {"emails": list_emails()[:5]}, order=60)]
