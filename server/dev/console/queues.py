"""Simulates the callers who wait in a queue."""

from itertools import cycle, islice

from pydantic import Field
from sqlalchemy import select

from deskline.calls.models import Channel, Leg, Party
from deskline.companies.models import BusinessNumber, Company
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.queries import get_or_404
from deskline.core.schemas import RequestSchema, Schema
from deskline.queues.models import Queue, QueueEntry
from deskline.queues.publishing import serialize_queues
from dev.accounts import SEED_DOMAIN
from dev.console.framework import Panel, create_console_blueprint
from dev.console.phones import get_remote_parties
from dev.telephony import FakeTelephonyGateway

blueprint = create_console_blueprint("queues")

MAX_CALLER_COUNT = 50
CALLER_NAMES = ("Nora Feld", "Victor Osei", "", "Hana Sato", "Luis Ortega", "")
CALLERS = cycle(zip((f"+1707555{100 + index:04}" for index in range(100)), cycle(CALLER_NAMES)))


class QueueRequest(RequestSchema):
    domain: str = SEED_DOMAIN
    extension: str


class FillQueueRequest(QueueRequest):
    caller_count: int = Field(default=1, ge=1, le=MAX_CALLER_COUNT)


class PlacedCalls(Schema):
    channel_ids: list[str]


@blueprint.post("/queues/fill")
def fill_queue(body: FillQueueRequest) -> PlacedCalls:
    """Call the queue's business number from the trunk, `caller_count` times."""
    number = get_or_404(BusinessNumber, BusinessNumber.destination_id == _get_queue(body).id)
    channel_ids = [
        get_remote_parties().call_from_trunk(caller_number, number.e164, name)
        for caller_number, name in islice(CALLERS, body.caller_count)
    ]
    return PlacedCalls(channel_ids=channel_ids)


@blueprint.post("/queues/clear")
def clear_queue(body: QueueRequest) -> None:
    """Hang up every outside caller who waits in the queue."""
    statement = (
        select(Channel.engine_id)
        .join(Leg)
        .join(Party)
        .join(QueueEntry, QueueEntry.call_id == Party.call_id)
        .where(QueueEntry.queue_id == _get_queue(body).id, Channel.device_id.is_(None))
    )
    for channel_id in filter(None, db.session.scalars(statement).all()):
        get_remote_parties().hang_up(channel_id)


def _get_queue(request: QueueRequest) -> Queue:
    in_company = Queue.company.has(Company.domain == request.domain)
    return get_or_404(Queue, in_company, Queue.extension == request.extension)


def get_panel_context() -> dict[str, object]:
    return {
        "queues": serialize_queues(Queue.company.has(Company.domain == SEED_DOMAIN)),
        "has_fake_gateway": isinstance(get_gateways().telephony, FakeTelephonyGateway),
    }


PANELS = [Panel("queues", "Queues", get_panel_context, order=25)]
