import pytest

from deskline.audio.library import DEFAULT_HOLD_MUSIC

NUMBER = "+14155550142"


def test_desk_call_uses_primary_line_and_shows_in_app(calls, maya, desk):
    desk_channel = calls.call_from_desk(desk, "4155550142")
    far_end = calls.answer(calls.find_channel_id(NUMBER))

    assert calls.remote.get_channel(far_end).caller_id.number == maya.number
    assert calls.get_audible_ids(far_end) == {desk_channel}
    assert [call["deviceType"] for call in maya.list_calls()] == ["desk"]


@pytest.mark.parametrize(
    ("text", "expected_sound"),
    [
        ("999", "extension-not-found"),
        ("*55", "unknown-star-code"),
        ("*11", "no-active-call"),
        ("19005550142", "call-not-allowed"),
        ("+", "call-not-allowed"),
    ],
)
def test_refusal_is_spoken(calls, desk, text, expected_sound):
    assert calls.get_sound(calls.call_from_desk(desk, text)) == expected_sound

    calls.finish_playbacks()
    assert calls.is_engine_idle()


def test_hold_key_plays_hold_music(calls, maya, desk):
    caller = calls.call_from_trunk(maya.number)
    desk_channel = calls.answer(calls.find_channel_id(desk))
    calls.act(calls.remote.set_hold, desk_channel, is_held=True)
    assert calls.get_sound(caller) == DEFAULT_HOLD_MUSIC.id

    calls.act(calls.remote.set_hold, desk_channel, is_held=False)
    assert calls.get_audible_ids(caller) == {desk_channel}


def test_emergency_number_goes_to_trunk_despite_call_limit(calls, maya, desk, active):
    maya.dial(NUMBER)
    calls.call_from_desk(desk, "911")

    assert calls.remote.get_channel(calls.find_channel_id("911")).caller_id.number == maya.number
