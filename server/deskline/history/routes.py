from deskline.auth.current import get_current_user
from deskline.core.api import create_blueprint
from deskline.core.queries import get_or_404
from deskline.core.schemas import IdPath
from deskline.history import service
from deskline.history.models import CallRecord
from deskline.history.schemas import (
    CallRecordDetailSchema,
    CallRecordPage,
    CallRecordSchema,
    HistoryQuery,
)

blueprint = create_blueprint("history")


@blueprint.get("/history", responses={200: CallRecordPage})
def list_records(query: HistoryQuery) -> CallRecordPage:
    return service.list_records(get_current_user().id, query)


@blueprint.get("/history/<uuid:id>", responses={200: CallRecordDetailSchema})
def get_record(path: IdPath) -> CallRecordDetailSchema:
    record = get_or_404(
        CallRecord, CallRecord.id == path.id, CallRecord.user_id == get_current_user().id
    )
    return CallRecordDetailSchema(
        **dict(CallRecordSchema.model_validate(record)),
        timeline=record.timeline,
        earlier_calls=service.list_earlier_records(record),
    )
