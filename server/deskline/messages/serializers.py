from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, tuple_

from deskline.companies.models import User
from deskline.core.database import db
from deskline.media.urls import build_media_url
from deskline.messages.models import Message, Thread, ThreadMember
from deskline.messages.schemas import ImageSizeSchema, MeetingSchema, MessageSchema, ThreadSchema


def serialize_message(message: Message, device_id: UUID | None) -> MessageSchema:
    """The image URLs are signed for `device_id`, and omitted if that is None."""
    image = message.image
    image_url = thumbnail_url = meeting = None
    if image and device_id:
        image_url = build_media_url(image.file, device_id)
        thumbnail_url = build_media_url(image.thumbnail_file, device_id)
    if message.meeting_title and message.meeting_starts_at:
        meeting = MeetingSchema(title=message.meeting_title, starts_at=message.meeting_starts_at)
    return MessageSchema(
        id=message.id,
        thread_id=message.thread_id,
        sequence=message.sequence,
        version=message.version,
        client_id=message.client_id,
        sender_id=message.sender_id,
        sender_name=message.sender.display_name if message.sender else None,
        text=message.text,
        image_size=ImageSizeSchema.model_validate(image) if image else None,
        image_url=image_url,
        thumbnail_url=thumbnail_url,
        meeting=meeting,
        sent_at=message.sent_at,
        status=message.status,
        status_changed_at=message.status_changed_at,
    )


def serialize_threads(members: Sequence[ThreadMember], device_id: UUID) -> list[ThreadSchema]:
    """Return each member's view of its thread, with a constant number of queries."""
    threads = [member.thread for member in members]
    names_by_id = _fetch_member_names(threads)
    last_messages = _fetch_last_messages(threads)
    return [
        _serialize_thread(member, names_by_id, last_messages.get(member.thread_id), device_id)
        for member in members
    ]


def _serialize_thread(
    member: ThreadMember,
    names_by_id: dict[UUID, str],
    last_message: Message | None,
    device_id: UUID,
) -> ThreadSchema:
    thread = member.thread
    number = thread.business_number
    member_ids = thread.chat_member_ids or []
    return ThreadSchema(
        id=thread.id,
        kind=thread.kind,
        member_ids=member_ids,
        member_names=[names_by_id[user_id] for user_id in member_ids],
        title=thread.title,
        from_number=number.e164 if number else None,
        line_label=number.label if number else None,
        to_number=thread.remote_number,
        is_opted_out=thread.is_opted_out,
        last_message_at=thread.last_message_at,
        last_message=serialize_message(last_message, device_id) if last_message else None,
        unread=member.unread_count,
    )


def _fetch_member_names(threads: list[Thread]) -> dict[UUID, str]:
    user_ids = {user_id for thread in threads for user_id in thread.chat_member_ids or []}
    rows = db.session.execute(select(User.id, User.display_name).where(User.id.in_(user_ids)))
    return {row.id: row.display_name for row in rows}


def _fetch_last_messages(threads: list[Thread]) -> dict[UUID, Message]:
    keys = [(thread.id, thread.last_sequence) for thread in threads]
    statement = select(Message).where(tuple_(Message.thread_id, Message.sequence).in_(keys))
    return {message.thread_id: message for message in db.session.scalars(statement)}
