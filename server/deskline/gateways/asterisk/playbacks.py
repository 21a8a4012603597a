"""Playback over ARI, with at most one playback per channel."""

import uuid

from deskline.gateways.asterisk.client import AriClient
from deskline.gateways.asterisk.event_stream import AriEventStream
from deskline.gateways.telephony import PlaybackFinished

# ARI cannot loop, but it plays a list. A long list keeps playing while the call worker is down.
_LOOP_REPEAT_COUNT = 200
# ARI playback IDs are "<playback_id>~<nonce>", so a stopped playback never shadows its successor.
_NONCE_SEPARATOR = "~"


class AsteriskPlaybacks:
    """ARI cannot list playbacks, so an Asterisk variable holds each channel's latest one."""

    _client: AriClient
    _event_stream: AriEventStream
    # New channels that have played nothing, and so have no variable to read or to delete.
    _unplayed_channel_ids: set[str]

    def play_audio(
        self, channel_id: str, playback_id: str, url: str, *, loop: bool = False
    ) -> None:
        latest_ari_id = self._get_latest_ari_id(channel_id)
        if latest_ari_id and _strip_nonce(latest_ari_id) == playback_id:
            if self._is_playing(latest_ari_id):
                return
            if not loop:
                self._event_stream.add_event(PlaybackFinished(channel_id, latest_ari_id))
                return
        elif latest_ari_id:
            self._client.send_command("DELETE", f"/playbacks/{latest_ari_id}")
        ari_id = f"{playback_id}{_NONCE_SEPARATOR}{uuid.uuid4().hex[:8]}"
        media = [f"sound:{url}"] * (_LOOP_REPEAT_COUNT if loop else 1)
        self._unplayed_channel_ids.discard(channel_id)
        self._set_latest_ari_id(channel_id, ari_id)
        path = f"/channels/{channel_id}/play/{ari_id}"
        if self._client.send_command("POST", path, body={"media": media}) is None:
            self._set_latest_ari_id(channel_id, None)

    def stop_audio(self, channel_id: str) -> None:
        if ari_id := self._get_latest_ari_id(channel_id):
            self._client.send_command("DELETE", f"/playbacks/{ari_id}")
            self._set_latest_ari_id(channel_id, None)

    def get_playback_id(self, channel_id: str) -> str | None:
        ari_id = self._get_latest_ari_id(channel_id)
        return _strip_nonce(ari_id) if ari_id and self._is_playing(ari_id) else None

    def _resolve_playback_event(self, event: PlaybackFinished) -> PlaybackFinished | None:
        """Return the event under the caller's ID, or None for a stopped or replaced playback."""
        if self._get_latest_ari_id(event.channel_id) != event.playback_id:
            return None
        return PlaybackFinished(event.channel_id, _strip_nonce(event.playback_id))

    def _delete_playback_state(self, channel_id: str) -> None:
        if channel_id not in self._unplayed_channel_ids:
            self._set_latest_ari_id(channel_id, None)
        self._unplayed_channel_ids.discard(channel_id)

    def _is_playing(self, ari_id: str) -> bool:
        playback = self._client.find_object(f"/playbacks/{ari_id}")
        return playback is not None and playback["state"] not in ("done", "failed")

    def _get_latest_ari_id(self, channel_id: str) -> str:
        if channel_id in self._unplayed_channel_ids:
            return ""
        params = {"variable": _get_variable_name(channel_id)}
        return str(self._client.send_request("GET", "/asterisk/variable", params).json()["value"])

    def _set_latest_ari_id(self, channel_id: str, ari_id: str | None) -> None:
        value = {"value": ari_id} if ari_id else {}
        params = {"variable": _get_variable_name(channel_id), **value}
        self._client.send_request("POST", "/asterisk/variable", params)


def _get_variable_name(channel_id: str) -> str:
    return f"PLAYBACK_{channel_id}"


def _strip_nonce(ari_id: str) -> str:
    return ari_id.partition(_NONCE_SEPARATOR)[0]
