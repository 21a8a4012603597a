import pytest

from tests.rules.factories import FORWARD_NUMBER, create_rule, list_rules


def dial_code(calls, mobile, code):
    """Dial `code`, let its prompt finish, and return the prompt's name."""
    mobile.dial(code)
    sound = calls.get_sound(mobile.channel_id)
    calls.finish_playbacks()
    return sound


def list_rule_states(mobile):
    return [(rule["name"], rule["enabled"]) for rule in list_rules(mobile.client)]


def test_star_72_forwards_all_calls_ahead_of_other_rules(calls, maya):
    create_rule(maya.client, priority=0)

    assert dial_code(calls, maya, "*72 (628) 555-0199") == "forwarding-on"

    calls.call_from_trunk(maya.number)
    assert calls.find_channel_id(FORWARD_NUMBER)
    assert list_rule_states(maya) == [("Forward all calls", True), ("Office hours", True)]


def test_repeated_star_72_replaces_number(calls, maya):
    dial_code(calls, maya, "*726285550100")
    dial_code(calls, maya, "*726285550199")

    assert [rule["forwardTo"] for rule in list_rules(maya.client)] == [FORWARD_NUMBER]


def test_star_73_turns_off_forwarding_only(calls, maya):
    dial_code(calls, maya, "*78")
    dial_code(calls, maya, "*726285550199")

    assert dial_code(calls, maya, "*73#") == "forwarding-off"

    assert list_rule_states(maya) == [("Forward all calls", False), ("Do not disturb", True)]


@pytest.mark.parametrize("code", ["*72", "*72911", "*7219005550100", "*72+442079460000"])
def test_star_72_refuses_invalid_number(maya, code):
    response = maya.request("/calls", to=code)

    assert (response.status_code, list_rules(maya.client)) == (422, [])


def test_star_78_sends_callers_to_voicemail_until_star_79(calls, maya):
    assert dial_code(calls, maya, "*78") == "do-not-disturb-on"
    assert calls.get_sound(calls.call_from_trunk(maya.number)) == "voicemail-greeting"

    assert dial_code(calls, maya, "*79") == "do-not-disturb-off"
    calls.call_from_trunk(maya.number)
    assert maya.list_calls()[0]["state"] == "ringing"


def test_star_78_with_more_digits_is_unknown(maya):
    response = maya.request("/calls", to="*781")

    assert (response.json["code"], list_rules(maya.client)) == ("unknown_star_code", [])


def test_star_code_works_from_desk_phone(calls, maya, desk):
    channel_id = calls.call_from_desk(desk, "*78")

    assert calls.get_sound(channel_id) == "do-not-disturb-on"
    assert list_rule_states(maya) == [("Do not disturb", True)]


def test_desk_phone_hears_refusal_of_premium_number(calls, maya, desk):
    channel_id = calls.call_from_desk(desk, "*7219005550100")

    assert (calls.get_sound(channel_id), list_rules(maya.client)) == ("call-not-allowed", [])
