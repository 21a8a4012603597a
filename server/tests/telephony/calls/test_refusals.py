import pytest

from tests.waiting import wait_until


def test_caller_id_of_another_user_is_rejected(company, maya, customer, carrier):
    body = {"to": customer.username, "callerIdUsed": company.sign_in("daniel").direct_number}

    response = maya.http.post("/calls", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_caller_id")
    assert maya.list_calls() == []
    assert carrier.dialed_numbers == set()


def test_invite_with_the_join_token_of_another_device_is_rejected(
    company, maya_app, customer, carrier
):
    page, daniel = maya_app.page, company.sign_in("daniel")
    sip_messages = []
    page.on("websocket", lambda socket: socket.on("framereceived", sip_messages.append))

    def replace_join_uri(route):
        if route.request.method != "POST":
            route.continue_()
            return
        call = route.fetch().json()
        call["join"]["uri"] = daniel.post("/calls", to=customer.username)["join"]["uri"]
        route.fulfill(json=call)

    def has_refusal():
        # Playwright delivers events only while it is being called.
        page.wait_for_timeout(20)
        return any(message.startswith("SIP/2.0 403") for message in sip_messages)

    page.route("**/calls", replace_join_uri)
    maya_app.dial("204")

    wait_until(has_refusal, "a 403 response to the INVITE")
    assert carrier.dialed_numbers == set()


@pytest.mark.parametrize("number", ["+12025550199", "201"])
def test_trunk_call_cannot_dial_out_or_reach_an_extension(company, customer, carrier, number):
    customer.dial(number)

    assert customer.wait_for_hangup().startswith("404")
    assert carrier.dialed_numbers == set()
