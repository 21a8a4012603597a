"""The rows of a voicemail folder, and the unread count."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Bundle

from deskline.core.database import db
from deskline.core.pagination import KeysetQuery
from deskline.media.models import MediaFile
from deskline.voicemail.models import Voicemail, VoicemailFolder

# Its rows have the attributes of `Voicemail` that `serialize_voicemail` reads.
FOLDER_LIST = KeysetQuery(
    select(
        Voicemail.id,
        Voicemail.user_id,
        Voicemail.from_number,
        Voicemail.from_name,
        Voicemail.received_at,
        Voicemail.wav_file_id,
        Voicemail.mp3_file_id,
        Voicemail.transcript,
        Voicemail.transcript_state,
        Voicemail.folder,
        Voicemail.is_read,
        Voicemail.purge_at,
        Bundle("wav_file", MediaFile.duration_sec, MediaFile.amplitudes),
    )
    .join(Voicemail.wav_file)
    .where(Voicemail.user_id == bindparam("user_id"), Voicemail.folder == bindparam("folder")),
    Voicemail.received_at,
)
_UNREAD_COUNT = select(func.count()).where(
    Voicemail.user_id == bindparam("user_id"),
    Voicemail.folder == VoicemailFolder.INBOX,
    ~Voicemail.is_read,
)


def count_unread_voicemails(user_id: UUID) -> int:
    return db.session.execute(_UNREAD_COUNT, {"user_id": user_id}).scalar_one()
