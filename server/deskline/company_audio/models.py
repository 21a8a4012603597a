"""A company's greeting and hold music. A company without a row uses the built-in audio."""

from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.core.database import Base, CreatedAt, Entity
from deskline.media.models import MediaFile


class CompanyGreeting(Entity):
    __tablename__ = "company_greetings"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), unique=True)
    name: Mapped[str]
    media_file_id: Mapped[UUID] = mapped_column(ForeignKey("media_files.id"), index=True)
    created_at: Mapped[CreatedAt]

    media_file: Mapped[MediaFile] = relationship(lazy="joined", innerjoin=True)


class UploadedTrack(Entity):
    __tablename__ = "hold_music_tracks"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    name: Mapped[str]
    upload_size_bytes: Mapped[int]
    media_file_id: Mapped[UUID] = mapped_column(ForeignKey("media_files.id"), index=True)
    created_at: Mapped[CreatedAt]

    media_file: Mapped[MediaFile] = relationship(lazy="joined", innerjoin=True)


class HoldMusicSelection(Base):
    __tablename__ = "hold_music_selections"
    __table_args__ = (
        CheckConstraint("num_nonnulls(library_track_id, uploaded_track_id) = 1", "one_track"),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    library_track_id: Mapped[str | None]
    uploaded_track_id: Mapped[UUID | None] = mapped_column(ForeignKey("hold_music_tracks.id"))

    uploaded_track: Mapped[UploadedTrack | None] = relationship()
