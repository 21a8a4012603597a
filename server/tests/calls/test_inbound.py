from concurrent.futures import ThreadPoolExecutor

from flask.testing import FlaskClient

from deskline.gateways.telephony import HangupCause
from tests.support.call_driver import CALLER_NUMBER


def register_push_token(mobile):
    body = {"label": "iPhone", "platform": "ios", "pushToken": "alert", "voipToken": "voip"}
    assert mobile.client.put(f"/devices/{mobile.device.id}", json=body).status_code < 300


def test_business_number_rings_mobile_and_desk_phone(calls, maya, desk, socket_events):
    caller = calls.call_from_trunk(maya.number)

    [event] = socket_events.list_payloads("call.state", maya.user)
    assert (event["state"], event["remoteNumber"]) == ("ringing", CALLER_NUMBER)
    assert set(event["ringingDeviceIds"]) == {str(maya.device.id), str(desk.id)}
    assert event["join"] is None
    assert calls.remote.get_channel(calls.find_channel_id(desk)).caller_id.number == CALLER_NUMBER
    assert calls.remote.get_channel(caller).has_ringback


def test_desk_answer_writes_one_incoming_record(calls, maya, desk):
    caller = calls.call_from_trunk(maya.number)
    desk_channel = calls.answer(calls.find_channel_id(desk))
    [call] = maya.list_calls()
    assert (call["deviceType"], call["ringingDeviceIds"]) == ("desk", [])
    assert calls.get_audible_ids(caller) == {desk_channel}

    calls.hang_up(caller)
    assert [record["direction"] for record in maya.list_records()] == ["in"]
    assert maya.list_timeline_titles() == [
        "Rang on Direct line",
        "Answered on desk phone",
        "Call ended",
    ]


def test_mobile_answer_stops_desk_phone_without_missed_call(calls, maya, desk):
    calls.call_from_trunk(maya.number)
    desk_channel = calls.find_channel_id(desk)
    maya.answer()

    assert calls.remote.get_channel(desk_channel).hangup_cause is HangupCause.ANSWERED_ELSEWHERE


def test_one_of_two_simultaneous_answers_wins(calls, maya):
    mobiles = [maya, calls.create_mobile(maya.user)]
    calls.call_from_trunk(maya.number)
    path = f"/calls/{maya.list_calls()[0]['id']}/answer"

    with ThreadPoolExecutor() as pool:
        responses = pool.map(lambda m: FlaskClient.open(m.client, path, method="POST"), mobiles)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_repeated_answer_changes_nothing(maya, active):
    assert maya.act(active.call, "answer") == active.call


def test_decline_stops_all_devices(calls, maya, desk):
    calls.call_from_trunk(maya.number)
    maya.act(maya.list_calls()[0], "decline")

    assert [record["direction"] for record in maya.list_records()] == ["missed"]
    assert calls.is_engine_idle()


def test_unreachable_desk_phone_leaves_mobile_ringing(calls, maya, desk):
    calls.remote.set_registered(desk.sip_username, is_registered=False)
    calls.call_from_trunk(maya.number)

    assert maya.list_calls()[0]["ringingDeviceIds"] == [str(maya.device.id)]


def test_call_is_missed_after_30_seconds(calls, maya):
    calls.call_from_trunk(maya.number)
    calls.advance_time(25)
    assert len(maya.list_calls()) == 1

    calls.advance_time(6)
    assert [record["direction"] for record in maya.list_records()] == ["missed"]
    assert calls.is_engine_idle()


def test_cancelled_call_sends_one_push(calls, maya, gateways):
    register_push_token(maya)
    calls.hang_up(calls.call_from_trunk(maya.number))

    [delivery] = [item for item in gateways.push.deliveries if item.target.token == "voip"]
    incoming_call = delivery.message.data["incomingCall"]
    assert incoming_call["caller"]["phoneNumber"] == CALLER_NUMBER
    assert maya.get_call({"id": incoming_call["serverCallId"]})["state"] == "ended"


def test_cancelled_call_writes_one_missed_record(calls, maya, desk):
    calls.hang_up(calls.call_from_trunk(maya.number))

    assert [record["direction"] for record in maya.list_records()] == ["missed"]


def test_ring_push_expires_with_the_ring_timeout(calls, maya, gateways, clock):
    register_push_token(maya)
    calls.call_from_trunk(maya.number)

    [delivery] = gateways.push.deliveries
    lifetime = delivery.message.expires_at - clock.get_current_time()
    assert round(lifetime.total_seconds()) == 30


def test_waiting_call_sends_no_push(calls, maya, active, gateways):
    register_push_token(maya)
    calls.call_from_trunk(maya.number, "+12025550199")

    assert len(maya.list_calls()) == 2
    assert not gateways.push.deliveries


def test_signed_out_mobile_is_not_rung(calls, maya, daniel, gateways):
    register_push_token(daniel)
    daniel.client.delete(f"/devices/{daniel.device.id}")

    assert maya.dial("204")["endReason"] == "noAnswer"
    assert not gateways.push.deliveries


def test_phone_that_changed_users_is_not_rung_for_the_previous_user(calls, maya, daniel, gateways):
    register_push_token(maya)
    maya.client.delete(f"/devices/{maya.device.id}")
    register_push_token(daniel)

    calls.call_from_trunk(maya.number)

    assert (list(gateways.push.deliveries), daniel.list_calls()) == ([], [])


def test_sign_out_ends_call_of_that_device(calls, maya, active):
    maya.client.delete(f"/devices/{maya.device.id}")
    calls.run_worker()

    assert calls.is_engine_idle()


def test_trunk_call_cannot_dial_out(calls, maya):
    for dialed_number in ("+14155550142", "201", "*11"):
        caller = calls.call_from_trunk(dialed_number)
        assert calls.remote.get_channel(caller).hangup_cause is HangupCause.NOT_FOUND

    assert calls.is_engine_idle()


def test_trunk_caller_cannot_pose_as_extension(calls, maya, daniel):
    calls.call_from_trunk(maya.number, from_number="204")

    assert maya.list_calls()[0]["remoteNumber"] == ""
