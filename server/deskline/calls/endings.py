"""What happens to a call when a party leaves it or does not answer."""

from deskline.calls import timeline
from deskline.calls.automations import find_automation, start_automation, stop_automation
from deskline.calls.changes import mark_changed
from deskline.calls.models import Call, Party
from deskline.calls.parties import end_party
from deskline.calls.states import Action, CallState
from deskline.core.clock import get_current_time
from deskline.history.values import EndReason, TimelineKind

CALLER_END_REASONS = {EndReason.MISSED: EndReason.NO_ANSWER, EndReason.DECLINED: EndReason.BUSY}


def end_call(
    call: Call, reason: EndReason = EndReason.REMOTE_HUNG_UP, ended_by: Party | None = None
) -> None:
    call.ended_at = get_current_time()
    call.pending_destination = None
    for party in call.live_parties:
        is_ringing = party.state is CallState.RINGING
        end_party(party, EndReason.MISSED if is_ringing else reason, ended_by=ended_by)
    stop_automation(call)
    mark_changed(call)


def hang_up(party: Party) -> None:
    if party.state is CallState.RINGING:
        decline_call(party)
    elif party.state is not CallState.ENDED:
        leave_call(party, EndReason.HUNG_UP)


def decline_call(party: Party) -> None:
    end_unanswered_party(party, EndReason.DECLINED, Action.DECLINE)


def leave_call(party: Party, reason: EndReason, ended_by: Party | None = None) -> None:
    """Remove a connected party. A conference continues only while a co-worker is in it."""
    call = party.call
    end_party(party, reason, ended_by=ended_by)
    remaining = call.live_parties
    coworkers = [
        other for other in remaining if other.is_local_user and other.state is not CallState.RINGING
    ]
    if len(remaining) < 2 or not coworkers:
        is_failure = reason is EndReason.FAILED
        end_call(call, reason if is_failure else EndReason.REMOTE_HUNG_UP, party)
        return
    if party.is_host:
        coworkers[0].is_host = True
    _report_to_others(party, "left")


def end_unanswered_party(party: Party, reason: EndReason, action: Action = Action.END) -> None:
    call = party.call
    end_party(party, reason, action)
    if automation := find_automation(call):
        automation.on_offer_missed(call, party)
    elif len(call.live_parties) > 1:
        _report_to_others(party, "didn’t answer")
    elif party.voicemail:
        start_automation(call, party.voicemail)
    else:
        end_call(call, CALLER_END_REASONS.get(reason, reason))


def _report_to_others(party: Party, outcome: str) -> None:
    for other in party.call.live_parties:
        title = f"{timeline.describe_party(party, other)} {outcome}"
        timeline.add_entry(other, TimelineKind.PARTY_LEFT, title)
