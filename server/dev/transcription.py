"""A `TranscriptionGateway` that returns the text registered for a simulated caller's audio."""

from hashlib import sha256

from deskline.gateways.transcription import TranscriptionRejectedError


class FakeTranscriptionGateway:
    def __init__(self) -> None:
        self._texts_by_digest: dict[bytes, str] = {}

    def register_text(self, wav_content: bytes, text: str) -> None:
        self._texts_by_digest[sha256(wav_content).digest()] = text

    def transcribe_audio(self, wav_content: bytes) -> str:
        text = self._texts_by_digest.get(sha256(wav_content).digest())
        if text is None:
            raise TranscriptionRejectedError("No text is registered for wav_content")
        return text
