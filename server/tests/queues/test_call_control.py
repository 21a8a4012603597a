import pytest

from deskline.audio.library import DEFAULT_HOLD_MUSIC, Sound
from deskline.companies.models import DestinationType
from tests.factories import create_number
from tests.queues.factories import get_status, list_offers, set_status
from tests.rules.factories import FORWARD, FORWARD_NUMBER, create_rule
from tests.support.call_driver import CALLER_NUMBER


@pytest.fixture
def caller(support, maya):
    support.sign_in(maya)
    return support.add_caller()


@pytest.fixture
def call(maya, caller):
    return maya.answer()


@pytest.fixture
def main_number(maya):
    values = {"destination_type": DestinationType.COMPANY_GREETING, "destination_id": None}
    return create_number(maya.user, **values).e164


def test_hold_and_resume(calls, maya, caller, call):
    maya.act(call, "hold")
    assert calls.get_sound(caller) == DEFAULT_HOLD_MUSIC.id

    maya.act(call, "resume")

    assert calls.get_audible_ids(caller) == {maya.channel_id}


def test_conference_adds_a_coworker(calls, maya, daniel, caller, call):
    maya.act(call, "conference", to="204")

    daniel.answer()

    assert calls.get_audible_ids(caller) == {maya.channel_id, daniel.channel_id}


def test_move_to_the_desk_phone_starts_no_wrap_up(calls, maya, caller, call, desk):
    maya.act(call, "move", to="desk")

    desk_channel = calls.answer(calls.find_channel_id(desk))

    assert calls.get_audible_ids(caller) == {desk_channel}
    assert get_status(maya)["state"] == "ready"


def test_blind_transfer_to_a_queue_skips_the_transferring_agent(sales, maya, daniel, call):
    sales.sign_in(maya, daniel)

    maya.act(call, "transfer", to="510", mode="blind")

    assert [offer["queueName"] for offer in list_offers(daniel)] == ["Sales"]
    assert get_status(maya)["state"] == "wrapUp"
    assert maya.list_records()[0]["queueName"] == "Support"


def test_attended_transfer_to_a_queue_reaches_its_agent(calls, sales, maya, daniel, caller, call):
    sales.sign_in(daniel)
    maya.act(call, "transfer", to="510", mode="attended")
    daniel.answer()

    maya.act(call, "complete")

    assert calls.get_audible_ids(caller) == {daniel.channel_id}


def test_transfer_completed_while_waiting_leaves_the_caller_in_the_queue(
    calls, sales, maya, daniel, caller, call
):
    sales.sign_in(daniel)
    set_status(daniel, "notReady", "Lunch")
    maya.act(call, "transfer", to="510", mode="attended")

    maya.act(call, "complete")
    assert calls.get_sound(caller) == DEFAULT_HOLD_MUSIC.id
    set_status(daniel, "ready")

    assert daniel.answer()["remoteNumber"] == CALLER_NUMBER
    assert calls.get_audible_ids(caller) == {daniel.channel_id}


def test_attended_transfer_to_a_closed_queue_reaches_its_voicemail(
    calls, sales, maya, caller, call
):
    maya.act(call, "transfer", to="510", mode="attended")

    maya.act(call, "complete")

    assert calls.get_sound(caller) == Sound.VOICEMAIL_GREETING


def test_coworker_dials_a_queue_and_gets_no_wrap_up(support, maya, daniel):
    support.sign_in(daniel, maya)
    call = daniel.dial("500")
    maya.answer()

    daniel.act(call, "end")

    assert (get_status(maya)["state"], get_status(daniel)["state"]) == ("wrapUp", "ready")


def test_agent_is_not_offered_their_own_forwarded_call(calls, support, maya, daniel):
    support.sign_in(maya)
    create_rule(maya.client, **FORWARD)
    call = daniel.dial("201")
    far_end = calls.answer(calls.find_channel_id(FORWARD_NUMBER))

    daniel.act(call, "transfer", to="500", mode="blind")

    assert (calls.get_sound(far_end), list_offers(maya)) == (DEFAULT_HOLD_MUSIC.id, [])


def test_main_number_defaults_to_a_queue(calls, company, support, maya, main_number):
    support.sign_in(maya)
    company.default_extension = "500"
    calls.call_from_trunk(main_number)

    calls.finish_playbacks()
    calls.advance_time(4)

    assert [offer["queueName"] for offer in list_offers(maya)] == ["Support"]


def test_keyed_queue_extension_wins_over_a_shorter_one(calls, company, support, maya, main_number):
    calls.create_employee(company, "50", "Short Extension")
    support.sign_in(maya)

    calls.act(calls.remote.press_keys, calls.call_from_trunk(main_number), "500")

    assert [offer["queueName"] for offer in list_offers(maya)] == ["Support"]
