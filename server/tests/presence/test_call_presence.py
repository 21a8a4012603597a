import pytest

from deskline.gateways.telephony import ChannelAnswered
from deskline.presence.models import ManualState
from deskline.presence.service import record_heartbeat, set_status
from tests.support.api_client import run_isolated


@pytest.fixture
def list_states(maya, daniel, socket_events):
    """Return a function that lists Maya's states, as a co-worker received them."""
    return lambda: [
        item["state"]
        for event in socket_events.list_payloads("presence", daniel.user)
        for item in event["items"]
        if item["userId"] == str(maya.user.id)
    ]


def test_dialing_shows_on_call_until_the_end(maya, list_states):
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


def test_away_is_restored_when_the_answer_event_follows_the_hang_up(calls, maya, desk, list_states):
    record_heartbeat(maya.user)
    set_status(maya.user, ManualState.AWAY, None)
    calls.call_from_desk(desk, "4155550142")
    far_end = calls.answer(calls.find_channel_id("+14155550142"))

    calls.hang_up(far_end)
    run_isolated(lambda: calls.worker.process_event(ChannelAnswered(far_end)))

    assert list_states()[-2:] == ["onCall", "away"]


@pytest.mark.parametrize("state", list(ManualState))
def test_no_manual_state_prevents_ringing(calls, maya, state):
    record_heartbeat(maya.user)
    set_status(maya.user, state, None)

    calls.call_from_trunk(maya.number)

    assert maya.list_calls()[0]["ringingDeviceIds"] == [str(maya.device.id)]
