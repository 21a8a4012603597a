"""What other features contribute to call control. Each sets its part in its `receivers` module."""

from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import UUID

from deskline.audio.library import DEFAULT_HOLD_MUSIC
from deskline.calls.models import Call, Party
from deskline.calls.values import AutomatedDestination, Destination, RingPlan
from deskline.companies.models import BusinessNumber, Company, DestinationType, User
from deskline.media.urls import build_internal_sound_url


class Automation:
    """Owns a call in place of a person. Every method runs inside `change_calls`."""

    def on_start(self, call: Call) -> None:
        """The caller has been answered and is the only party."""

    def on_playback_finished(self, call: Call) -> None:
        """A playback from `play_audio` that is not looped reached its end."""

    def on_digit(self, call: Call, digit: str) -> None:
        """The caller pressed a key."""

    def on_recording_finished(self, call: Call) -> None:
        """The recording ended by silence, duration or `#`, with the caller still there."""

    def on_deadline(self, call: Call) -> None:
        """The time from `set_deadline` has passed."""

    def on_offer_answered(self, call: Call, party: Party) -> None:
        """The user of `offer_call` answered; `on_stop` follows."""

    def on_offer_missed(self, call: Call, party: Party) -> None:
        """The user of `offer_call` declined or did not answer; the automation keeps the call."""

    def on_stop(self, call: Call) -> None:
        """Runs once, before `call.automation` is cleared. `call.ended_at` is set on a hang-up."""


@dataclass
class CallHooks:
    get_ring_plan: Callable[[User], RingPlan] = lambda user: RingPlan()
    # Takes the user and the ring plan's greeting ID. None ends an unanswered call.
    get_voicemail: Callable[[User, UUID | None], AutomatedDestination | None] = (
        lambda user, greeting_id: None
    )
    get_hold_music_url: Callable[[Company], str] = lambda company: build_internal_sound_url(
        DEFAULT_HOLD_MUSIC.id
    )
    find_contact_name: Callable[[User, str], str | None] = lambda user, e164: None
    # Consulted for an extension that belongs to no user.
    find_extension: Callable[[Company, str], Destination | None] = lambda company, digits: None
    number_destinations: dict[DestinationType, Callable[[BusinessNumber], Destination | None]] = (
        field(default_factory=dict)
    )
    # A handler takes the user and the digits after the code.
    star_codes: dict[str, Callable[[User, str], Destination]] = field(default_factory=dict)
    automations: dict[str, Automation] = field(default_factory=dict)
    # Each lists the steps that are due; the call worker runs every step in its own transaction.
    pollers: list[Callable[[], list[Callable[[], None]]]] = field(default_factory=list)


hooks = CallHooks()
