"""Reading and writing call records."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, literal_column, select

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.pagination import KeysetQuery
from deskline.history.models import CallRecord
from deskline.history.schemas import CallRecordPage, CallRecordSchema, HistoryQuery
from deskline.history.values import RecordDirection, TimelineEntry, TimelineKind

EARLIER_CALL_LIMIT = 10

_OWN_RECORDS = select(*(getattr(CallRecord, name) for name in CallRecordSchema.model_fields)).where(
    CallRecord.user_id == bindparam("user_id")
)
# A literal, because a prepared statement cannot use a partial index through a bound parameter.
_IS_MISSED = CallRecord.direction == literal_column(f"'{RecordDirection.MISSED}'")
_QUERIES_BY_FILTER = {
    "all": KeysetQuery(_OWN_RECORDS, CallRecord.started_at),
    "missed": KeysetQuery(_OWN_RECORDS.where(_IS_MISSED), CallRecord.started_at),
}
_CALL_RECORD = select(CallRecord).filter_by(
    call_id=bindparam("call_id"), user_id=bindparam("user_id")
)


def list_records(user_id: UUID, query: HistoryQuery) -> CallRecordPage:
    rows, next_cursor = _QUERIES_BY_FILTER[query.filter].fetch_page(query, user_id=user_id)
    return CallRecordPage(items=[row._asdict() for row in rows], next_cursor=next_cursor)


def list_earlier_records(record: CallRecord) -> Sequence[CallRecord]:
    if not record.remote:
        return []
    return db.session.scalars(
        select(CallRecord)
        .where(
            CallRecord.user_id == record.user_id,
            CallRecord.remote == record.remote,
            CallRecord.started_at < record.started_at,
        )
        .order_by(CallRecord.started_at.desc())
        .limit(EARLIER_CALL_LIMIT)
    ).all()


def save_record(record: CallRecord) -> CallRecord:
    """Add `record`, or merge it into the record of a user who was in the same call before."""
    existing_record = _find_record(record.call_id, record.user_id)
    if existing_record is None:
        db.session.add(record)
        return record
    if existing_record.direction is RecordDirection.MISSED:
        existing_record.direction = record.direction
    existing_record.duration_sec += record.duration_sec
    existing_record.end_reason = record.end_reason
    existing_record.timeline += record.timeline
    return existing_record


def mark_voicemail_left(call_id: UUID, user_id: UUID) -> None:
    record = _find_record(call_id, user_id)
    if record and not record.has_voicemail:
        record.has_voicemail = True
        if record.duration_sec == 0:
            record.direction = RecordDirection.MISSED
        entry = TimelineEntry(TimelineKind.VOICEMAIL, get_current_time(), "Left a voicemail")
        record.timeline += (entry,)


def _find_record(call_id: UUID, user_id: UUID) -> CallRecord | None:
    return db.session.scalar(_CALL_RECORD, {"call_id": call_id, "user_id": user_id})
