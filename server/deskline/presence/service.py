"""Changes to the inputs of presence: heartbeats, calls and the manual status."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from itertools import groupby
from uuid import UUID

from sqlalchemy import any_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.transactions import run_after_commit, transaction
from deskline.presence.models import ManualState, Presence
from deskline.presence.publishing import publish_changes
from deskline.presence.schemas import StatusSchema

HEARTBEAT_TIMEOUT = timedelta(seconds=90)

_LOCKED_PRESENCE = (
    select(Presence)
    .where(Presence.user_id == bindparam("user_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)
# Waiting for one row while holding the others could deadlock with a call.
_UNLOCKED_ONLINE_IDS = (
    select(Presence.user_id)
    .where(Presence.user_id == any_(bindparam("user_ids")), Presence.online_until.is_not(None))
    .with_for_update(skip_locked=True)
)
_EXTEND_ONLINE_TIME = (
    update(Presence)
    .where(Presence.user_id.in_(_UNLOCKED_ONLINE_IDS))
    .values(online_until=bindparam("new_online_until"))
    .returning(Presence.user_id)
    .execution_options(synchronize_session=False)
)


def _lock_presence(user: User) -> Presence:
    """Create the row if the user has none."""
    if presence := db.session.scalar(_LOCKED_PRESENCE, {"user_id": user.id}):
        return presence
    statement = insert(Presence).values(user_id=user.id, company_id=user.company_id)
    db.session.execute(statement.on_conflict_do_nothing())
    return db.session.scalars(_LOCKED_PRESENCE, {"user_id": user.id}).one()


@contextmanager
def _edit_presence(user: User) -> Iterator[Presence]:
    """Lock the user's row, and publish the edit if co-workers can see it."""
    presence = _lock_presence(user)
    previous_values = (presence.state, presence.note)
    yield presence
    if (presence.state, presence.note) != previous_values:
        publish_changes(user.company_id, [presence])


def record_heartbeat(user: User) -> None:
    with _edit_presence(user) as presence:
        presence.online_until = get_current_time() + HEARTBEAT_TIMEOUT


def record_heartbeats(user_ids: Collection[UUID]) -> None:
    """Keep the users online. For those who are online already, this is one statement."""
    online_until = get_current_time() + HEARTBEAT_TIMEOUT
    parameters = {"user_ids": list(user_ids), "new_online_until": online_until}
    extended_ids = db.session.scalars(_EXTEND_ONLINE_TIME, parameters)
    for user_id in set(user_ids).difference(extended_ids):
        run_after_commit(partial(_commit_heartbeat, user_id))


def _commit_heartbeat(user_id: UUID) -> None:
    with transaction():
        record_heartbeat(db.session.get_one(User, user_id))


def set_on_call(user: User, *, is_on_call: bool) -> None:
    with _edit_presence(user) as presence:
        presence.is_on_call = is_on_call


def get_status(user: User) -> StatusSchema:
    presence = db.session.get(Presence, user.id)
    if presence is None:
        return StatusSchema(state=ManualState.AVAILABLE, note=None)
    return StatusSchema(state=presence.manual_state, note=presence.note)


def set_status(user: User, state: ManualState, note: str | None) -> Presence:
    with _edit_presence(user) as presence:
        presence.manual_state = state
        presence.note = note
    return presence


def expire_heartbeats() -> None:
    """Mark users offline whose last heartbeat is older than HEARTBEAT_TIMEOUT."""
    # Skipping locked rows avoids a deadlock with a call; the next run gets them.
    expired = db.session.scalars(
        select(Presence)
        .where(Presence.online_until <= get_current_time())
        .order_by(Presence.company_id)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    ).all()
    for presence in expired:
        presence.online_until = None
    visible = [presence for presence in expired if not presence.is_on_call]
    for company_id, presences in groupby(visible, lambda presence: presence.company_id):
        publish_changes(company_id, list(presences))
