import pytest

NUMBERS = [f"+1415555016{digit}" for digit in range(5)]


@pytest.fixture
def guest(calls, maya, active):
    maya.act(active.call, "conference", to=NUMBERS[0])
    return calls.answer(calls.find_channel_id(NUMBERS[0]))


def remove_participant(mobile, call, number):
    [participant] = [item for item in call["participants"] if item["number"] == number]
    return mobile.request(f"/calls/{call['id']}/participants/{participant['id']}", "DELETE")


def test_all_parties_hear_each_other(calls, maya, active, guest):
    assert maya.get_call(active.call)["state"] == "conferenced"
    assert calls.get_audible_ids(guest) == {maya.channel_id, active.far_end}


def test_seventh_party_is_refused(maya, active):
    for number in NUMBERS[:4]:
        maya.act(active.call, "conference", to=number)
    response = maya.request(f"/calls/{active.call['id']}/conference", to=NUMBERS[4])

    assert (response.status_code, response.json["code"]) == (409, "conference_full")
    assert len(maya.get_call(active.call)["parties"]) == 6


@pytest.mark.parametrize("number", ["+19005550142", "+442079460018"])
def test_premium_or_international_party_is_refused(maya, active, number):
    response = maya.request(f"/calls/{active.call['id']}/conference", to=number)

    assert response.status_code == 422
    assert maya.list_calls() == [active.call]


def test_host_removes_party(calls, maya, active, guest):
    response = remove_participant(maya, maya.get_call(active.call), NUMBERS[0])

    assert response.json["state"] == "active"
    assert calls.find_channel_id(NUMBERS[0]) is None


def test_guest_cannot_remove_party(maya, daniel, active):
    maya.act(active.call, "conference", to="204")

    assert remove_participant(daniel, daniel.answer(), "201").status_code == 409


def test_unanswered_add_leaves_call_active(calls, maya, daniel, active):
    maya.act(active.call, "conference", to="204")
    calls.advance_time(31)

    assert maya.get_call(active.call)["state"] == "active"


def test_others_keep_talking_while_host_holds(calls, maya, active, guest):
    maya.act(active.call, "hold")

    assert calls.get_audible_ids(guest) == {active.far_end}
    assert calls.get_sound(guest) is None


def test_conference_without_coworker_ends_with_host(calls, maya, active, guest):
    maya.act(active.call, "end")

    assert calls.is_engine_idle()


def test_conference_continues_with_coworker(calls, maya, daniel, active, guest):
    maya.act(active.call, "conference", to="204")
    daniel.answer()
    maya.act(active.call, "end")

    assert calls.get_audible_ids(daniel.channel_id) == {guest, active.far_end}


def test_remaining_coworker_becomes_host(maya, daniel, active, guest):
    maya.act(active.call, "conference", to="204")
    call = daniel.answer()

    maya.act(active.call, "end")

    participants = daniel.get_call(call)["participants"]
    assert [item["number"] for item in participants if item["isHost"]] == ["204"]


def test_conference_moves_to_desk(calls, maya, desk, active, guest):
    maya.act(active.call, "move", to="desk")
    desk_channel = calls.answer(calls.find_channel_id(desk))

    assert calls.get_audible_ids(guest) == {desk_channel, active.far_end}
