from tests.telephony.calls.steps import HOLD_MUSIC_PATH, connect_call
from tests.telephony.harness.audio import wait_for_conversation


def test_hold_and_resume_three_times(maya_app, customer):
    connect_call(maya_app, customer)

    for _ in range(3):
        maya_app.press("Hold")
        customer.wait_to_hear_file(HOLD_MUSIC_PATH)
        maya_app.wait_to_hear()

        maya_app.press("Hold")
        wait_for_conversation(maya_app, customer)


def test_hold_and_answer_then_swap(maya, maya_app, customer, supplier):
    connect_call(maya_app, customer)
    supplier.dial(maya.direct_number)

    maya_app.press("Hold and answer")

    wait_for_conversation(maya_app, supplier)
    customer.wait_to_hear_file(HOLD_MUSIC_PATH)
    maya_app.press("Swap")
    wait_for_conversation(maya_app, customer)
    supplier.wait_to_hear_file(HOLD_MUSIC_PATH)
