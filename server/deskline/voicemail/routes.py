from uuid import UUID

from deskline.auth.current import get_current_device, get_current_user
from deskline.core.api import create_blueprint
from deskline.core.database import db
from deskline.core.errors import NotFoundError
from deskline.core.schemas import IdPath
from deskline.media.urls import MediaUrlBuilder
from deskline.voicemail.models import Voicemail, VoicemailFolder
from deskline.voicemail.queries import FOLDER_LIST, count_unread_voicemails
from deskline.voicemail.schemas import (
    UpdateVoicemailRequest,
    VoicemailPage,
    VoicemailQuery,
    VoicemailSchema,
)
from deskline.voicemail.serializers import serialize_voicemail
from deskline.voicemail.service import lock_voicemail, move_voicemail, publish_change

blueprint = create_blueprint("voicemail")


@blueprint.get("/voicemail", responses={200: VoicemailPage})
def list_voicemails(query: VoicemailQuery) -> VoicemailPage:
    user_id, urls = get_current_user().id, MediaUrlBuilder(get_current_device().id)
    rows, next_cursor = FOLDER_LIST.fetch_page(query, user_id=user_id, folder=query.folder)
    return VoicemailPage(
        items=[serialize_voicemail(row, urls) for row in rows],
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
    return serialize_voicemail(voicemail, MediaUrlBuilder(get_current_device().id))
