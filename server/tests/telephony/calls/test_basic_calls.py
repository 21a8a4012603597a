from deskline.audio.library import Sound, get_audio_path
from tests.telephony.calls.steps import answer_call, connect_call
from tests.telephony.harness.audio import wait_for_conversation
from tests.waiting import wait_for_value


def test_outbound_call_shows_the_selected_line_and_carries_audio(maya, maya_app, customer):
    maya_app.enter_number("2025550142")
    maya_app.page.get_by_role("button", name="Main line").click()
    maya_app.page.get_by_role("radio", name="Sales").click()

    maya_app.press("Call")

    assert customer.wait_for_ring()[0] == maya.numbers["Sales"]
    maya_app.wait_to_hear_file(get_audio_path(Sound.RINGBACK))
    customer.answer()
    wait_for_conversation(maya_app, customer)
    maya_app.press("End")
    customer.wait_for_hangup()
    [record] = maya.wait_for_records("out")
    assert record["remote"] == customer.username


def test_inbound_call_rings_the_app_and_the_desk_phone(company, maya, maya_app, customer):
    desk_phone = company.start_desk_phone("maya")

    customer.dial(maya.direct_number)

    assert desk_phone.wait_for_ring()[0] == customer.username
    customer.wait_for_ringback()
    answer_call(maya_app)
    desk_phone.wait_for_hangup()
    wait_for_conversation(maya_app, customer)
    customer.hang_up()
    maya.wait_for_records("in")


def test_answer_on_the_desk_phone_stops_the_app_and_records_no_missed_call(
    company, maya, maya_app, customer
):
    desk_phone = company.start_desk_phone("maya")
    customer.dial(maya.direct_number)
    maya_app.wait_for_ring()

    answer_call(desk_phone)

    maya_app.page.get_by_role("button", name="Answer", exact=True).wait_for(state="hidden")
    wait_for_conversation(desk_phone, customer)
    desk_phone.hang_up()
    maya.wait_for_records("in")


def test_extension_call_between_two_apps(company, maya_app, open_app):
    daniel_app = open_app(company.sign_in("daniel"))

    connect_call(maya_app, daniel_app, "204")

    daniel_app.press("Mute")
    maya_app.wait_to_hear()
    daniel_app.wait_to_hear(maya_app)


def test_keypad_sends_dtmf_to_the_far_end(maya_app, customer):
    connect_call(maya_app, customer)

    maya_app.press("Keypad")
    for key_label in ("1", "Star", "1", "Pound"):
        maya_app.press(key_label)

    wait_for_value(lambda: customer.received_keys, "1*1#")
