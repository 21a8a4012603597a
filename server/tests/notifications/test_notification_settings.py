import pytest

from deskline.core.transactions import transaction
from deskline.gateways.push import Platform, PushKind, PushMessage
from deskline.push.service import send_push_to_users
from tests.factories import create_company, create_user

KINDS_BY_SETTING = {
    "chat": PushKind.CHAT,
    "sms": PushKind.SMS,
    "voicemail": PushKind.VOICEMAIL,
    "missedCalls": PushKind.MISSED_CALL,
}


@pytest.fixture
def client(app, sign_in):
    client = sign_in(create_user(create_company()))
    body = {"label": "Phone", "platform": Platform.IOS, "pushToken": "alert", "voipToken": "voip"}
    client.put(f"/devices/{client.device.id}", json=body)
    return client


def send_push(client, kind):
    message = PushMessage(kind=kind, title="Daniel", body="Secret", image_url="https://x.example/1")
    with transaction():
        send_push_to_users([client.device.user_id], message)


def test_update_keeps_the_omitted_settings(client):
    client.patch("/notification-settings", json={"chat": False})
    client.patch("/notification-settings", json={"missedCalls": False})

    assert client.get("/notification-settings").json == {
        "chat": False,
        "sms": True,
        "voicemail": True,
        "missedCalls": False,
        "previews": True,
    }


@pytest.mark.parametrize(("setting", "disabled_kind"), KINDS_BY_SETTING.items())
def test_disabled_setting_drops_only_its_kind(client, gateways, setting, disabled_kind):
    client.patch("/notification-settings", json={setting: False})

    for kind in PushKind:
        send_push(client, kind)

    delivered_kinds = {delivery.message.kind for delivery in gateways.push.deliveries}
    assert delivered_kinds == set(PushKind) - {disabled_kind}


def test_preview_is_shown_by_default(client, gateways):
    send_push(client, PushKind.CHAT)

    message = gateways.push.deliveries[0].message
    assert (message.body, message.image_url) == ("Secret", "https://x.example/1")


@pytest.mark.parametrize("kind", [PushKind.CHAT, PushKind.SMS, PushKind.VOICEMAIL])
def test_disabled_previews_remove_the_text_and_image(client, gateways, kind):
    client.patch("/notification-settings", json={"previews": False})

    send_push(client, kind)

    message = gateways.push.deliveries[0].message
    assert message.body.startswith("New ")
    assert (message.title, message.image_url) == ("Daniel", None)
