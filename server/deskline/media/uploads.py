"""Multipart uploads: the size limit, and validation of audio by decoding."""

from dataclasses import dataclass
from typing import Any

from flask import current_app, request
from flask_openapi3 import FileStorage
from pydantic import model_validator

from deskline.core.api import View
from deskline.core.errors import ApiError, InvalidFieldError
from deskline.core.schemas import RequestSchema
from deskline.core.threads import run_in_thread
from deskline.core.transactions import commit_transaction
from deskline.media.audio import Audio
from deskline.media.codecs import UndecodableAudioError, decode_audio

MAX_UPLOAD_SIZE_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
# Encoders drop a few samples, and a recorder stops a moment after its limit.
MIN_DURATION_TOLERANCE_SEC = 0.05
MAX_DURATION_TOLERANCE_SEC = 0.5


class UploadTooLargeError(ApiError):
    status_code = 413

    def __init__(self) -> None:
        super().__init__("file_too_large", "This file is larger than 10 MB. Choose a smaller one.")


class UploadForm(RequestSchema):
    file: FileStorage

    @model_validator(mode="before")
    @classmethod
    def read_raw_fields(cls, _values: Any) -> dict[str, Any]:
        """Keep text fields as text: flask-openapi3 parses "2027" and "null" as JSON."""
        text_fields = {name: value for name, value in request.form.items() if name != "file"}
        return text_fields | request.files.to_dict()


@dataclass(frozen=True)
class AudioConstraints:
    demuxers: tuple[str, ...]
    min_duration_sec: int
    max_duration_sec: int
    format_message: str
    duration_hint: str


def accept_upload(view: View) -> View:
    """Raise the body size limit of `view`. Apply it below the route decorator."""
    view.__dict__["accepts_upload"] = True
    return view


def prepare_upload() -> None:
    """Refuse an oversized upload from its Content-Length, before its body is read."""
    view = current_app.view_functions.get(request.endpoint or "")
    if getattr(view, "accepts_upload", False):
        request.max_content_length = MAX_UPLOAD_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES
        if (request.content_length or 0) > request.max_content_length:
            raise UploadTooLargeError
        # Ends the read-only transaction of authentication, so a slow upload holds no connection.
        commit_transaction()


def read_upload(file: FileStorage) -> bytes:
    content: bytes = file.read()
    if len(content) > MAX_UPLOAD_SIZE_BYTES:
        raise UploadTooLargeError
    if not content:
        raise InvalidFieldError("file", "This file is empty. Choose another one.")
    return content


def decode_audio_upload(content: bytes, constraints: AudioConstraints) -> Audio:
    max_duration_sec = constraints.max_duration_sec + MAX_DURATION_TOLERANCE_SEC
    try:
        audio = run_in_thread(decode_audio, content, constraints.demuxers, max_duration_sec)
    except UndecodableAudioError as error:
        raise InvalidFieldError("file", constraints.format_message) from error
    if not audio.pcm:
        raise InvalidFieldError("file", "This file is empty: it has no audio in it.")
    if audio.duration_sec < constraints.min_duration_sec - MIN_DURATION_TOLERANCE_SEC:
        raise InvalidFieldError("file", f"This audio is too short. {constraints.duration_hint}")
    if audio.duration_sec > max_duration_sec:
        raise InvalidFieldError("file", f"This audio is too long. {constraints.duration_hint}")
    return audio
