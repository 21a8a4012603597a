from unittest.mock import Mock

import pytest
from socketio import Manager

from deskline.realtime.client_managers import RedisClientManager


@pytest.fixture
def timer(monkeypatch):
    timer_class = Mock()
    monkeypatch.setattr("deskline.realtime.batching.Timer", timer_class)
    return timer_class


@pytest.fixture
def frames(monkeypatch):
    """The event name and payload of each frame for the local sockets."""
    sent_frames = []
    monkeypatch.setattr(
        Manager, "emit", lambda _manager, event, data, *_, **__: sent_frames.append((event, data))
    )
    return sent_frames


@pytest.fixture
def manager(monkeypatch, timer):
    """A manager with 2,500 sockets, which publishes nothing to Redis."""
    monkeypatch.setattr(RedisClientManager, "count_sockets", lambda *_: 2500)
    monkeypatch.setattr(RedisClientManager, "_publish", Mock())
    return RedisClientManager("redis://localhost")


def test_presence_frame_has_each_users_latest_version(manager, timer, frames):
    for user_id, version in [("maya", 1), ("maya", 3), ("daniel", 1), ("maya", 2)]:
        items = [{"userId": user_id, "version": version}]
        manager.emit("presence", {"items": items}, "/", room=["company"])

    _delay_sec, end_interval = timer.call_args.args
    end_interval()

    versions = [{item["userId"]: item["version"] for item in data["items"]} for _, data in frames]
    assert versions == [{"maya": 1}, {"maya": 3, "daniel": 1}]


def test_other_events_are_not_batched(manager, frames):
    manager.emit("message", {"id": 1}, "/", room=["user"])
    manager.emit("message", {"id": 2}, "/", room=["user"])

    assert frames == [("message", {"id": 1}), ("message", {"id": 2})]
