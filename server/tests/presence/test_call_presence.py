import pytest

from tests.factories import create_company


@pytest.fixture
def company(app):
    return create_company()


@pytest.fixture
def maya(calls, company):
    return calls.create_employee(company, "201", "Maya")


@pytest.fixture
def list_states(calls, company, maya, socket_events):
    """Return a function that lists Maya's states, as a co-worker received them."""
    watcher = calls.create_employee(company, "204", "Daniel")
    return lambda: [
        item["state"]
        for event in socket_events.list_payloads("presence", watcher.user)
        for item in event["items"]
        if item["userId"] == str(maya.user.id)
    ]


def test_acceptance_9_dialing_shows_on_call_until_the_end(maya, list_states):
    call = maya.dial("4155550142")
    assert list_states() == ["onCall"]

    maya.act(call, "end")
    assert list_states() == ["onCall", "offline"]


def test_ringing_is_not_on_call_until_answered(calls, maya, list_states):
    calls.call_from_trunk(maya.number)
    assert list_states() == []

    maya.answer()
    assert list_states() == ["onCall"]


def test_desk_phone_call_shows_on_call(calls, maya, list_states):
    calls.call_from_desk(calls.create_desk_phone(maya.user), "4155550142")

    assert list_states() == ["onCall"]


def test_user_stays_on_call_while_a_held_call_remains(calls, maya, list_states):
    calls.call_from_trunk(maya.number)
    maya.answer()

    maya.act(maya.dial("4155550143"), "end")

    assert list_states() == ["onCall"]
