"""Voicemail messages as the API returns them."""

from deskline.core.database import ResultRow
from deskline.media.models import MediaType
from deskline.media.urls import MediaUrlBuilder
from deskline.voicemail.models import Voicemail
from deskline.voicemail.schemas import VoicemailSchema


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
