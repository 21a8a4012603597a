from io import BytesIO

import pytest

from tests.factories import create_user
from tests.rules.factories import build_rule
from tests.support.audio_files import encode_tone

HEADERS = {"Idempotency-Key": "key-1"}


def post_rule(client, name):
    return client.post("/rules", json=build_rule(name=name), headers=HEADERS)


def post_greeting(client, name):
    data = {"file": (BytesIO(encode_tone(3)), "audio.wav"), "name": name}
    return client.post("/greetings", data=data, headers=HEADERS)


def post_contact(client, name):
    body = {"name": name, "numbers": [{"label": "Work", "e164": "+14155550142"}]}
    return client.post("/contacts", json=body, headers=HEADERS)


def list_created_names(client, path):
    items = client.get(path).json["items"]
    return [item["name"] for item in items if item.get("source") != "directory"]


parametrize_routes = pytest.mark.parametrize(
    ("path", "post_entity"),
    [("/rules", post_rule), ("/greetings", post_greeting), ("/contacts", post_contact)],
)


@parametrize_routes
def test_repeated_key_keeps_one_entity_with_latest_values(client, path, post_entity):
    post_entity(client, "First")

    response = post_entity(client, "Second")

    assert response.status_code == 201
    assert list_created_names(client, path) == ["Second"]


@parametrize_routes
def test_key_is_scoped_to_its_user(client, company, sign_in, path, post_entity):
    post_entity(client, "First")

    response = post_entity(sign_in(create_user(company)), "Second")

    assert response.status_code == 201
    assert list_created_names(client, path) == ["First"]
