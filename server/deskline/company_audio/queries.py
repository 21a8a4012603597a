"""Look-ups of a company's audio, and the URLs that the telephony engine plays."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from deskline.audio.library import DEFAULT_HOLD_MUSIC, Sound
from deskline.company_audio.models import CompanyGreeting, HoldMusicSelection, UploadedTrack
from deskline.core.database import db
from deskline.media.urls import build_internal_media_url, build_internal_sound_url


def find_company_greeting(company_id: UUID) -> CompanyGreeting | None:
    return db.session.scalar(select(CompanyGreeting).filter_by(company_id=company_id))


def list_uploaded_tracks(company_id: UUID) -> Sequence[UploadedTrack]:
    return db.session.scalars(
        select(UploadedTrack).filter_by(company_id=company_id).order_by(UploadedTrack.created_at)
    ).all()


def get_selected_track(company_id: UUID) -> UploadedTrack | str:
    """Return the selected upload, or the ID of the selected library track."""
    selection = db.session.get(HoldMusicSelection, company_id)
    selected_track = selection and (selection.uploaded_track or selection.library_track_id)
    return selected_track or DEFAULT_HOLD_MUSIC.id


def get_hold_music_url(company_id: UUID) -> str:
    track = get_selected_track(company_id)
    if isinstance(track, UploadedTrack):
        return build_internal_media_url(track.media_file_id)
    return build_internal_sound_url(track)


def get_company_greeting_url(company_id: UUID) -> str:
    if greeting := find_company_greeting(company_id):
        return build_internal_media_url(greeting.media_file_id)
    return build_internal_sound_url(Sound.COMPANY_GREETING)
