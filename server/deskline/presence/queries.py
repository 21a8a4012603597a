"""The list of a company's presence."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.presence.models import Presence, derive_state
from deskline.presence.schemas import PresenceList, PresenceSchema

# A transaction that has set `updated_at` may commit after a later read has finished.
SYNC_OVERLAP = timedelta(seconds=30)

_ALL_ROWS = select(
    Presence.user_id,
    Presence.note,
    Presence.updated_at,
    Presence.version,
    Presence.manual_state,
    Presence.is_on_call,
    Presence.online_until,
).where(Presence.company_id == bindparam("company_id"))
_CHANGED_ROWS = _ALL_ROWS.where(Presence.updated_at >= bindparam("since"))


def list_presences(company_id: UUID, since: datetime | None) -> PresenceList:
    """List the company's presences, or only those that changed after `since`."""
    current_time = get_current_time()
    statement = _CHANGED_ROWS if since is not None and since <= current_time else _ALL_ROWS
    rows = db.session.execute(statement, {"company_id": company_id, "since": since})
    items = [
        PresenceSchema(
            user_id=user_id,
            state=derive_state(manual_state, is_on_call, online_until),
            note=note,
            updated_at=updated_at,
            version=version,
        )
        for user_id, note, updated_at, version, manual_state, is_on_call, online_until in rows
    ]
    return PresenceList(items=items, next_since=current_time - SYNC_OVERLAP)
