"""A user's send: idempotency, limits, and the jobs that follow it."""

from sqlalchemy import select

from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.errors import ConflictError, InvalidFieldError
from deskline.core.jobs import enqueue_job
from deskline.media.images import UndecodableImageError
from deskline.messages.models import Message, Thread, ThreadKind
from deskline.messages.schemas import MAX_CHAT_LENGTH, MAX_SMS_LENGTH, MeetingRequest
from deskline.messages.service import MessageContent, append_message, store_image
from deskline.messages.tasks import send_message_pushes
from deskline.messages.threads import list_member_ids, lock_thread
from deskline.sms.outbound import check_sms_allowed
from deskline.sms.tasks import submit_next_sms


def send_message(
    thread: Thread,
    sender: User,
    client_id: str | None,
    *,
    text: str | None,
    meeting: MeetingRequest | None = None,
    image_content: bytes | None = None,
) -> Message:
    """A repeat with the same `client_id` returns the first message and changes nothing."""
    lock_thread(thread)
    if client_id and (message := _find_sent_message(thread, sender, client_id)):
        return message
    _check_content(thread, text, meeting)
    if thread.kind is ThreadKind.CHAT:
        _check_has_recipient(thread, sender)
    try:
        image = store_image(image_content) if image_content else None
    except UndecodableImageError as error:
        raise InvalidFieldError("file", "This file isn’t a photo that can be sent.") from error
    content = MessageContent(
        text=text or None,
        image=image,
        meeting_title=meeting.title if meeting else None,
        meeting_starts_at=meeting.starts_at if meeting else None,
    )
    message = append_message(thread, sender, content, client_id=client_id)
    if thread.kind is ThreadKind.SMS:
        enqueue_job(submit_next_sms, str(thread.id))
    else:
        enqueue_job(send_message_pushes, str(message.id))
    return message


def _find_sent_message(thread: Thread, sender: User, client_id: str) -> Message | None:
    return db.session.scalar(
        select(Message).filter_by(thread_id=thread.id, sender_id=sender.id, client_id=client_id)
    )


def _check_content(thread: Thread, text: str | None, meeting: MeetingRequest | None) -> None:
    max_length = MAX_SMS_LENGTH if thread.kind is ThreadKind.SMS else MAX_CHAT_LENGTH
    if text and len(text) > max_length:
        raise InvalidFieldError("text", f"A message can have up to {max_length:,} characters.")
    if thread.kind is ThreadKind.SMS:
        if meeting:
            raise InvalidFieldError("meeting", "Meeting invites can be sent only in a chat.")
        check_sms_allowed(thread)


def _check_has_recipient(thread: Thread, sender: User) -> None:
    recipient_ids = set(list_member_ids(thread)) - {sender.id}
    statement = select(User.id).where(User.id.in_(recipient_ids), User.is_active).limit(1)
    if db.session.scalar(statement) is None:
        raise ConflictError("no_recipient", "No one else in this chat uses Deskline any more.")
