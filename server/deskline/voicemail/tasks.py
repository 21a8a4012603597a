"""Voicemail jobs. Each is idempotent, because the broker may deliver a job twice."""

import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.jobs import enqueue_job, route_to_slow_queue, schedule_job
from deskline.core.threads import run_in_thread
from deskline.gateways.telephony import TelephonyUnavailableError
from deskline.gateways.transcription import (
    TranscriptionRejectedError,
    TranscriptionUnavailableError,
)
from deskline.media.audio import read_wav
from deskline.media.codecs import encode_mp3
from deskline.media.models import MediaType
from deskline.media.storage import read_media, store_media
from deskline.voicemail.models import TranscriptState, Voicemail
from deskline.voicemail.recordings import audit_recordings, import_recording
from deskline.voicemail.service import lock_voicemail, publish_change, purge_voicemail

logger = logging.getLogger(__name__)

MAX_RETRY_COUNT = 8
TRANSIENT_ERRORS = (
    OSError,
    OperationalError,
    TelephonyUnavailableError,
    TranscriptionUnavailableError,
)
PURGE_BATCH_SIZE = 500
# Longer than all retries of a job take, so a transcript that is still pending has lost its job.
LOST_JOB_AGE = timedelta(hours=1)

retried_task = shared_task(
    autoretry_for=TRANSIENT_ERRORS, retry_backoff=2, max_retries=MAX_RETRY_COUNT
)


@retried_task
def collect_recording(recording_name: str) -> None:
    if voicemail := import_recording(recording_name):
        enqueue_processing(voicemail.id)


@route_to_slow_queue
@retried_task
def transcode_voicemail(voicemail_id: str) -> None:
    voicemail = db.session.get(Voicemail, UUID(voicemail_id))
    if voicemail is None:
        return
    content = run_in_thread(encode_mp3, read_wav(read_media(voicemail.wav_file)))
    if lock_voicemail(voicemail.id) and voicemail.mp3_file_id is None:
        voicemail.mp3_file = store_media(content, MediaType.MP3)


@route_to_slow_queue
@retried_task
def transcribe_voicemail(voicemail_id: str) -> None:
    voicemail = db.session.get(Voicemail, UUID(voicemail_id))
    if voicemail is None or voicemail.transcript_state is not TranscriptState.PENDING:
        return
    can_retry = transcribe_voicemail.request.retries < MAX_RETRY_COUNT
    voicemail.transcript = _request_transcript(voicemail, can_retry=can_retry)
    voicemail.transcript_state = (
        TranscriptState.READY if voicemail.transcript else TranscriptState.UNAVAILABLE
    )
    publish_change(voicemail)


@shared_task
def collect_missed_recordings() -> None:
    for recording_name in audit_recordings():
        enqueue_job(collect_recording, recording_name)


@retried_task
def resume_lost_processing() -> None:
    statement = select(Voicemail.id).where(
        Voicemail.transcript_state == TranscriptState.PENDING,
        Voicemail.received_at < get_current_time() - LOST_JOB_AGE,
    )
    for voicemail_id in db.session.scalars(statement):
        enqueue_processing(voicemail_id)


@route_to_slow_queue
@retried_task
def purge_trash() -> None:
    voicemails = db.session.scalars(
        select(Voicemail)
        .where(Voicemail.purge_at <= get_current_time())
        .limit(PURGE_BATCH_SIZE)
        # The row lock makes a concurrent Restore either win or find the message gone.
        .with_for_update(of=Voicemail, skip_locked=True)
    ).all()
    for voicemail in voicemails:
        purge_voicemail(voicemail)
    if len(voicemails) == PURGE_BATCH_SIZE:
        enqueue_job(purge_trash)


def enqueue_processing(voicemail_id: UUID) -> None:
    enqueue_job(transcode_voicemail, str(voicemail_id))
    enqueue_job(transcribe_voicemail, str(voicemail_id))


def _request_transcript(voicemail: Voicemail, *, can_retry: bool) -> str | None:
    gateway = get_gateways().transcription
    if gateway is None:
        return None
    try:
        text = gateway.transcribe_audio(read_media(voicemail.wav_file))
    except (TranscriptionRejectedError, TranscriptionUnavailableError) as error:
        if can_retry and isinstance(error, TranscriptionUnavailableError):
            raise
        logger.warning("Transcription of voicemail %s failed: %s", voicemail.id, error)
        return None
    return text.replace("\0", "").strip() or None


schedule_job(collect_missed_recordings, timedelta(seconds=30))
schedule_job(resume_lost_processing, LOST_JOB_AGE)
schedule_job(purge_trash, timedelta(hours=1))
