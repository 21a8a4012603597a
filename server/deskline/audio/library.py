"""The built-in prompts, tones and hold music, all 8 kHz mono WAV."""

from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

AUDIO_DIRECTORY = Path(__file__).parent / "files"


class Sound(StrEnum):
    EXTENSION_NOT_FOUND = "extension-not-found"
    UNKNOWN_STAR_CODE = "unknown-star-code"
    CALL_NOT_ALLOWED = "call-not-allowed"
    NO_ACTIVE_CALL = "no-active-call"
    VOICEMAIL_GREETING = "voicemail-greeting"
    COMPANY_GREETING = "company-greeting"
    FORWARDING_ON = "forwarding-on"
    FORWARDING_OFF = "forwarding-off"
    DO_NOT_DISTURB_ON = "do-not-disturb-on"
    DO_NOT_DISTURB_OFF = "do-not-disturb-off"
    BEEP = "beep"
    RINGBACK = "ringback"
    BUSY = "busy"


@dataclass(frozen=True)
class HoldMusicTrack:
    id: str
    name: str
    artist: str


HOLD_MUSIC_TRACKS = (
    HoldMusicTrack("morning-coffee", "Morning Coffee", "Manolo Camp"),
    HoldMusicTrack("cold-day", "Cold Day", "Macroform"),
    HoldMusicTrack("the-simplicity", "The Simplicity", "Macroform"),
    HoldMusicTrack("system", "System", "Reno Project"),
)
DEFAULT_HOLD_MUSIC = HOLD_MUSIC_TRACKS[0]


def get_audio_path(name: str) -> Path:
    """Return the file of a `Sound` or of a `HoldMusicTrack.id`."""
    return AUDIO_DIRECTORY / f"{name}.wav"
