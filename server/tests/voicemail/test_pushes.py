import pytest

from deskline.gateways.push import Platform, PushKind
from tests.voicemail.factories import leave_message, list_voicemails


@pytest.fixture
def list_pushes(maya, gateways):
    maya.device.platform, maya.device.push_token = Platform.IOS, "token"
    deliveries = gateways.push.deliveries
    return lambda kind: [item.message for item in deliveries if item.message.kind is kind]


def test_voicemail_push_opens_message(list_pushes, calls, maya, caller):
    leave_message(calls, caller)

    [push] = list_pushes(PushKind.VOICEMAIL)
    assert (push.title, push.body) == ("(202) 555-0142", "New voicemail · 0:02")
    assert push.route == f"/voicemail/{list_voicemails(maya.client)[0]['id']}"


def test_missed_call_push_opens_call_record(list_pushes, calls, maya, daniel):
    daniel.act(daniel.dial("201"), "end")

    [push] = list_pushes(PushKind.MISSED_CALL)
    assert (push.title, push.body) == ("Daniel Reyes", "Missed call")
    assert push.route == f"/history/{maya.list_records()[0]['id']}"


def test_declined_call_goes_to_voicemail_without_push(list_pushes, calls, maya):
    caller = calls.call_from_trunk(maya.number)

    maya.act(maya.list_calls()[0], "decline")

    assert (calls.get_sound(caller), list_pushes(PushKind.MISSED_CALL)) == (
        "voicemail-greeting",
        [],
    )
