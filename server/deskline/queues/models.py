"""Queues, their agents and their waiting calls. Change these rows under the company lock."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.companies.models import Company, User
from deskline.core.database import Base, CreatedAt, Entity

DEFAULT_MAX_WAIT_SEC = 300


class AgentState(StrEnum):
    READY = "ready"
    NOT_READY = "notReady"
    WRAP_UP = "wrapUp"


class Queue(Entity):
    __tablename__ = "queues"
    __table_args__ = (UniqueConstraint("company_id", "extension"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[str]
    extension: Mapped[str]
    max_wait_sec: Mapped[int] = mapped_column(default=DEFAULT_MAX_WAIT_SEC)
    voicemail_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]

    company: Mapped[Company] = relationship()
    voicemail_user: Mapped[User] = relationship()


class Agent(Base):
    """The status of a user who is, or has been, assigned to a queue."""

    __tablename__ = "agents"
    __table_args__ = (
        Index(None, "wrap_up_ends_at", postgresql_where=text("wrap_up_ends_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    state: Mapped[AgentState] = mapped_column(default=AgentState.READY)
    reason: Mapped[str | None]
    state_changed_at: Mapped[CreatedAt]
    wrap_up_ends_at: Mapped[datetime | None]
    # Offers go to the earliest value, and never to one that is still in the future.
    idle_since: Mapped[CreatedAt]
    # Consecutive misses.
    missed_offer_count: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship()


class QueueMember(Base):
    __tablename__ = "queue_members"

    queue_id: Mapped[UUID] = mapped_column(ForeignKey("queues.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("agents.user_id"), primary_key=True, index=True
    )
    is_signed_in: Mapped[bool] = mapped_column(default=False)

    queue: Mapped[Queue] = relationship()
    agent: Mapped[Agent] = relationship()


class QueueEntry(Base):
    """A waiting call. It keeps its position until it is answered or leaves the queue."""

    __tablename__ = "queue_entries"

    call_id: Mapped[UUID] = mapped_column(
        ForeignKey("calls.id", ondelete="CASCADE"), primary_key=True
    )
    queue_id: Mapped[UUID] = mapped_column(ForeignKey("queues.id"), index=True)
    # The order of arrival across all queues.
    position: Mapped[int] = mapped_column(BigInteger, Identity())
    entered_at: Mapped[CreatedAt]
    overflows_at: Mapped[datetime]

    queue: Mapped[Queue] = relationship()
