"""SMS jobs: submission to the relay, in order within each thread, and clean-up."""

import logging
from base64 import b64encode
from datetime import timedelta
from uuid import UUID, uuid4

from celery import shared_task
from sqlalchemy import delete, select

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.jobs import enqueue_job, schedule_job
from deskline.core.transactions import acquire_advisory_lock
from deskline.gateways.sms import OutboundSms, SmsRejectedError
from deskline.gateways.webhooks import WebhookUnavailableError
from deskline.media.storage import read_media
from deskline.messages.models import Message, MessageStatus, Thread
from deskline.messages.service import set_status
from deskline.messages.threads import lock_thread
from deskline.sms.models import SmsWebhookEvent

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(seconds=30)
SUBMISSION_TIMEOUT = timedelta(minutes=10)
WEBHOOK_EVENT_RETENTION = timedelta(days=30)


@shared_task
def submit_next_sms(thread_id: str) -> None:
    # Not the thread's row lock, which would make each send wait for the relay.
    acquire_advisory_lock(UUID(thread_id))
    thread = db.session.get_one(Thread, UUID(thread_id))
    message = db.session.scalar(
        select(Message)
        .filter_by(thread_id=thread.id, status=MessageStatus.SENDING)
        .order_by(Message.sequence)
        .limit(1)
    )
    if message is None:
        return
    try:
        _submit_sms(thread, message)
        _finish_submission(thread, message, MessageStatus.SENT)
    except SmsRejectedError as error:
        logger.warning("SMS %s was rejected: %s", message.id, error)
        _finish_submission(thread, message, MessageStatus.FAILED)
        message.submission_id = uuid4()
    except WebhookUnavailableError as error:
        logger.warning("SMS %s was not submitted: %s", message.id, error)
        if get_current_time() - message.status_changed_at < SUBMISSION_TIMEOUT:
            return
        # The relay may have the message, so Retry keeps its submission ID.
        _finish_submission(thread, message, MessageStatus.FAILED)
    enqueue_job(submit_next_sms, thread_id)


@shared_task
def resume_sms_submissions() -> None:
    """Repeat the submissions that found the relay unavailable, or whose job was lost."""
    statement = select(Message.thread_id).filter_by(status=MessageStatus.SENDING).distinct()
    for thread_id in db.session.scalars(statement).all():
        # The next run replaces these jobs, so a relay that times out cannot fill the queue.
        submit_next_sms.apply_async((str(thread_id),), expires=RETRY_INTERVAL.total_seconds())


@shared_task
def purge_webhook_events() -> None:
    expiry_threshold = get_current_time() - WEBHOOK_EVENT_RETENTION
    db.session.execute(delete(SmsWebhookEvent).where(SmsWebhookEvent.created_at < expiry_threshold))


def _submit_sms(thread: Thread, message: Message) -> None:
    gateway = get_gateways().sms
    if gateway is None or thread.is_opted_out:
        raise SmsRejectedError("SMS_WEBHOOK_URL is unset, or the recipient has opted out")
    number, remote_number = thread.get_sms_numbers()
    # Carriers limit an MMS to about 600 KB, which the thumbnail fits.
    image = read_media(message.image.thumbnail_file) if message.image else None
    gateway.submit_sms(
        OutboundSms(
            id=message.submission_id,
            from_number=number.e164,
            to_number=remote_number,
            text=message.text,
            image=b64encode(image).decode() if image else None,
        )
    )


def _finish_submission(thread: Thread, message: Message, status: MessageStatus) -> None:
    lock_thread(thread)
    db.session.refresh(message)
    # A delivery receipt can arrive before the relay's response.
    if message.status is MessageStatus.SENDING:
        set_status(thread, message, status)


schedule_job(resume_sms_submissions, RETRY_INTERVAL)
schedule_job(purge_webhook_events, timedelta(hours=1))
