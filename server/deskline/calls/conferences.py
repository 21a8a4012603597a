"""Adding and removing the parties of a conference."""

from uuid import UUID

from deskline.calls import timeline
from deskline.calls.destinations import is_voicemail_destination
from deskline.calls.endings import leave_call
from deskline.calls.models import Party
from deskline.calls.parties import apply_action, check_not_consulting
from deskline.calls.routing import connect_destination
from deskline.calls.states import Action, CallState, InvalidCallStateError
from deskline.calls.transfers import resolve_new_party
from deskline.calls.values import AutomatedDestination
from deskline.companies.models import User
from deskline.core.errors import ConflictError, InvalidInputError, NotFoundError
from deskline.history.values import EndReason, TimelineKind

MAX_PARTY_COUNT = 6


def add_to_conference(party: Party, user: User, text: str) -> None:
    apply_action(party, Action.ADD_PARTY)
    check_not_consulting(party)
    call = party.call
    if call.automation:
        raise InvalidCallStateError("You can’t add someone to this call right now.")
    if len(call.live_parties) >= MAX_PARTY_COUNT:
        message = f"A conference holds up to {MAX_PARTY_COUNT} people, including you."
        raise ConflictError("conference_full", message)
    destination = resolve_new_party(party, user, text)
    if isinstance(destination, AutomatedDestination) or is_voicemail_destination(destination):
        raise InvalidInputError("invalid_number", "Only another person can be added to a call.")
    if not call.is_conference:
        for member in call.live_parties:
            member.is_host = member is party
    title = f"Added {timeline.describe_party(destination, party)}"
    timeline.add_entry(party, TimelineKind.PARTY_ADDED, title)
    connect_destination(party, destination)


def remove_from_conference(host: Party, participant_id: UUID) -> None:
    apply_action(host, Action.REMOVE_PARTY)
    party = next((other for other in host.other_parties if other.id == participant_id), None)
    if party is None:
        raise NotFoundError("That person has already left the call.")
    if not host.is_host or not host.call.is_conference:
        raise InvalidCallStateError("Only the host of a conference can remove someone.")
    is_ringing = party.state is CallState.RINGING
    leave_call(party, EndReason.MISSED if is_ringing else EndReason.REMOTE_HUNG_UP, host)
