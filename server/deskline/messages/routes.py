from uuid import UUID

from deskline.auth.current import get_current_device, get_current_user
from deskline.core.api import create_blueprint
from deskline.core.errors import NotFoundError
from deskline.core.idempotency import IdempotencyHeaders
from deskline.core.jobs import enqueue_job
from deskline.core.pagination import PageQuery
from deskline.core.queries import get_or_404
from deskline.core.schemas import IdPath
from deskline.media.uploads import accept_upload, read_upload
from deskline.media.urls import MediaUrlBuilder
from deskline.messages import schemas
from deskline.messages.models import Message, Thread
from deskline.messages.queries import THREAD_LIST, fetch_messages, fetch_threads
from deskline.messages.receipts import record_receipt
from deskline.messages.schemas import MessagePage, MessageSchema, ThreadPage, ThreadSchema
from deskline.messages.search import search_messages
from deskline.messages.sending import send_message
from deskline.messages.serializers import serialize_message, serialize_thread
from deskline.messages.threads import count_unread_messages, get_membership, open_chat
from deskline.sms.outbound import requeue_sms
from deskline.sms.tasks import submit_next_sms
from deskline.sms.threads import open_sms_for_user

blueprint = create_blueprint("messages")


@blueprint.get("/threads", responses={200: ThreadPage})
def list_threads(query: PageQuery) -> ThreadPage:
    """List the threads that have a message, most recent first."""
    user, urls = get_current_user(), _create_url_builder()
    rows, next_cursor = THREAD_LIST.fetch_page(query, user_id=user.id)
    return ThreadPage(
        items=[serialize_thread(row, urls) for row in rows],
        next_cursor=next_cursor,
        unread_count=count_unread_messages(user),
    )


@blueprint.get("/threads/search", responses={200: schemas.SearchPage})
def search_threads(query: schemas.SearchQuery) -> schemas.SearchPage:
    return search_messages(get_current_user(), _create_url_builder(), query)


@blueprint.post("/threads/chat", responses={200: ThreadSchema})
def open_chat_thread(body: schemas.OpenChatRequest) -> ThreadSchema:
    """Return the chat with these co-workers, creating it if necessary."""
    return _serialize_own_thread(open_chat(get_current_user(), body.member_ids, body.title).id)


@blueprint.post("/threads/sms", responses={200: ThreadSchema})
def open_sms_thread(body: schemas.OpenSmsRequest) -> ThreadSchema:
    """Return the SMS thread of these two numbers, creating it if necessary."""
    thread = open_sms_for_user(get_current_user(), body.from_number, body.to_number)
    return _serialize_own_thread(thread.id)


@blueprint.get("/threads/<uuid:id>", responses={200: ThreadSchema})
def get_thread(path: IdPath) -> ThreadSchema:
    return _serialize_own_thread(path.id)


@blueprint.get("/threads/<uuid:id>/messages", responses={200: MessagePage})
def list_messages(path: IdPath, query: schemas.MessageQuery) -> MessagePage:
    """List the messages, newest first."""
    last_sequence = _get_own_thread(path.id).last_sequence
    end_sequence = min(query.cursor or last_sequence, last_sequence)
    next_sequence = end_sequence - query.limit
    rows, urls = fetch_messages(path.id, next_sequence + 1, end_sequence), _create_url_builder()
    return MessagePage(
        items=[serialize_message(row, urls) for row in rows],
        next_cursor=str(next_sequence) if next_sequence > 0 else None,
    )


@blueprint.post("/threads/<uuid:id>/messages", responses={201: MessageSchema})
def send_text(
    path: IdPath, header: IdempotencyHeaders, body: schemas.SendMessageRequest
) -> tuple[MessageSchema, int]:
    message = send_message(
        _get_own_thread(path.id),
        get_current_user(),
        header.idempotency_key,
        text=body.text,
        meeting=body.meeting,
    )
    return _serialize_own_message(message), 201


@blueprint.post("/threads/<uuid:id>/images", responses={201: MessageSchema})
@accept_upload
def send_image(
    path: IdPath, header: IdempotencyHeaders, form: schemas.SendImageForm
) -> tuple[MessageSchema, int]:
    message = send_message(
        _get_own_thread(path.id),
        get_current_user(),
        header.idempotency_key,
        # Multipart encoding turns each line break into CRLF.
        text=form.text and form.text.replace("\r\n", "\n"),
        image_content=read_upload(form.file),
    )
    return _serialize_own_message(message), 201


@blueprint.get("/threads/<uuid:id>/messages/<uuid:message_id>", responses={200: MessageSchema})
def get_message(path: schemas.MessagePath) -> MessageSchema:
    return _serialize_own_message(_get_message(_get_own_thread(path.id), path.message_id))


@blueprint.post(
    "/threads/<uuid:id>/messages/<uuid:message_id>/retry", responses={200: MessageSchema}
)
def retry_message(path: schemas.MessagePath) -> MessageSchema:
    """Submit a failed SMS to the carrier again. Any other message is left unchanged."""
    thread = _get_own_thread(path.id)
    message = _get_message(thread, path.message_id)
    if requeue_sms(thread, message):
        enqueue_job(submit_next_sms, str(thread.id))
    return _serialize_own_message(message)


@blueprint.post("/threads/<uuid:id>/receipts", responses={204: None})
def send_receipt(path: IdPath, body: schemas.ReceiptRequest) -> None:
    record_receipt(get_membership(get_current_user(), path.id), body.sequence, is_read=body.is_read)


def _get_own_thread(thread_id: UUID) -> Thread:
    return get_membership(get_current_user(), thread_id).thread


def _get_message(thread: Thread, message_id: UUID) -> Message:
    return get_or_404(Message, Message.id == message_id, Message.thread_id == thread.id)


def _create_url_builder() -> MediaUrlBuilder:
    return MediaUrlBuilder(get_current_device().id)


def _serialize_own_thread(thread_id: UUID) -> ThreadSchema:
    rows = fetch_threads(get_current_user().id, [thread_id])
    if not rows:
        raise NotFoundError
    return serialize_thread(rows[0], _create_url_builder())


def _serialize_own_message(message: Message) -> MessageSchema:
    return serialize_message(message, _create_url_builder())
