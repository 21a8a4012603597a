"""Adding messages to a thread, and changing their status."""

from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlalchemy import ARRAY, Text, case, cast, func, update

from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.threads import run_in_thread
from deskline.media.images import FULL_SIZE_PX, THUMBNAIL_SIZE_PX, convert_image
from deskline.media.models import MediaType
from deskline.media.storage import store_media
from deskline.messages.models import (
    Message,
    MessageImage,
    MessageStatus,
    Thread,
    ThreadKind,
    ThreadMember,
)
from deskline.messages.terms import extract_terms
from deskline.messages.threads import publish_change


@dataclass(frozen=True)
class MessageContent:
    text: str | None = None
    image: MessageImage | None = None
    meeting_title: str | None = None
    meeting_starts_at: datetime | None = None


def store_image(content: bytes) -> MessageImage:
    """Raise `UndecodableImageError` if `content` is not a supported image."""
    image = run_in_thread(convert_image, content, FULL_SIZE_PX)
    thumbnail = run_in_thread(convert_image, image.content, THUMBNAIL_SIZE_PX)
    return MessageImage(
        file=store_media(image.content, MediaType.JPEG),
        thumbnail_file=store_media(thumbnail.content, MediaType.JPEG),
        width=image.width,
        height=image.height,
    )


def append_message(
    thread: Thread,
    sender: User | None,
    content: MessageContent,
    *,
    client_id: str | None = None,
    sent_at: datetime | None = None,
) -> Message:
    """Add a message to `thread`, which the caller has locked. An inbound SMS has no `sender`."""
    thread.last_sequence += 1
    thread.last_message_at = sent_at = sent_at or get_current_time()
    status = _get_initial_status(thread, sender)
    terms = extract_terms(f"{content.text or ''} {content.meeting_title or ''}")
    message = Message(
        **vars(content),
        thread_id=thread.id,
        sequence=thread.last_sequence,
        sender=sender,
        client_id=client_id,
        search_vector=func.array_to_tsvector(cast(terms, ARRAY(Text))),
        sent_at=sent_at,
        status=status,
        status_changed_at=sent_at,
        submission_id=uuid4() if status is MessageStatus.SENDING else None,
    )
    db.session.add(message)
    db.session.flush()
    _update_members(thread, message)
    publish_change(thread, message)
    return message


def set_status(thread: Thread, message: Message, status: MessageStatus) -> None:
    message.status = status
    message.status_changed_at = get_current_time()
    message.version += 1
    publish_change(thread, message)


def _get_initial_status(thread: Thread, sender: User | None) -> MessageStatus:
    if thread.kind is ThreadKind.CHAT:
        return MessageStatus.SENT
    return MessageStatus.SENDING if sender else MessageStatus.DELIVERED


def _update_members(thread: Thread, message: Message) -> None:
    # A co-worker's reply on a shared number is not unread for the others.
    increment = 0 if message.submission_id else 1
    unread_count = ThreadMember.unread_count + case(
        (ThreadMember.user_id == message.sender_id, 0), else_=increment
    )
    db.session.execute(
        update(ThreadMember)
        .filter_by(thread_id=thread.id)
        .values(last_message_at=message.sent_at, unread_count=unread_count),
        execution_options={"synchronize_session": False},
    )
