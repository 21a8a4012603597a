"""Finding, locking and creating threads."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.errors import InvalidFieldError, NotFoundError
from deskline.core.events import publish_to_users
from deskline.core.queries import get_or_404
from deskline.messages.models import Message, Thread, ThreadKind, ThreadMember
from deskline.messages.schemas import MessageEvent
from deskline.messages.serializers import serialize_message

_IS_OWN = ThreadMember.user_id == bindparam("user_id")
_MEMBERSHIP = select(ThreadMember).where(_IS_OWN, ThreadMember.thread_id == bindparam("thread_id"))
# A literal, because a prepared statement cannot use a partial index through a bound parameter.
_UNREAD_COUNT = select(func.sum(ThreadMember.unread_count)).where(
    _IS_OWN, ThreadMember.unread_count > literal_column("0")
)


def get_membership(user: User, thread_id: UUID) -> ThreadMember:
    member = db.session.scalar(_MEMBERSHIP, {"user_id": user.id, "thread_id": thread_id})
    if member is None:
        raise NotFoundError
    return member


def lock_thread(thread: Thread) -> None:
    """Take the row lock, and reload what the previous holder may have changed."""
    db.session.flush()
    db.session.refresh(thread, with_for_update={"of": Thread, "key_share": True})


def list_member_ids(thread: Thread) -> list[UUID]:
    statement = select(ThreadMember.user_id).filter_by(thread_id=thread.id)
    return thread.chat_member_ids or list(db.session.scalars(statement))


def count_unread_messages(user: User) -> int:
    return db.session.scalar(_UNREAD_COUNT, {"user_id": user.id}) or 0


def publish_change(thread: Thread, message: Message | None = None) -> None:
    payload = serialize_message(message, urls=None) if message else None
    publish_to_users(MessageEvent(thread_id=thread.id, message=payload), list_member_ids(thread))


def open_chat(user: User, coworker_ids: list[UUID], title: str | None = None) -> Thread:
    """Return the one thread of these members, creating it if necessary."""
    member_ids = sorted({user.id, *coworker_ids})
    if len(member_ids) == 1:
        raise InvalidFieldError("memberIds", "Choose at least one co-worker.")
    _check_coworkers(user, member_ids)
    created_id = db.session.scalar(
        insert(Thread)
        .values(id=uuid4(), kind=ThreadKind.CHAT, chat_member_ids=member_ids)
        .on_conflict_do_nothing()
        .returning(Thread.id)
    )
    thread = get_or_404(Thread, Thread.chat_member_ids == member_ids)
    if created_id:
        db.session.add_all(ThreadMember(thread=thread, user_id=user_id) for user_id in member_ids)
    if title and len(member_ids) > 2:
        thread.title = title
        publish_change(thread)
    return thread


def _check_coworkers(user: User, member_ids: list[UUID]) -> None:
    active_count = db.session.scalar(
        select(func.count()).where(
            User.id.in_(member_ids), User.company_id == user.company_id, User.is_active
        )
    )
    if active_count != len(member_ids):
        raise NotFoundError("Someone you chose is no longer in the directory.")
