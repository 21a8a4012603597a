"""The server side of the app's fake call audio, which replaces SIP and WebRTC."""

from sqlalchemy import select

from deskline.calls.models import Channel
from deskline.calls.queries import IS_LIVE_CHANNEL
from deskline.core.database import db
from deskline.core.errors import NotFoundError
from deskline.core.schemas import RequestSchema, Schema
from deskline.gateways.telephony import HangupCause
from dev.console.framework import allow_lan, create_console_blueprint
from dev.console.phones import get_remote_parties
from dev.telephony_state import FakeChannel

blueprint = create_console_blueprint("call_audio")


class JoinToken(RequestSchema):
    token: str


class AudioStatus(Schema):
    is_connected: bool
    playback_url: str | None


@blueprint.post("/calls/join")
@allow_lan
def join_call(body: JoinToken) -> None:
    channel = db.session.scalar(
        select(Channel).where(Channel.join_token == body.token, IS_LIVE_CHANNEL)
    )
    if channel is None or channel.device is None:
        raise NotFoundError("This call has ended.")
    get_remote_parties().call_from_endpoint(channel.device.sip_username, body.token)


@blueprint.get("/calls/audio")
@allow_lan
def get_audio_status(query: JoinToken) -> AudioStatus:
    channels = _list_channels(query.token)
    url = get_remote_parties().get_audible_url(channels[-1].id) if channels else None
    return AudioStatus(is_connected=bool(channels), playback_url=url)


@blueprint.post("/calls/leave")
@allow_lan
def leave_call(body: JoinToken) -> None:
    for channel in _list_channels(body.token):
        get_remote_parties().hang_up(channel.id, HangupCause.MEDIA_TIMEOUT)


def _list_channels(token: str) -> list[FakeChannel]:
    return [item for item in get_remote_parties().list_channels() if item.dialed_number == token]
