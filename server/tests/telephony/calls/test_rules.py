from deskline.audio.library import Sound, get_audio_path
from tests.telephony.harness.audio import wait_for_conversation


def test_rule_forwards_caller_with_business_caller_id(maya, customer, supplier):
    maya.post("/rules", name="Lunch cover", action="forward", forwardTo=supplier.username)

    customer.dial(maya.direct_number)

    assert supplier.wait_for_ring()[0] == maya.direct_number
    supplier.answer()
    wait_for_conversation(customer, supplier)


def test_rejected_forward_goes_to_business_voicemail(maya, customer, supplier):
    maya.post("/rules", name="Lunch cover", action="forward", forwardTo=supplier.username)
    customer.dial(maya.direct_number)
    supplier.wait_for_ring()

    supplier.hang_up()

    customer.wait_to_hear_file(get_audio_path(Sound.VOICEMAIL_GREETING))


def test_star_code_from_desk_phone_turns_on_do_not_disturb(company, maya, customer):
    desk_phone = company.start_desk_phone("maya")
    desk_phone.dial("*78")
    desk_phone.wait_to_hear_file(get_audio_path(Sound.DO_NOT_DISTURB_ON))
    desk_phone.wait_for_hangup()

    customer.dial(maya.direct_number)

    customer.wait_to_hear_file(get_audio_path(Sound.VOICEMAIL_GREETING))
