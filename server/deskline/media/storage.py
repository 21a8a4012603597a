"""Stores files in the media directory, each with a `MediaFile` row."""

import os
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_settings
from deskline.core.transactions import run_after_commit
from deskline.media.audio import Audio, compute_amplitudes, encode_wav
from deskline.media.models import MediaFile, MediaType

# A marker exists while a transaction creates or deletes the file's row.
MARKER_SUFFIX = ".pending"
# Longer than any transaction, so an older marker is left from a rollback or a crash.
MAX_MARKER_AGE = timedelta(hours=1)


def get_media_path(media_file: MediaFile) -> Path:
    return _get_file_path(media_file.file_name)


def store_media(content: bytes, media_type: MediaType) -> MediaFile:
    media_file = MediaFile(type=media_type, size_bytes=len(content))
    path = get_media_path(media_file)
    path.parent.mkdir(parents=True, exist_ok=True)
    run_after_commit(_create_marker(media_file).unlink)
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
    marker_path = _create_marker(media_file)
    db.session.delete(media_file)
    run_after_commit(lambda: _delete_marked_file(marker_path))


def delete_orphan_files() -> None:
    """Only marked files are candidates, so a wrong or empty database cannot erase the rest."""
    age_threshold = (get_current_time() - MAX_MARKER_AGE).timestamp()
    for marker_path in get_settings().media_directory.glob(f"*{MARKER_SUFFIX}"):
        with suppress(FileNotFoundError):
            if marker_path.stat().st_mtime > age_threshold:
                continue
            if db.session.get(MediaFile, UUID(marker_path.name.partition(".")[0])):
                marker_path.unlink()
            else:
                _delete_marked_file(marker_path)


def _get_file_path(file_name: str) -> Path:
    return get_settings().media_directory.absolute() / file_name[:2] / file_name


def _create_marker(media_file: MediaFile) -> Path:
    marker_path = get_settings().media_directory / f"{media_file.file_name}{MARKER_SUFFIX}"
    marker_path.touch()
    return marker_path


def _delete_marked_file(marker_path: Path) -> None:
    _get_file_path(marker_path.stem).unlink(missing_ok=True)
    marker_path.unlink(missing_ok=True)
