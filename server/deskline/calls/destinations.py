"""Resolves dialer input and business numbers to destinations."""

from typing import assert_never

from sqlalchemy import Integer, bindparam, cast, select
from sqlalchemy.orm import joinedload

from deskline.audio.library import Sound
from deskline.calls.hooks import hooks
from deskline.calls.values import Destination, ExternalDestination, Line, UserDestination
from deskline.companies.models import BusinessNumber, Company, DestinationType, Role, User
from deskline.core.database import db
from deskline.core.errors import InvalidInputError
from deskline.dialing.limits import check_number_allowed
from deskline.dialing.targets import (
    DialTarget,
    EmergencyNumber,
    Extension,
    ExternalNumber,
    StarCode,
)
from deskline.media.urls import build_sound_url

_USER_BY_EXTENSION = select(User).where(
    User.company_id == bindparam("company_id"),
    User.extension == bindparam("digits"),
    User.is_active,
)
_BUSINESS_NUMBER = (
    select(BusinessNumber)
    .where(BusinessNumber.e164 == bindparam("e164"))
    .options(joinedload(BusinessNumber.company, innerjoin=True))
)


class DialRefusedError(InvalidInputError):
    """A refusal with its own spoken prompt."""

    def __init__(self, code: str, message: str, sound: Sound) -> None:
        super().__init__(code, message, prompt_url=build_sound_url(sound))
        self.sound = sound


def create_user_destination(user: User, *, is_voicemail_only: bool = False) -> UserDestination:
    return UserDestination(
        number=user.extension,
        name=user.display_name,
        user_id=user.id,
        is_voicemail_only=is_voicemail_only,
    )


def is_voicemail_destination(destination: Destination) -> bool:
    return isinstance(destination, UserDestination) and destination.is_voicemail_only


def resolve_dial_target(user: User, target: DialTarget, line: Line | None) -> Destination:
    match target:
        case EmergencyNumber():
            message = "Use your phone’s own dialer for emergency calls."
            raise InvalidInputError("emergency_number", message)
        case StarCode(code, argument):
            if handler := hooks.star_codes.get(code):
                return handler(user, argument)
            message = f"{code} isn’t a star code."
            raise DialRefusedError("unknown_star_code", message, Sound.UNKNOWN_STAR_CODE)
        case Extension(digits):
            return resolve_extension(user.company, digits)
        case ExternalNumber(e164):
            return resolve_number(user.company, e164, line)
        case _:
            assert_never(target)


def resolve_extension(company: Company, digits: str) -> Destination:
    user = db.session.scalar(_USER_BY_EXTENSION, {"company_id": company.id, "digits": digits})
    destination = create_user_destination(user) if user else hooks.find_extension(company, digits)
    if destination is None:
        message = "Extension not found"
        raise DialRefusedError("extension_not_found", message, Sound.EXTENSION_NOT_FOUND)
    return destination


def resolve_number(company: Company, e164: str, line: Line | None) -> Destination:
    """Route the company's own numbers internally, and any other through the trunk."""
    number = find_business_number(e164)
    if number and number.company_id == company.id:
        if destination := find_number_destination(number):
            return destination
        raise InvalidInputError("invalid_number", "That number isn’t in service.")
    check_number_allowed(e164, company)
    if line is None:
        message = "You have no business number to call from. Ask your office administrator."
        raise InvalidInputError("invalid_caller_id", message)
    return ExternalDestination(number=e164, caller_line=line)


def find_business_number(e164: str) -> BusinessNumber | None:
    return db.session.scalar(_BUSINESS_NUMBER, {"e164": e164})


def find_number_destination(number: BusinessNumber) -> Destination | None:
    """Return where `number` leads, or else the company's default extension."""
    destination: Destination | None = None
    if number.destination_type is DestinationType.USER:
        user = db.session.get(User, number.destination_id) if number.destination_id else None
        destination = create_user_destination(user) if user and user.is_active else None
    elif find_destination := hooks.number_destinations.get(number.destination_type):
        destination = find_destination(number)
    return destination or find_default_destination(number.company)


def find_default_destination(company: Company) -> Destination | None:
    try:
        return resolve_extension(company, company.default_extension or "")
    except DialRefusedError:
        return None


def find_fallback_user(company: Company) -> User | None:
    """Return an active administrator, else any active user, with the lowest extension."""
    return db.session.scalar(
        select(User)
        .where(User.company_id == company.id, User.is_active)
        .order_by(User.role != Role.ADMIN, cast(User.extension, Integer))
        .limit(1)
    )
