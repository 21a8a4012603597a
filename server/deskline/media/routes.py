"""Serves files, with Range support. Clients get these URLs from the API and never build them."""

from hmac import compare_digest
from uuid import UUID

from flask import Response, send_file, send_from_directory

from deskline.audio.library import AUDIO_DIRECTORY
from deskline.core.api import allow_anonymous, create_blueprint
from deskline.core.clock import get_current_time
from deskline.core.errors import ForbiddenError, NotFoundError
from deskline.core.queries import get_or_404
from deskline.core.schemas import IdPath, RequestSchema
from deskline.devices.models import Device
from deskline.media.models import CONTENT_TYPES, MediaFile, MediaType
from deskline.media.storage import get_media_path
from deskline.media.urls import (
    URL_PERIOD_SEC,
    MediaUrlBuilder,
    compute_internal_signature,
)

blueprint = create_blueprint("media")


class MediaQuery(RequestSchema):
    device: UUID
    expires: int
    signature: str


class InternalMediaPath(IdPath):
    signature: str


class SoundPath(RequestSchema):
    name: str


@blueprint.get("/media/<uuid:id>.<extension>", doc_ui=False)
@allow_anonymous
def get_media(path: IdPath, query: MediaQuery) -> Response:
    urls = MediaUrlBuilder(query.device, query.expires)
    _verify_signature(query.signature, urls.compute_signature(path.id))
    if query.expires <= get_current_time().timestamp():
        raise ForbiddenError("link_expired", "This link has expired. Refresh and try again.")
    get_or_404(Device, Device.id == query.device, Device.revoked_at.is_(None))
    return _send_media(path.id)


@blueprint.get("/internal/media/<signature>/<uuid:id>.wav", doc_ui=False)
@allow_anonymous
def get_internal_media(path: InternalMediaPath) -> Response:
    _verify_signature(path.signature, compute_internal_signature(path.id))
    return _send_media(path.id)


@blueprint.get("/sounds/<name>.wav", doc_ui=False)
@allow_anonymous
def get_sound(path: SoundPath) -> Response:
    return send_from_directory(
        AUDIO_DIRECTORY,
        f"{path.name}.wav",
        mimetype=CONTENT_TYPES[MediaType.WAV],
        max_age=URL_PERIOD_SEC,
    )


def _verify_signature(signature: str, expected_signature: str) -> None:
    if not compare_digest(signature.encode(), expected_signature.encode()):
        raise NotFoundError


def _send_media(media_file_id: UUID) -> Response:
    media_file = get_or_404(MediaFile, MediaFile.id == media_file_id)
    response = send_file(get_media_path(media_file), CONTENT_TYPES[media_file.type])
    response.headers["Cache-Control"] = f"private, max-age={URL_PERIOD_SEC}"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
