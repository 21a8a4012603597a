"""The calls that no agent answers, which go to the queue's voicemail user."""

from datetime import datetime

from deskline.calls import timeline
from deskline.calls.automations import get_caller
from deskline.calls.changes import get_change_set
from deskline.calls.destinations import (
    create_user_destination,
    find_default_destination,
    find_fallback_user,
)
from deskline.calls.models import Call
from deskline.calls.parties import end_party
from deskline.calls.ringing import add_callee
from deskline.calls.routing import connect_destination
from deskline.calls.values import UserDestination
from deskline.companies.models import User
from deskline.core.database import db
from deskline.history.values import EndReason, TimelineKind
from deskline.queues.models import Queue


def send_to_voicemail(call: Call, queue: Queue) -> None:
    destination = create_user_destination(_get_voicemail_user(queue), is_voicemail_only=True)
    connect_destination(get_caller(call), destination)


def record_abandoned_call(call: Call, queue: Queue, entered_at: datetime) -> None:
    """Give the voicemail user a missed call, unless they were the caller or the ringing agent."""
    user = _get_voicemail_user(queue)
    ended_parties = [party for party in get_change_set().ended_parties if party.call is call]
    if any(party.user_id == user.id for party in ended_parties):
        return
    party = add_callee(next(party for party in ended_parties if party.answered_at), user)
    delay = timeline.describe_delay(entered_at)
    timeline.add_entry(party, TimelineKind.PARTY_LEFT, f"Caller left the {queue.name} queue", delay)
    end_party(party, EndReason.MISSED)


def _get_voicemail_user(queue: Queue) -> User:
    """Replace a deactivated voicemail user, whose messages nobody can play."""
    if queue.voicemail_user.is_active:
        return queue.voicemail_user
    default_destination = find_default_destination(queue.company)
    if isinstance(default_destination, UserDestination):
        return db.session.get_one(User, default_destination.user_id)
    return find_fallback_user(queue.company) or queue.voicemail_user
