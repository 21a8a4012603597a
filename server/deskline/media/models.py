"""The index of the files in the media directory."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Float
from sqlalchemy.orm import Mapped, mapped_column

from deskline.core.database import CreatedAt, Entity


class MediaType(StrEnum):
    """The value is the file extension."""

    WAV = "wav"
    MP3 = "mp3"
    JPEG = "jpg"


CONTENT_TYPES = {
    MediaType.WAV: "audio/wav",
    MediaType.MP3: "audio/mpeg",
    MediaType.JPEG: "image/jpeg",
}


class MediaFile(Entity):
    """An immutable file. The row that refers to it decides who may read it."""

    __tablename__ = "media_files"

    type: Mapped[MediaType]
    size_bytes: Mapped[int]
    # Zero and empty for a file that is not audio.
    duration_sec: Mapped[int] = mapped_column(default=0)
    amplitudes: Mapped[list[float]] = mapped_column(ARRAY(Float), default=list)
    created_at: Mapped[CreatedAt]

    @property
    def file_name(self) -> str:
        return build_file_name(self.id, self.type)


def build_file_name(media_file_id: UUID, media_type: MediaType) -> str:
    return f"{media_file_id}.{media_type}"
