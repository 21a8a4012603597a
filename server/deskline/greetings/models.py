"""Users' voicemail greetings."""

from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.core.database import CreatedAt, Entity
from deskline.media.models import MediaFile


class Greeting(Entity):
    __tablename__ = "greetings"
    __table_args__ = (
        Index("ix_greetings_default", "user_id", unique=True, postgresql_where=text("is_default")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    media_file_id: Mapped[UUID] = mapped_column(ForeignKey("media_files.id"), index=True)
    # Plays unless the answering rule in effect names another greeting.
    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    media_file: Mapped[MediaFile] = relationship(lazy="joined", innerjoin=True)
