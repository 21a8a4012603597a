"""Business numbers: where they ring, and who may use them."""

from sqlalchemy import exists, select

from deskline.companies.models import (
    BusinessNumber,
    Company,
    DestinationType,
    NumberAssignment,
    User,
)
from deskline.core.commands import CommandError
from deskline.core.database import db
from deskline.devices.endpoints import schedule_endpoint_sync
from deskline.devices.queries import list_desk_phones
from deskline.dialing.numbers import normalize_number
from deskline.messages.models import Thread
from deskline.provisioning.extensions import get_extension_owner
from deskline.sms.threads import delete_empty_threads, sync_sms_membership


def get_number(company: Company, text: str) -> BusinessNumber:
    e164 = _parse_number(company, text)
    number = db.session.scalar(select(BusinessNumber).filter_by(company_id=company.id, e164=e164))
    if number is None:
        raise CommandError(f"{company.domain} has no number {e164}.")
    return number


def create_number(company: Company, text: str, label: str, extension: str | None) -> BusinessNumber:
    e164 = _parse_number(company, text)
    if existing_number := db.session.scalar(select(BusinessNumber).filter_by(e164=e164)):
        raise CommandError(
            f"The number {e164} is already in use at {existing_number.company.domain}."
        )
    number = BusinessNumber(company=company, e164=e164, label=label)
    set_destination(number, extension)
    db.session.add(number)
    db.session.flush()
    return number


def remove_number(number: BusinessNumber) -> None:
    """Call records keep their copy of the number. Texts do not, so they block the removal."""
    delete_empty_threads(number)
    if db.session.scalar(select(exists().where(Thread.business_number_id == number.id))):
        raise CommandError(f"{number.e164} has texts, which would be lost. Use: number unassign")
    for assignment in db.session.scalars(select(NumberAssignment).filter_by(number=number)).all():
        unassign_number(assignment.user, number)
    db.session.delete(number)


def set_destination(number: BusinessNumber, extension: str | None) -> None:
    """Route inbound calls to `extension`, or to the company greeting if that is None."""
    owner = None if extension is None else get_extension_owner(number.company, extension)
    number.destination_type = owner.type if owner else DestinationType.COMPANY_GREETING
    number.destination_id = owner.id if owner else None


def assign_number(
    user: User,
    number: BusinessNumber,
    *,
    allows_voice: bool | None = None,
    allows_sms: bool | None = None,
    is_primary: bool = False,
) -> None:
    """None keeps a permission as it is; a new assignment allows voice and not SMS."""
    assignment = _find_assignment(user, number)
    if assignment is None:
        assignment = NumberAssignment(number=number, allows_voice=True, allows_sms=False)
        user.number_assignments.append(assignment)
    assignment.allows_voice = assignment.allows_voice if allows_voice is None else allows_voice
    assignment.allows_sms = assignment.allows_sms if allows_sms is None else allows_sms
    if is_primary and not assignment.allows_voice:
        raise CommandError("A primary number must allow voice.")
    _update_primary_number(user, assignment if is_primary else None)
    sync_sms_membership(user, number)


def unassign_number(user: User, number: BusinessNumber) -> None:
    assignment = _find_assignment(user, number)
    if assignment is None:
        raise CommandError(f"{number.e164} is not assigned to {user.username}.")
    user.number_assignments.remove(assignment)
    _update_primary_number(user, None)
    sync_sms_membership(user, number)


def _update_primary_number(user: User, requested: NumberAssignment | None) -> None:
    """Keep exactly one primary number while the user has any voice number."""
    candidates = [item for item in user.number_assignments if item.allows_voice]
    primary = requested or max(candidates, key=lambda item: bool(item.is_primary), default=None)
    for assignment in user.number_assignments:
        assignment.is_primary = False
    # The unique index allows no second primary number, even within one flush.
    db.session.flush()
    if primary:
        primary.is_primary = True
    # A desk phone makes emergency calls from the primary number.
    for desk_phone in list_desk_phones(user):
        schedule_endpoint_sync(desk_phone)


def _find_assignment(user: User, number: BusinessNumber) -> NumberAssignment | None:
    return next((item for item in user.number_assignments if item.number is number), None)


def _parse_number(company: Company, text: str) -> str:
    e164 = normalize_number(text, company.region)
    if e164 is None:
        raise CommandError(f"{text!r} is not a complete phone number in {company.region}.")
    return e164
