from datetime import datetime
from typing import Annotated, ClassVar, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints, model_validator

from deskline.core.events import Event
from deskline.core.pagination import Page, PageQuery
from deskline.core.schemas import IdPath, RequestSchema, Schema
from deskline.media.uploads import UploadForm
from deskline.messages.models import MessageStatus, ThreadKind

MAX_CHAT_LENGTH = 4000
MAX_SMS_LENGTH = 1600
MAX_COWORKER_COUNT = 49
MAX_SEQUENCE = 2**31 - 1
MEETING_YEARS = range(2000, 2200)


def check_meeting_year(starts_at: datetime) -> datetime:
    if starts_at.year not in MEETING_YEARS:
        raise ValueError("Choose a valid date.")
    return starts_at


Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
MessageText = Annotated[str, StringConstraints(strip_whitespace=True)]


class MessagePath(IdPath):
    message_id: UUID = Field(alias="message_id")


class OpenChatRequest(RequestSchema):
    member_ids: list[UUID] = Field(min_length=1, max_length=MAX_COWORKER_COUNT)
    title: Title | None = None


class OpenSmsRequest(RequestSchema):
    from_number: str = Field(max_length=40)
    to_number: str = Field(max_length=40)


class MeetingRequest(RequestSchema):
    title: Title
    starts_at: Annotated[AwareDatetime, AfterValidator(check_meeting_year)]


class SendMessageRequest(RequestSchema):
    text: MessageText | None = None
    meeting: MeetingRequest | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.meeting:
            raise ValueError("Type a message first.")
        return self


class SendImageForm(UploadForm):
    text: MessageText | None = None


class ReceiptRequest(RequestSchema):
    sequence: int = Field(ge=1, le=MAX_SEQUENCE, description="Covers all earlier messages too.")
    is_read: bool = False


class MessageQuery(RequestSchema):
    cursor: int | None = Field(
        default=None, ge=1, le=MAX_SEQUENCE, description="The highest sequence to return."
    )
    limit: int = Field(default=30, ge=1, le=100)


class SearchQuery(PageQuery):
    query: str = Field(max_length=200)


class MeetingSchema(Schema):
    title: str
    starts_at: datetime


class ImageSizeSchema(Schema):
    width: int
    height: int


class MessageSchema(Schema):
    id: UUID
    thread_id: UUID
    sequence: int
    version: int
    client_id: str | None = Field(description="The Idempotency-Key that it was sent with.")
    sender_id: UUID | None = Field(description="Null for an inbound SMS.")
    sender_name: str | None
    text: str | None
    image_size: ImageSizeSchema | None
    image_url: str | None
    thumbnail_url: str | None
    meeting: MeetingSchema | None
    sent_at: datetime
    status: MessageStatus
    status_changed_at: datetime


class MessagePage(Page):
    items: list[MessageSchema]


class ThreadSchema(Schema):
    id: UUID
    kind: ThreadKind
    member_ids: list[UUID] = Field(description="The members of a chat; empty for SMS.")
    member_names: list[str] = Field(description="In the order of memberIds.")
    title: str | None
    from_number: str | None = Field(description="The business number.")
    line_label: str | None
    to_number: str | None = Field(description="The remote number.")
    is_opted_out: bool
    last_message_at: datetime | None
    last_message: MessageSchema | None
    unread: int


class ThreadPage(Page):
    items: list[ThreadSchema]
    unread_count: int = Field(description="The unread messages of all threads.")


class SearchResultSchema(Schema):
    thread: ThreadSchema
    message: MessageSchema | None = Field(description="Null if the thread's name matched.")


class SearchPage(Page):
    items: list[SearchResultSchema]


class MessageEvent(Event):
    event_name: ClassVar[str] = "message"

    thread_id: UUID
    message: MessageSchema | None = Field(
        description="Null if only the thread changed. It has no image URLs: they are per device."
    )
