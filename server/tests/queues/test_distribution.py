from deskline.audio.library import DEFAULT_HOLD_MUSIC
from tests.queues.factories import decline_offer, get_status, list_offers, set_status

FIRST_NUMBER, SECOND_NUMBER = "+12025550101", "+12025550102"


def test_caller_hears_music_until_the_agent_answers(calls, support, maya):
    support.sign_in(maya)
    caller = support.add_caller()
    assert calls.get_sound(caller) == DEFAULT_HOLD_MUSIC.id

    maya.answer()

    assert calls.get_audible_ids(caller) == {maya.channel_id}
    assert calls.get_sound(caller) is None
    assert support.get_figures(maya)["waiting"] == 0


def test_offer_and_record_name_the_queue(calls, support, maya):
    support.sign_in(maya)
    caller = support.add_caller()

    [offer] = list_offers(maya)
    maya.answer()
    calls.hang_up(caller)

    [record] = maya.list_records()
    for item in (offer, record):
        assert (item["queueId"], item["queueName"]) == (support.id, "Support")


def test_longest_idle_agent_gets_the_offer(support, maya, daniel):
    support.sign_in(daniel, maya)

    support.add_caller()

    assert (len(list_offers(daniel)), len(list_offers(maya))) == (1, 0)


def test_any_finished_call_restarts_idle_time(calls, support, maya, daniel):
    support.sign_in(maya, daniel)
    calls.call_from_trunk(maya.number)
    maya.act(maya.answer(), "end")

    support.add_caller()

    assert (len(list_offers(daniel)), len(list_offers(maya))) == (1, 0)
    assert get_status(maya)["state"] == "ready"


def test_agent_on_a_personal_call_gets_the_offer_after_it(calls, support, maya):
    support.sign_in(maya)
    calls.call_from_trunk(maya.number, SECOND_NUMBER)
    personal_call = maya.answer()
    support.add_caller()
    assert list_offers(maya) == []

    maya.act(personal_call, "end")

    assert len(list_offers(maya)) == 1


def test_offer_ignores_answering_rules(calls, support, maya):
    maya.dial("*78")
    calls.finish_playbacks()
    support.sign_in(maya)

    support.add_caller()

    assert len(list_offers(maya)) == 1


def test_agent_gets_no_offer_from_a_queue_they_signed_out_of(support, sales, maya, daniel):
    support.sign_in(maya, daniel)
    sales.sign_in(maya)
    support.set_signed_in(maya, False)
    set_status(daniel, "notReady", "Lunch")

    support.add_caller()

    assert list_offers(maya) == list_offers(daniel) == []


def test_earliest_caller_of_all_queues_goes_first(support, sales, maya):
    support.sign_in(maya)
    sales.sign_in(maya)
    set_status(maya, "notReady", "Lunch")
    sales.add_caller(FIRST_NUMBER)
    support.add_caller(SECOND_NUMBER)

    set_status(maya, "ready")

    assert [offer["remoteNumber"] for offer in list_offers(maya)] == [FIRST_NUMBER]


def test_offer_moves_to_the_next_agent_after_twenty_seconds(calls, support, maya, daniel):
    support.sign_in(maya, daniel)
    support.add_caller()
    calls.advance_time(15)
    assert list_offers(daniel) == []

    calls.advance_time(5)

    assert (len(list_offers(maya)), len(list_offers(daniel))) == (0, 1)


def test_declined_caller_keeps_their_position(calls, support, maya):
    support.sign_in(maya)
    support.add_caller(FIRST_NUMBER)
    support.add_caller(SECOND_NUMBER)

    decline_offer(maya)
    assert list_offers(maya) == []
    calls.advance_time(5)

    assert [offer["remoteNumber"] for offer in list_offers(maya)] == [FIRST_NUMBER]


def test_caller_who_hangs_up_frees_the_agent_for_the_next(calls, support, maya):
    support.sign_in(maya)
    first_caller = support.add_caller(FIRST_NUMBER)
    support.add_caller(SECOND_NUMBER)

    calls.hang_up(first_caller)

    assert [offer["remoteNumber"] for offer in list_offers(maya)] == [SECOND_NUMBER]
    assert support.get_figures(maya)["waiting"] == 1
