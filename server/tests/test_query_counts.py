"""The lists that have no query count test in their own feature."""

from uuid import uuid4

import pytest

from deskline.presence.service import record_heartbeat
from tests.factories import create_device, create_number, create_user
from tests.rules.factories import create_rule
from tests.support.audio_files import encode_tone
from tests.support.query_log import record_queries
from tests.support.uploads import upload_file, upload_greeting


def count_queries(client, path):
    with record_queries() as statements:
        assert client.get(path).status_code == 200
    return len(statements)


def add_device(client, user):
    create_device(user)


def add_number(client, user):
    create_number(user)


def add_presence(client, user):
    record_heartbeat(create_user(user.company))


def add_rule_with_greeting(client, user):
    create_rule(client, greetingId=upload_greeting(client)["id"])


def add_hold_music(client, user):
    content = encode_tone(1) + uuid4().bytes
    assert upload_file(client, "/company-audio/hold-music", content).status_code == 201


@pytest.mark.parametrize(
    ("path", "add_item", "max_query_count"),
    [
        ("/devices", add_device, 2),
        ("/me", add_number, 4),
        ("/presence", add_presence, 2),
        ("/rules", add_rule_with_greeting, 5),
        ("/greetings", add_rule_with_greeting, 3),
        ("/company-audio", add_hold_music, 5),
    ],
)
def test_query_count_does_not_grow_with_the_list(company, sign_in, path, add_item, max_query_count):
    user = create_user(company, role="admin")
    client = sign_in(user)
    add_item(client, user)
    initial_count = count_queries(client, path)
    for _ in range(3):
        add_item(client, user)

    assert count_queries(client, path) == initial_count <= max_query_count


def test_query_count_does_not_grow_with_the_live_calls(calls, maya, sign_in):
    client = sign_in(maya.user)
    calls.call_from_trunk(maya.number)
    maya.answer()
    initial_count = count_queries(client, "/calls")
    calls.call_from_trunk(maya.number, "+12025550199")

    assert len(client.get("/calls").json["items"]) == 2
    assert count_queries(client, "/calls") == initial_count <= 4
