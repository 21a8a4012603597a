"""Sends and reads messages as the app and the SMS relay do."""

import json
from io import BytesIO
from uuid import uuid4

from PIL import Image

from deskline.gateways.webhooks import build_signature_headers
from dev.sms import WEBHOOK_SECRET

REMOTE_NUMBER = "+12025550142"


def open_chat(client, *users, **fields):
    body = {"memberIds": [str(user.id) for user in users], **fields}
    return client.post("/threads/chat", json=body).json


def open_sms(client, number, to=REMOTE_NUMBER):
    return client.post("/threads/sms", json={"fromNumber": number.e164, "toNumber": to})


def send_text(client, thread, text, key=None):
    headers = {"Idempotency-Key": key} if key else {}
    return client.post(f"/threads/{thread['id']}/messages", json={"text": text}, headers=headers)


def send_image(client, thread, content=None, key=None, **fields):
    return client.post(
        f"/threads/{thread['id']}/images",
        data={"file": (BytesIO(content or encode_image()), "photo.jpg"), **fields},
        headers={"Idempotency-Key": key} if key else {},
    )


def send_receipt(client, thread, sequence, *, is_read):
    body = {"sequence": sequence, "isRead": is_read}
    return client.post(f"/threads/{thread['id']}/receipts", json=body)


def list_threads(client):
    return client.get("/threads").json["items"]


def list_messages(client, thread):
    return client.get(f"/threads/{thread['id']}/messages").json["items"]


def encode_image(size=(40, 20), image_format="JPEG", **options):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def post_webhook(client, kind, payload, secret=WEBHOOK_SECRET):
    body = json.dumps({"eventId": str(uuid4())} | payload).encode()
    headers = build_signature_headers(secret, body) if secret else {}
    return client.post(
        f"/webhooks/sms/{kind}", data=body, headers=headers, content_type="application/json"
    )


def post_inbound_sms(client, number, text, **fields):
    payload = {"from": REMOTE_NUMBER, "to": number.e164, "text": text, **fields}
    return post_webhook(client, "messages", payload)
