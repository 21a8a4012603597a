import re

import pytest

from tests.security.route_table import PRIVATE_ROUTES
from tests.security.samples import send_request

READ_ROUTES = [route for route in PRIVATE_ROUTES if route.startswith("GET")]


@pytest.fixture
def media_urls(owner):
    """Every media URL that any route gives the owner."""
    responses = (send_request(owner.client, route, owner.ids) for route in READ_ROUTES)
    return {url for item in responses for url in re.findall(r'"([^"]*/media/[^"]*)"', item.text)}


def get_statuses(client, urls):
    return {client.get(url, buffered=True).status_code for url in urls}


def test_media_urls_end_with_their_device(anonymous_client, owner, media_urls):
    assert get_statuses(anonymous_client, media_urls) == {200}

    owner.client.delete(f"/devices/{owner.ids['device']}")

    assert get_statuses(anonymous_client, media_urls) == {404}


def test_media_url_does_not_open_for_another_device(anonymous_client, client, owner, media_urls):
    urls = [url.replace(owner.ids["device"], str(client.device.id)) for url in media_urls]

    assert get_statuses(anonymous_client, urls) == {404}


def test_signature_does_not_open_another_file(anonymous_client, media_urls):
    paths, queries = zip(*(url.split("?") for url in media_urls), strict=True)
    urls = [f"{path}?{queries[0]}" for path in paths[1:]]

    assert get_statuses(anonymous_client, urls) == {404}


def test_access_token_does_not_replace_a_signature(owner, media_urls):
    urls = [re.sub(r"signature=.*", "signature=", url) for url in media_urls]

    assert get_statuses(owner.client, urls) == {404}
