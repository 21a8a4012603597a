"""Renders the speech samples with flite: `python -m dev.speech.render`."""

import subprocess
from pathlib import Path
from tempfile import NamedTemporaryFile

from deskline.media.codecs import decode_audio, encode_mp3
from dev.speech.samples import (
    GREETINGS,
    MAX_SAMPLE_DURATION_SEC,
    MESSAGES,
    SpeechSample,
    get_sample_path,
)


def render_sample(sample: SpeechSample) -> bytes:
    text = sample.text.replace("’", "'")
    with NamedTemporaryFile(suffix=".wav") as file:
        subprocess.run(["flite", "-voice", sample.voice, "-t", text, "-o", file.name], check=True)
        content = Path(file.name).read_bytes()
    return encode_mp3(decode_audio(content, ["wav"], MAX_SAMPLE_DURATION_SEC))


if __name__ == "__main__":
    for name, sample in (MESSAGES | GREETINGS).items():
        get_sample_path(name).write_bytes(render_sample(sample))
