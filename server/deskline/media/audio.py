"""Telephone-quality audio (8 kHz, mono, 16 bits): its WAV form and its measurements."""

import math
import wave
from dataclasses import dataclass
from io import BytesIO
from itertools import pairwise

SAMPLE_RATE = 8000
SAMPLE_SIZE_BYTES = 2
AMPLITUDE_COUNT = 64
MAX_LEVEL_SAMPLE_COUNT = 2000
SPEECH_FRAME_SAMPLE_COUNT = 160
# About -47 dBFS for 0.2 s: above line noise and a hang-up click, below a quiet word.
SPEECH_LEVEL_THRESHOLD = 150
MIN_SPEECH_FRAME_COUNT = 10


@dataclass(frozen=True)
class Audio:
    pcm: bytes

    @property
    def samples(self) -> memoryview:
        return memoryview(self.pcm).cast("h")

    @property
    def duration_sec(self) -> float:
        return len(self.samples) / SAMPLE_RATE


def read_wav(content: bytes) -> Audio:
    """Read a WAV file that is already in the telephone format."""
    with wave.open(BytesIO(content)) as reader:
        return Audio(reader.readframes(reader.getnframes()))


def encode_wav(audio: Audio) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_SIZE_BYTES)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(audio.pcm)
    return output.getvalue()


def compute_amplitudes(audio: Audio) -> list[float]:
    """Return AMPLITUDE_COUNT levels in 0..1, relative to the loudest one."""
    samples = audio.samples
    bounds = [len(samples) * index // AMPLITUDE_COUNT for index in range(AMPLITUDE_COUNT + 1)]
    levels = [_compute_level(samples[start:end]) for start, end in pairwise(bounds)]
    max_level = max(levels) or 1
    return [round(level / max_level, 2) for level in levels]


def has_speech(audio: Audio) -> bool:
    samples = audio.samples
    loud_frame_count = sum(
        _compute_level(samples[start : start + SPEECH_FRAME_SAMPLE_COUNT]) > SPEECH_LEVEL_THRESHOLD
        for start in range(0, len(samples), SPEECH_FRAME_SAMPLE_COUNT)
    )
    return loud_frame_count >= MIN_SPEECH_FRAME_COUNT


def _compute_level(samples: memoryview) -> float:
    """Return the root mean square of at most MAX_LEVEL_SAMPLE_COUNT evenly spaced samples."""
    subset = samples[:: len(samples) // MAX_LEVEL_SAMPLE_COUNT + 1]
    return math.hypot(*subset) / math.sqrt(len(subset) or 1)
