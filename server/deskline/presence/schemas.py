from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from deskline.core.events import Event
from deskline.core.schemas import RequestSchema, Schema
from deskline.presence.models import ManualState, PresenceState

MAX_NOTE_LENGTH = 80


class PresenceSchema(Schema):
    user_id: UUID
    state: PresenceState
    note: str | None
    updated_at: datetime
    version: int = Field(description="Increases with each change of this user's presence.")


class PresenceEvent(Event):
    event_name = "presence"

    items: list[PresenceSchema]


class PresenceQuery(RequestSchema):
    since: AwareDatetime | None = Field(default=None, description="A previous `nextSince`.")


class PresenceList(Schema):
    items: list[PresenceSchema]
    next_since: datetime


class StatusSchema(Schema):
    state: ManualState
    note: str | None


class StatusRequest(RequestSchema):
    state: ManualState
    note: str | None = None

    @field_validator("note")
    @classmethod
    def normalize_note(cls, note: str | None) -> str | None:
        note = " ".join((note or "").split())
        if len(note) > MAX_NOTE_LENGTH:
            raise ValueError(f"Use {MAX_NOTE_LENGTH} characters or fewer.")
        return note or None
