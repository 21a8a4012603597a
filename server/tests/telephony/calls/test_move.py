from tests.telephony.calls.steps import connect_call
from tests.telephony.harness.audio import wait_for_conversation
from tests.waiting import wait_for_value


def test_acceptance_4_move_to_desk_phone_and_back_keeps_the_far_end_connected(
    company, maya, maya_app, customer, gateway
):
    desk_phone = company.start_desk_phone("maya")
    connect_call(maya_app, customer)

    maya_app.press("Move to desk phone")
    desk_phone.wait_for_ring()
    customer.wait_to_hear(maya_app)
    desk_phone.answer()

    wait_for_conversation(customer, desk_phone)
    wait_for_value(lambda: len(gateway.list_channels()), 2)
    maya_app.press("Move to mobile")
    desk_phone.wait_for_hangup()
    wait_for_conversation(customer, maya_app)
    customer.hang_up()
    maya.wait_for_records("out")


def test_star_11_moves_the_call_to_the_desk_phone(company, maya, maya_app, customer):
    desk_phone = company.start_desk_phone("maya")
    connect_call(maya_app, customer)

    desk_phone.dial("*11")

    wait_for_conversation(customer, desk_phone)
    assert maya.wait_for_call("active")["deviceType"] == "desk"
