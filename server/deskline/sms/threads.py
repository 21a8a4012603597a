"""SMS threads, whose members are the users assigned to the business number for SMS."""

from sqlalchemy import ColumnElement, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from deskline.companies.models import BusinessNumber, NumberAssignment, User
from deskline.core.database import db
from deskline.core.errors import InvalidFieldError
from deskline.core.transactions import acquire_advisory_lock
from deskline.dialing.numbers import normalize_number
from deskline.messages.models import Thread, ThreadKind, ThreadMember
from deskline.sms.outbound import check_recipient_allowed


def open_sms_for_user(user: User, from_number: str, to_text: str) -> Thread:
    number = db.session.scalar(
        select(BusinessNumber)
        .filter_by(e164=from_number)
        .join(NumberAssignment)
        .filter_by(user_id=user.id, allows_sms=True)
    )
    if number is None:
        raise InvalidFieldError("fromNumber", "You can’t send texts from this number.")
    remote_number = normalize_number(to_text, user.company.region)
    if remote_number is None:
        raise InvalidFieldError("toNumber", "Enter a complete phone number.")
    check_recipient_allowed(remote_number, user.company)
    return open_sms(number, remote_number)


def open_sms(number: BusinessNumber, remote_number: str) -> Thread:
    """Return the one thread of these two numbers, creating it if necessary."""
    acquire_advisory_lock(number.id)
    keys = {"business_number_id": number.id, "remote_number": remote_number}
    if thread := db.session.scalar(select(Thread).filter_by(**keys)):
        return thread
    thread = Thread(kind=ThreadKind.SMS, **keys)
    db.session.add(thread)
    db.session.flush()
    _add_members(Thread.id == thread.id)
    return thread


def sync_sms_membership(user: User, number: BusinessNumber) -> None:
    """Make the access of `user` to the threads of `number` follow a changed assignment."""
    acquire_advisory_lock(number.id)
    assignment = db.session.get(NumberAssignment, (user.id, number.id))
    if assignment and assignment.allows_sms:
        _add_members(Thread.business_number_id == number.id, NumberAssignment.user_id == user.id)
        return
    thread_ids = select(Thread.id).filter_by(business_number_id=number.id)
    db.session.execute(
        delete(ThreadMember)
        .filter_by(user_id=user.id)
        .where(ThreadMember.thread_id.in_(thread_ids))
    )


def delete_empty_threads(number: BusinessNumber) -> None:
    """Delete the threads of `number` that were opened and never used."""
    acquire_advisory_lock(number.id)
    statement = select(Thread.id).filter_by(business_number_id=number.id, last_sequence=0)
    thread_ids = db.session.scalars(statement.with_for_update()).all()
    db.session.execute(delete(ThreadMember).where(ThreadMember.thread_id.in_(thread_ids)))
    db.session.execute(delete(Thread).where(Thread.id.in_(thread_ids)))


def _add_members(*conditions: ColumnElement[bool]) -> None:
    columns = {
        "id": func.gen_random_uuid(),
        "thread_id": Thread.id,
        "user_id": NumberAssignment.user_id,
        "last_message_at": Thread.last_message_at,
        "unread_count": literal(0),
    }
    rows = select(*columns.values()).where(
        NumberAssignment.number_id == Thread.business_number_id,
        NumberAssignment.allows_sms,
        *conditions,
    )
    db.session.execute(
        insert(ThreadMember).from_select(list(columns), rows).on_conflict_do_nothing()
    )
