from datetime import timedelta

import pytest

from tests.factories import create_user
from tests.support.query_log import record_queries
from tests.support.uploads import fetch_tone_frequency
from tests.voicemail.factories import create_voicemail, list_voicemails


@pytest.fixture
def path(user):
    return f"/voicemail/{create_voicemail(user).id}"


def count_by_folder(client):
    return [len(list_voicemails(client, folder)) for folder in ("inbox", "saved", "trash")]


def get_unread_count(client):
    return client.get("/voicemail?folder=saved").json["unreadCount"]


def test_message_has_metadata_and_playable_audio(client, path):
    voicemail = client.get(path).json

    expected_fields = {"from": "+12025550142", "durationSec": 2, "folder": "inbox", "read": False}
    assert voicemail.items() >= expected_fields.items()
    assert fetch_tone_frequency(client, voicemail["audioUrl"]) == 440


def test_list_is_paginated_newest_first(client, user, clock):
    current_time = clock.get_current_time()
    for age in range(3):
        create_voicemail(user, from_name=str(age), received_at=current_time - timedelta(hours=age))

    first_page = client.get("/voicemail?limit=2").json
    second_page = client.get("/voicemail", query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["fromName"] for item in first_page["items"] + second_page["items"]] == list("012")


def test_query_count_of_list_does_not_grow_with_messages(client, user):
    query_counts = []
    for message_count in (1, 5):
        for _ in range(message_count):
            create_voicemail(user)
        with record_queries() as statements:
            list_voicemails(client)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


def test_unread_count_follows_read_flag(client, path):
    client.patch(path, json={"read": True})
    assert get_unread_count(client) == 0

    client.patch(path, json={"read": False})
    assert get_unread_count(client) == 1


def test_deleted_message_moves_to_trash_and_leaves_unread_count(client, path):
    client.delete(path)

    assert (count_by_folder(client), get_unread_count(client)) == ([0, 0, 1], 0)


def test_restore_returns_message_to_folder_it_was_deleted_from(client, path):
    client.patch(path, json={"folder": "saved"})
    client.delete(path)

    restored = client.post(f"{path}/restore").json

    assert (count_by_folder(client), restored["purgeAt"]) == ([0, 1, 0], None)


def test_repeated_delete_keeps_message_and_purge_time(client, path):
    deleted = client.delete(path).json

    assert client.delete(path).json == deleted


def test_change_is_published_to_owner_only(client, user, path, socket_events):
    voicemail = client.patch(path, json={"read": True}).json

    expected_event = {"id": voicemail["id"], "change": "updated"}
    assert socket_events.list_payloads("voicemail", user) == [expected_event]
    assert socket_events.list_payloads("voicemail", create_user(user.company)) == []


def test_message_of_other_user_is_not_found(user, path, sign_in):
    other_client = sign_in(create_user(user.company))

    responses = [
        other_client.get(path),
        other_client.patch(path, json={"read": True}),
        other_client.delete(path),
        other_client.post(f"{path}/restore"),
    ]

    assert {response.status_code for response in responses} == {404}
    assert (list_voicemails(other_client), get_unread_count(other_client)) == ([], 0)
