from datetime import timedelta
from unittest.mock import Mock

import pytest

from deskline.core.transactions import commit_transaction, rollback_transaction
from deskline.devices.service import revoke_device
from deskline.gateways.push import Platform, PushKind, PushMessage, PushTokenGoneError
from deskline.gateways.webhooks import WebhookUnavailableError
from deskline.push.service import send_push_to_users
from deskline.push.tasks import deliver_push
from tests.factories import create_company, create_device, create_user


@pytest.fixture
def device(app):
    user = create_user(create_company())
    device = create_device(user, platform=Platform.IOS, push_token="alert", voip_token="voip")
    commit_transaction()
    return device


def create_message(kind=PushKind.CHAT, **values):
    return PushMessage(kind=kind, title="Daniel Reyes", body="Photo", **values)


def send_push(device, message):
    send_push_to_users([device.user_id], message)
    commit_transaction()


def test_push_carries_its_image_and_route(device, gateways):
    message = create_message(image_url="https://phone.example/a.jpg", route="/threads/1")

    send_push(device, message)

    assert [delivery.message for delivery in gateways.push.deliveries] == [message]


@pytest.mark.parametrize(("kind", "expected_token"), [("ring", "voip"), ("voicemail", "alert")])
def test_kind_selects_the_token(device, gateways, kind, expected_token):
    send_push(device, create_message(kind))

    assert [delivery.target.token for delivery in gateways.push.deliveries] == [expected_token]


@pytest.mark.parametrize(("kind", "expected_queue"), [("ring", "ring"), ("chat", "default")])
def test_rings_have_their_own_queue(device, monkeypatch, kind, expected_queue):
    monkeypatch.setattr(deliver_push, "apply_async", apply_async := Mock())

    send_push(device, create_message(kind))

    assert apply_async.call_args.kwargs == {"queue": expected_queue}


def test_rollback_sends_nothing(device, gateways):
    send_push_to_users([device.user_id], create_message())

    rollback_transaction()
    commit_transaction()

    assert not gateways.push.deliveries


def test_queued_push_is_dropped_after_sign_out(device, gateways):
    send_push_to_users([device.user_id], create_message())

    revoke_device(device)
    commit_transaction()

    assert not gateways.push.deliveries


def test_expired_auth_session_gets_no_push(device, gateways, clock):
    clock.advance_time(timedelta(days=30))

    send_push(device, create_message())

    assert not gateways.push.deliveries


def test_expired_push_is_dropped(device, gateways, clock):
    send_push(device, create_message(PushKind.RING, expires_at=clock.get_current_time()))

    assert not gateways.push.deliveries


def test_unavailable_relay_is_retried(device, gateways):
    gateways.push.deliver_push = Mock(side_effect=[WebhookUnavailableError(), None])

    send_push(device, create_message())

    assert gateways.push.deliver_push.call_count == 2


def test_invalid_token_is_discarded(device, gateways, sign_in):
    gateways.push.deliver_push = Mock(side_effect=PushTokenGoneError)

    send_push(device, create_message())

    assert sign_in(device.user, device).get("/devices").json["items"][0]["pushToken"] is None
    assert device.voip_token == "voip"
