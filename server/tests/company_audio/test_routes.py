from uuid import uuid4

import pytest

from deskline.companies.models import Role
from deskline.company_audio import service
from deskline.media.uploads import MAX_UPLOAD_SIZE_BYTES
from tests.factories import create_company, create_user
from tests.support.audio_files import MP3, encode_tone
from tests.support.uploads import fetch_tone_frequency, list_media_paths, upload_file

GREETING_PATH = "/company-audio/greeting"
MUSIC_PATH = "/company-audio/hold-music"


@pytest.fixture
def admin(app, sign_in):
    return sign_in(create_user(create_company(), role=Role.ADMIN))


def get_selected_track(client):
    [track] = [item for item in client.get("/company-audio").json["holdMusic"] if item["selected"]]
    return track


def upload_track(client):
    upload_file(client, MUSIC_PATH, encode_tone(2))
    return get_selected_track(client)


def select_track(client, track_id):
    return client.put(f"{MUSIC_PATH}/selection", json={"id": track_id})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/company-audio"),
        ("POST", GREETING_PATH),
        ("DELETE", GREETING_PATH),
        ("POST", MUSIC_PATH),
        ("PUT", f"{MUSIC_PATH}/selection"),
        ("DELETE", f"{MUSIC_PATH}/00000000-0000-4000-8000-000000000000"),
    ],
)
def test_route_requires_admin(client, method, path):
    assert client.open(path, method=method).status_code == 403


def test_new_company_has_playable_built_in_audio(admin):
    audio = admin.get("/company-audio").json

    assert (audio["greeting"], get_selected_track(admin)["name"]) == (None, "Morning Coffee")
    for item in [audio["builtInGreeting"], *audio["holdMusic"]]:
        assert admin.get(item["audioUrl"], buffered=True).mimetype == "audio/wav"


def test_library_has_at_least_three_credited_tracks(admin):
    tracks = admin.get("/company-audio").json["holdMusic"]

    assert len([track for track in tracks if track["artist"]]) >= 3


def test_greeting_upload_replaces_previous_file(admin):
    upload_file(admin, GREETING_PATH, encode_tone(3))
    file_count = len(list_media_paths())

    greeting = upload_file(admin, GREETING_PATH, encode_tone(4, frequency=700)).json["greeting"]

    assert (greeting["scope"], len(list_media_paths())) == ("company", file_count)
    assert fetch_tone_frequency(admin, greeting["audioUrl"]) == 700


def test_invalid_greeting_upload_keeps_previous_greeting(admin):
    greeting = upload_file(admin, GREETING_PATH, encode_tone(3)).json["greeting"]

    response = upload_file(admin, GREETING_PATH, b"not audio")

    assert (response.status_code, admin.get("/company-audio").json["greeting"]) == (422, greeting)


def test_greeting_removal_restores_built_in_greeting(admin):
    upload_file(admin, GREETING_PATH, encode_tone(3))

    assert admin.delete(GREETING_PATH).json["greeting"] is None


def test_uploaded_track_is_selected_under_its_file_name(admin):
    content = encode_tone(2, frequency=500, **MP3)

    upload_file(admin, MUSIC_PATH, content, "Frühling 春.MP3")

    track = get_selected_track(admin)
    assert (track["name"], track["sizeBytes"]) == ("Frühling 春.MP3", len(content))
    assert fetch_tone_frequency(admin, track["audioUrl"]) == 500


def test_repeated_upload_keeps_one_track_with_the_latest_name(admin):
    upload_file(admin, MUSIC_PATH, encode_tone(2), name="First")
    paths = list_media_paths()

    tracks = upload_file(admin, MUSIC_PATH, encode_tone(2), name="Second").json["holdMusic"]

    assert [track["name"] for track in tracks if track["source"] == "upload"] == ["Second"]
    assert list_media_paths() == paths


def test_same_file_gives_each_company_its_own_track(admin, sign_in):
    other_admin = sign_in(create_user(create_company(), role=Role.ADMIN))

    assert upload_track(admin)["id"] != upload_track(other_admin)["id"]


def test_track_count_is_limited(admin, monkeypatch):
    monkeypatch.setattr(service, "MAX_TRACK_COUNT", 1)
    upload_track(admin)

    assert upload_file(admin, MUSIC_PATH, encode_tone(3)).json["code"] == "too_many_tracks"


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_track_size_limit_is_10_mb(admin, excess_bytes, expected_status):
    content = encode_tone(2).ljust(MAX_UPLOAD_SIZE_BYTES + excess_bytes, b"\0")

    assert upload_file(admin, MUSIC_PATH, content).status_code == expected_status


def test_track_format_is_detected_from_content(admin):
    content = encode_tone(2, container="mp4", codec="aac")

    response = upload_file(admin, MUSIC_PATH, content, "music.mp3")

    assert response.json["message"] == "This file isn’t MP3 or WAV audio. Choose another one."


def test_selected_track_cannot_be_deleted(admin):
    response = admin.delete(f"{MUSIC_PATH}/{upload_track(admin)['id']}")

    assert (response.status_code, response.json["code"]) == (409, "track_in_use")


def test_unselected_track_is_deleted_with_its_file(admin):
    paths = list_media_paths()
    track = upload_track(admin)
    select_track(admin, "cold-day")

    response = admin.delete(f"{MUSIC_PATH}/{track['id']}")

    assert {item["source"] for item in response.json["holdMusic"]} == {"library"}
    assert (get_selected_track(admin)["id"], list_media_paths()) == ("cold-day", paths)


def test_unknown_track_and_track_of_other_company_are_not_found(admin, sign_in):
    other_track = upload_track(sign_in(create_user(create_company(), role=Role.ADMIN)))

    responses = [
        *(select_track(admin, track_id) for track_id in ("beep", str(uuid4()), other_track["id"])),
        admin.delete(f"{MUSIC_PATH}/{other_track['id']}"),
    ]

    assert {response.status_code for response in responses} == {404}
