from datetime import timedelta

from tests.rules.factories import (
    FORWARD,
    FORWARD_NUMBER,
    OFFICE_HOURS,
    TUESDAY_MORNING,
    create_rule,
)
from tests.voicemail.factories import leave_message, list_voicemails

BUILT_IN_GREETING = "voicemail-greeting"


def test_without_rules_call_goes_to_voicemail_after_30_seconds(calls, maya):
    caller = calls.call_from_trunk(maya.number)

    calls.advance_time(25)
    assert maya.list_calls()[0]["state"] == "ringing"

    calls.advance_time(5)
    assert (maya.list_calls(), calls.get_sound(caller)) == ([], BUILT_IN_GREETING)


def test_simultaneous_rule_rings_all_devices_for_its_timeout(calls, maya, desk):
    create_rule(maya.client, ringTimeoutSec=10)

    caller = calls.call_from_trunk(maya.number)
    assert set(maya.list_calls()[0]["ringingDeviceIds"]) == {str(maya.device.id), str(desk.id)}

    calls.advance_time(10)
    assert calls.get_sound(caller) == BUILT_IN_GREETING


def test_sequential_rule_rings_mobile_then_desk_phone(calls, maya, desk):
    create_rule(maya.client, action="sequential", ringTimeoutSec=15)

    caller = calls.call_from_trunk(maya.number)
    assert maya.list_calls()[0]["ringingDeviceIds"] == [str(maya.device.id)]

    calls.advance_time(15)
    assert maya.list_calls()[0]["ringingDeviceIds"] == [str(desk.id)]

    calls.advance_time(15)
    assert calls.get_sound(caller) == BUILT_IN_GREETING


def test_voicemail_rule_rings_nothing_and_appears_in_timeline(calls, maya, desk):
    create_rule(maya.client, action="voicemail")

    caller = calls.call_from_trunk(maya.number)

    assert (calls.get_sound(caller), calls.find_channel_id(desk)) == (BUILT_IN_GREETING, None)
    assert "Answering rule applied" in maya.list_timeline_titles()


def test_forward_rule_connects_caller_with_business_caller_id(calls, maya, clock):
    create_rule(maya.client, **OFFICE_HOURS | FORWARD)
    clock.set_current_time(TUESDAY_MORNING)

    caller = calls.call_from_trunk(maya.number)
    target = calls.answer(calls.find_channel_id(FORWARD_NUMBER))

    assert calls.get_audible_ids(caller) == {target}
    assert calls.remote.get_channel(target).caller_id.number == maya.number


def test_forward_rule_is_ignored_outside_its_time_frame(calls, maya, clock):
    create_rule(maya.client, **OFFICE_HOURS | FORWARD)
    clock.set_current_time(TUESDAY_MORNING + timedelta(hours=7))

    calls.call_from_trunk(maya.number)

    assert calls.find_channel_id(FORWARD_NUMBER) is None
    assert maya.list_calls()[0]["state"] == "ringing"


def test_unanswered_forward_goes_to_business_voicemail(calls, maya):
    create_rule(maya.client, ringTimeoutSec=20, **FORWARD)
    caller = calls.call_from_trunk(maya.number)

    calls.advance_time(20)

    assert calls.find_channel_id(FORWARD_NUMBER) is None
    assert calls.get_sound(caller) == BUILT_IN_GREETING


def test_unanswered_forward_to_coworker_uses_timeout_of_rule(calls, maya, daniel):
    create_rule(maya.client, action="forward", forwardTo=daniel.number, ringTimeoutSec=10)
    caller = calls.call_from_trunk(maya.number)
    assert daniel.list_calls()[0]["state"] == "ringing"

    calls.advance_time(10)

    assert (daniel.list_calls(), calls.get_sound(caller)) == ([], BUILT_IN_GREETING)


def test_forward_loop_ends_in_voicemail_of_first_user(calls, maya, daniel):
    create_rule(maya.client, action="forward", forwardTo=daniel.number)
    create_rule(daniel.client, action="forward", forwardTo=maya.number)

    leave_message(calls, calls.call_from_trunk(maya.number))

    assert (len(list_voicemails(maya.client)), list_voicemails(daniel.client)) == (1, [])
