"""Conversion between audio files and `Audio`. These functions are CPU-bound.

They import PyAV on first use, because it takes 16 MB and most processes never need it.
"""

from __future__ import annotations

from collections.abc import Iterator, Sequence
from contextlib import suppress
from io import BytesIO
from typing import TYPE_CHECKING

from deskline.media.audio import SAMPLE_RATE, SAMPLE_SIZE_BYTES, Audio

if TYPE_CHECKING:
    import av
    from av.container import InputContainer

# Resampling from the extreme rate in a corrupted header takes many seconds.
INPUT_SAMPLE_RATES = range(4000, 384_001)
# The lowest sample rate of standard MP3, which every phone plays.
MP3_SAMPLE_RATE = 16_000
# With the bit reservoir, a pure tone can overflow the encoder's output buffer.
MP3_OPTIONS = {"b": "32k", "reservoir": "0"}


class UndecodableAudioError(Exception):
    pass


def decode_audio(content: bytes, demuxers: Sequence[str], max_duration_sec: float) -> Audio:
    """Decode the first audio stream of `content`, stopping just after `max_duration_sec`."""
    import av

    # The allowlists stop a playlist or a reference in the file from opening other files or URLs.
    options = {"format_whitelist": ",".join(demuxers), "protocol_whitelist": "none"}
    max_size_bytes = max_duration_sec * SAMPLE_RATE * SAMPLE_SIZE_BYTES
    pcm = bytearray()
    try:
        with av.open(BytesIO(content), "r", container_options=options) as container:
            for frame in _resample_frames(_decode_frames(container)):
                pcm += bytes(frame.planes[0])[: frame.samples * SAMPLE_SIZE_BYTES]
                if len(pcm) > max_size_bytes:
                    break
    except (av.FFmpegError, ValueError) as error:
        raise UndecodableAudioError(f"content is not one of {demuxers}") from error
    return Audio(bytes(pcm))


def encode_mp3(audio: Audio) -> bytes:
    import av

    frame = av.AudioFrame(format="s16", layout="mono", samples=len(audio.samples), align=1)
    frame.sample_rate = SAMPLE_RATE
    frame.planes[0].update(audio.pcm)
    output = BytesIO()
    with av.open(output, "w", format="mp3") as container:
        stream = container.add_stream("mp3", MP3_SAMPLE_RATE, MP3_OPTIONS, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    import av

    if not container.streams.audio:
        raise ValueError("container has no audio stream")
    for packet in container.demux(container.streams.audio[0]):
        # Players skip invalid packets too, such as a tag at the end of an MP3 file.
        with suppress(av.InvalidDataError):
            yield from packet.decode()


def _resample_frames(frames: Iterator[av.AudioFrame]) -> Iterator[av.AudioFrame]:
    import av

    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    for frame in frames:
        if frame.sample_rate not in INPUT_SAMPLE_RATES:
            raise ValueError(
                f"sample_rate must be in {INPUT_SAMPLE_RATES}, got {frame.sample_rate}"
            )
        yield from resampler.resample(frame)
    yield from resampler.resample(None)
