from deskline.core.database import ResultRow
from deskline.media.models import MediaType
from deskline.media.urls import MediaUrlBuilder
from deskline.messages.models import Message
from deskline.messages.schemas import ImageSizeSchema, MeetingSchema, MessageSchema, ThreadSchema


def serialize_message(message: Message | ResultRow, urls: MediaUrlBuilder | None) -> MessageSchema:
    """The image URLs are omitted without `urls`."""
    image, sender = message.image, message.sender
    image_size = image_url = thumbnail_url = meeting = None
    # In a row, a missing image or sender has only null attributes.
    if image and image.file_id:
        image_size = ImageSizeSchema(width=image.width, height=image.height)
        if urls:
            image_url = urls.build_url(image.file_id, MediaType.JPEG)
            thumbnail_url = urls.build_url(image.thumbnail_file_id, MediaType.JPEG)
    if message.meeting_title and message.meeting_starts_at:
        meeting = MeetingSchema(title=message.meeting_title, starts_at=message.meeting_starts_at)
    return MessageSchema(
        id=message.id,
        thread_id=message.thread_id,
        sequence=message.sequence,
        version=message.version,
        client_id=message.client_id,
        sender_id=message.sender_id,
        sender_name=sender.display_name if sender else None,
        text=message.text,
        image_size=image_size,
        image_url=image_url,
        thumbnail_url=thumbnail_url,
        meeting=meeting,
        sent_at=message.sent_at,
        status=message.status,
        status_changed_at=message.status_changed_at,
    )


def serialize_thread(row: ResultRow, urls: MediaUrlBuilder) -> ThreadSchema:
    return ThreadSchema(
        id=row.thread_id,
        kind=row.kind,
        member_ids=row.chat_member_ids or [],
        member_names=row.member_names,
        title=row.title,
        from_number=row.e164,
        line_label=row.label,
        to_number=row.remote_number,
        is_opted_out=row.is_opted_out,
        last_message_at=row.last_message_at,
        last_message=serialize_message(row.last_message, urls) if row.last_message.id else None,
        unread=row.unread_count,
    )
