"""Voicemail messages as the API returns them."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Bundle

from deskline.core.database import ResultRow
from deskline.core.pagination import KeysetQuery
from deskline.media.models import MediaFile, MediaType
from deskline.media.urls import MediaUrlBuilder
from deskline.voicemail.models import Voicemail
from deskline.voicemail.schemas import VoicemailPage, VoicemailQuery, VoicemailSchema
from deskline.voicemail.service import count_unread_voicemails

# Its rows have the attributes of `Voicemail` that `serialize_voicemail` reads.
_FOLDER_QUERY = KeysetQuery(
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


def fetch_voicemail_page(
    user_id: UUID, query: VoicemailQuery, urls: MediaUrlBuilder
) -> VoicemailPage:
    rows, next_cursor = _FOLDER_QUERY.fetch_page(query, user_id=user_id, folder=query.folder)
    return VoicemailPage(
        items=[serialize_voicemail(row, urls) for row in rows],
        next_cursor=next_cursor,
        unread_count=count_unread_voicemails(user_id),
    )


def serialize_voicemail(voicemail: Voicemail | ResultRow, urls: MediaUrlBuilder) -> VoicemailSchema:
    if voicemail.mp3_file_id:
        audio_url = urls.build_url(voicemail.mp3_file_id, MediaType.MP3)
    else:
        audio_url = urls.build_url(voicemail.wav_file_id, MediaType.WAV)
    return VoicemailSchema(
        id=voicemail.id,
        user_id=voicemail.user_id,
        from_number=voicemail.from_number,
        from_name=voicemail.from_name,
        received_at=voicemail.received_at,
        audio_url=audio_url,
        duration_sec=voicemail.wav_file.duration_sec,
        amplitudes=voicemail.wav_file.amplitudes,
        transcript=voicemail.transcript,
        transcript_state=voicemail.transcript_state,
        folder=voicemail.folder,
        read=voicemail.is_read,
        purge_at=voicemail.purge_at,
    )
