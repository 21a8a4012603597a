import pytest

from deskline.companies.models import DestinationType, Role
from tests.factories import create_number
from tests.rules.factories import create_rule
from tests.support.audio_files import encode_tone
from tests.support.uploads import fetch_tone_frequency, upload_file


@pytest.fixture
def main_number(company, maya, daniel):
    company.default_extension = "201"
    maya.user.role = Role.ADMIN
    values = {"destination_type": DestinationType.COMPANY_GREETING, "destination_id": None}
    return create_number(maya.user, label="Main line", **values).e164


@pytest.fixture
def caller(calls, main_number):
    return calls.call_from_trunk(main_number)


@pytest.fixture
def press_keys(calls, caller):
    return lambda digits: calls.act(calls.remote.press_keys, caller, digits)


def is_ringing(mobile):
    return [call["state"] for call in mobile.list_calls()] == ["ringing"]


def test_main_number_plays_built_in_greeting_by_default(calls, caller):
    assert calls.get_sound(caller) == "company-greeting"


def test_main_number_plays_uploaded_greeting(calls, maya, main_number):
    upload_file(maya.client, "/company-audio/greeting", encode_tone(3, frequency=700))

    url = calls.remote.get_audible_url(calls.call_from_trunk(main_number))

    assert fetch_tone_frequency(maya.client, url) == 700


def test_extension_rings_at_its_last_digit(calls, caller, press_keys, daniel):
    press_keys("204")

    assert calls.get_sound(caller) == "ringback"
    assert daniel.answer()["lineLabel"] == "Main line"
    assert calls.get_audible_ids(caller) == {daniel.channel_id}


def test_extension_that_begins_longer_one_waits_for_timeout(calls, company, press_keys, daniel):
    calls.create_employee(company, "2045", "Priya Nair")

    press_keys("204")
    assert not is_ringing(daniel)

    calls.advance_time(3)
    assert is_ringing(daniel)


def test_without_input_call_goes_to_default_extension(calls, caller, maya):
    calls.finish_playbacks()
    assert not is_ringing(maya)

    calls.advance_time(4)
    assert is_ringing(maya)


@pytest.mark.parametrize("default_extension", [None, "299"])
def test_without_usable_default_extension_call_goes_to_an_administrator(
    company, press_keys, maya, daniel, default_extension
):
    company.default_extension = default_extension
    maya.user.role, daniel.user.role = Role.USER, Role.ADMIN

    press_keys("#")

    assert is_ringing(daniel)


def test_without_default_extension_or_administrator_call_goes_to_lowest_extension(
    company, press_keys, maya
):
    company.default_extension, maya.user.role = None, Role.USER

    press_keys("#")

    assert is_ringing(maya)


def test_zero_goes_to_default_extension(press_keys, maya):
    press_keys("0#")

    assert is_ringing(maya)


def test_star_clears_digits_and_repeats_greeting(calls, caller, press_keys, daniel):
    press_keys("9*")
    assert calls.get_sound(caller) == "company-greeting"

    press_keys("204")
    assert is_ringing(daniel)


def test_unknown_extension_can_be_corrected(calls, caller, press_keys, daniel):
    press_keys("999#")
    assert calls.get_sound(caller) == "extension-not-found"

    press_keys("204")
    assert is_ringing(daniel)


def test_third_unknown_extension_goes_to_default_extension(press_keys, maya):
    press_keys("999#" * 3)

    assert is_ringing(maya)


def test_caller_cannot_dial_out_or_use_star_codes(calls, caller, press_keys, maya):
    press_keys("*7216285550199#")

    assert [channel.id for channel in calls.remote.list_channels()] == [caller]
    assert maya.client.get("/rules").json["items"] == []


def test_forward_loop_through_main_number_ends_in_voicemail(calls, maya, main_number):
    create_rule(maya.client, action="forward", forwardTo=main_number)
    caller = calls.call_from_trunk(maya.number)
    assert calls.get_sound(caller) == "company-greeting"

    calls.finish_playbacks()
    calls.advance_time(4)

    assert calls.get_sound(caller) == "voicemail-greeting"


def test_held_caller_hears_selected_track(calls, maya, main_number):
    caller = calls.call_from_trunk(maya.number)
    call = maya.answer()
    maya.client.put("/company-audio/hold-music/selection", json={"id": "cold-day"})
    maya.act(call, "hold")
    assert calls.get_sound(caller) == "cold-day"

    maya.act(call, "resume")
    upload_file(maya.client, "/company-audio/hold-music", encode_tone(2, frequency=800))
    maya.act(call, "hold")
    assert fetch_tone_frequency(maya.client, calls.remote.get_audible_url(caller)) == 800
