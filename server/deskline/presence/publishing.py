"""Versioning and broadcast of presence changes."""

from collections.abc import Sequence
from uuid import UUID

from deskline.core.clock import get_current_time
from deskline.core.events import emit_event, get_company_room
from deskline.core.transactions import run_after_commit
from deskline.presence.models import Presence
from deskline.presence.schemas import PresenceEvent, PresenceSchema


def publish_changes(company_id: UUID, presences: Sequence[Presence]) -> None:
    """Give the locked `presences` a new version, and broadcast them after the commit."""
    for presence in presences:
        presence.version += 1
        presence.updated_at = get_current_time()
    event = PresenceEvent(items=[PresenceSchema.model_validate(item) for item in presences])
    run_after_commit(lambda: emit_event(event, [get_company_room(company_id)]))
