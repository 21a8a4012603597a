from tests.telephony.calls.steps import HOLD_MUSIC_PATH, answer_call, connect_call
from tests.telephony.harness.audio import wait_for_conversation


def start_transfer(app, contact_name, mode):
    app.press("Transfer")
    app.pick_contact(contact_name)
    app.page.get_by_role("button", name=mode).click()


def test_acceptance_5_attended_transfer_connects_the_caller_to_extension_204(
    company, maya, maya_app, open_app, customer
):
    daniel = company.sign_in("daniel")
    daniel_app = open_app(daniel)
    connect_call(customer, maya_app, maya.direct_number)

    start_transfer(maya_app, daniel.name, "Attended")
    answer_call(daniel_app)
    wait_for_conversation(maya_app, daniel_app)
    customer.wait_to_hear_file(HOLD_MUSIC_PATH)
    maya_app.press("Complete")

    wait_for_conversation(customer, daniel_app)
    maya.wait_for_records("out", "in")
    assert daniel.wait_for_call("active")["remoteNumber"] == customer.username


def test_blind_transfer_connects_the_caller_to_a_desk_phone(company, maya, maya_app, customer):
    aisha_phone = company.start_desk_phone("aisha")
    connect_call(maya_app, customer)

    start_transfer(maya_app, "Aisha Bello", "Blind")
    answer_call(aisha_phone)

    wait_for_conversation(customer, aisha_phone)
    maya.wait_for_records("out")


def test_three_party_conference(company, maya_app, customer):
    aisha_phone = company.start_desk_phone("aisha")
    connect_call(maya_app, customer)

    maya_app.press("Add")
    maya_app.pick_contact("Aisha Bello")
    answer_call(aisha_phone)

    wait_for_conversation(maya_app, customer, aisha_phone)
    maya_app.press("Remove Aisha Bello")
    maya_app.press("Remove")
    aisha_phone.wait_for_hangup()
    wait_for_conversation(maya_app, customer)
