"""The rows that the serializers read. A row has the same attribute names as its model."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, func, select
from sqlalchemy.orm import Bundle, aliased

from deskline.companies.models import BusinessNumber, User
from deskline.core.database import ResultRow, db
from deskline.core.pagination import KeysetQuery
from deskline.messages.models import Message, MessageImage, Thread, ThreadMember

_Sender = aliased(User)

_MESSAGE_COLUMNS: tuple[Any, ...] = (
    Message.id,
    Message.thread_id,
    Message.sequence,
    Message.version,
    Message.client_id,
    Message.sender_id,
    Message.text,
    Message.meeting_title,
    Message.meeting_starts_at,
    Message.sent_at,
    Message.status,
    Message.status_changed_at,
    Bundle("sender", _Sender.display_name),
    Bundle(
        "image",
        MessageImage.file_id,
        MessageImage.thumbnail_file_id,
        MessageImage.width,
        MessageImage.height,
    ),
)
_MEMBER_NAMES = func.array(
    select(User.display_name)
    .where(User.id == any_(Thread.chat_member_ids))
    .order_by(User.id)
    .scalar_subquery()
)


def _join_sender_and_image(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    return statement.outerjoin(Message.sender.of_type(_Sender)).outerjoin(Message.image)


MESSAGE_ROWS = _join_sender_and_image(select(*_MESSAGE_COLUMNS).select_from(Message))

_THREAD_ROWS = _join_sender_and_image(
    select(
        ThreadMember.id,
        ThreadMember.thread_id,
        ThreadMember.last_message_at,
        ThreadMember.unread_count,
        Thread.kind,
        Thread.title,
        Thread.chat_member_ids,
        Thread.remote_number,
        Thread.is_opted_out,
        _MEMBER_NAMES.label("member_names"),
        BusinessNumber.e164,
        BusinessNumber.label,
        Bundle("last_message", *_MESSAGE_COLUMNS),
    )
    .select_from(ThreadMember)
    .join(ThreadMember.thread)
    .outerjoin(Thread.business_number)
    .outerjoin(
        Message, (Message.thread_id == Thread.id) & (Message.sequence == Thread.last_sequence)
    )
    .where(ThreadMember.user_id == bindparam("user_id"))
)

THREAD_LIST = KeysetQuery(
    _THREAD_ROWS.where(ThreadMember.last_message_at.is_not(None)), ThreadMember.last_message_at
)

_THREADS_BY_ID = _THREAD_ROWS.where(ThreadMember.thread_id == any_(bindparam("thread_ids")))
_MESSAGE_RANGE = MESSAGE_ROWS.where(
    Message.thread_id == bindparam("thread_id"),
    Message.sequence.between(bindparam("first_sequence"), bindparam("last_sequence")),
).order_by(Message.sequence.desc())


def fetch_threads(user_id: UUID, thread_ids: Collection[UUID]) -> Sequence[ResultRow]:
    """Omit the threads of which the user is not a member."""
    parameters = {"user_id": user_id, "thread_ids": list(thread_ids)}
    return db.session.execute(_THREADS_BY_ID, parameters).all()


def fetch_messages(thread_id: UUID, first_sequence: int, last_sequence: int) -> Sequence[ResultRow]:
    """Return the messages of the inclusive range, newest first."""
    sequences = {"first_sequence": first_sequence, "last_sequence": last_sequence}
    return db.session.execute(_MESSAGE_RANGE, {"thread_id": thread_id, **sequences}).all()
