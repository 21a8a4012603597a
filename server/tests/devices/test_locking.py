from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from deskline.calls.changes import change_calls
from deskline.calls.destinations import create_user_destination
from deskline.calls.models import Leg, LegState
from deskline.calls.queries import list_live_parties
from deskline.calls.routing import connect_destination
from deskline.core.database import db
from deskline.core.transactions import acquire_advisory_lock, commit_transaction, transaction
from deskline.devices.models import Device
from deskline.devices.service import revoke_device
from deskline.gateways.push import Platform
from tests.factories import create_company, create_device, create_user
from tests.waiting import wait_for_value


def test_revocation_does_not_block_rows_that_refer_to_the_device(app):
    device = create_device(create_user(create_company()), platform=Platform.IOS, push_token="token")
    commit_transaction()

    revoke_device(device)

    # This is the lock that a foreign key check takes.
    statement = select(Device.id).with_for_update(read=True, key_share=True, nowait=True)
    with db.engine.connect() as other_connection:
        assert other_connection.scalar(statement) == device.id


def count_lock_waiters():
    with db.engine.connect() as connection:
        return connection.scalar(
            text(
                "SELECT count(*) FROM pg_stat_activity"
                " WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )


def start_blocked_request(executor, app, method, path, **options):
    """Send a request from another thread, and return its future once it waits for a lock."""
    future = executor.submit(app.test_client().open, path, method=method, **options)
    wait_for_value(count_lock_waiters, 1)
    return future


def start_sign_out(executor, app, client):
    headers = {"Authorization": f"Bearer {client.tokens.access_token}"}
    path = f"/devices/{client.device.id}"
    return start_blocked_request(executor, app, "DELETE", path, headers=headers)


def test_sign_out_while_a_call_starts_ringing_ends_that_leg(app, maya, daniel):
    daniel.client.post("/calls", json={"to": "201"})

    with ThreadPoolExecutor() as executor, transaction(), change_calls(maya.user.company_id):
        sign_out = start_sign_out(executor, app, maya.client)
        [caller] = list_live_parties(daniel.user.id)
        connect_destination(caller, create_user_destination(maya.user))

    assert sign_out.result().status_code == 204
    [leg] = db.session.scalars(select(Leg).filter_by(device_id=maya.device.id))
    db.session.refresh(leg)
    assert leg.state is LegState.ENDED


def test_reused_refresh_token_holds_no_row_lock_while_it_waits_for_the_company(app, client):
    client.device.refresh_generation += 2
    commit_transaction()
    body = {"refreshToken": client.tokens.refresh_token}

    with ThreadPoolExecutor() as executor, transaction():
        acquire_advisory_lock(client.device.user.company_id)
        refresh = start_blocked_request(executor, app, "POST", "/auth/refresh", json=body)
        db.session.refresh(client.device, with_for_update={"nowait": True})

    assert refresh.result().status_code == 401


def test_sign_out_clears_a_token_that_was_registered_meanwhile(app, client):
    commit_transaction()

    with ThreadPoolExecutor() as executor, transaction():
        acquire_advisory_lock(client.device.user.company_id)
        sign_out = start_sign_out(executor, app, client)
        client.device.platform, client.device.push_token = Platform.IOS, "token"

    assert sign_out.result().status_code == 204
    assert db.session.scalar(select(Device.push_token)) is None
