"""Generates audio files in the formats that users upload."""

from io import BytesIO

import av
import numpy as np
from PIL import Image

from deskline.media.audio import SAMPLE_RATE, Audio
from deskline.media.codecs import MP3_OPTIONS

MP3 = {
    "container": "mp3",
    "codec": "mp3",
    "rate": 44_100,
    "layout": "stereo",
    "codec_options": MP3_OPTIONS,
}


def create_tone(duration_sec, *, frequency=440, level=8000):
    times = np.arange(round(duration_sec * SAMPLE_RATE)) / SAMPLE_RATE
    return Audio((level * np.sin(2 * np.pi * frequency * times)).astype("<i2").tobytes())


def encode_tone(duration_sec, *, container="wav", codec="pcm_s16le", rate=8000, **options):
    """Encode a tone. `options` are `layout`, `frequency`, `has_cover_art` and `codec_options`."""
    samples = np.array([create_tone(duration_sec, frequency=options.get("frequency", 440)).samples])
    frame = av.AudioFrame.from_ndarray(samples.astype("<i2"), format="s16", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    output = BytesIO()
    with av.open(output, "w", format=container) as writer:
        stream = writer.add_stream(
            codec, rate, options.get("codec_options"), layout=options.get("layout", "mono")
        )
        if options.get("has_cover_art"):
            _add_cover_art(writer)
        writer.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


def get_dominant_frequency(audio):
    spectrum = np.abs(np.fft.rfft(np.array(audio.samples)))
    return round(spectrum.argmax() / audio.duration_sec)


def _add_cover_art(writer):
    stream = writer.add_stream("png", width=32, height=32, pix_fmt="rgb24")
    frame = av.VideoFrame.from_image(Image.new("RGB", (32, 32), "red"))
    writer.mux([*stream.encode(frame), *stream.encode(None)])
