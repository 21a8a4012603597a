"""Simulates outside callers, far ends and desk phones."""

from functools import partial

from pydantic import Field
from sqlalchemy import select

from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.errors import NotFoundError
from deskline.core.schemas import RequestSchema, Schema
from deskline.devices.models import Device, DeviceType
from deskline.dialing.numbers import format_number
from deskline.gateways.telephony import HangupCause
from dev.accounts import SEED_DOMAIN
from dev.console import phones
from dev.console.framework import Panel, create_console_blueprint
from dev.console.phones import Phone, get_remote_parties
from dev.seeds.directory import PEOPLE, SMS_LINES
from dev.telephony import FakeTelephonyGateway

blueprint = create_console_blueprint("calls")


class PhoneQuery(RequestSchema):
    domain: str = SEED_DOMAIN
    include_ended: bool = False


class PhoneList(Schema):
    items: list[Phone]


class InboundCallRequest(RequestSchema):
    from_number: str = Field(default="", alias="from")
    to: str
    name: str = ""


class DeskCallRequest(RequestSchema):
    domain: str = SEED_DOMAIN
    extension: str
    to: str


class PlacedCall(Schema):
    id: str


class ChannelPath(RequestSchema):
    id: str


class HangUpRequest(RequestSchema):
    cause: HangupCause = HangupCause.NORMAL


class KeysRequest(RequestSchema):
    digits: str = Field(pattern=r"^[0-9*#]+$")


class HoldRequest(RequestSchema):
    is_held: bool


@blueprint.get("/calls/channels")
def list_channels(query: PhoneQuery) -> PhoneList:
    return PhoneList(items=phones.list_phones(query.domain, include_ended=query.include_ended))


@blueprint.post("/calls/inbound")
def call_from_trunk(body: InboundCallRequest) -> PlacedCall:
    return PlacedCall(id=get_remote_parties().call_from_trunk(body.from_number, body.to, body.name))


@blueprint.post("/calls/desk")
def call_from_desk(body: DeskCallRequest) -> PlacedCall:
    for device in _list_desk_phones(body.domain):
        if device.user.extension == body.extension:
            return PlacedCall(
                id=get_remote_parties().call_from_endpoint(device.sip_username, body.to)
            )
    raise NotFoundError("That extension has no desk phone.")


@blueprint.post("/calls/channels/<id>/answer")
def answer_channel(path: ChannelPath) -> None:
    get_remote_parties().answer(path.id)


@blueprint.post("/calls/channels/<id>/hang-up")
def hang_up_channel(path: ChannelPath, body: HangUpRequest) -> None:
    get_remote_parties().hang_up(path.id, body.cause)


@blueprint.post("/calls/channels/<id>/keys")
def press_keys(path: ChannelPath, body: KeysRequest) -> None:
    get_remote_parties().press_keys(path.id, body.digits)


@blueprint.post("/calls/channels/<id>/hold")
def press_hold_key(path: ChannelPath, body: HoldRequest) -> None:
    get_remote_parties().set_hold(path.id, is_held=body.is_held)


def _list_desk_phones(domain: str) -> list[Device]:
    devices = phones.list_company_devices(domain)
    return [item for item in devices if item.type is DeviceType.DESK and not item.revoked_at]


def get_panel_context() -> dict[str, object]:
    if not isinstance(get_gateways().telephony, FakeTelephonyGateway):
        return {"is_fake": False}
    numbers = [
        number
        for number in phones.list_company_numbers(SEED_DOMAIN)
        if number.label not in SMS_LINES
    ]
    owner_ids = [number.destination_id for number in numbers]
    owners = db.session.execute(select(User.id, User.display_name).where(User.id.in_(owner_ids)))
    return {
        "is_fake": True,
        "numbers": numbers,
        "owner_names": {owner.id: owner.display_name for owner in owners},
        "default_number": PEOPLE[0].direct_number,
        "desk_phones": _list_desk_phones(SEED_DOMAIN),
        "phones": {phone.id: phone for phone in phones.list_phones(SEED_DOMAIN)},
        "format_number": partial(format_number, region="US"),
    }


PANELS = [Panel("calls", "Calls", get_panel_context, order=10)]
