import json

import pytest

from deskline.media.uploads import MAX_UPLOAD_SIZE_BYTES
from tests.security.route_table import (
    PRIVATE_ROUTES,
    get_body_fields,
    is_upload,
    list_parameter_names,
)
from tests.security.samples import BODIES, build_body, send_request

JSON_ROUTES = [route for route in BODIES if not is_upload(route)]
MALFORMED_BODIES = [b"{", b"\xff\xfe\xfd", b"[]", b'"text"', b"1" * 5000, b"[" * 60_000]


@pytest.fixture
def send(owner, freeze_data):
    freeze_data()
    return lambda route, **options: send_request(owner.client, route, owner.ids, **options)


def replace_each_value(value, text):
    """Yield a copy of `value` for each of its scalars, with `text` in place of that scalar."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: copy} for copy in replace_each_value(item, text))
    elif isinstance(value, list):
        yield from ([copy] for item in value for copy in replace_each_value(item, text))
    else:
        yield text


def list_bodies_with_text(route, ids, text):
    body = build_body(route, ids)
    omitted_names = get_body_fields(route).keys() - body.keys() - {"file"}
    return [*replace_each_value(body, text), *(body | {name: text} for name in omitted_names)]


@pytest.mark.parametrize(
    ("text", "routes"), [("a\0b", BODIES), ("a\ud800b", JSON_ROUTES)], ids=["NUL", "surrogate"]
)
def test_unstorable_text_in_any_field_gives_422(send, owner, text, routes):
    for route in routes:
        for body in list_bodies_with_text(route, owner.ids, text):
            assert send(route, body=body).status_code == 422, (route, body)


def test_nul_in_any_query_parameter_or_header_gives_422(send):
    for route in PRIVATE_ROUTES:
        for name in list_parameter_names(route, "query"):
            assert send(route, query_string={name: "a\0b"}).status_code == 422, (route, name)
        for name in list_parameter_names(route, "header"):
            assert send(route, headers={name: "a\0b"}).status_code == 422, (route, name)


def test_malformed_json_gives_422(send):
    for route in JSON_ROUTES:
        for content in MALFORMED_BODIES:
            response = send(route, data=content, content_type="application/json")

            assert response.status_code == 422, (route, content[:10])


def test_json_inside_a_json_string_gives_422(anonymous_client):
    body = json.dumps(BODIES["POST /auth/login"])

    assert anonymous_client.post("/auth/login", json=body).status_code == 422


def test_oversized_body_gives_413(send):
    for route in BODIES:
        size_bytes = 2 * MAX_UPLOAD_SIZE_BYTES if is_upload(route) else 100_000
        response = send(route, data=b" " * size_bytes, content_type="application/json")

        assert response.status_code == 413, route
