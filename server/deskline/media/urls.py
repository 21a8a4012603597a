"""URLs of stored files and built-in sounds, for the app and for the telephony engine."""

import hmac
from uuid import UUID

from itsdangerous import base64_encode

from deskline.core.clock import get_current_time
from deskline.core.dependencies import get_settings
from deskline.media.models import MediaFile, MediaType, build_file_name

# A URL is constant within one period, so that caches work, and expires after the next one.
URL_PERIOD_SEC = 6 * 60 * 60


class MediaUrlBuilder:
    """Builds signed URLs that work until they expire or `device_id` is revoked."""

    def __init__(self, device_id: UUID, expires: int | None = None) -> None:
        period_index = int(get_current_time().timestamp()) // URL_PERIOD_SEC
        self._expires = (period_index + 2) * URL_PERIOD_SEC if expires is None else expires
        self._device_id = str(device_id)
        self._base_url = _join_url(get_settings().public_url, "media")
        self._key = _derive_key("media")

    def build_url(self, media_file_id: UUID, media_type: MediaType) -> str:
        signature = self.compute_signature(media_file_id)
        query = f"device={self._device_id}&expires={self._expires}&signature={signature}"
        return f"{self._base_url}/{build_file_name(media_file_id, media_type)}?{query}"

    def compute_signature(self, media_file_id: UUID) -> str:
        return _compute_signature(self._key, f"{media_file_id}:{self._device_id}:{self._expires}")


def build_media_url(media_file: MediaFile, device_id: UUID) -> str:
    return MediaUrlBuilder(device_id).build_url(media_file.id, media_file.type)


def build_internal_media_url(media_file_id: UUID) -> str:
    """Return a secret URL that never changes, because the telephony engine caches by URL."""
    signature = compute_internal_signature(media_file_id)
    file_name = build_file_name(media_file_id, MediaType.WAV)
    return _join_url(_get_internal_url(), f"internal/media/{signature}/{file_name}")


def build_sound_url(name: str) -> str:
    """Return the public URL of a `Sound` or a `HoldMusicTrack.id`."""
    return _join_url(get_settings().public_url, f"sounds/{name}.wav")


def build_internal_sound_url(name: str) -> str:
    return _join_url(_get_internal_url(), f"sounds/{name}.wav")


def compute_internal_signature(media_file_id: UUID) -> str:
    return _compute_signature(_derive_key("internal-media"), str(media_file_id))


def _derive_key(salt: str) -> bytes:
    return hmac.digest(get_settings().secret_key.encode(), salt.encode(), "sha256")


def _compute_signature(key: bytes, value: str) -> str:
    return base64_encode(hmac.digest(key, value.encode(), "sha256")).decode()


def _get_internal_url() -> str:
    settings = get_settings()
    return settings.internal_url or settings.public_url


def _join_url(base_url: str, path: str) -> str:
    return f"{base_url.rstrip('/')}/{path}"
