"""Turns the telephony engine's finished recordings into voicemail messages."""

import logging
from datetime import timedelta

from sqlalchemy import select

from deskline.calls.hooks import hooks
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.threads import run_in_thread
from deskline.core.transactions import run_after_commit
from deskline.history.service import mark_voicemail_left
from deskline.media.audio import Audio, has_speech
from deskline.media.codecs import UndecodableAudioError, decode_audio
from deskline.media.storage import store_audio
from deskline.voicemail.models import MAX_DURATION_SEC, PendingRecording, Voicemail
from deskline.voicemail.pushes import send_voicemail_push
from deskline.voicemail.schemas import VoicemailChange
from deskline.voicemail.service import publish_change

logger = logging.getLogger(__name__)

PENDING_RECORDING_RETENTION = timedelta(days=1)


def import_recording(name: str) -> Voicemail | None:
    """Store the recording once. Return None if it is unfinished, already stored or silent."""
    telephony = get_gateways().telephony
    pending = db.session.get(PendingRecording, name, with_for_update=True)
    content = telephony.fetch_recording(name) if pending and not pending.is_imported else None
    if pending is None or content is None:
        return None
    pending.is_imported = True
    # The engine keeps its copy until the message is committed, so a crash loses nothing.
    run_after_commit(lambda: telephony.delete_recording(name))
    audio = run_in_thread(_decode_speech, content)
    return create_voicemail(pending, audio) if audio else None


def audit_recordings() -> list[str]:
    """Return the finished recordings that await import, and delete the imported ones."""
    rows = db.session.scalars(select(PendingRecording)).all()
    telephony = get_gateways().telephony
    finished_names = set(telephony.list_recordings()) if rows else set()
    expiry_threshold = get_current_time() - PENDING_RECORDING_RETENTION
    for row in rows:
        if row.is_imported and row.name in finished_names:
            telephony.delete_recording(row.name)
        # A recording is never created if the caller hangs up just as it is due to start.
        is_abandoned = row.name not in finished_names and row.created_at < expiry_threshold
        if row.is_imported or is_abandoned:
            db.session.delete(row)
    return [row.name for row in rows if row.name in finished_names and not row.is_imported]


def _decode_speech(content: bytes) -> Audio | None:
    try:
        audio = decode_audio(content, ["wav"], MAX_DURATION_SEC)
    except UndecodableAudioError:
        logger.warning("Discarding an undecodable recording of %d bytes", len(content))
        return None
    return audio if has_speech(audio) else None


def create_voicemail(pending: PendingRecording, audio: Audio) -> Voicemail:
    voicemail = Voicemail(
        user_id=pending.user_id,
        from_number=pending.from_number,
        from_name=hooks.find_contact_name(pending.user, pending.from_number) or pending.from_name,
        received_at=pending.created_at,
        wav_file=store_audio(audio),
    )
    db.session.add(voicemail)
    mark_voicemail_left(pending.call_id, pending.user_id)
    publish_change(voicemail, VoicemailChange.RECEIVED)
    send_voicemail_push(pending.user, voicemail)
    return voicemail
