from uuid import uuid4

import pytest

from tests.factories import create_company
from tests.security.accounts import COMPANY_RESOURCES, create_account
from tests.security.route_table import PRIVATE_ROUTES
from tests.security.samples import list_body_resources, list_path_resources, send_request

LIST_ROUTES = [route for route in PRIVATE_ROUTES if route.startswith("GET") and "{" not in route]


@pytest.fixture(params=["co-worker", "other company"])
def other(request, calls, company, owner):
    """Another account. Its `foreign_ids` are those of the owner that it must not reach."""
    is_coworker = request.param == "co-worker"
    account = create_account(calls, company if is_coworker else create_company())
    shared_names = COMPANY_RESOURCES if is_coworker else set()
    account.foreign_ids = {name: owner.ids[name] for name in owner.ids.keys() - shared_names}
    return account


def list_foreign_resources(account, list_resources):
    return [
        (route, name)
        for route in PRIVATE_ROUTES
        for name in list_resources(route)
        if name in account.foreign_ids
    ]


def send_with_id(account, route, name, resource_id):
    return send_request(account.client, route, account.ids | {name: resource_id})


def test_samples_reach_the_resources_of_their_owner(owner, freeze_data):
    """Without this, a mistake in a sample would pass for a refusal in the other tests."""
    freeze_data()
    statuses = {
        route: send_request(owner.client, route, owner.ids).status_code
        for route in PRIVATE_ROUTES
        if list_path_resources(route) or list_body_resources(route)
    }

    refusals = {route: status for route, status in statuses.items() if status >= 400}
    assert {route for route, status in refusals.items() if status != 409} == set()


def test_foreign_id_in_a_path_gives_404(other):
    statuses = {
        (route, name): send_with_id(other, route, name, other.foreign_ids[name]).status_code
        for route, name in list_foreign_resources(other, list_path_resources)
    }
    statuses |= {
        route: send_request(other.client, route, other.ids | other.foreign_ids).status_code
        for route, _ in list_foreign_resources(other, list_path_resources)
    }

    assert statuses == dict.fromkeys(statuses, 404)


def test_foreign_id_in_a_body_is_refused_like_an_unknown_one(other):
    for route, name in list_foreign_resources(other, list_body_resources):
        unknown_id = "+12025550199" if name == "number" else str(uuid4())
        expected = send_with_id(other, route, name, unknown_id)

        response = send_with_id(other, route, name, other.foreign_ids[name])

        assert response.status_code >= 400, route
        assert (response.status_code, response.json) == (expected.status_code, expected.json), route


def test_lists_have_no_foreign_id(other):
    # Co-workers see each other's numbers in the directory.
    foreign_ids = [value for name, value in other.foreign_ids.items() if name != "number"]

    for route in LIST_ROUTES:
        response = send_request(other.client, route, other.ids, query_string={"query": "user"})

        assert response.status_code == 200, route
        assert [value for value in foreign_ids if value in response.text] == [], route


def test_foreign_join_token_connects_no_audio(calls, owner, other):
    token, caller_channel_id = owner.mobile.join_token, owner.mobile.channel_id

    channel_id = calls.call_from_desk(other.mobile.device, token)

    live_channel_ids = {channel.id for channel in calls.remote.list_channels()}
    assert channel_id not in live_channel_ids
    assert caller_channel_id in live_channel_ids
