"""Voicemail messages."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.companies.models import User
from deskline.core.database import Base, CreatedAt, Entity
from deskline.media.models import MediaFile

MAX_DURATION_SEC = 5 * 60
TRASH_RETENTION = timedelta(days=30)


class VoicemailFolder(StrEnum):
    INBOX = "inbox"
    SAVED = "saved"
    TRASH = "trash"


class TranscriptState(StrEnum):
    PENDING = "pending"
    READY = "ready"
    UNAVAILABLE = "unavailable"


class Voicemail(Entity):
    __tablename__ = "voicemails"
    __table_args__ = (
        Index(None, "user_id", "folder", "received_at", "id"),
        Index("ix_voicemails_unread", "user_id", "folder", postgresql_where=text("NOT is_read")),
        Index(None, "received_at", postgresql_where=text("transcript_state = 'pending'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # E.164 or an extension; empty if the caller withheld it.
    from_number: Mapped[str]
    from_name: Mapped[str | None]
    received_at: Mapped[CreatedAt]
    wav_file_id: Mapped[UUID] = mapped_column(ForeignKey("media_files.id"), index=True)
    # A quarter of the size of the WAV file, which is served until this one exists.
    mp3_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"), index=True)
    transcript: Mapped[str | None]
    transcript_state: Mapped[TranscriptState] = mapped_column(default=TranscriptState.PENDING)
    folder: Mapped[VoicemailFolder] = mapped_column(default=VoicemailFolder.INBOX)
    restore_folder: Mapped[VoicemailFolder] = mapped_column(default=VoicemailFolder.INBOX)
    is_read: Mapped[bool] = mapped_column(default=False)
    # Set only while the message is in Trash.
    purge_at: Mapped[datetime | None] = mapped_column(index=True)

    wav_file: Mapped[MediaFile] = relationship(
        foreign_keys=wav_file_id, lazy="joined", innerjoin=True
    )
    mp3_file: Mapped[MediaFile | None] = relationship(foreign_keys=mp3_file_id, lazy="joined")


class PendingRecording(Base):
    """A message that the telephony engine is recording, or still holds. It outlives its call."""

    __tablename__ = "pending_recordings"

    name: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    call_id: Mapped[UUID]
    from_number: Mapped[str]
    from_name: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    # The row stays until the engine has deleted its copy.
    is_imported: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship()
