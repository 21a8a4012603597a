"""The unit of work of call control: lock, change rows, then tell the apps and the call worker."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import func, select

from deskline.calls.audio import update_channel
from deskline.calls.models import Call, Channel, Leg, Party
from deskline.calls.signals import user_calls_changed
from deskline.calls.views import build_call_view
from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.events import publish_to_users
from deskline.core.logs import bind_log_fields
from deskline.core.transactions import acquire_advisory_lock

NOTIFICATION_CHANNEL = "call_changes"
CHANGE_SET_KEY = "call_change_set"

_NOTIFY_WORKER = select(func.pg_notify(NOTIFICATION_CHANNEL, ""))


@dataclass
class ChangeSet:
    calls: set[Call] = field(default_factory=set)
    ended_parties: list[Party] = field(default_factory=list)
    users: set[User] = field(default_factory=set)


@contextmanager
def change_calls(company_id: UUID) -> Iterator[None]:
    """Wrap every change to call rows. It may be nested; the caller commits."""
    if CHANGE_SET_KEY in db.session.info:
        yield
        return
    db.session.flush()
    acquire_advisory_lock(company_id)
    for row in list(db.session):
        # A row that was read before the lock may be stale.
        if isinstance(row, Call | Party | Leg | Channel):
            db.session.expire(row)
    changes = db.session.info[CHANGE_SET_KEY] = ChangeSet()
    try:
        yield
        _apply_changes(changes)
    finally:
        del db.session.info[CHANGE_SET_KEY]


def get_change_set() -> ChangeSet:
    changes: ChangeSet = db.session.info[CHANGE_SET_KEY]
    return changes


def mark_changed(call: Call) -> None:
    get_change_set().calls.add(call)
    bind_log_fields(call_id=call.id)


def _apply_changes(changes: ChangeSet) -> None:
    # A receiver may change more calls, as when a queue offers one to an agent who became free.
    while changes.users:
        user_calls_changed.send(changes.users.pop())
    if not changes.calls:
        return
    # Live parties come first, so an app never sees its channel without a call in between.
    parties = [party for call in changes.calls for party in call.live_parties]
    parties += changes.ended_parties
    with db.session.no_autoflush:
        channels = {leg.channel for party in parties for leg in party.legs if leg.channel}
        for channel in channels:
            update_channel(channel)
        for party in parties:
            # Only the end of a forwarded call is published, so that the app refetches its history.
            if party.user_id and (not party.is_forwarded or party.ended_at):
                party.version += 1
                publish_to_users(build_call_view(party), [party.user_id])
    db.session.flush()
    if any(item.engine_id and item.version > item.applied_version for item in channels):
        db.session.execute(_NOTIFY_WORKER)
