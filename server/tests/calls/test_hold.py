import pytest

from deskline.audio.library import DEFAULT_HOLD_MUSIC

SECOND_NUMBER = "+12025550199"


def test_each_hold_plays_music_and_each_resume_restores_audio(calls, maya, active):
    for _ in range(3):
        assert maya.act(active.call, "hold")["state"] == "held"
        assert calls.get_audible_ids(active.far_end) == set()
        calls.finish_playbacks()
        assert calls.get_sound(active.far_end) == DEFAULT_HOLD_MUSIC.id

        assert maya.act(active.call, "resume")["state"] == "active"
        assert calls.get_audible_ids(active.far_end) == {maya.channel_id}
        assert calls.get_sound(active.far_end) is None


def test_each_side_holds_independently(calls, maya, daniel):
    outgoing_call = maya.dial("204")
    incoming_call = daniel.answer()
    maya.act(outgoing_call, "hold")
    daniel.act(incoming_call, "hold")
    call = maya.act(outgoing_call, "resume")

    assert (call["state"], call["isHeldByRemote"]) == ("active", True)
    assert calls.get_sound(maya.channel_id) == DEFAULT_HOLD_MUSIC.id


@pytest.mark.parametrize(
    "action", ["resume", "decline", "complete", "cancel-transfer", "cancel-move"]
)
def test_invalid_action_changes_nothing(maya, active, action):
    response = maya.request(f"/calls/{active.call['id']}/{action}")

    assert (response.status_code, response.json["code"]) == (409, "invalid_call_state")
    assert maya.get_call(active.call) == active.call


def test_dtmf_reaches_far_end_once_and_in_order(calls, maya, active):
    for digits in ("1", "*#"):
        maya.client.post(f"/calls/{active.call['id']}/dtmf", json={"digits": digits})
    calls.run_worker()
    maya.act(active.call, "dtmf", digits="9")
    calls.restart_worker()

    assert calls.remote.get_channel(active.far_end).received_dtmf == "1*#9"


def test_hold_and_answer_then_swap_use_one_channel(calls, maya, active):
    channel_id = maya.channel_id
    second_caller = calls.call_from_trunk(maya.number, SECOND_NUMBER)
    maya.answer()
    assert [call["state"] for call in maya.list_calls()] == ["held", "active"]
    assert calls.get_audible_ids(channel_id) == {second_caller}

    maya.act(active.call, "resume")
    assert [call["state"] for call in maya.list_calls()] == ["active", "held"]
    assert calls.get_audible_ids(channel_id) == {active.far_end}
    assert calls.get_sound(second_caller) == DEFAULT_HOLD_MUSIC.id


def test_end_and_answer_publishes_new_call_first(calls, maya, active, socket_events):
    second_caller = calls.call_from_trunk(maya.number, SECOND_NUMBER)
    socket_events.clear()
    maya.answer(endCurrent=True)

    events = socket_events.list_payloads("call.state", maya.user)
    assert [event["state"] for event in events] == ["active", "ended"]
    assert calls.get_audible_ids(second_caller) == {maya.channel_id}


def test_third_call_does_not_ring(calls, maya, active):
    calls.call_from_trunk(maya.number, SECOND_NUMBER)
    calls.call_from_trunk(maya.number, "+12025550188")

    assert len(maya.list_calls()) == 2
    assert [record["direction"] for record in maya.list_records()] == ["missed"]


def test_dial_holds_current_call(maya, active):
    maya.dial(SECOND_NUMBER)

    assert [call["state"] for call in maya.list_calls()] == ["held", "dialing"]
