"""Versioning and broadcast of presence changes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.events import emit_event, get_company_room
from deskline.core.transactions import run_after_commit
from deskline.presence.batching import PresenceBatcher, get_batch_interval_sec
from deskline.presence.models import Presence
from deskline.presence.schemas import PresenceEvent, PresenceSchema


def _emit_changes(company_id: UUID, changes: list[PresenceSchema]) -> None:
    emit_event(PresenceEvent(items=changes), [get_company_room(company_id)])


_batcher = PresenceBatcher(_emit_changes)
_USER_COUNT = select(func.count()).where(Presence.company_id == bindparam("company_id"))


def publish_changes(company_id: UUID, presences: Sequence[Presence]) -> None:
    """Give the locked `presences` a new version, and broadcast them after the commit."""
    for presence in presences:
        presence.version += 1
        presence.updated_at = get_current_time()
    changes = [PresenceSchema.model_validate(presence) for presence in presences]
    user_count = db.session.scalars(_USER_COUNT, {"company_id": company_id}).one()
    interval_sec = get_batch_interval_sec(user_count)
    run_after_commit(lambda: _batcher.submit(company_id, changes, interval_sec))
