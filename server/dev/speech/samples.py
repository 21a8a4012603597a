"""Spoken sample messages and greetings. `python -m dev.speech.render` writes their files."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from deskline.media.audio import Audio
from deskline.media.codecs import decode_audio

SPEECH_DIRECTORY = Path(__file__).parent / "files"
MAX_SAMPLE_DURATION_SEC = 60


@dataclass(frozen=True)
class SpeechSample:
    voice: str
    text: str


MESSAGES = {
    "quote": SpeechSample(
        "rms",
        "Hi Maya, it’s Tom at Alder Studio. The oak samples came in and we’d like to go ahead "
        "with the lighter finish. Could you send over a quote for twelve desks by Thursday? "
        "I’m in the studio until five. Thanks, bye.",
    ),
    "delivery": SpeechSample(
        "awb",
        "Good morning, this is Bayside Freight. Your delivery is booked for Thursday between "
        "nine and eleven. Please keep the loading dock clear.",
    ),
    "warranty": SpeechSample(
        "slt",
        "Thanks for sorting out the invoice. One more question about the warranty when you "
        "have a moment. There’s no rush.",
    ),
    "cover": SpeechSample(
        "slt", "Can you cover the Sales queue from two? I’m at the site visit until four."
    ),
    "order": SpeechSample(
        "awb", "Just returning your call about the spring order. Try me any time after three."
    ),
    "dates": SpeechSample(
        "slt", "Hi Maya, Elena here. We’ve signed off on the floor plan, so let’s talk dates."
    ),
    "workshop": SpeechSample(
        "rms", "Quick one about the workshop schedule. Call me when you’re back at your desk."
    ),
}

GREETINGS = {
    "standard": SpeechSample(
        "slt",
        "Hi, you’ve reached Maya at Harbor and Pine. Leave your name and number, and I’ll call "
        "you back today.",
    ),
    "closed": SpeechSample(
        "slt",
        "This is Maya at Harbor and Pine. We’re closed for the day. Leave a message and I’ll "
        "call you in the morning.",
    ),
    "away": SpeechSample(
        "slt", "This is Maya. I’m out of the office this week. Daniel can help until I’m back."
    ),
    "trade-show": SpeechSample(
        "slt", "Hi, it’s Maya. I’m at a trade show, and I’ll check my messages each evening."
    ),
    "holidays": SpeechSample(
        "slt", "Happy holidays from Harbor and Pine. We’re back on the second of January."
    ),
    "welcome": SpeechSample(
        "rms",
        "Thank you for calling Harbor and Pine. If you know the extension, enter it now, or "
        "stay on the line and we’ll be right with you.",
    ),
}


def get_sample_path(name: str) -> Path:
    return SPEECH_DIRECTORY / f"{name}.mp3"


@cache
def load_sample(name: str) -> Audio:
    return decode_audio(get_sample_path(name).read_bytes(), ["mp3"], MAX_SAMPLE_DURATION_SEC)
