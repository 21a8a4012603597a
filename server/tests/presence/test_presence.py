from datetime import timedelta

import pytest

from deskline.core.transactions import transaction
from deskline.presence.service import expire_heartbeats, record_heartbeat, set_on_call
from deskline.realtime.signals import heartbeats_received
from tests.factories import create_company, create_user
from tests.support.query_log import record_queries


@pytest.fixture
def list_changes(user, socket_events):
    """Return a function that lists the presences that a co-worker has received."""
    watcher = create_user(user.company)
    return lambda: [
        item
        for event in socket_events.list_payloads("presence", watcher)
        for item in event["items"]
    ]


@pytest.fixture
def list_states(list_changes):
    return lambda: [change["state"] for change in list_changes()]


@pytest.fixture
def run_expiry_after(clock):
    def run_expiry(seconds):
        clock.advance_time(timedelta(seconds=seconds))
        commit(expire_heartbeats)

    return run_expiry


def commit(function, *args, **kwargs):
    with transaction():
        function(*args, **kwargs)


def test_repeated_heartbeat_is_one_statement_and_no_event(user, list_states):
    commit(record_heartbeat, user)

    with record_queries() as statements:
        commit(heartbeats_received.send, {user.id})

    assert (len(statements), list_states()) == (1, ["available"])


def test_batch_of_heartbeats_brings_an_offline_user_online(user, list_states):
    coworker = create_user(user.company)
    commit(record_heartbeat, coworker)

    commit(heartbeats_received.send, {user.id, coworker.id})

    assert list_states() == ["available", "available"]


def test_user_is_offline_after_90_seconds_without_a_heartbeat(user, list_states, run_expiry_after):
    commit(record_heartbeat, user)

    run_expiry_after(85)
    assert list_states() == ["available"]

    run_expiry_after(5)
    assert list_states() == ["available", "offline"]


def test_heartbeat_keeps_the_user_online(user, list_states, run_expiry_after):
    commit(heartbeats_received.send, {user.id})
    run_expiry_after(60)
    commit(heartbeats_received.send, {user.id})

    run_expiry_after(60)

    assert list_states() == ["available"]


def test_manual_state_is_restored_after_a_call(user, sign_in, list_changes):
    commit(record_heartbeat, user)
    sign_in(user).put("/presence/status", json={"state": "away"})

    commit(set_on_call, user, is_on_call=True)
    commit(set_on_call, user, is_on_call=False)

    assert [(change["version"], change["state"]) for change in list_changes()] == [
        (1, "available"),
        (2, "away"),
        (3, "onCall"),
        (4, "away"),
    ]


def test_state_chosen_during_a_call_applies_afterwards(user, sign_in, list_states):
    commit(record_heartbeat, user)
    commit(set_on_call, user, is_on_call=True)

    sign_in(user).put("/presence/status", json={"state": "busy"})
    commit(set_on_call, user, is_on_call=False)

    assert list_states() == ["available", "onCall", "busy"]


def test_call_outlasts_the_heartbeat_timeout(user, list_states, run_expiry_after):
    commit(record_heartbeat, user)
    commit(set_on_call, user, is_on_call=True)

    run_expiry_after(120)
    commit(set_on_call, user, is_on_call=False)

    assert list_states() == ["available", "onCall", "offline"]


def test_expiry_sends_one_event_per_company(user, socket_events, run_expiry_after):
    coworker = create_user(user.company)
    for online_user in (user, create_user(create_company()), coworker):
        commit(record_heartbeat, online_user)
    socket_events.clear()

    run_expiry_after(90)

    [event] = socket_events.list_payloads("presence", user)
    assert {item["userId"] for item in event["items"]} == {str(user.id), str(coworker.id)}


def test_status_is_stored_with_a_trimmed_note(user, sign_in):
    client = sign_in(user)

    client.put("/presence/status", json={"state": "busy", "note": " In a\nworkshop "})

    assert client.get("/presence/status").json == {"state": "busy", "note": "In a workshop"}


@pytest.mark.parametrize("body", [{"state": "onCall"}, {"state": "busy", "note": "x" * 81}])
def test_invalid_status_is_refused(user, sign_in, body):
    assert sign_in(user).put("/presence/status", json=body).status_code == 422


def test_list_has_only_the_callers_company(user, sign_in):
    commit(record_heartbeat, user)
    commit(record_heartbeat, create_user(create_company()))

    items = sign_in(user).get("/presence").json["items"]

    assert [(item["userId"], item["state"]) for item in items] == [(str(user.id), "available")]


def test_list_since_a_sync_has_only_later_changes(user, sign_in, clock):
    client = sign_in(user)
    commit(record_heartbeat, create_user(user.company))
    clock.advance_time(timedelta(minutes=1))
    since = client.get("/presence").json["nextSince"]

    commit(record_heartbeat, user)

    items = client.get("/presence", query_string={"since": since}).json["items"]
    assert [item["userId"] for item in items] == [str(user.id)]
