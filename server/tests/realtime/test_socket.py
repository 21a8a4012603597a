from unittest.mock import Mock

import pytest
from sqlalchemy import select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from deskline.core.database import db
from deskline.core.events import emit_event, get_company_room, publish_to_users, socketio
from deskline.core.transactions import commit_transaction
from deskline.realtime.models import DeviceSocket
from deskline.realtime.signals import heartbeats_received
from tests.factories import create_company, create_user
from tests.support.api_client import run_isolated


class StubEvent:
    """Not an `Event` subclass, because those are listed in the OpenAPI document."""

    event_name = "test"

    def model_dump(self, mode):
        return {}


@pytest.fixture
def connect(app):
    sockets = []

    def open_socket(auth):
        sockets.append(run_isolated(socketio.test_client, app, auth=auth))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        if socket.is_connected():
            run_isolated(socket.disconnect)


def get_auth(client):
    return {"token": client.tokens.access_token}


def has_test_event(socket):
    return any(event["name"] == "test" for event in socket.get_received())


@pytest.mark.parametrize("auth", [None, {}, {"token": "invalid"}, {"token": 5}, "token"])
def test_socket_needs_an_access_token(connect, auth):
    assert not connect(auth).is_connected()


def test_socket_is_refused_on_a_pool_timeout(connect, sign_in, user, monkeypatch):
    authenticate_device = Mock(side_effect=PoolTimeoutError)
    monkeypatch.setattr("deskline.realtime.server.authenticate_device", authenticate_device)

    assert not connect(get_auth(sign_in(user))).is_connected()


def test_user_event_reaches_only_that_users_sockets(connect, sign_in, user):
    users = [user, user, create_user(user.company)]
    sockets = [connect(get_auth(sign_in(item))) for item in users]

    publish_to_users(StubEvent(), [user.id])
    commit_transaction()

    assert [has_test_event(socket) for socket in sockets] == [True, True, False]


def test_company_event_stays_in_the_company(connect, sign_in, user):
    users = [user, create_user(user.company), create_user(create_company())]
    sockets = [connect(get_auth(sign_in(item))) for item in users]

    emit_event(StubEvent(), [get_company_room(user.company_id)])

    assert [has_test_event(socket) for socket in sockets] == [True, True, False]


def test_connection_makes_the_user_available(connect, client):
    connect(get_auth(client))

    assert [item["state"] for item in client.get("/presence").json["items"]] == ["available"]


def test_heartbeat_is_signalled(connect, client, user):
    socket, heartbeat_ids = connect(get_auth(client)), []

    with heartbeats_received.connected_to(lambda user_ids: heartbeat_ids.extend(user_ids)):
        run_isolated(socket.emit, "heartbeat")

    assert heartbeat_ids == [user.id]


def test_socket_connects_although_its_first_heartbeat_fails(connect, client):
    with heartbeats_received.connected_to(Mock(side_effect=PoolTimeoutError)):
        assert connect(get_auth(client)).is_connected()


def test_revocation_disconnects_only_that_device(connect, sign_in, user):
    client, revoked_client = sign_in(user), sign_in(user)
    sockets = [connect(get_auth(item)) for item in (client, revoked_client, revoked_client)]

    client.delete(f"/devices/{revoked_client.device.id}")

    assert [socket.is_connected() for socket in sockets] == [True, False, False]
    assert not connect(get_auth(revoked_client)).is_connected()


def test_closed_socket_leaves_no_row(connect, sign_in, user):
    run_isolated(connect(get_auth(sign_in(user))).disconnect)

    assert db.session.scalars(select(DeviceSocket)).all() == []
