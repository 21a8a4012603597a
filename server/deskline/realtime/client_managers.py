"""Socket.IO client managers that batch presence events where the sockets are."""

from operator import itemgetter
from typing import Any

from socketio import Manager, RedisManager

from deskline.presence.schemas import PresenceEvent
from deskline.realtime.batching import Batcher

NAMESPACE = "/"

PresenceItem = dict[str, Any]


class LocalManager(Manager):  # type: ignore[misc]
    """Sends a socket one presence frame per interval, however many processes publish changes."""

    def __init__(self) -> None:
        super().__init__()
        self._presence_batcher = Batcher(self._send_presence, self.count_sockets)

    def emit(self, event: str, data: Any, namespace: str, room: Any = None, **options: Any) -> None:
        if event != PresenceEvent.event_name:
            super().emit(event, data, namespace, room=room, **options)
            return
        for company_room in room:
            self._presence_batcher.submit(company_room, data["items"])

    def count_sockets(self, room: str | None = None) -> int:
        """Count this process's sockets in `room`, or all of them."""
        return sum(1 for _ in self.get_participants(NAMESPACE, room))

    def _send_presence(self, room: str, items: list[PresenceItem]) -> None:
        latest_items = {item["userId"]: item for item in sorted(items, key=itemgetter("version"))}
        data = {"items": list(latest_items.values())}
        super().emit(PresenceEvent.event_name, data, NAMESPACE, room=room)


class RedisClientManager(RedisManager, LocalManager):  # type: ignore[misc]
    """`RedisManager` hands the events of every process to its base class, here `LocalManager`."""


def create_client_manager(redis_url: str | None) -> LocalManager:
    return RedisClientManager(redis_url) if redis_url else LocalManager()  # type: ignore[call-arg]
