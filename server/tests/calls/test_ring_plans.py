import pytest

from deskline.audio.library import Sound
from deskline.calls.announcements import create_announcement
from deskline.calls.hooks import hooks
from deskline.calls.routing import MAX_FORWARDED_CALLS_PER_USER
from deskline.calls.values import RingAction, RingPlan
from deskline.gateways.telephony import HangupCause

FORWARD_NUMBER = "+14155550177"


@pytest.fixture(autouse=True)
def plans():
    """Ring plans by extension. Voicemail is replaced by its greeting."""
    plans = {}
    hooks.get_ring_plan = lambda user: plans.get(user.extension, RingPlan())
    hooks.get_voicemail = lambda user, greeting_id: create_announcement(
        user.extension, f"Voicemail {user.extension}", Sound.VOICEMAIL_GREETING
    )
    return plans


def create_forward_plan(number):
    return RingPlan(RingAction.FORWARD, ring_timeout_sec=15, forward_to=number, rule_name="Away")


def test_sequence_rings_mobile_then_desk_then_voicemail(calls, maya, desk, plans):
    plans["201"] = RingPlan(RingAction.SEQUENTIAL, ring_timeout_sec=20)
    caller = calls.call_from_trunk(maya.number)
    assert maya.list_calls()[0]["ringingDeviceIds"] == [str(maya.device.id)]

    calls.advance_time(21)
    assert maya.list_calls()[0]["ringingDeviceIds"] == [str(desk.id)]

    calls.advance_time(21)
    assert calls.get_sound(caller) == Sound.VOICEMAIL_GREETING


def test_voicemail_rule_is_named_in_timeline(calls, maya, plans):
    plans["201"] = RingPlan(RingAction.VOICEMAIL, rule_name="After hours")
    calls.call_from_trunk(maya.number)

    [record] = maya.list_records()
    timeline = maya.client.get(f"/history/{record['id']}").json["timeline"]
    assert (record["direction"], timeline[0]["detail"]) == ("missed", "After hours")


def test_forward_shows_business_number_and_rings_no_device(calls, maya, plans, socket_events):
    plans["201"] = create_forward_plan(FORWARD_NUMBER)
    caller = calls.call_from_trunk(maya.number)
    target = calls.answer(calls.find_channel_id(FORWARD_NUMBER))

    assert calls.remote.get_channel(target).caller_id.number == maya.number
    assert calls.get_audible_ids(caller) == {target}
    assert socket_events.list_payloads("call.state", maya.user) == []

    calls.hang_up(caller)
    assert "Forwarded to (415) 555-0177" in maya.list_timeline_titles()


def test_end_of_forwarded_call_is_published(calls, maya, plans, socket_events):
    plans["201"] = create_forward_plan(FORWARD_NUMBER)

    calls.hang_up(calls.call_from_trunk(maya.number))

    events = socket_events.list_payloads("call.state", maya.user)
    assert [(event["state"], event["endReason"]) for event in events] == [("ended", "missed")]


def test_unanswered_forward_reaches_voicemail(calls, maya, plans):
    plans["201"] = create_forward_plan(FORWARD_NUMBER)
    caller = calls.call_from_trunk(maya.number)
    calls.advance_time(16)

    assert calls.get_sound(caller) == Sound.VOICEMAIL_GREETING
    assert calls.find_channel_id(FORWARD_NUMBER) is None


def test_unanswered_forward_to_coworker_keeps_timeout(calls, maya, daniel, plans):
    plans["201"] = create_forward_plan(daniel.number)
    caller = calls.call_from_trunk(maya.number)
    assert len(daniel.list_calls()) == 1

    calls.advance_time(16)
    assert calls.get_sound(caller) == Sound.VOICEMAIL_GREETING


def test_premium_rate_forward_reaches_voicemail(calls, maya, plans):
    plans["201"] = create_forward_plan("+19005550142")

    assert calls.get_sound(calls.call_from_trunk(maya.number)) == Sound.VOICEMAIL_GREETING


def test_forward_loop_ends_in_first_voicemail(calls, company, maya, daniel, plans):
    plans.update(
        {"201": create_forward_plan(daniel.number), "204": create_forward_plan(maya.number)}
    )
    priya = calls.create_employee(company, "212", "Priya Nair")
    priya.dial("201")
    calls.finish_playbacks()

    detail = priya.client.get(f"/history/{priya.list_records()[0]['id']}").json
    assert detail["timeline"][1]["detail"] == "Voicemail 201"
    assert maya.list_timeline_titles()[-1] == "Forwarded to Daniel Reyes"


def test_forward_that_returns_through_trunk_is_refused(calls, maya, plans):
    plans["201"] = create_forward_plan(FORWARD_NUMBER)
    calls.call_from_trunk(maya.number)
    returning_call = calls.call_from_trunk(maya.number, from_number=maya.number)

    assert calls.remote.get_channel(returning_call).hangup_cause is HangupCause.BUSY


def test_trunk_loop_with_another_caller_id_ends_in_voicemail(calls, maya, plans):
    plans["201"] = create_forward_plan(FORWARD_NUMBER)

    callers = [calls.call_from_trunk(maya.number) for _ in range(MAX_FORWARDED_CALLS_PER_USER + 1)]

    dialed_numbers = [channel.dialed_number for channel in calls.remote.list_channels()]
    assert dialed_numbers.count(FORWARD_NUMBER) == MAX_FORWARDED_CALLS_PER_USER
    assert calls.get_sound(callers[-1]) == Sound.VOICEMAIL_GREETING


def test_unanswered_blind_transfer_follows_target_plan(calls, maya, daniel, active, plans):
    plans["204"] = RingPlan(ring_timeout_sec=10)
    maya.act(active.call, "transfer", to="204", mode="blind")
    calls.advance_time(11)

    assert calls.get_sound(active.far_end) == Sound.VOICEMAIL_GREETING
