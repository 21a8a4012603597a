import pytest

from deskline.gateways.push import Platform
from tests.queues.factories import set_status
from tests.support.call_driver import CALLER_NUMBER


@pytest.fixture(autouse=True)
def make_daniel_the_voicemail_user(support, daniel):
    support.row.voicemail_user = daniel.user


def test_voicemail_user_gets_a_missed_call_that_names_the_queue(calls, daniel, waiting_caller):
    calls.hang_up(waiting_caller)

    [record] = daniel.list_records()
    expected_fields = {"direction": "missed", "remote": CALLER_NUMBER, "queueName": "Support"}
    assert record.items() >= expected_fields.items()


def test_timeline_has_the_waiting_time(calls, daniel, waiting_caller):
    calls.advance_time(75)
    calls.hang_up(waiting_caller)

    entry = daniel.client.get(f"/history/{daniel.list_records()[0]['id']}").json["timeline"][0]
    assert (entry["title"], entry["detail"]) == (
        "Caller left the Support queue",
        "After 1 min 15 s",
    )


def test_push_names_the_queue(calls, gateways, support, daniel, waiting_caller):
    daniel.device.platform, daniel.device.push_token = Platform.IOS, "token"
    support.row.name = "Help desk"

    calls.hang_up(support.add_caller())

    assert [item.message.body for item in gateways.push.deliveries] == ["Missed call on Help desk"]


def test_hang_up_during_an_offer_to_another_agent_is_recorded(calls, maya, daniel, waiting_caller):
    set_status(maya, "ready")

    calls.hang_up(waiting_caller)

    assert [record["remote"] for record in daniel.list_records()] == [CALLER_NUMBER]


def test_voicemail_user_who_is_the_ringing_agent_misses_the_call_once(calls, support, daniel):
    support.sign_in(daniel)

    calls.hang_up(support.add_caller())

    assert daniel.list_timeline_titles() == ["Rang on Support", "Missed call"]


def test_answered_call_gives_the_voicemail_user_no_record(calls, maya, daniel, waiting_caller):
    set_status(maya, "ready")
    maya.answer()

    calls.hang_up(waiting_caller)

    assert daniel.list_records() == []


@pytest.mark.usefixtures("waiting_caller")
def test_voicemail_users_own_call_is_not_missed(daniel):
    daniel.act(daniel.dial("500"), "end")

    assert "Missed call" not in daniel.list_timeline_titles()
