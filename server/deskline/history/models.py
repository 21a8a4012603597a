"""Each user's call history."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from deskline.core.database import Entity
from deskline.core.json_columns import TypedJson
from deskline.history.values import EndReason, RecordDirection, Timeline


class CallRecord(Entity):
    __tablename__ = "call_records"
    __table_args__ = (
        UniqueConstraint("call_id", "user_id"),
        Index(None, "user_id", "started_at", "id"),
        Index(None, "user_id", "remote", "started_at"),
        Index(
            "ix_call_records_missed",
            "user_id",
            "started_at",
            "id",
            postgresql_where=text("direction = 'missed'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The call and queue IDs have no foreign key, because a record outlives both rows.
    call_id: Mapped[UUID]
    queue_id: Mapped[UUID | None]
    queue_name: Mapped[str | None]
    direction: Mapped[RecordDirection]
    remote: Mapped[str]
    remote_name: Mapped[str | None]
    line_number: Mapped[str | None]
    line_label: Mapped[str | None]
    started_at: Mapped[datetime]
    duration_sec: Mapped[int]
    end_reason: Mapped[EndReason]
    has_voicemail: Mapped[bool] = mapped_column(default=False)
    timeline: Mapped[Timeline] = mapped_column(TypedJson(Timeline), default=(), deferred=True)
