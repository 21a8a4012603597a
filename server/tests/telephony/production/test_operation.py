import json
from uuid import uuid4

import sqlalchemy as sa

from deskline.gateways.webhooks import build_signature_headers
from deskline.presence.models import Presence
from tests.telephony.calls.steps import connect_call
from tests.telephony.harness.company import parse_response
from tests.telephony.production.steps import PASSWORD, wait_for_webhook
from tests.waiting import wait_for_value


def post_relay_event(deployment, http, kind, payload):
    body = json.dumps({"eventId": str(uuid4()), **payload}).encode()
    headers = build_signature_headers(deployment.environment["SMS_WEBHOOK_SECRET"], body)
    headers["Content-Type"] = "application/json"
    parse_response(http.post(f"/webhooks/sms/{kind}", content=body, headers=headers))


def register_tokens(user):
    """Return the alert token and the VoIP token."""
    alert_token, voip_token = uuid4().hex, uuid4().hex
    body = {"label": "Phone", "platform": "ios", "pushToken": alert_token, "voipToken": voip_token}
    parse_response(user.http.put(f"/devices/{user.session['deviceId']}", json=body))
    return alert_token, voip_token


def wait_for_push(deployment, token):
    def is_delivery(payload):
        return payload["action"] == "deliver" and payload["target"]["token"] == token

    return wait_for_webhook(deployment, "push", is_delivery)["message"]


def test_call_has_audio_both_ways_and_a_record(account, ben, phones, customer):
    desk_phone = phones.start_desk_phone(*account.desk_phone_credentials)

    connect_call(desk_phone, customer)
    customer.hang_up()

    wait_for_value(ben.list_calls, [])
    record = ben.list_records()[0]
    assert (record["direction"], record["remote"]) == ("out", customer.username)


def test_sms_reaches_the_relay_and_its_receipt_the_thread(deployment, account, ben):
    thread = ben.post("/threads/sms", fromNumber=account.number, toNumber="(202) 555-0177")
    path = f"/threads/{thread['id']}/messages"

    message = ben.post(path, text="Your order is ready")

    sms = wait_for_webhook(deployment, "sms", lambda sms: sms["text"] == "Your order is ready")
    assert (sms["from"], sms["to"]) == (account.number, "+12025550177")
    receipt = {"messageId": sms["id"], "status": "delivered"}
    post_relay_event(deployment, ben.http, "receipts", receipt)
    assert ben.get(f"{path}/{message['id']}")["status"] == "delivered"


def test_inbound_sms_delivers_a_push(deployment, account, ben):
    alert_token, _ = register_tokens(ben)

    sms = {"from": "+12025550178", "to": account.number, "text": "On my way"}
    post_relay_event(deployment, ben.http, "messages", sms)

    push = wait_for_push(deployment, alert_token)
    assert (push["kind"], push["body"]) == ("sms", "On my way")


def test_inbound_call_delivers_a_ring_push(deployment, account, ben, customer):
    _, voip_token = register_tokens(ben)

    customer.dial(account.number)

    push = wait_for_push(deployment, voip_token)
    assert push["data"]["incomingCall"]["serverCallId"] == ben.wait_for_call("ringing")["id"]


def test_scheduler_expires_a_heartbeat(deployment, ben):
    parse_response(ben.http.put("/presence/status", json={"state": "busy"}))

    with deployment.database.begin() as connection:
        connection.execute(sa.update(Presence).values(online_until=sa.func.now()))

    wait_for_value(lambda: {item["state"] for item in ben.get("/presence")["items"]}, {"offline"})


def test_logs_have_request_ids_and_no_secret_or_message_text(deployment, account, ben):
    alert_token, _ = register_tokens(ben)
    sms = {"from": "+12025550179", "to": account.number, "text": "The gate code is on the door"}
    post_relay_event(deployment, ben.http, "messages", sms)
    wait_for_push(deployment, alert_token)

    request_id = ben.http.get("/me").headers["X-Request-Id"]

    logs = deployment.read_logs()
    assert request_id in logs
    secrets = [PASSWORD, ben.session["accessToken"], alert_token, sms["text"]]
    assert [secret for secret in secrets if secret in logs] == []
