import pytest

from deskline.audio.library import DEFAULT_HOLD_MUSIC
from tests.support.call_driver import CALLER_NUMBER

TARGET_NUMBER = "+14155550177"


@pytest.fixture
def consult_call(maya, daniel, active):
    call = maya.act(active.call, "transfer", to="204", mode="attended")
    return {"id": call["consultCallId"]}


def test_blind_transfer_presents_original_caller(calls, maya, daniel, active):
    assert maya.act(active.call, "transfer", to="204", mode="blind")["endReason"] == "transferred"
    assert calls.get_sound(active.far_end) == "ringback"

    assert daniel.answer()["remoteNumber"] == CALLER_NUMBER
    assert calls.get_audible_ids(active.far_end) == {daniel.channel_id}
    assert maya.list_timeline_titles()[-1] == "Transferred to Daniel Reyes"


def test_blind_transfer_to_outside_number_shows_business_number(calls, maya, active):
    maya.act(active.call, "transfer", to=TARGET_NUMBER, mode="blind")
    target = calls.answer(calls.find_channel_id(TARGET_NUMBER))

    assert calls.remote.get_channel(target).caller_id.number == maya.number
    assert calls.get_audible_ids(active.far_end) == {target}


def test_transfer_back_keeps_one_record(calls, maya, daniel, active):
    maya.act(active.call, "transfer", to="204", mode="blind")
    daniel.act(daniel.answer(), "transfer", to="201", mode="blind")
    maya.act(maya.answer(), "end")

    assert len(maya.list_records()) == 1
    assert maya.list_timeline_titles().count("Answered on mobile") == 2


@pytest.mark.parametrize("mode", ["blind", "attended"])
@pytest.mark.parametrize("text", ["999", "+19005550142", "911", "*11", "201"])
def test_refused_transfer_leaves_call_untouched(maya, active, text, mode):
    response = maya.request(f"/calls/{active.call['id']}/transfer", to=text, mode=mode)

    assert response.status_code in (409, 422)
    assert maya.list_calls() == [active.call]


def test_consult_is_private(calls, maya, daniel, active, consult_call):
    daniel.answer()

    assert maya.get_call(active.call)["state"] == "transferring"
    assert maya.get_call(consult_call)["consultForCallId"] == active.call["id"]
    assert calls.get_audible_ids(maya.channel_id) == {daniel.channel_id}
    assert calls.get_sound(active.far_end) == DEFAULT_HOLD_MUSIC.id


def test_complete_connects_caller_and_target(calls, maya, daniel, active, consult_call):
    daniel_call = daniel.answer()
    maya.act(active.call, "complete")

    assert maya.list_calls() == []
    assert len(maya.list_records()) == 2
    assert daniel.get_call(daniel_call)["remoteNumber"] == CALLER_NUMBER
    assert calls.get_audible_ids(active.far_end) == {daniel.channel_id}


def test_complete_while_target_rings(calls, maya, daniel, active, consult_call):
    maya.act(active.call, "complete")

    assert daniel.answer()["remoteNumber"] == CALLER_NUMBER
    assert calls.get_audible_ids(active.far_end) == {daniel.channel_id}


def test_cancel_returns_to_caller(calls, maya, daniel, active, consult_call):
    daniel.answer()

    assert maya.act(active.call, "cancel-transfer")["state"] == "active"
    assert daniel.list_calls() == []
    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}


def test_declined_consult_returns_to_caller(maya, daniel, active, consult_call):
    daniel.act(daniel.list_calls()[0], "decline")

    assert [call["state"] for call in maya.list_calls()] == ["active"]


def test_consult_continues_when_held_caller_hangs_up(calls, maya, daniel, active, consult_call):
    daniel.answer()
    calls.hang_up(active.far_end)

    [call] = maya.list_calls()
    assert (call["state"], call["consultForCallId"]) == ("active", None)
    assert maya.request(f"/calls/{active.call['id']}/complete").status_code == 409


def test_hang_up_during_complete_ends_everything(calls, maya, daniel, active, consult_call):
    daniel.answer()
    calls.remote.hang_up(active.far_end)
    maya.act(active.call, "complete")

    assert daniel.list_calls() == []
    assert calls.is_engine_idle()
