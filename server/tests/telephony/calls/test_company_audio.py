from tests.support.audio_files import MP3
from tests.telephony.calls.steps import answer_call, connect_call
from tests.telephony.calls.uploads import M4A, upload_tone
from tests.telephony.harness.audio import wait_for_conversation


def test_main_number_plays_company_greeting_and_takes_extension(company, maya, customer, phones):
    greeting = upload_tone(maya, phones, "/company-audio/greeting", 10, M4A)
    desk_phone = company.start_desk_phone("ben")
    customer.dial(company.main_number)
    customer.wait_to_hear(greeting)

    customer.press_keys("231")

    answer_call(desk_phone)
    wait_for_conversation(customer, desk_phone)
    desk_phone.hang_up()


def test_held_caller_hears_uploaded_hold_music(company, maya, customer, phones):
    track = upload_tone(maya, phones, "/company-audio/hold-music", 2, MP3)
    desk_phone = company.start_desk_phone("maya")
    connect_call(customer, desk_phone, maya.direct_number)

    desk_phone.hold()

    customer.wait_to_hear(track)
