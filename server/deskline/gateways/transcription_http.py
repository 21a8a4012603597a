"""A `TranscriptionGateway` for servers with the common `/v1/audio/transcriptions` API."""

import httpx
from pydantic import BaseModel, ValidationError

from deskline.gateways.transcription import (
    TranscriptionRejectedError,
    TranscriptionUnavailableError,
)
from deskline.settings import Settings

# A five-minute message can take minutes on a server without a GPU.
REQUEST_TIMEOUT = httpx.Timeout(10, read=300)


class TranscriptionResponse(BaseModel):
    text: str


class HttpTranscriptionGateway:
    def __init__(self, url: str, model: str, api_key: str | None = None) -> None:
        self._url = url
        self._model = model
        headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._client = httpx.Client(headers=headers, timeout=REQUEST_TIMEOUT)

    def transcribe_audio(self, wav_content: bytes) -> str:
        try:
            response = self._client.post(
                self._url,
                data={"model": self._model, "response_format": "json"},
                files={"file": ("voicemail.wav", wav_content, "audio/wav")},
            )
        except httpx.RequestError as error:
            raise TranscriptionUnavailableError(f"Request failed: {error!r}") from error
        if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            raise TranscriptionUnavailableError(f"Server returned status {response.status_code}")
        if not response.is_success:
            raise TranscriptionRejectedError(f"Server returned status {response.status_code}")
        try:
            return TranscriptionResponse.model_validate_json(response.content).text
        except ValidationError as error:
            raise TranscriptionRejectedError("Response is not JSON with a text field") from error


def create_transcription_gateway(settings: Settings) -> HttpTranscriptionGateway | None:
    if settings.transcription_url is None:
        return None
    return HttpTranscriptionGateway(
        settings.transcription_url, settings.transcription_model, settings.transcription_api_key
    )
