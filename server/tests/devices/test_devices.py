from datetime import timedelta

from sqlalchemy import select

from deskline.core.database import db
from deskline.core.transactions import commit_transaction
from deskline.devices.models import Device
from deskline.devices.service import create_desk_phone
from deskline.devices.signals import device_revoked
from deskline.devices.tasks import purge_revoked_devices, revoke_expired_devices
from tests.factories import create_device, create_user
from tests.support.api_client import run_isolated

REGISTRATION = {"label": "iPhone", "platform": "ios", "pushToken": "alert", "voipToken": "voip"}


def register(client, body=REGISTRATION):
    return client.put(f"/devices/{client.device.id}", json=body)


def list_registered_tokens(gateways):
    return [(target.device_id, target.token) for target in gateways.push.registered_targets]


def test_registration_reports_each_token_once(client, gateways):
    register(client)
    register(client)

    device_id = client.device.id
    assert list_registered_tokens(gateways) == [(device_id, "alert"), (device_id, "voip")]


def test_omitted_token_is_kept_and_null_removes_one(client):
    register(client)

    register(client, {"label": "iPhone", "pushToken": None})

    assert (client.device.push_token, client.device.voip_token) == (None, "voip")


def test_token_needs_a_platform(client):
    assert register(client, {"label": "Phone", "pushToken": "alert"}).status_code == 422


def test_token_moves_to_the_device_that_registered_last(client, user, sign_in, gateways):
    next_client = sign_in(create_user(user.company))
    register(client)

    register(next_client)

    assert (client.device.push_token, client.device.voip_token) == (None, None)
    assert {device_id for device_id, _ in list_registered_tokens(gateways)} == {
        next_client.device.id
    }


def test_only_the_current_device_can_be_registered(client, user, sign_in):
    response = client.put(f"/devices/{sign_in(user).device.id}", json=REGISTRATION)

    assert response.status_code == 404


def test_list_has_own_devices_and_only_the_current_push_token(client, user, sign_in):
    register(sign_in(user))
    create_desk_phone(user, "Desk phone")
    sign_in(create_user(user.company))

    items = client.get("/devices").json["items"]

    assert [(item["label"], item["isCurrent"], item["pushToken"]) for item in items] == [
        ("Mobile", True, None),
        ("iPhone", False, None),
        ("Desk phone", False, None),
    ]


def test_desk_phone_is_unregistered_while_the_engine_is_down(client, user, gateways):
    create_desk_phone(user, "Desk phone")
    assert client.get("/devices").json["items"][1]["registered"] is True

    gateways.telephony.remote.stop_engine()

    assert client.get("/devices").json["items"][1]["registered"] is False


def test_sign_out_rejects_both_tokens(client, anonymous_client):
    assert client.delete(f"/devices/{client.device.id}").status_code == 204

    refresh_body = {"refreshToken": client.tokens.refresh_token}
    assert client.get("/me").status_code == 401
    assert anonymous_client.post("/auth/refresh", json=refresh_body).status_code == 401


def test_sign_out_removes_push_tokens_and_sip_credentials(client, gateways, monkeypatch):
    removed_endpoint_ids = []
    monkeypatch.setattr(gateways.telephony, "remove_endpoint", removed_endpoint_ids.append)
    register(client)

    client.delete(f"/devices/{client.device.id}")

    assert gateways.push.registered_targets == []
    assert removed_endpoint_ids == [client.device.sip_username]


def test_repeated_remote_sign_out_signals_once(client, user, sign_in):
    device_id, revoked_ids = sign_in(user).device.id, []

    with device_revoked.connected_to(lambda device: revoked_ids.append(device.id)):
        status_codes = [client.delete(f"/devices/{device_id}").status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert revoked_ids == [device_id]


def test_device_of_another_user_is_not_found(client, user, sign_in):
    device = sign_in(create_user(user.company)).device

    assert client.delete(f"/devices/{device.id}").status_code == 404


def test_user_cannot_remove_a_desk_phone(client, user):
    desk_phone = create_desk_phone(user, "Desk phone")

    assert client.delete(f"/devices/{desk_phone.id}").status_code == 409


def test_only_mobiles_idle_for_thirty_days_are_revoked(client, user, sign_in, clock):
    desk_phone = create_desk_phone(user, "Desk phone")
    commit_transaction()
    clock.advance_time(timedelta(days=30))
    recent_device = sign_in(user).device

    run_isolated(revoke_expired_devices)

    assert client.device.revoked_at is not None
    assert (desk_phone.revoked_at, recent_device.revoked_at) == (None, None)


def test_only_devices_revoked_over_thirty_days_ago_are_purged(user, clock):
    current_time = clock.get_current_time()
    create_device(user, label="Active")
    create_device(user, label="Recent", revoked_at=current_time - timedelta(days=29))
    create_device(user, label="Old", revoked_at=current_time - timedelta(days=31))

    run_isolated(purge_revoked_devices)

    assert set(db.session.scalars(select(Device.label))) == {"Active", "Recent"}
