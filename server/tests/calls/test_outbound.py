import pytest

from deskline.gateways.telephony import HangupCause
from tests.factories import create_company, create_number, create_user

NUMBER = "+14155550142"


def test_caller_hears_ringback_while_dialing(calls, maya):
    call = maya.dial("(415) 555-0142")

    assert (call["state"], call["remoteNumber"]) == ("dialing", NUMBER)
    assert calls.get_sound(maya.channel_id) == "ringback"


def test_answered_call_is_bridged(calls, maya):
    call = maya.dial(NUMBER)

    far_end = calls.answer(calls.find_channel_id(NUMBER))

    assert maya.get_call(call)["state"] == "active"
    assert calls.get_audible_ids(far_end) == {maya.channel_id}


def test_ended_call_has_a_record_with_its_duration(calls, maya):
    maya.dial(NUMBER)
    far_end = calls.answer(calls.find_channel_id(NUMBER))

    calls.advance_time(65)
    calls.hang_up(far_end)

    [record] = maya.list_records()
    assert (record["direction"], record["remote"]) == ("out", NUMBER)
    assert record["durationSec"] == 65
    assert calls.is_engine_idle()


def test_far_end_sees_selected_caller_id(calls, maya):
    line = create_number(maya.user, label="Sales")
    call = maya.dial(NUMBER, callerIdUsed=line.e164)

    assert calls.remote.get_channel(calls.find_channel_id(NUMBER)).caller_id.number == line.e164
    assert (call["callerIdUsed"], call["lineLabel"]) == (line.e164, "Sales")


def test_dial_rejects_unassigned_caller_id(maya, daniel):
    response = maya.request("/calls", to=NUMBER, callerIdUsed=daniel.number)

    assert (response.status_code, response.json["code"]) == (422, "invalid_caller_id")


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("911", "emergency_number"),
        ("*55", "unknown_star_code"),
        ("5550142", "invalid_number"),
        ("1 900 555 0142", "number_not_allowed"),
        ("+44 20 7946 0958", "number_not_allowed"),
        ("*11", "no_active_call"),
    ],
)
def test_refused_dial_creates_no_call(maya, text, expected_code):
    response = maya.request("/calls", to=text)

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert maya.list_calls() == []


def test_extension_of_another_company_is_not_found(maya, anonymous_client):
    create_user(create_company(), extension="999")
    body = maya.request("/calls", to="999").json

    assert body["message"] == "Extension not found"
    with anonymous_client.get(body["promptUrl"]) as prompt:
        assert prompt.data.startswith(b"RIFF")


def test_retry_with_idempotency_key_dials_once(maya):
    first, second = (
        maya.client.post("/calls", json={"to": NUMBER}, headers={"Idempotency-Key": "a"}).json
        for _ in range(2)
    )

    assert (first["id"], first["join"]) == (second["id"], second["join"])
    assert len(maya.list_calls()) == 1


def test_far_end_is_not_dialed_without_join(calls, maya):
    call = maya.client.post("/calls", json={"to": NUMBER}).json
    calls.advance_time(11)

    assert maya.get_call(call)["endReason"] == "failed"
    assert calls.remote.list_channels(include_ended=True) == []


def test_join_with_token_of_another_device_is_rejected(calls, maya, daniel):
    token = maya.client.post("/calls", json={"to": NUMBER}).json["join"]["token"]
    daniel.join(token)
    calls.run_worker()

    assert calls.remote.get_channel(daniel.channel_id).hangup_cause is HangupCause.DECLINED
    assert calls.find_channel_id(NUMBER) is None


@pytest.mark.parametrize(
    ("cause", "expected_reason"),
    [(HangupCause.BUSY, "busy"), (HangupCause.NOT_FOUND, "failed")],
)
def test_rejected_call_reports_reason(calls, maya, cause, expected_reason):
    call = maya.dial(NUMBER)
    calls.hang_up(calls.find_channel_id(NUMBER), cause)

    assert maya.get_call(call)["endReason"] == expected_reason
    assert calls.is_engine_idle()


def test_caller_hears_carrier_announcement_before_answer(calls, maya):
    call = maya.dial(NUMBER)
    far_end = calls.find_channel_id(NUMBER)
    calls.act(calls.remote.start_early_media, far_end)

    assert calls.get_audible_ids(maya.channel_id) == {far_end}
    assert maya.get_call(call)["state"] == "dialing"


def test_extension_call_connects_both_mobiles(calls, maya, daniel):
    maya.dial("204")
    call = daniel.answer()

    assert (call["remoteNumber"], call["remoteName"]) == ("201", "Maya Okafor")
    assert calls.get_audible_ids(maya.channel_id) == {daniel.channel_id}


def test_own_business_number_is_routed_internally(calls, maya, daniel):
    maya.dial(daniel.number)

    assert [call["state"] for call in daniel.list_calls()] == ["ringing"]
    assert calls.find_channel_id(daniel.number) is None


def test_call_of_another_user_is_not_found(daniel, active):
    assert daniel.request(f"/calls/{active.call['id']}/end").status_code == 404


def test_join_has_expiring_turn_credentials(app, maya, monkeypatch, clock):
    monkeypatch.setattr(app.extensions["settings"], "turn_urls", "turn:a.example,turns:a.example")
    monkeypatch.setattr(app.extensions["settings"], "turn_secret", "secret")
    [server] = maya.request("/calls", to=NUMBER).json["join"]["iceServers"]

    expiry_time = int(server["username"].split(":")[0])
    assert expiry_time - clock.get_current_time().timestamp() == pytest.approx(4 * 3600, abs=60)
    assert server["urls"] == ["turn:a.example", "turns:a.example"]
    assert len(server["credential"]) == 28
