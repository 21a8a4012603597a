"""What a mobile needs to open its audio channel."""

import base64
import hmac
from urllib.parse import urlsplit

from deskline.calls.legs import get_deadline
from deskline.calls.models import Party
from deskline.calls.schemas import CallJoinSchema, IceServerSchema
from deskline.core.dependencies import get_settings
from deskline.devices.models import Device

# TURN checks the expiry when it refreshes an allocation, so it must outlast a long call.
TURN_CREDENTIAL_LIFETIME_SEC = 4 * 3600


def build_join(party: Party, device: Device) -> CallJoinSchema | None:
    """Return None unless `device` has a channel in the call of `party`."""
    legs = [party.connected_leg, *party.ringing_legs]
    channels = [leg.channel for leg in legs if leg and leg.channel and leg.device_id == device.id]
    token = channels[0].join_token if channels else None
    if token is None:
        return None
    settings = get_settings()
    host = urlsplit(settings.public_url).hostname
    return CallJoinSchema(
        token=token,
        uri=f"sip:{token}@{host}",
        websocket_url=settings.sip_websocket_url,
        sip_uri=f"sip:{device.sip_username}@{host}",
        sip_username=device.sip_username,
        sip_password=device.sip_password,
        ice_servers=_build_ice_servers(device),
    )


def _build_ice_servers(device: Device) -> list[IceServerSchema]:
    settings = get_settings()
    servers = [IceServerSchema(urls=settings.stun_urls.split(","))] if settings.stun_urls else []
    if settings.turn_urls and settings.turn_secret:
        # The TURN REST API scheme, which coturn calls use-auth-secret.
        username = f"{int(get_deadline(TURN_CREDENTIAL_LIFETIME_SEC).timestamp())}:{device.id}"
        digest = hmac.digest(settings.turn_secret.encode(), username.encode(), "sha1")
        credential = base64.b64encode(digest).decode()
        urls = settings.turn_urls.split(",")
        servers.append(IceServerSchema(urls=urls, username=username, credential=credential))
    return servers
