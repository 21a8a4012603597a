"""Timeouts, which are deadline columns that the call worker polls."""

from collections.abc import Callable, Iterator
from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from deskline.calls.automations import find_automation
from deskline.calls.changes import change_calls
from deskline.calls.channel_events import drop_legs
from deskline.calls.legs import end_ringing_legs
from deskline.calls.models import Call, Channel, Party
from deskline.calls.ringing import continue_ringing
from deskline.calls.states import CallState
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.queries import CURRENT_TIME
from deskline.gateways.telephony import HangupCause
from deskline.history.values import EndReason

Row = TypeVar("Row", Call, Party, Channel)

_DUE_CHANNELS = select(Channel.id, Channel.company_id).where(Channel.deadline_at <= CURRENT_TIME)
_DUE_PARTIES = (
    select(Party.id, Call.company_id)
    .join(Call)
    .where(Party.deadline_at <= CURRENT_TIME)
    .order_by(Party.deadline_at)
)
_DUE_CALLS = (
    select(Call.id, Call.company_id)
    .where(Call.deadline_at <= CURRENT_TIME)
    .order_by(Call.deadline_at)
)


def list_due_timeouts() -> Iterator[Callable[[], None]]:
    """Yield one function per passed deadline, each to run in its own transaction."""
    for row in db.session.execute(_DUE_CHANNELS):
        yield partial(_expire_row, Channel, *row, _expire_channel)
    for row in db.session.execute(_DUE_PARTIES):
        yield partial(_expire_row, Party, *row, _expire_party)
    for row in db.session.execute(_DUE_CALLS):
        yield partial(_expire_row, Call, *row, _expire_automation)


def _expire_row(
    model: type[Row], row_id: UUID, company_id: UUID, expire: Callable[[Row], None]
) -> None:
    with change_calls(company_id):
        row = db.session.get_one(model, row_id)
        if row.deadline_at and row.deadline_at <= get_current_time():
            row.deadline_at = None
            expire(row)


def _expire_channel(channel: Channel) -> None:
    drop_legs(channel.live_legs, HangupCause.MEDIA_TIMEOUT)


def _expire_party(party: Party) -> None:
    if party.state is CallState.RINGING:
        continue_ringing(party, EndReason.NO_ANSWER)
    else:
        end_ringing_legs(party)


def _expire_automation(call: Call) -> None:
    if automation := find_automation(call):
        automation.on_deadline(call)
