from collections.abc import Collection
from uuid import UUID

from deskline.calls.queries import is_user_on_call
from deskline.calls.signals import user_calls_changed
from deskline.companies.models import User
from deskline.presence.service import record_heartbeats, set_on_call
from deskline.realtime.signals import heartbeats_received


@heartbeats_received.connect
def handle_heartbeats(user_ids: Collection[UUID]) -> None:
    record_heartbeats(user_ids)


@user_calls_changed.connect
def handle_calls_changed(user: User) -> None:
    set_on_call(user, is_on_call=is_user_on_call(user.id))
