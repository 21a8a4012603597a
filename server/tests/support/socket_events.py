from deskline.core.events import get_company_room, get_user_room


class SocketEventRecorder:
    def __init__(self):
        self._events = []

    def record(self, event_name, payload, *, to):
        self._events.append((event_name, payload, set(to)))

    def list_payloads(self, event_name, user):
        """Return the payloads of `event_name` that the sockets of `user` would have received."""
        user_rooms = {get_user_room(user.id), get_company_room(user.company_id)}
        return [
            payload
            for name, payload, rooms in self._events
            if name == event_name and rooms & user_rooms
        ]

    def clear(self):
        self._events.clear()
