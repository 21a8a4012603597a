"""Socket events: their schemas' base class, the rooms, and publication after the commit."""

from collections.abc import Iterable
from typing import ClassVar
from uuid import UUID

from flask_socketio import SocketIO

from deskline.core.schemas import Schema
from deskline.core.transactions import run_after_commit

# The published type stubs omit the Engine.IO options and room lists.
socketio = SocketIO(transports=["websocket"])  # type: ignore[call-arg]


class Event(Schema):
    """The payload of a server event. Each direct subclass is listed in the OpenAPI document."""

    event_name: ClassVar[str]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_company_room(company_id: UUID) -> str:
    return f"company:{company_id}"


def publish_to_users(event: Event, user_ids: Iterable[UUID]) -> None:
    rooms = [get_user_room(user_id) for user_id in user_ids]
    run_after_commit(lambda: emit_event(event, rooms))


def emit_event(event: Event, rooms: list[str]) -> None:
    """Send `event` now, for a caller that runs after the commit."""
    # Socket.IO treats an empty room list as a broadcast to every client.
    if rooms:
        socketio.emit(event.event_name, event.model_dump(mode="json"), to=rooms)  # type: ignore[arg-type]
