import pytest

from deskline.greetings import service
from deskline.media.uploads import MAX_UPLOAD_SIZE_BYTES
from tests.factories import create_user
from tests.rules.factories import create_rule
from tests.support.audio_files import encode_tone
from tests.support.uploads import (
    fetch_tone_frequency,
    list_media_paths,
    upload_default_greeting,
    upload_file,
    upload_greeting,
)


def list_greetings(client):
    return client.get("/greetings").json["items"]


def test_phone_recording_becomes_playable_inactive_greeting(client):
    content = encode_tone(5, container="mp4", codec="aac", rate=44_100, frequency=600)

    greeting = upload_file(client, "/greetings", content, "recording.m4a", name="Café ☕").json

    assert list_greetings(client) == [greeting]
    assert (greeting["name"], greeting["durationSec"], greeting["active"]) == ("Café ☕", 5, False)
    assert fetch_tone_frequency(client, greeting["audioUrl"]) == 600


@pytest.mark.parametrize("name", ["2027", "null", '"Away"'])
def test_name_that_looks_like_json_stays_text(client, name):
    assert upload_greeting(client, name)["name"] == name


@pytest.mark.parametrize(
    ("duration_sec", "name", "field_name"), [(2, "A", "file"), (121, "A", "file"), (3, " ", "name")]
)
def test_invalid_upload_stores_nothing(client, duration_sec, name, field_name):
    paths = list_media_paths()

    response = upload_file(client, "/greetings", encode_tone(duration_sec), name=name)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
    assert (list_greetings(client), list_media_paths()) == ([], paths)


def test_upload_without_file_is_rejected(client):
    response = client.post("/greetings", data={"name": "A", "file": "text"})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["file"])


def test_oversized_upload_is_refused_from_its_header(client):
    content_length = {"CONTENT_LENGTH": str(2 * MAX_UPLOAD_SIZE_BYTES)}

    response = client.post("/greetings", data={"name": "A"}, environ_overrides=content_length)

    assert (response.status_code, response.json["code"]) == (413, "file_too_large")


def test_activation_replaces_previous_default(client):
    upload_default_greeting(client, "Old")
    upload_default_greeting(client, "New")

    states = [(item["name"], item["isDefault"], item["active"]) for item in list_greetings(client)]
    assert states == [("New", True, True), ("Old", False, False)]


def test_repeated_activation_keeps_default(client):
    greeting = upload_default_greeting(client)

    client.post(f"/greetings/{greeting['id']}/activate", json={})

    assert list_greetings(client)[0]["isDefault"]


def test_activation_for_rule_names_that_rule(client):
    greeting, rule = upload_greeting(client), create_rule(client, name="After hours")

    response = client.post(f"/greetings/{greeting['id']}/activate", json={"ruleId": rule["id"]})

    [item] = response.json["items"]
    assert (item["active"], item["isDefault"]) == (True, False)
    assert item["rules"] == [{"id": rule["id"], "name": "After hours"}]


def test_default_greeting_cannot_be_deleted(client):
    response = client.delete(f"/greetings/{upload_default_greeting(client)['id']}")

    assert (response.status_code, response.json["code"]) == (409, "greeting_in_use")


def test_greeting_of_disabled_rule_cannot_be_deleted(client):
    greeting = upload_greeting(client)
    create_rule(client, greetingId=greeting["id"], enabled=False)

    assert client.delete(f"/greetings/{greeting['id']}").status_code == 409


def test_deactivated_greeting_is_deleted_with_its_file(client):
    paths = list_media_paths()
    greeting = upload_default_greeting(client)
    create_rule(client, greetingId=greeting["id"])

    client.post(f"/greetings/{greeting['id']}/deactivate")
    client.delete(f"/greetings/{greeting['id']}")

    assert (list_greetings(client), list_media_paths()) == ([], paths)


def test_rename_changes_name(client):
    client.patch(f"/greetings/{upload_greeting(client)['id']}", json={"name": "Holidays"})

    assert list_greetings(client)[0]["name"] == "Holidays"


def test_greeting_count_is_limited(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_GREETING_COUNT", 0)

    response = upload_file(client, "/greetings", encode_tone(3), name="A")

    assert response.json["code"] == "too_many_greetings"


def test_greeting_and_rule_of_other_user_are_not_found(client, user, sign_in):
    other_client = sign_in(create_user(user.company))
    path = f"/greetings/{upload_greeting(client)['id']}"
    other_rule = create_rule(other_client)

    responses = [
        other_client.delete(path),
        other_client.patch(path, json={"name": "Mine"}),
        other_client.post(f"{path}/activate", json={}),
        other_client.post(f"{path}/deactivate"),
        client.post(f"{path}/activate", json={"ruleId": other_rule["id"]}),
    ]

    assert {response.status_code for response in responses} == {404}
    assert list_greetings(other_client) == []
