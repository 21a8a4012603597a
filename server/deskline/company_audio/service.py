"""Changes to a company's greeting and hold music, each under the company's lock."""

from hashlib import sha256
from uuid import UUID

from deskline.audio.library import HOLD_MUSIC_TRACKS
from deskline.company_audio.models import CompanyGreeting, HoldMusicSelection, UploadedTrack
from deskline.company_audio.queries import (
    find_company_greeting,
    get_selected_track,
    list_uploaded_tracks,
)
from deskline.core.database import db
from deskline.core.errors import ConflictError, NotFoundError
from deskline.core.idempotency import derive_entity_id
from deskline.core.queries import get_or_404
from deskline.core.transactions import acquire_advisory_lock
from deskline.media.audio import Audio
from deskline.media.storage import delete_media, store_audio
from deskline.media.uploads import AudioConstraints

MAX_TRACK_COUNT = 20
HOLD_MUSIC_CONSTRAINTS = AudioConstraints(
    demuxers=("wav", "mp3"),
    min_duration_sec=1,
    max_duration_sec=30 * 60,
    format_message="This file isn’t MP3 or WAV audio. Choose another one.",
    duration_hint="Hold music lasts 1 second to 30 minutes.",
)


def replace_greeting(company_id: UUID, name: str, audio: Audio) -> None:
    media_file = store_audio(audio)
    remove_greeting(company_id)
    db.session.add(CompanyGreeting(company_id=company_id, name=name, media_file=media_file))


def remove_greeting(company_id: UUID) -> None:
    acquire_advisory_lock(company_id)
    if greeting := find_company_greeting(company_id):
        db.session.delete(greeting)
        delete_media(greeting.media_file)
        db.session.flush()


def add_track(company_id: UUID, name: str, audio: Audio, content: bytes) -> UploadedTrack:
    """The uploaded `content` is the idempotency key: the same file again renames its track."""
    track_id = derive_entity_id(company_id, sha256(content).hexdigest())
    acquire_advisory_lock(company_id)
    if existing_track := db.session.get(UploadedTrack, track_id):
        existing_track.name = name
        return existing_track
    if len(list_uploaded_tracks(company_id)) >= MAX_TRACK_COUNT:
        message = f"You can keep up to {MAX_TRACK_COUNT} uploaded tracks. Delete one first."
        raise ConflictError("too_many_tracks", message)
    track = UploadedTrack(
        id=track_id,
        company_id=company_id,
        name=name,
        upload_size_bytes=len(content),
        media_file=store_audio(audio),
    )
    db.session.add(track)
    return track


def select_track(company_id: UUID, track_id: str) -> None:
    acquire_advisory_lock(company_id)
    uploaded_tracks = {str(track.id): track for track in list_uploaded_tracks(company_id)}
    is_library_track = any(track.id == track_id for track in HOLD_MUSIC_TRACKS)
    if not is_library_track and track_id not in uploaded_tracks:
        raise NotFoundError
    db.session.merge(
        HoldMusicSelection(
            company_id=company_id,
            library_track_id=track_id if is_library_track else None,
            uploaded_track=uploaded_tracks.get(track_id),
        )
    )


def delete_track(company_id: UUID, track_id: UUID) -> None:
    acquire_advisory_lock(company_id)
    track = get_or_404(
        UploadedTrack, UploadedTrack.id == track_id, UploadedTrack.company_id == company_id
    )
    if track is get_selected_track(company_id):
        raise ConflictError("track_in_use", "Choose other hold music before you delete this track.")
    db.session.delete(track)
    delete_media(track.media_file)
