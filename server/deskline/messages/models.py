from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.companies.models import BusinessNumber, User
from deskline.core.database import Entity
from deskline.media.models import MediaFile


class ThreadKind(StrEnum):
    CHAT = "chat"
    SMS = "sms"


class MessageStatus(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"


class Thread(Entity):
    """Its row lock serializes the changes to its messages and members."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("business_number_id", "remote_number"),)

    kind: Mapped[ThreadKind]
    # Chat only. The IDs are sorted, so that each set of members has one thread.
    chat_member_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid), unique=True)
    title: Mapped[str | None]
    # SMS only.
    business_number_id: Mapped[UUID | None] = mapped_column(ForeignKey("business_numbers.id"))
    remote_number: Mapped[str | None]
    is_opted_out: Mapped[bool] = mapped_column(default=False)
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]

    business_number: Mapped[BusinessNumber | None] = relationship(lazy="joined")

    def get_sms_numbers(self) -> tuple[BusinessNumber, str]:
        if self.business_number is None or self.remote_number is None:
            raise ValueError(f"thread {self.id} has kind {self.kind}, expected sms")
        return self.business_number, self.remote_number


class ThreadMember(Entity):
    """A user's access to a thread, and that user's row in the thread list."""

    __tablename__ = "thread_members"
    __table_args__ = (
        UniqueConstraint("thread_id", "user_id"),
        Index(None, "user_id", "last_message_at", "id"),
        Index(None, "user_id", "unread_count", postgresql_where=text("unread_count > 0")),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # A copy of the thread's value, so that one index gives the user's list in order.
    last_message_at: Mapped[datetime] = mapped_column(nullable=True)
    unread_count: Mapped[int] = mapped_column(default=0)

    thread: Mapped[Thread] = relationship(lazy="joined", innerjoin=True)


class MessageImage(Entity):
    __tablename__ = "message_images"

    file_id: Mapped[UUID] = mapped_column(ForeignKey("media_files.id"), index=True)
    thumbnail_file_id: Mapped[UUID] = mapped_column(ForeignKey("media_files.id"), index=True)
    width: Mapped[int]
    height: Mapped[int]

    file: Mapped[MediaFile] = relationship(foreign_keys=file_id, lazy="joined")
    thumbnail_file: Mapped[MediaFile] = relationship(foreign_keys=thumbnail_file_id, lazy="joined")


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("thread_id", "sender_id", "client_id"),
        Index(None, "sent_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
        Index(
            "ix_messages_undelivered",
            "status",
            "thread_id",
            "sequence",
            postgresql_where=text("status IN ('sending', 'sent')"),
        ),
        Index(
            None, "submission_id", unique=True, postgresql_where=text("submission_id IS NOT NULL")
        ),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    # Counts from 1 within the thread, with no gaps.
    sequence: Mapped[int]
    # None for an inbound SMS.
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The sender's idempotency key.
    client_id: Mapped[str | None]
    text: Mapped[str | None]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("message_images.id"))
    meeting_title: Mapped[str | None]
    meeting_starts_at: Mapped[datetime | None]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    sent_at: Mapped[datetime]
    status: Mapped[MessageStatus]
    status_changed_at: Mapped[datetime]
    version: Mapped[int] = mapped_column(default=1)
    # Outbound SMS only: the ID that the relay knows the message by.
    submission_id: Mapped[UUID | None]

    # A separate query, because a join would add the wide user row to each message.
    sender: Mapped[User | None] = relationship(lazy="selectin")
    image: Mapped[MessageImage | None] = relationship(lazy="selectin")
