import pytest

from deskline.audio.library import Sound, get_audio_path
from tests.telephony.calls.steps import HOLD_MUSIC_PATH, connect_call
from tests.telephony.harness.audio import wait_for_conversation
from tests.telephony.harness.rtp import RtpListener
from tests.waiting import wait_until


@pytest.fixture
def desk_phone(company):
    return company.start_desk_phone("maya")


def test_desk_phone_dials_out_with_the_business_number(company, maya, desk_phone, customer):
    desk_phone.dial("2025550142")

    assert customer.wait_for_ring()[0] == company.main_number
    desk_phone.wait_for_ringback()
    customer.answer()
    wait_for_conversation(desk_phone, customer)
    desk_phone.hang_up()
    customer.wait_for_hangup()
    maya.wait_for_records("out")


@pytest.mark.parametrize(
    ("number", "sound"),
    [
        ("999", Sound.EXTENSION_NOT_FOUND),
        ("*55", Sound.UNKNOWN_STAR_CODE),
        ("19005550142", Sound.CALL_NOT_ALLOWED),
    ],
)
def test_refused_number_plays_its_prompt(desk_phone, carrier, number, sound):
    desk_phone.dial(number)

    desk_phone.wait_to_hear_file(get_audio_path(sound))
    desk_phone.wait_for_hangup()
    assert carrier.dialed_numbers == set()


def test_hold_key_plays_hold_music(maya, desk_phone, customer):
    connect_call(desk_phone, customer)

    desk_phone.hold()

    customer.wait_to_hear_file(HOLD_MUSIC_PATH)
    maya.wait_for_call("held")
    desk_phone.resume()
    customer.wait_to_hear(desk_phone)
    # baresip stops writing its recording after a hold, so this reads the packets that it gets.
    RtpListener(desk_phone).wait_to_hear(customer)


def test_transfer_key_is_refused(desk_phone, customer, carrier):
    connect_call(desk_phone, customer)

    desk_phone.transfer("19005550142")

    assert desk_phone.wait_for_transfer_failure().startswith("603")
    assert carrier.dialed_numbers == {customer.username}


def test_forwarding_is_not_followed_and_the_mobile_keeps_ringing(
    maya, desk_phone, customer, carrier
):
    device_path = f"/devices/{maya.session['deviceId']}"
    maya.http.put(
        device_path, json={"label": "Mobile", "platform": "android", "pushToken": "token"}
    )
    redirect_server = desk_phone.forward_calls("19005550142")

    customer.dial(maya.direct_number)

    wait_until(lambda: redirect_server.redirect_count, "the 302 response")
    wait_until(
        lambda: maya.wait_for_call("ringing")["ringingDeviceIds"] == [maya.session["deviceId"]],
        "only the mobile to ring",
    )
    assert carrier.dialed_numbers == set()


def test_keys_reach_the_far_end_once(desk_phone, customer):
    connect_call(desk_phone, customer)

    desk_phone.press_keys("42#")

    wait_until(lambda: customer.received_keys.endswith("#"), "the last key")
    assert customer.received_keys == "42#"


def test_extension_call_between_desk_phones(company, maya, desk_phone):
    coworker_phone = company.start_desk_phone("aisha")

    desk_phone.dial("202")

    assert coworker_phone.wait_for_ring() == (maya.extension, maya.name)
    coworker_phone.answer()
    wait_for_conversation(desk_phone, coworker_phone)
