"""The interface to a speech-to-text service."""

from typing import Protocol


class TranscriptionUnavailableError(Exception):
    """The service was unreachable, overloaded or failing; the caller may retry."""


class TranscriptionRejectedError(Exception):
    """The service refused the request or gave an invalid response; a retry would not help."""


class TranscriptionGateway(Protocol):
    def transcribe_audio(self, wav_content: bytes) -> str:
        """Return the words in `wav_content`, which may be none."""
