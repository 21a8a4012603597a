"""Users' answering rules."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Integer, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from deskline.calls.values import RingAction
from deskline.core.database import CreatedAt, Entity

DEFAULT_RING_TIMEOUT_SEC = 30


class StarCodeFeature(StrEnum):
    FORWARD_ALL = "forwardAll"
    DO_NOT_DISTURB = "doNotDisturb"


class AnsweringRule(Entity):
    __tablename__ = "answering_rules"
    __table_args__ = (UniqueConstraint("user_id", "star_code_feature"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    # The lowest value is checked first.
    priority: Mapped[int]
    enabled: Mapped[bool]
    # ISO weekdays and local HH:MM times. All three are None for a rule that always applies.
    days: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    start: Mapped[str | None]
    end: Mapped[str | None]
    action: Mapped[RingAction]
    forward_to: Mapped[str | None]
    ring_timeout_sec: Mapped[int] = mapped_column(default=DEFAULT_RING_TIMEOUT_SEC)
    greeting_id: Mapped[UUID | None] = mapped_column(ForeignKey("greetings.id"), index=True)
    # Set on the rule that a pair of star codes turns on and off.
    star_code_feature: Mapped[StarCodeFeature | None]
    created_at: Mapped[CreatedAt]
