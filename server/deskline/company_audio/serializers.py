"""Builds the Company Audio response, with media URLs for one device."""

from uuid import UUID

from deskline.audio.library import HOLD_MUSIC_TRACKS, Sound
from deskline.company_audio.models import CompanyGreeting
from deskline.company_audio.queries import (
    find_company_greeting,
    get_selected_track,
    list_uploaded_tracks,
)
from deskline.company_audio.schemas import CompanyAudioSchema, HoldMusicSchema, TrackSource
from deskline.greetings.schemas import GreetingSchema, GreetingScope
from deskline.media.schemas import AudioSchema


def serialize_company_audio(company_id: UUID, device_id: UUID) -> CompanyAudioSchema:
    greeting = find_company_greeting(company_id)
    return CompanyAudioSchema(
        greeting=_serialize_greeting(greeting, device_id) if greeting else None,
        built_in_greeting=AudioSchema.from_sound(Sound.COMPANY_GREETING),
        hold_music=_serialize_tracks(company_id, device_id),
    )


def _serialize_greeting(greeting: CompanyGreeting, device_id: UUID) -> GreetingSchema:
    return GreetingSchema.from_media_file(
        greeting.media_file,
        device_id,
        id=greeting.id,
        owner_id=greeting.company_id,
        scope=GreetingScope.COMPANY,
        name=greeting.name,
        active=True,
        is_default=True,
        rules=[],
        created_at=greeting.created_at,
    )


def _serialize_tracks(company_id: UUID, device_id: UUID) -> list[HoldMusicSchema]:
    selected_track = get_selected_track(company_id)
    library_tracks = [
        HoldMusicSchema.from_sound(
            track.id,
            id=track.id,
            name=track.name,
            selected=track.id == selected_track,
            source=TrackSource.LIBRARY,
            artist=track.artist,
        )
        for track in HOLD_MUSIC_TRACKS
    ]
    uploaded_tracks = [
        HoldMusicSchema.from_media_file(
            track.media_file,
            device_id,
            id=str(track.id),
            name=track.name,
            selected=track is selected_track,
            source=TrackSource.UPLOAD,
            size_bytes=track.upload_size_bytes,
        )
        for track in list_uploaded_tracks(company_id)
    ]
    return library_tracks + uploaded_tracks
