from deskline.calls.announcements import ANNOUNCEMENT, Announcement
from deskline.calls.changes import change_calls
from deskline.calls.channel_events import drop_legs
from deskline.calls.hooks import hooks
from deskline.calls.queries import list_live_parties
from deskline.devices.models import Device
from deskline.devices.signals import device_revoked
from deskline.gateways.telephony import HangupCause

hooks.automations[ANNOUNCEMENT] = Announcement()


@device_revoked.connect
def end_device_legs(device: Device) -> None:
    with change_calls(device.user.company_id):
        legs = [leg for party in list_live_parties(device.user_id) for leg in party.legs]
        drop_legs([leg for leg in legs if leg.device_id == device.id], HangupCause.NORMAL)
