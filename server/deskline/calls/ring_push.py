"""The push that wakes a mobile for an incoming call."""

from uuid import uuid4

from deskline.calls.models import Party
from deskline.devices.models import Device
from deskline.dialing.numbers import format_number
from deskline.gateways.push import PushKind, PushMessage
from deskline.push.service import send_push_to_device


def send_ring_push(party: Party, device: Device) -> None:
    name = party.remote_name or format_number(party.remote_number, party.call.company.region)
    display_name = f"{name} · {party.queue_name}" if party.queue_name else name
    caller = {"id": party.remote_number or "anonymous", "displayName": display_name}
    # iOS shows phoneNumber instead of displayName, with the name from the phone's own contacts.
    if party.remote_number.startswith("+") and not party.remote_name and not party.queue_name:
        caller["phoneNumber"] = party.remote_number
    # expo-callkit-telecom parses this object natively, before JavaScript starts.
    incoming_call = {
        "eventId": str(uuid4()),
        "serverCallId": str(party.id),
        "hasVideo": False,
        "startedAt": party.started_at.isoformat(timespec="seconds"),
        "caller": caller,
    }
    message = PushMessage(
        kind=PushKind.RING,
        title=display_name,
        body="Incoming call",
        expires_at=party.deadline_at,
        data={"incomingCall": incoming_call},
    )
    send_push_to_device(device, message)
