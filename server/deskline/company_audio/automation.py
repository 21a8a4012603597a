"""The automation that answers the main number with the company greeting and takes an extension."""

from dataclasses import replace

from sqlalchemy import exists, select

from deskline.audio.library import Sound
from deskline.calls import automations
from deskline.calls.destinations import (
    DialRefusedError,
    create_user_destination,
    find_default_destination,
    find_fallback_user,
    resolve_extension,
)
from deskline.calls.endings import end_call
from deskline.calls.hooks import Automation
from deskline.calls.models import Call
from deskline.calls.routing import connect_destination
from deskline.calls.values import AutomatedDestination, Destination, UserDestination
from deskline.companies.models import BusinessNumber, Company, User
from deskline.company_audio.queries import get_company_greeting_url
from deskline.core.database import db
from deskline.greetings.service import GREETING_TIMEOUT_SEC
from deskline.history.values import EndReason
from deskline.media.urls import build_internal_sound_url
from deskline.queues.models import Queue

COMPANY_GREETING = "companyGreeting"
FIRST_DIGIT_TIMEOUT_SEC = 4
NEXT_DIGIT_TIMEOUT_SEC = 3
MAX_EXTENSION_LENGTH = 6
MAX_ATTEMPT_COUNT = 3
OPERATOR_DIGITS = "0"


def create_greeting_destination(number: BusinessNumber) -> AutomatedDestination:
    return AutomatedDestination(
        number=number.e164,
        name=number.company.name,
        automation_name=COMPANY_GREETING,
        data={"digits": "", "attempt_count": 0},
    )


class CompanyGreetingAutomation(Automation):
    def on_start(self, call: Call) -> None:
        _play_prompt(call, get_company_greeting_url(call.company_id))

    def on_playback_finished(self, call: Call) -> None:
        automations.stop_audio(call)
        automations.set_deadline(call, FIRST_DIGIT_TIMEOUT_SEC)

    def on_digit(self, call: Call, digit: str) -> None:
        if digit == "#":
            _submit_digits(call)
        elif digit == "*":
            self.on_start(call)
        else:
            _add_digit(call, digit)

    def on_deadline(self, call: Call) -> None:
        _submit_digits(call)


def _play_prompt(call: Call, url: str) -> None:
    automations.update_data(call, digits="")
    automations.play_audio(call, url)
    automations.set_deadline(call, GREETING_TIMEOUT_SEC)


def _add_digit(call: Call, digit: str) -> None:
    digits = automations.get_data(call)["digits"] + digit
    automations.update_data(call, digits=digits)
    automations.stop_audio(call)
    automations.set_deadline(call, NEXT_DIGIT_TIMEOUT_SEC)
    is_complete = _find_extension(call, digits) and not _is_extension_prefix(call, digits)
    if is_complete or len(digits) == MAX_EXTENSION_LENGTH:
        _submit_digits(call)


def _submit_digits(call: Call) -> None:
    data = automations.get_data(call)
    destination = _find_extension(call, data["digits"])
    is_unknown = destination is None and data["digits"] not in ("", OPERATOR_DIGITS)
    attempt_count = data["attempt_count"] + 1
    if is_unknown and attempt_count < MAX_ATTEMPT_COUNT:
        automations.update_data(call, attempt_count=attempt_count)
        _play_prompt(call, build_internal_sound_url(Sound.EXTENSION_NOT_FOUND))
    elif destination := destination or _find_operator(call.company):
        connect_destination(automations.get_caller(call), _prevent_loop(call, destination))
    else:
        end_call(call)


def _find_operator(company: Company) -> Destination | None:
    """Without a usable default extension, an administrator or else any user gets the call."""
    if destination := find_default_destination(company):
        return destination
    user = find_fallback_user(company)
    return create_user_destination(user) if user else None


def _prevent_loop(call: Call, destination: Destination) -> Destination:
    """Send the call to voicemail if the user's own rule forwarded it to the main number."""
    forwarder_ids = {
        party.user_id
        for party in call.parties
        if party.end_reason is EndReason.TRANSFERRED and party.answered_at is None
    }
    if isinstance(destination, UserDestination) and destination.user_id in forwarder_ids:
        return replace(destination, is_voicemail_only=True)
    return destination


def _find_extension(call: Call, digits: str) -> Destination | None:
    try:
        return resolve_extension(call.company, digits)
    except DialRefusedError:
        return None


def _is_extension_prefix(call: Call, digits: str) -> bool:
    pattern = f"{digits}_%"
    has_user = exists().where(
        User.company_id == call.company_id, User.extension.like(pattern), User.is_active
    )
    has_queue = exists().where(Queue.company_id == call.company_id, Queue.extension.like(pattern))
    return bool(db.session.scalar(select(has_user | has_queue)))
