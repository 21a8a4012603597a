"""Connects a caller to a destination, following the callee's ring plan."""

from dataclasses import dataclass, replace
from uuid import UUID

from deskline.calls import timeline
from deskline.calls.automations import get_caller, start_automation, stop_automation
from deskline.calls.destinations import resolve_number
from deskline.calls.endings import end_call, end_unanswered_party
from deskline.calls.hooks import hooks
from deskline.calls.legs import dial_trunk, get_deadline
from deskline.calls.lines import select_line
from deskline.calls.models import Call, CallDirection, Party
from deskline.calls.parties import MAX_CALLS_PER_USER, add_party, end_party
from deskline.calls.queries import count_forwarded_parties, count_live_parties
from deskline.calls.ringing import add_callee, start_ringing
from deskline.calls.values import (
    AutomatedDestination,
    Destination,
    ExternalDestination,
    RingAction,
    RingPlan,
    UserDestination,
)
from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.errors import InvalidInputError
from deskline.gateways.telephony import CallerId
from deskline.history.values import EndReason, TimelineKind

TRUNK_RING_TIMEOUT_SEC = 120
# Ends a loop through the trunk that arrives with another caller ID or at another number.
MAX_FORWARDED_CALLS_PER_USER = 5


@dataclass(frozen=True)
class ForwardChain:
    """The users who have forwarded the call, with the voicemail and timeout of the first one."""

    user_ids: tuple[UUID, ...] = ()
    voicemail: AutomatedDestination | None = None
    ring_timeout_sec: int | None = None


def connect_destination(caller: Party, destination: Destination) -> None:
    """Add `destination` to the call of `caller`. An automation that owns the call stops."""
    call = caller.call
    if call.automation:
        stop_automation(call)
        for offer in caller.other_parties:
            end_party(offer, EndReason.MISSED)
    match destination:
        case UserDestination():
            _route_to_user(caller, destination, ForwardChain())
        case AutomatedDestination():
            start_automation(call, destination)
        case ExternalDestination(number=number, caller_line=line):
            party = add_party(
                call, CallDirection.IN, None, number=number, remote_number=caller.number, line=line
            )
            _dial_external(party, destination, TRUNK_RING_TIMEOUT_SEC)


def offer_call(call: Call, user: User, ring_timeout_sec: int) -> Party:
    """Ring all devices of `user`, ignoring their rules, while the automation keeps the call."""
    party = add_callee(get_caller(call), user)
    start_ringing(party, RingPlan(ring_timeout_sec=ring_timeout_sec))
    return party


def is_in_call(call: Call, destination: Destination) -> bool:
    return any(party.number == destination.number for party in call.live_parties)


def _route_to_user(caller: Party, destination: UserDestination, chain: ForwardChain) -> None:
    call = caller.call
    user = db.session.get_one(User, destination.user_id)
    plan = hooks.get_ring_plan(user)
    plan = replace(plan, ring_timeout_sec=chain.ring_timeout_sec or plan.ring_timeout_sec)
    voicemail = chain.voicemail or hooks.get_voicemail(user, plan.greeting_id)
    if caller.user_id == user.id:
        _skip_ringing(call, voicemail)
        return
    is_busy = count_live_parties(user.id) >= MAX_CALLS_PER_USER
    party = add_callee(caller, user, voicemail)
    if plan.rule_name and not destination.is_voicemail_only:
        timeline.add_entry(party, TimelineKind.RULE, "Answering rule applied", plan.rule_name)
    if destination.is_voicemail_only or plan.action is RingAction.VOICEMAIL:
        end_unanswered_party(party, EndReason.MISSED)
    elif plan.action is RingAction.FORWARD:
        chain = ForwardChain((*chain.user_ids, user.id), voicemail, plan.ring_timeout_sec)
        _forward_call(caller, party, plan, chain)
    elif is_busy:
        end_unanswered_party(party, EndReason.MISSED)
    else:
        start_ringing(party, plan)


def _skip_ringing(call: Call, voicemail: AutomatedDestination | None) -> None:
    if voicemail:
        start_automation(call, voicemail)
    else:
        end_call(call, EndReason.BUSY)


def _forward_call(caller: Party, party: Party, plan: RingPlan, chain: ForwardChain) -> None:
    destination = _find_forward_destination(party, plan, chain)
    if destination is None:
        end_unanswered_party(party, EndReason.MISSED)
        return
    title = f"Forwarded to {timeline.describe_party(destination, party)}"
    timeline.add_entry(party, TimelineKind.FORWARDED, title)
    if isinstance(destination, ExternalDestination):
        party.is_forwarded = True
        _dial_external(party, destination, plan.ring_timeout_sec)
        return
    end_party(party, EndReason.TRANSFERRED)
    if isinstance(destination, UserDestination):
        _route_to_user(caller, destination, chain)
    else:
        start_automation(caller.call, destination)


def _find_forward_destination(
    party: Party, plan: RingPlan, chain: ForwardChain
) -> Destination | None:
    """Return None for a loop, and for a number that may not be called."""
    call, user = party.call, db.session.get_one(User, party.user_id)
    line = party.line or select_line(user, None)
    try:
        destination = resolve_number(call.company, plan.forward_to or "", line)
    except InvalidInputError:
        return None
    if (
        isinstance(destination, ExternalDestination)
        and count_forwarded_parties(user.id) >= MAX_FORWARDED_CALLS_PER_USER
    ):
        return None
    is_loop = isinstance(destination, UserDestination) and destination.user_id in chain.user_ids
    needs_sole_caller = isinstance(destination, AutomatedDestination) and call.is_conference
    return None if is_loop or needs_sole_caller or is_in_call(call, destination) else destination


def _dial_external(party: Party, destination: ExternalDestination, timeout_sec: int) -> None:
    caller_id = CallerId(destination.caller_line.number, party.call.company.name)
    dial_trunk(party, destination.number, caller_id)
    party.deadline_at = get_deadline(timeout_sec)
