"""The pushes that the server has delivered."""

from uuid import UUID

from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.errors import NotFoundError
from deskline.core.schemas import IdPath, RequestSchema, Schema
from deskline.devices.models import Device
from deskline.gateways.push import PushMessage
from deskline.push.service import send_push_to_device
from dev.console.framework import Panel, create_console_blueprint, require_fake
from dev.push import FakePushGateway, PushDelivery

blueprint = create_console_blueprint("pushes")


class PushQuery(RequestSchema):
    token: str | None = None
    device_id: UUID | None = None


class DeliveredPush(PushMessage):
    id: UUID
    device_id: UUID
    token: str


class DeliveredPushList(Schema):
    items: list[DeliveredPush]


@blueprint.get("/pushes")
def list_pushes(query: PushQuery) -> DeliveredPushList:
    items = [
        DeliveredPush(
            **dict(item.message),
            id=item.id,
            device_id=item.target.device_id,
            token=item.target.token,
        )
        for item in list_deliveries()
        if query.token in (None, item.target.token)
        and query.device_id in (None, item.target.device_id)
    ]
    return DeliveredPushList(items=items)


@blueprint.post("/pushes/<uuid:id>/replay")
def replay_push(path: IdPath) -> None:
    delivery = next((item for item in list_deliveries() if item.id == path.id), None)
    if delivery is None:
        raise NotFoundError
    send_push_to_device(
        get_device(delivery), delivery.message.model_copy(update={"expires_at": None})
    )


def list_deliveries() -> list[PushDelivery]:
    return list(reversed(require_fake(get_gateways().push, FakePushGateway).deliveries))


def get_device(delivery: PushDelivery) -> Device:
    return db.session.get_one(Device, delivery.target.device_id)


def get_panel_context() -> dict[str, object]:
    return {"deliveries": [(item, get_device(item)) for item in list_deliveries()[:6]]}


PANELS = [Panel("pushes", "Pushes", get_panel_context, order=70)]
