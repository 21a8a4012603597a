from flask import request

from deskline.auth.current import get_current_device, get_current_user
from deskline.companies.models import Role
from deskline.company_audio import service
from deskline.company_audio.schemas import (
    CompanyAudioSchema,
    CompanyGreetingForm,
    HoldMusicForm,
    SelectHoldMusicRequest,
)
from deskline.company_audio.serializers import serialize_company_audio
from deskline.core.api import create_blueprint
from deskline.core.errors import ForbiddenError
from deskline.core.schemas import IdPath
from deskline.greetings.service import GREETING_CONSTRAINTS
from deskline.media.uploads import accept_upload, decode_audio_upload, read_upload

blueprint = create_blueprint("company_audio")


@blueprint.before_request
def require_admin() -> None:
    # A CORS preflight request has no token.
    if request.method != "OPTIONS" and get_current_user().role is not Role.ADMIN:
        raise ForbiddenError("admin_required", "Only an admin can manage company audio.")


@blueprint.get("/company-audio", responses={200: CompanyAudioSchema})
def get_company_audio() -> CompanyAudioSchema:
    return _build_response()


@blueprint.post("/company-audio/greeting", responses={200: CompanyAudioSchema})
@accept_upload
def replace_company_greeting(form: CompanyGreetingForm) -> CompanyAudioSchema:
    audio = decode_audio_upload(read_upload(form.file), GREETING_CONSTRAINTS)
    service.replace_greeting(get_current_user().company_id, form.name, audio)
    return _build_response()


@blueprint.delete("/company-audio/greeting", responses={200: CompanyAudioSchema})
def remove_company_greeting() -> CompanyAudioSchema:
    """Return to the built-in greeting."""
    service.remove_greeting(get_current_user().company_id)
    return _build_response()


@blueprint.post("/company-audio/hold-music", responses={201: CompanyAudioSchema})
@accept_upload
def upload_hold_music(form: HoldMusicForm) -> tuple[CompanyAudioSchema, int]:
    """Add a track and select it. The same file again adds no second track."""
    company_id = get_current_user().company_id
    content = read_upload(form.file)
    audio = decode_audio_upload(content, service.HOLD_MUSIC_CONSTRAINTS)
    track = service.add_track(company_id, form.get_track_name(), audio, content)
    service.select_track(company_id, str(track.id))
    return _build_response(), 201


@blueprint.put("/company-audio/hold-music/selection", responses={200: CompanyAudioSchema})
def select_hold_music(body: SelectHoldMusicRequest) -> CompanyAudioSchema:
    service.select_track(get_current_user().company_id, body.id)
    return _build_response()


@blueprint.delete("/company-audio/hold-music/<uuid:id>", responses={200: CompanyAudioSchema})
def delete_hold_music(path: IdPath) -> CompanyAudioSchema:
    service.delete_track(get_current_user().company_id, path.id)
    return _build_response()


def _build_response() -> CompanyAudioSchema:
    return serialize_company_audio(get_current_user().company_id, get_current_device().id)
