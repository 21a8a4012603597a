"""The inputs of each user's presence, and the state that they imply."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from deskline.core.clock import get_current_time
from deskline.core.database import Base


class ManualState(StrEnum):
    AVAILABLE = "available"
    BUSY = "busy"
    AWAY = "away"


class PresenceState(StrEnum):
    AVAILABLE = "available"
    BUSY = "busy"
    ON_CALL = "onCall"
    AWAY = "away"
    OFFLINE = "offline"


class Presence(Base):
    """A user without a row has never connected, and is offline."""

    __tablename__ = "presences"
    __table_args__ = (Index(None, "company_id", "updated_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    manual_state: Mapped[ManualState] = mapped_column(default=ManualState.AVAILABLE)
    note: Mapped[str | None]
    is_on_call: Mapped[bool] = mapped_column(default=False)
    # None while offline. It has no index, so that a heartbeat is a heap-only update.
    online_until: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def state(self) -> PresenceState:
        return derive_state(self.manual_state, self.is_on_call, self.online_until)


def derive_state(
    manual_state: ManualState, is_on_call: bool, online_until: datetime | None
) -> PresenceState:
    if is_on_call:
        return PresenceState.ON_CALL
    if online_until is None:
        return PresenceState.OFFLINE
    return PresenceState(manual_state)
