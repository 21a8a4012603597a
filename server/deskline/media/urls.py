"""URLs of stored files and built-in sounds, for the app and for the telephony engine."""

from hashlib import sha256
from uuid import UUID

from itsdangerous import Signer

from deskline.core.clock import get_current_time
from deskline.core.dependencies import get_settings
from deskline.media.models import MediaFile, MediaType, build_file_name

# A URL is constant within one period, so that caches work, and expires after the next one.
URL_PERIOD_SEC = 6 * 60 * 60


def build_media_url(media_file: MediaFile, device_id: UUID) -> str:
    """Return a signed URL that works until it expires or `device_id` is revoked."""
    period_index = int(get_current_time().timestamp()) // URL_PERIOD_SEC
    expires = (period_index + 2) * URL_PERIOD_SEC
    signature = compute_device_signature(media_file.id, device_id, expires)
    query = f"device={device_id}&expires={expires}&signature={signature}"
    return _join_url(get_settings().public_url, f"media/{media_file.file_name}?{query}")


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


def compute_device_signature(media_file_id: UUID, device_id: UUID, expires: int) -> str:
    return _compute_signature("media", f"{media_file_id}:{device_id}:{expires}")


def compute_internal_signature(media_file_id: UUID) -> str:
    return _compute_signature("internal-media", str(media_file_id))


def _compute_signature(salt: str, value: str) -> str:
    signer = Signer(get_settings().secret_key, salt, key_derivation="hmac", digest_method=sha256)
    return signer.get_signature(value).decode()


def _get_internal_url() -> str:
    settings = get_settings()
    return settings.internal_url or settings.public_url


def _join_url(base_url: str, path: str) -> str:
    return f"{base_url.rstrip('/')}/{path}"
