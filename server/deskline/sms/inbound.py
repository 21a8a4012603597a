"""Applies the relay's events: inbound messages, opt-outs and delivery receipts."""

import re
from dataclasses import replace
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from deskline.companies.models import BusinessNumber
from deskline.core.database import db
from deskline.core.jobs import enqueue_job
from deskline.core.queries import get_or_404
from deskline.dialing.numbers import normalize_number
from deskline.media.images import UndecodableImageError
from deskline.messages.models import Message, MessageStatus, Thread
from deskline.messages.service import MessageContent, append_message, set_status, store_image
from deskline.messages.tasks import send_message_pushes
from deskline.messages.threads import lock_thread
from deskline.sms.models import SmsWebhookEvent
from deskline.sms.schemas import DeliveryReceipt, InboundSms
from deskline.sms.threads import open_sms

OPT_OUT_KEYWORDS = {"STOP", "STOPALL", "UNSUBSCRIBE", "CANCEL", "END", "QUIT", "REVOKE", "OPTOUT"}
OPT_IN_KEYWORDS = {"START", "UNSTOP"}
UNREADABLE_CONTENT = MessageContent(text="This message has content that can’t be shown.")


def receive_sms(sms: InboundSms) -> None:
    number = get_or_404(BusinessNumber, BusinessNumber.e164 == sms.to_number)
    if not _claim_event(f"message:{sms.event_id}"):
        return
    contents = _build_contents(sms)
    remote_number = normalize_number(sms.from_number, number.company.region) or sms.from_number
    thread = open_sms(number, remote_number)
    lock_thread(thread)
    keyword = re.sub(r"[\W_]", "", sms.text or "").upper()
    if keyword in OPT_OUT_KEYWORDS | OPT_IN_KEYWORDS:
        thread.is_opted_out = keyword in OPT_OUT_KEYWORDS
    messages = [append_message(thread, None, content) for content in contents]
    enqueue_job(send_message_pushes, str(messages[0].id))


def receive_receipt(receipt: DeliveryReceipt) -> None:
    statement = select(Message).filter_by(submission_id=receipt.message_id)
    message = db.session.scalar(statement)
    if message is None or not _claim_event(f"receipt:{receipt.event_id}"):
        return
    thread = db.session.get_one(Thread, message.thread_id)
    lock_thread(thread)
    db.session.refresh(message)
    if message.status is MessageStatus.DELIVERED or message.submission_id != receipt.message_id:
        return
    set_status(thread, message, MessageStatus(receipt.status))
    if message.status is MessageStatus.FAILED:
        # The relay would discard a Retry with the same ID as a duplicate.
        message.submission_id = uuid4()


def _claim_event(event_id: str) -> bool:
    """Return False if the event has been applied before."""
    statement = insert(SmsWebhookEvent).values(id=event_id).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(SmsWebhookEvent.id)) is not None


def _build_contents(sms: InboundSms) -> list[MessageContent]:
    """Return one message per image, with the text on the first."""
    contents = [_build_image_content(image) for image in sms.images]
    text = (sms.text or "").strip()
    if not text:
        return contents or [UNREADABLE_CONTENT]
    if contents and contents[0].image:
        return [replace(contents[0], text=text), *contents[1:]]
    return [MessageContent(text=text), *contents]


def _build_image_content(image: bytes) -> MessageContent:
    try:
        return MessageContent(image=store_image(image))
    except UndecodableImageError:
        return UNREADABLE_CONTENT
