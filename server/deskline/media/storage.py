"""Stores files in the media directory, each with a `MediaFile` row."""

import os
from pathlib import Path

from deskline.core.database import db
from deskline.core.dependencies import get_settings
from deskline.core.transactions import run_after_commit
from deskline.media.audio import Audio, compute_amplitudes, encode_wav
from deskline.media.models import MediaFile, MediaType


def get_media_path(media_file: MediaFile) -> Path:
    file_name = media_file.file_name
    return get_settings().media_directory.absolute() / file_name[:2] / file_name


def store_media(content: bytes, media_type: MediaType) -> MediaFile:
    media_file = MediaFile(type=media_type, size_bytes=len(content))
    path = get_media_path(media_file)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.write(content)
        # The file must be durable before the commit, after which its source may be deleted.
        file.flush()
        os.fsync(file.fileno())
    db.session.add(media_file)
    return media_file


def store_audio(audio: Audio) -> MediaFile:
    """Store `audio` as the WAV that both the telephony engine and the app can play."""
    media_file = store_media(encode_wav(audio), MediaType.WAV)
    media_file.duration_sec = max(1, round(audio.duration_sec))
    media_file.amplitudes = compute_amplitudes(audio)
    return media_file


def read_media(media_file: MediaFile) -> bytes:
    return get_media_path(media_file).read_bytes()


def delete_media(media_file: MediaFile) -> None:
    path = get_media_path(media_file)
    db.session.delete(media_file)
    run_after_commit(lambda: path.unlink(missing_ok=True))
