from uuid import UUID

from sqlalchemy import select

from deskline.auth.current import get_current_device, get_current_user
from deskline.core.api import create_blueprint
from deskline.core.database import db
from deskline.core.errors import NotFoundError
from deskline.core.pagination import fetch_page
from deskline.core.schemas import IdPath
from deskline.media.urls import build_media_url
from deskline.voicemail.models import Voicemail, VoicemailFolder
from deskline.voicemail.schemas import (
    UpdateVoicemailRequest,
    VoicemailPage,
    VoicemailQuery,
    VoicemailSchema,
)
from deskline.voicemail.service import (
    count_unread_voicemails,
    lock_voicemail,
    move_voicemail,
    publish_change,
)

blueprint = create_blueprint("voicemail")


@blueprint.get("/voicemail", responses={200: VoicemailPage})
def list_voicemails(query: VoicemailQuery) -> VoicemailPage:
    user_id = get_current_user().id
    statement = select(Voicemail).filter_by(user_id=user_id, folder=query.folder)
    voicemails, next_cursor = fetch_page(statement, Voicemail.received_at, query)
    return VoicemailPage(
        items=[_serialize_voicemail(voicemail) for voicemail in voicemails],
        next_cursor=next_cursor,
        unread_count=count_unread_voicemails(user_id),
    )


@blueprint.get("/voicemail/<uuid:id>", responses={200: VoicemailSchema})
def get_voicemail(path: IdPath) -> VoicemailSchema:
    return _serialize_voicemail(_require_own_voicemail(db.session.get(Voicemail, path.id)))


@blueprint.patch("/voicemail/<uuid:id>", responses={200: VoicemailSchema})
def update_voicemail(path: IdPath, body: UpdateVoicemailRequest) -> VoicemailSchema:
    voicemail = _begin_update(path.id)
    if body.read is not None:
        voicemail.is_read = body.read
    if body.folder is not None:
        move_voicemail(voicemail, body.folder)
    return _serialize_voicemail(voicemail)


@blueprint.delete("/voicemail/<uuid:id>", responses={200: VoicemailSchema})
def delete_voicemail(path: IdPath) -> VoicemailSchema:
    """Move the message to Trash, from which it is purged after 30 days."""
    voicemail = _begin_update(path.id)
    move_voicemail(voicemail, VoicemailFolder.TRASH)
    return _serialize_voicemail(voicemail)


@blueprint.post("/voicemail/<uuid:id>/restore", responses={200: VoicemailSchema})
def restore_voicemail(path: IdPath) -> VoicemailSchema:
    """Move the message back to the folder that it was deleted from."""
    voicemail = _begin_update(path.id)
    move_voicemail(voicemail, voicemail.restore_folder)
    return _serialize_voicemail(voicemail)


def _require_own_voicemail(voicemail: Voicemail | None) -> Voicemail:
    if voicemail is None or voicemail.user_id != get_current_user().id:
        raise NotFoundError
    return voicemail


def _begin_update(voicemail_id: UUID) -> Voicemail:
    """Lock the message, and announce its change to the user's devices after the commit."""
    voicemail = _require_own_voicemail(lock_voicemail(voicemail_id))
    publish_change(voicemail)
    return voicemail


def _serialize_voicemail(voicemail: Voicemail) -> VoicemailSchema:
    audio_file = voicemail.mp3_file or voicemail.wav_file
    return VoicemailSchema(
        id=voicemail.id,
        user_id=voicemail.user_id,
        from_number=voicemail.from_number,
        from_name=voicemail.from_name,
        received_at=voicemail.received_at,
        audio_url=build_media_url(audio_file, get_current_device().id),
        duration_sec=voicemail.wav_file.duration_sec,
        amplitudes=voicemail.wav_file.amplitudes,
        transcript=voicemail.transcript,
        transcript_state=voicemail.transcript_state,
        folder=voicemail.folder,
        read=voicemail.is_read,
        purge_at=voicemail.purge_at,
    )
