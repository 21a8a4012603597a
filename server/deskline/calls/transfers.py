"""Blind and attended transfer."""

from deskline.calls import timeline
from deskline.calls.automations import start_automation
from deskline.calls.changes import mark_changed
from deskline.calls.destinations import is_voicemail_destination, resolve_dial_target
from deskline.calls.dial import check_call_limit, start_call
from deskline.calls.endings import end_call, hang_up
from deskline.calls.holding import get_connected_channel
from deskline.calls.legs import end_ringing_legs
from deskline.calls.lines import select_party_line
from deskline.calls.models import Party
from deskline.calls.parties import apply_action, check_not_consulting, end_party, set_remote
from deskline.calls.queries import count_external_transfers, find_linked_party
from deskline.calls.routing import connect_destination, is_in_call
from deskline.calls.states import Action, CallState, InvalidCallStateError, check_action_allowed
from deskline.calls.values import Destination, ExternalDestination
from deskline.companies.models import User
from deskline.core.errors import ConflictError, InvalidInputError
from deskline.dialing.targets import VOICEMAIL_STAR_CODE, StarCode, parse_dial_target
from deskline.history.values import EndReason, TimelineKind

# No user remains in such a call, so MAX_CALLS_PER_USER does not bound its toll charges.
MAX_EXTERNAL_TRANSFERS_PER_USER = 5


def transfer_blind(party: Party, user: User, text: str) -> None:
    check_action_allowed(party.state, Action.BLIND_TRANSFER)
    check_not_consulting(party)
    transferee = _get_transferee(party)
    destination = resolve_new_party(party, user, text)
    if isinstance(destination, ExternalDestination):
        _check_external_transfer_limit(party, transferee)
    _add_transfer_entries(party, transferee, destination)
    end_party(party, EndReason.TRANSFERRED, Action.BLIND_TRANSFER)
    connect_destination(transferee, destination)


def start_consult(party: Party, user: User, text: str) -> None:
    check_action_allowed(party.state, Action.START_CONSULT)
    _get_transferee(party)
    check_call_limit(user)
    destination = resolve_new_party(party, user, text)
    apply_action(party, Action.START_CONSULT)
    end_ringing_legs(party)
    line = select_party_line(party, user)
    consult_party = start_call(user, get_connected_channel(party), destination, line)
    if consult_party.state is CallState.ENDED:
        apply_action(party, Action.CANCEL_CONSULT)
    else:
        party.linked_party_id, consult_party.linked_party_id = consult_party.id, party.id


def cancel_consult(party: Party) -> None:
    hang_up(_get_consult_party(party, Action.CANCEL_CONSULT))


def complete_transfer(party: Party) -> None:
    """Put the transferee in the user's position in the consult call."""
    consult_party = _get_consult_party(party, Action.COMPLETE_TRANSFER)
    transferee = _get_transferee(party)
    call, consult_call = party.call, consult_party.call
    targets = consult_party.other_parties
    if consult_call.pending_destination or any(
        target.number == transferee.number for target in targets
    ):
        raise InvalidCallStateError
    if any(target.user_id is None for target in targets):
        _check_external_transfer_limit(party, transferee)
    if target := consult_call.automation or next(iter(targets), None):
        _add_transfer_entries(party, transferee, target)
    title = f"Transferred {timeline.describe_party(transferee, party)}"
    timeline.add_entry(consult_party, TimelineKind.TRANSFERRED, title)
    for target in targets:
        timeline.add_entry(target, TimelineKind.TRANSFERRED, f"{party.name} transferred a call")
        if target.state is CallState.RINGING:
            set_remote(target, transferee.number, transferee.name)
    end_party(party, EndReason.TRANSFERRED, Action.COMPLETE_TRANSFER)
    end_party(consult_party, EndReason.TRANSFERRED)
    transferee.call = consult_call
    mark_changed(consult_call)
    end_call(call)
    if consult_call.automation and consult_call.recording:
        # The transferee must hear the greeting, and gets a recording of their own.
        start_automation(consult_call, consult_call.automation)


def resolve_new_party(party: Party, user: User, text: str) -> Destination:
    """Resolve the target of a transfer or an Add, which no star code but voicemail may be."""
    target = parse_dial_target(text, user.company.region)
    if isinstance(target, StarCode) and target.code != VOICEMAIL_STAR_CODE:
        raise InvalidInputError("invalid_number", "Enter an extension or a full phone number.")
    destination = resolve_dial_target(user, target, select_party_line(party, user))
    is_own_voicemail = is_voicemail_destination(destination) and destination.number == party.number
    if is_in_call(party.call, destination) and not is_own_voicemail:
        raise ConflictError("already_in_call", "That person is already on this call.")
    return destination


def _get_transferee(party: Party) -> Party:
    others = party.other_parties
    if len(others) > 1:
        raise InvalidCallStateError("A conference can’t be transferred.")
    if not others or others[0].state is CallState.RINGING:
        raise InvalidCallStateError("There is nobody on this call to transfer.")
    return others[0]


def _check_external_transfer_limit(party: Party, transferee: Party) -> None:
    if transferee.user_id or party.user_id is None:
        return
    if count_external_transfers(party.user_id) >= MAX_EXTERNAL_TRANSFERS_PER_USER:
        raise ConflictError(
            "too_many_transfers",
            f"{MAX_EXTERNAL_TRANSFERS_PER_USER} calls that you transferred to outside numbers are "
            "still going. Try again when one ends.",
        )


def _get_consult_party(party: Party, action: Action) -> Party:
    check_action_allowed(party.state, action)
    consult_party = find_linked_party(party)
    if consult_party is None:
        raise InvalidCallStateError
    return consult_party


def _add_transfer_entries(party: Party, transferee: Party, target: Party | Destination) -> None:
    for viewer in (party, transferee):
        title = f"Transferred to {timeline.describe_party(target, viewer)}"
        detail = None if viewer is party else f"By {party.name}"
        timeline.add_entry(viewer, TimelineKind.TRANSFERRED, title, detail)
