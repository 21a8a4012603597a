"""Simulates the carrier and the remote phone of SMS threads."""

from typing import Literal
from uuid import uuid4

from pydantic import Field
from sqlalchemy import select

from deskline.companies.models import BusinessNumber, Company
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.schemas import IdPath, RequestSchema, Schema
from deskline.gateways.sms import OutboundSms
from deskline.sms.inbound import receive_receipt, receive_sms
from deskline.sms.schemas import DeliveryReceipt, InboundSms
from dev.accounts import SEED_DOMAIN
from dev.console.framework import Panel, create_console_blueprint, require_fake
from dev.sample_photo import draw_sample_photo
from dev.seeds.directory import MAIN_NUMBER
from dev.sms import FakeSmsGateway

blueprint = create_console_blueprint("sms")


class InboundRequest(RequestSchema):
    from_number: str = Field(alias="from", min_length=1, max_length=40)
    to: str = Field(max_length=40)
    text: str = Field(default="", max_length=1600)
    with_photo: bool = False


class ReceiptRequest(RequestSchema):
    status: Literal["delivered", "failed"]


class SubmissionQuery(RequestSchema):
    from_number: str | None = Field(default=None, alias="from")


class SubmissionList(Schema):
    items: list[OutboundSms]


@blueprint.get("/sms")
def list_sms(query: SubmissionQuery) -> SubmissionList:
    items = [sms for sms in list_submissions() if query.from_number in (None, sms.from_number)]
    return SubmissionList(items=items)


@blueprint.post("/sms/inbound")
def send_inbound_sms(body: InboundRequest) -> None:
    sms = InboundSms(
        event_id=str(uuid4()), from_number=body.from_number, to_number=body.to, text=body.text
    )
    sms.images = [draw_sample_photo()] if body.with_photo else []
    receive_sms(sms)


@blueprint.post("/sms/<uuid:id>/receipt")
def send_delivery_receipt(path: IdPath, body: ReceiptRequest) -> None:
    receive_receipt(DeliveryReceipt(event_id=str(uuid4()), message_id=path.id, status=body.status))


def list_submissions() -> list[OutboundSms]:
    return list(reversed(require_fake(get_gateways().sms, FakeSmsGateway).submissions))


def get_panel_context() -> dict[str, object]:
    numbers = db.session.scalars(
        select(BusinessNumber)
        .join(Company)
        .filter_by(domain=SEED_DOMAIN)
        .order_by(BusinessNumber.e164 != MAIN_NUMBER, BusinessNumber.label)
    )
    return {"submissions": list_submissions()[:5], "numbers": numbers.all()}


PANELS = [Panel("sms", "SMS", get_panel_context, order=30)]
