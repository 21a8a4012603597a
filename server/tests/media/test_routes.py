from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from deskline.audio.library import Sound, get_audio_path
from deskline.core.transactions import commit_transaction, rollback_transaction
from deskline.media.storage import delete_media, get_media_path, read_media, store_audio
from deskline.media.urls import build_internal_media_url, build_media_url, build_sound_url
from tests.factories import create_company, create_device, create_user
from tests.support.audio_files import create_tone


@pytest.fixture
def device(app):
    return create_device(create_user(create_company()))


@pytest.fixture
def media_file(device):
    media_file = store_audio(create_tone(1))
    commit_transaction()
    return media_file


@pytest.fixture
def fetch_url(app):
    return lambda url, **headers: app.test_client().get(url, headers=headers, buffered=True)


def test_signed_url_serves_file_without_access_token(fetch_url, media_file, device):
    response = fetch_url(build_media_url(media_file, device.id))

    assert (response.mimetype, response.data) == ("audio/wav", read_media(media_file))
    assert response.cache_control.private


def test_range_request_returns_partial_content(fetch_url, media_file, device):
    response = fetch_url(build_media_url(media_file, device.id), Range="bytes=0-1")

    assert (response.status_code, response.data) == (206, b"RI")
    assert response.headers["Content-Range"] == f"bytes 0-1/{media_file.size_bytes}"


def test_signed_url_is_constant_within_period(media_file, device, clock):
    clock.set_current_time(datetime(2027, 1, 12, 6, tzinfo=UTC))
    url = build_media_url(media_file, device.id)

    clock.advance_time(timedelta(hours=5))

    assert build_media_url(media_file, device.id) == url


def test_signed_url_expires(fetch_url, media_file, device, clock):
    url = build_media_url(media_file, device.id)

    clock.advance_time(timedelta(hours=12))

    assert fetch_url(url).json["code"] == "link_expired"


def test_revoked_device_loses_its_urls(fetch_url, media_file, device, clock):
    url = build_media_url(media_file, device.id)

    device.revoked_at = clock.get_current_time()
    commit_transaction()

    assert fetch_url(url).status_code == 404


def test_signature_covers_file_and_expiry(fetch_url, media_file, device):
    other_file = store_audio(create_tone(1))
    commit_transaction()
    url = build_media_url(media_file, device.id)

    assert fetch_url(url.replace(str(media_file.id), str(other_file.id))).status_code == 404
    assert fetch_url(url.replace("expires=", "expires=9")).status_code == 404


def test_internal_url_does_not_expire(fetch_url, media_file, clock):
    url = build_internal_media_url(media_file.id)

    clock.advance_time(timedelta(days=400))

    assert fetch_url(url).data == read_media(media_file)


def test_internal_url_rejects_signature_of_other_file(fetch_url, media_file):
    other_id = uuid4()
    url = build_internal_media_url(other_id).replace(str(other_id), str(media_file.id))

    assert fetch_url(url).status_code == 404


def test_built_in_sound_is_public(fetch_url):
    assert fetch_url(build_sound_url(Sound.BEEP)).data == get_audio_path(Sound.BEEP).read_bytes()
    assert fetch_url(build_sound_url("unknown")).status_code == 404


def test_file_is_removed_only_when_deletion_commits(media_file):
    path = get_media_path(media_file)

    delete_media(media_file)
    rollback_transaction()
    assert path.exists()

    delete_media(media_file)
    commit_transaction()
    assert not path.exists()
