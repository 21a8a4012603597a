"""A device's report that it has received, or shown, a thread's messages."""

from sqlalchemy import func, select, update

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.events import publish_to_users
from deskline.messages.models import Message, MessageStatus, ThreadKind, ThreadMember
from deskline.messages.schemas import MessageEvent
from deskline.messages.threads import lock_thread, publish_change


def record_receipt(member: ThreadMember, sequence: int, *, is_read: bool) -> None:
    lock_thread(member.thread)
    if member.thread.kind is ThreadKind.CHAT:
        _mark_delivered(member, sequence)
    if is_read:
        _mark_read(member, sequence)


def _mark_delivered(member: ThreadMember, sequence: int) -> None:
    rows = db.session.execute(
        update(Message)
        .where(
            Message.thread_id == member.thread_id,
            Message.status == MessageStatus.SENT,
            Message.sequence <= sequence,
            Message.sender_id != member.user_id,
        )
        .values(
            status=MessageStatus.DELIVERED,
            status_changed_at=get_current_time(),
            version=Message.version + 1,
        )
        .returning(Message.sequence, Message.sender_id, Message.id)
    )
    # The app shows the status of a sender's last message only, so one event each is enough.
    last_ids = {sender_id: message_id for _, sender_id, message_id in sorted(rows)}
    for message_id in last_ids.values():
        publish_change(member.thread, db.session.get_one(Message, message_id))


def _mark_read(member: ThreadMember, sequence: int) -> None:
    """Messages after `sequence` arrived while the receipt was in transit, and stay unread."""
    later_count = select(func.count()).where(
        Message.thread_id == member.thread_id,
        Message.sequence > sequence,
        Message.sender_id.is_distinct_from(member.user_id),
        Message.submission_id.is_(None),
    )
    unread_count = db.session.scalars(later_count).one()
    db.session.refresh(member, ["unread_count"])
    if unread_count < member.unread_count:
        member.unread_count = unread_count
        publish_to_users(MessageEvent(thread_id=member.thread_id, message=None), [member.user_id])
