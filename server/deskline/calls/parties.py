"""The life cycle of one party: creation, state transitions and its call record."""

import logging
from typing import Any

from deskline.calls import timeline
from deskline.calls.changes import get_change_set, mark_changed
from deskline.calls.hooks import hooks
from deskline.calls.legs import end_leg, end_ringing_legs
from deskline.calls.models import Call, CallDirection, Party
from deskline.calls.queries import find_linked_party
from deskline.calls.signals import call_missed
from deskline.calls.states import Action, CallState, InvalidCallStateError, get_next_state
from deskline.companies.models import Company, User
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.transactions import run_after_commit
from deskline.gateways.telephony import HangupCause
from deskline.history.models import CallRecord
from deskline.history.service import save_record
from deskline.history.values import EndReason, RecordDirection

logger = logging.getLogger(__name__)

MAX_CALLS_PER_USER = 2
HANGUP_CAUSES = {
    EndReason.BUSY: HangupCause.BUSY,
    EndReason.NO_ANSWER: HangupCause.NO_ANSWER,
    EndReason.FAILED: HangupCause.UNAVAILABLE,
}


def create_call(company: Company) -> Call:
    call = Call(company=company, company_id=company.id, parties=[])
    db.session.add(call)
    return call


def add_party(call: Call, direction: CallDirection, user: User | None, **values: Any) -> Party:
    """Add a dialing caller or a ringing callee. Without `user`, pass `number` and `name`."""
    party = Party(
        first_call_id=call.id,
        user=user,
        direction=direction,
        state=CallState.DIALING if direction is CallDirection.OUT else CallState.RINGING,
        queue_id=call.queue_id,
        queue_name=call.queue_name,
        started_at=get_current_time(),
        version=0,
        is_host=False,
        is_forwarded=False,
        timeline=(),
        legs=[],
        **values,
    )
    if user:
        party.user_id, party.number, party.name = user.id, user.extension, user.display_name
        set_remote(party, party.remote_number, party.remote_name)
    if user and party.state is CallState.DIALING:
        get_change_set().users.add(user)
    call.parties.append(party)
    _log_state(party, "add")
    mark_changed(call)
    return party


def set_remote(party: Party, number: str, name: str | None) -> None:
    if party.user and number.startswith("+"):
        name = hooks.find_contact_name(party.user, number) or name
    party.remote_number, party.remote_name = number, name


def apply_action(party: Party, action: Action) -> None:
    """Make the transition for `action`, or raise a 409 error if the table has none."""
    party.state = get_next_state(party.state, action)
    _log_state(party, action)
    current_time = get_current_time()
    party.held_at = (party.held_at or current_time) if party.is_held else None
    if action in (Action.ANSWER, Action.CONNECT):
        party.answered_at = current_time
    if party.user and (action is Action.ANSWER or party.state is CallState.ENDED):
        get_change_set().users.add(party.user)
    mark_changed(party.call)


def check_not_consulting(party: Party) -> None:
    if party.linked_party_id:
        raise InvalidCallStateError("Finish or cancel the transfer first.")


def end_party(
    party: Party, reason: EndReason, action: Action = Action.END, ended_by: Party | None = None
) -> None:
    """End `party` alone. The caller decides what happens to the rest of the call."""
    apply_action(party, action)
    party.ended_at, party.end_reason = get_current_time(), reason
    end_ringing_legs(party)
    if leg := party.connected_leg:
        end_leg(leg, HANGUP_CAUSES.get(reason, HangupCause.NORMAL))
    _unlink_consult_call(party)
    timeline.add_end_entry(party, reason, ended_by)
    get_change_set().ended_parties.append(party)
    if party.user_id:
        record = save_record(_build_record(party))
        if record.direction is RecordDirection.MISSED:
            call_missed.send(record)


def _log_state(party: Party, action: str) -> None:
    fields = {
        "call_id": party.call.id,
        "party_id": party.id,
        "action": action,
        "state": party.state,
    }
    run_after_commit(lambda: logger.info("Call changed", extra={"fields": fields}))


def _unlink_consult_call(party: Party) -> None:
    if linked_party := find_linked_party(party):
        party.linked_party_id = linked_party.linked_party_id = None
        mark_changed(linked_party.call)
        if linked_party.state is CallState.TRANSFERRING:
            apply_action(linked_party, Action.CANCEL_CONSULT)


def _build_record(party: Party) -> CallRecord:
    direction = RecordDirection(party.direction)
    if party.end_reason in (EndReason.MISSED, EndReason.DECLINED):
        direction = RecordDirection.MISSED
    talk_time = get_current_time() - party.answered_at if party.answered_at else None
    return CallRecord(
        user_id=party.user_id,
        call_id=party.first_call_id,
        queue_id=party.queue_id,
        queue_name=party.queue_name,
        direction=direction,
        remote=party.remote_number,
        remote_name=party.remote_name,
        line_number=party.line.number if party.line else None,
        line_label=party.line.label if party.line else None,
        started_at=party.started_at,
        duration_sec=max(0, round(talk_time.total_seconds())) if talk_time else 0,
        end_reason=party.end_reason,
        timeline=party.timeline,
    )
