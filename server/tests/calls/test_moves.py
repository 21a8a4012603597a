import pytest

from deskline.gateways.telephony import ChannelState, HangupCause


@pytest.fixture
def desk_channel(calls, maya, desk, active):
    """The ringing desk phone of a move."""
    maya.act(active.call, "move", to="desk")
    return calls.find_channel_id(desk)


def test_mobile_keeps_call_until_desk_answers(calls, maya, desk, active, desk_channel):
    assert maya.get_call(active.call)["movingTo"] == "desk"
    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}

    calls.answer(desk_channel)
    assert maya.get_call(active.call)["deviceId"] == str(desk.id)
    assert calls.get_audible_ids(active.far_end) == {desk_channel}
    assert calls.find_channel_id(maya.device) is None


def test_desk_joins_bridge_before_mobile_leaves(calls, active, desk_channel, monkeypatch):
    audible_ids = []
    hang_up_channel = calls.gateway.hang_up_channel

    def record_and_hang_up(*arguments):
        audible_ids.extend(calls.get_audible_ids(active.far_end))
        hang_up_channel(*arguments)

    monkeypatch.setattr(calls.gateway, "hang_up_channel", record_and_hang_up)
    calls.answer(desk_channel)

    assert desk_channel in audible_ids
    assert calls.remote.get_channel(active.far_end).played_urls == []


def test_desk_keeps_call_when_mobile_joins_without_audio(calls, maya, desk, active, desk_channel):
    calls.answer(desk_channel)
    response = maya.client.post(f"/calls/{active.call['id']}/move", json={"to": "mobile"})
    maya.join(response.json["join"]["token"])
    calls.remote.get_channel(maya.channel_id).has_audio = False

    calls.run_worker()
    assert calls.get_audible_ids(active.far_end) == {desk_channel, maya.channel_id}

    calls.advance_time(11)
    assert calls.get_audible_ids(active.far_end) == {desk_channel}
    assert maya.get_call(active.call)["deviceId"] == str(desk.id)
    assert calls.find_channel_id(maya.device) is None


def test_round_trip_writes_one_record(calls, maya, active, desk_channel):
    calls.answer(desk_channel)
    assert maya.act(active.call, "move", to="mobile")["deviceType"] == "mobile"
    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}

    calls.hang_up(active.far_end)
    assert len(maya.list_records()) == 1
    assert maya.list_timeline_titles()[2:4] == ["Moved to desk phone", "Moved to mobile"]


@pytest.mark.parametrize("outcome", ["timeout", "decline", "cancel"])
def test_unanswered_move_leaves_call_untouched(calls, maya, desk, active, desk_channel, outcome):
    {
        "timeout": lambda: calls.advance_time(31),
        "decline": lambda: calls.hang_up(desk_channel, HangupCause.DECLINED),
        "cancel": lambda: maya.act(active.call, "cancel-move"),
    }[outcome]()

    assert maya.get_call(active.call)["movingTo"] is None
    assert calls.find_channel_id(desk) is None
    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}


def test_hang_up_during_move_ends_everything(calls, active, desk_channel):
    calls.remote.hang_up(active.far_end)
    calls.answer(desk_channel)

    assert calls.is_engine_idle()


def test_move_without_desk_phone_is_refused(maya, active):
    response = maya.request(f"/calls/{active.call['id']}/move", to="desk")

    assert (response.status_code, response.json["code"]) == (409, "no_desk_phone")


def test_star_code_moves_call_to_desk_and_back(calls, maya, desk, active):
    desk_channel = calls.call_from_desk(desk, "*11")
    assert calls.get_audible_ids(active.far_end) == {desk_channel}

    assert maya.dial("*11")["id"] == active.call["id"]
    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}


def test_star_code_from_desk_keeps_mobile_until_desk_has_audio(calls, maya, desk, active):
    desk_channel = calls.remote.call_from_endpoint(desk.sip_username, "*11")
    calls.remote.get_channel(desk_channel).has_audio = False

    calls.run_worker()

    assert calls.remote.get_channel(desk_channel).state is ChannelState.ANSWERED
    assert calls.get_audible_ids(active.far_end) == {maya.channel_id, desk_channel}


def test_star_code_from_desk_without_audio_leaves_call_on_mobile(calls, maya, desk, active):
    desk_channel = calls.remote.call_from_endpoint(desk.sip_username, "*11")
    calls.remote.get_channel(desk_channel).has_audio = False
    calls.run_worker()

    calls.advance_time(11)

    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}
    assert calls.find_channel_id(desk) is None


def test_star_code_from_desk_resumes_held_call(calls, maya, desk, active):
    maya.act(active.call, "hold")

    desk_channel = calls.call_from_desk(desk, "*11")

    assert calls.get_audible_ids(active.far_end) == {desk_channel}
