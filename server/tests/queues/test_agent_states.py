from datetime import datetime, timedelta

import pytest

from deskline.gateways.push import PushKind
from tests.queues.factories import decline_offer, get_status, list_offers, set_status


def extend_wrap_up(mobile, end_time=None):
    end_time = end_time or get_status(mobile)["wrapUpEndsAt"]
    return mobile.request("/queues/agent-status/extend-wrap-up", wrapUpEndsAt=end_time)


@pytest.fixture(autouse=True)
def sign_in_maya(support, maya):
    support.sign_in(maya)


@pytest.fixture
def wrap_up_with_waiting_caller(support, maya):
    support.add_caller()
    support.add_caller()
    maya.act(maya.answer(), "end")


@pytest.mark.usefixtures("wrap_up_with_waiting_caller")
class TestWrapUp:
    def test_lasts_thirty_seconds(self, calls, maya):
        calls.advance_time(25)
        assert (get_status(maya)["state"], list_offers(maya)) == ("wrapUp", [])

        calls.advance_time(5)

        assert (get_status(maya)["state"], len(list_offers(maya))) == ("ready", 1)

    def test_can_be_ended(self, maya):
        set_status(maya, "ready")

        assert len(list_offers(maya)) == 1

    def test_can_be_extended(self, calls, maya):
        extend_wrap_up(maya)

        calls.advance_time(55)
        assert get_status(maya)["state"] == "wrapUp"
        calls.advance_time(5)
        assert get_status(maya)["state"] == "ready"

    def test_repeated_extension_request_adds_no_time(self, maya):
        end_time = get_status(maya)["wrapUpEndsAt"]
        first_response = extend_wrap_up(maya, end_time)

        assert extend_wrap_up(maya, end_time).json == first_response.json

    def test_extension_stops_at_ten_minutes(self, clock, maya):
        for _ in range(22):
            extend_wrap_up(maya)

        end_time = datetime.fromisoformat(get_status(maya)["wrapUpEndsAt"])
        assert timedelta(minutes=9) < end_time - clock.get_current_time() <= timedelta(minutes=10)

    def test_not_ready_cancels_the_return_to_ready(self, calls, maya):
        set_status(maya, "notReady", "Lunch")

        calls.advance_time(30)

        assert (get_status(maya)["state"], list_offers(maya)) == ("notReady", [])


def test_extension_outside_wrap_up_is_refused(maya):
    response = extend_wrap_up(maya, "2027-01-05T15:00:30Z")

    assert (response.status_code, response.json["code"]) == (409, "not_in_wrap_up")


def test_not_ready_chosen_during_a_call_outlasts_it(support, maya):
    support.add_caller()
    call = maya.answer()
    set_status(maya, "notReady", "Lunch")

    maya.act(call, "end")

    assert get_status(maya)["reason"] == "Lunch"


def test_two_missed_offers_set_not_ready_and_send_one_push(calls, gateways, support, maya):
    registration = {"label": "Phone", "platform": "ios", "pushToken": "token"}
    maya.request(f"/devices/{maya.device.id}", "PUT", **registration)
    support.add_caller()
    calls.advance_time(20)
    assert get_status(maya)["state"] == "ready"

    calls.advance_time(5)
    decline_offer(maya)

    status = get_status(maya)
    assert (status["state"], status["reason"]) == ("notReady", "Missed calls")
    messages = [delivery.message for delivery in gateways.push.deliveries]
    assert [item.route for item in messages if item.kind is PushKind.MISSED_CALL] == ["/queues"]


def test_answer_resets_the_missed_offer_count(calls, support, maya):
    support.add_caller()
    decline_offer(maya)
    calls.advance_time(5)
    maya.act(maya.answer(), "end")
    calls.advance_time(30)
    support.add_caller()

    decline_offer(maya)

    assert get_status(maya)["state"] == "ready"


def test_abandoned_offers_do_not_count_as_missed(calls, support, maya):
    for _ in range(2):
        calls.hang_up(support.add_caller())

    assert get_status(maya)["state"] == "ready"


def test_only_the_last_revoked_device_signs_the_agent_out(calls, support, maya, daniel):
    tablet = calls.create_mobile(maya.user)

    tablet.client.delete(f"/devices/{tablet.device.id}")
    assert support.get_figures(daniel)["agentIds"] == [str(maya.user.id)]

    maya.client.delete(f"/devices/{maya.device.id}")
    assert support.get_figures(daniel)["agentIds"] == []
