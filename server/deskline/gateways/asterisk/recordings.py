"""Recording over ARI."""

from deskline.gateways.asterisk.client import AriClient
from deskline.gateways.asterisk.event_stream import AriEventStream
from deskline.gateways.telephony import RecordingFinished


class AsteriskRecordings:
    _client: AriClient
    _event_stream: AriEventStream

    def start_recording(
        self, channel_id: str, recording_name: str, *, max_duration_sec: int, max_silence_sec: int
    ) -> None:
        if self._is_recording(recording_name):
            return
        if self._client.find_object(f"/recordings/stored/{recording_name}"):
            self._event_stream.add_event(RecordingFinished(recording_name))
            return
        params: dict[str, str | int] = {
            "name": recording_name,
            "format": "wav",
            "maxDurationSeconds": max_duration_sec,
            "maxSilenceSeconds": max_silence_sec,
            "terminateOn": "#",
        }
        self._client.send_command("POST", f"/channels/{channel_id}/record", params)

    def stop_recording(self, recording_name: str) -> None:
        self._client.send_command("POST", f"/recordings/live/{recording_name}/stop")

    def list_recordings(self) -> list[str]:
        # Asterisk lists a file as stored from the moment that its recording starts.
        names = [recording["name"] for recording in self._client.list_objects("/recordings/stored")]
        return [name for name in names if not self._is_recording(name)]

    def fetch_recording(self, recording_name: str) -> bytes | None:
        if self._is_recording(recording_name):
            return None
        response = self._client.send_command("GET", f"/recordings/stored/{recording_name}/file")
        return None if response is None else response.content

    def delete_recording(self, recording_name: str) -> None:
        self._client.send_command("DELETE", f"/recordings/stored/{recording_name}")

    def _is_recording(self, recording_name: str) -> bool:
        recording = self._client.find_object(f"/recordings/live/{recording_name}")
        return recording is not None and recording["state"] in ("queued", "recording", "paused")
