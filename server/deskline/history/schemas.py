from datetime import datetime
from typing import Literal
from uuid import UUID

from deskline.core.pagination import Page, PageQuery
from deskline.core.schemas import Schema
from deskline.history.values import EndReason, RecordDirection, TimelineKind


class HistoryQuery(PageQuery):
    filter: Literal["all", "missed"] = "all"


class CallRecordSchema(Schema):
    id: UUID
    user_id: UUID
    direction: RecordDirection
    remote: str
    remote_name: str | None
    started_at: datetime
    duration_sec: int
    queue_id: UUID | None
    queue_name: str | None
    line_number: str | None
    line_label: str | None
    end_reason: EndReason
    has_voicemail: bool


class CallRecordPage(Page):
    items: list[CallRecordSchema]


class TimelineEntrySchema(Schema):
    kind: TimelineKind
    at: datetime
    title: str
    detail: str | None
    device_id: UUID | None


class CallRecordDetailSchema(CallRecordSchema):
    timeline: list[TimelineEntrySchema]
    earlier_calls: list[CallRecordSchema]
