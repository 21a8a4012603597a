from functools import cache
from typing import Self
from uuid import UUID

from pydantic import Field

from deskline.audio.library import get_audio_path
from deskline.core.schemas import Schema
from deskline.media.audio import compute_amplitudes, read_wav
from deskline.media.models import MediaFile
from deskline.media.urls import build_media_url, build_sound_url


class AudioSchema(Schema):
    """What a player needs. The schemas of playable items extend it."""

    audio_url: str = Field(description="Supports Range and needs no token. It may expire.")
    duration_sec: int
    amplitudes: list[float] = Field(description="64 levels from 0 to 1, for the waveform.")

    @classmethod
    def from_media_file(cls, media_file: MediaFile, device_id: UUID, **fields: object) -> Self:
        audio_fields = {
            "audio_url": build_media_url(media_file, device_id),
            "duration_sec": media_file.duration_sec,
            "amplitudes": media_file.amplitudes,
        }
        return cls.model_validate(audio_fields | fields)

    @classmethod
    def from_sound(cls, sound_name: str, **fields: object) -> Self:
        audio_url = build_sound_url(sound_name)
        return cls.model_validate({"audio_url": audio_url} | _measure_sound(sound_name) | fields)


@cache
def _measure_sound(name: str) -> dict[str, object]:
    audio = read_wav(get_audio_path(name).read_bytes())
    return {"duration_sec": round(audio.duration_sec), "amplitudes": compute_amplitudes(audio)}
