from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from pydantic import Field

from deskline.core.events import Event
from deskline.core.pagination import Page, PageQuery
from deskline.core.schemas import RequestSchema
from deskline.media.schemas import AudioSchema
from deskline.voicemail.models import TranscriptState, VoicemailFolder


class VoicemailQuery(PageQuery):
    folder: VoicemailFolder = VoicemailFolder.INBOX


class UpdateVoicemailRequest(RequestSchema):
    read: bool | None = None
    folder: VoicemailFolder | None = None


class VoicemailSchema(AudioSchema):
    id: UUID
    user_id: UUID
    from_number: str = Field(alias="from", description="Empty if the caller withheld it.")
    from_name: str | None
    received_at: datetime
    transcript: str | None
    transcript_state: TranscriptState
    folder: VoicemailFolder
    read: bool
    purge_at: datetime | None


class VoicemailPage(Page):
    items: list[VoicemailSchema]
    unread_count: int = Field(description="The unread messages in Inbox, for the tab badge.")


class VoicemailChange(StrEnum):
    RECEIVED = "received"
    UPDATED = "updated"
    PURGED = "purged"


class VoicemailEvent(Event):
    """Tells clients to refetch. It has no content, so a late event cannot restore old state."""

    event_name: ClassVar[str] = "voicemail"

    id: UUID
    change: VoicemailChange
