from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image
from werkzeug.datastructures import FileStorage

from deskline.core.errors import ApiError
from deskline.media.codecs import UndecodableAudioError, decode_audio, encode_mp3
from deskline.media.uploads import (
    MAX_UPLOAD_SIZE_BYTES,
    AudioConstraints,
    decode_audio_upload,
    read_upload,
)
from tests.support.audio_files import MP3, create_tone, encode_tone, get_dominant_frequency

CONSTRAINTS = AudioConstraints(("wav", "mp3", "mov", "matroska"), 3, 6, "Not audio.", "3 to 6 s.")
VARIABLE_BIT_RATE = {"flags": "+qscale", "global_quality": "472"}


def read_content(content):
    return decode_audio_upload(read_upload(FileStorage(BytesIO(content))), CONSTRAINTS)


def encode_image():
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return output.getvalue()


@pytest.mark.parametrize(
    "encoding",
    [
        {"rate": 44_100, "layout": "stereo"},
        {"codec": "pcm_s24le", "rate": 48_000, "layout": "stereo"},
        {"codec": "pcm_f32le", "rate": 48_000},
        {"codec": "pcm_u8", "rate": 11_025},
        {"codec": "pcm_mulaw"},
        {"rate": 48_000, "layout": "5.1"},
        MP3,
        MP3 | {"has_cover_art": True, "codec_options": VARIABLE_BIT_RATE},
        {"container": "mp4", "codec": "aac", "rate": 44_100},
        {"container": "webm", "codec": "libopus", "rate": 48_000},
    ],
    ids=str,
)
def test_common_encoding_keeps_duration_and_pitch(encoding):
    audio = read_content(encode_tone(4, **encoding))

    assert audio.duration_sec == pytest.approx(4, abs=0.1)
    assert get_dominant_frequency(audio) == 440


def test_mp3_with_trailing_latin1_tag_is_accepted():
    tag = b"TAG" + "Café".encode("latin-1").ljust(125, b"\0")

    audio = read_content(encode_tone(4, **MP3) + b"APETAGEX" + bytes(500) + tag)

    assert audio.duration_sec == pytest.approx(4, abs=0.1)


@pytest.mark.parametrize("duration_sec", [3, 6])
def test_duration_limits_are_inclusive(duration_sec):
    assert read_content(encode_tone(duration_sec)).duration_sec == duration_sec


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "empty", id="zero bytes"),
        pytest.param(encode_tone(1)[:78], "empty", id="header only"),
        pytest.param(encode_tone(2.9), "too short", id="short"),
        pytest.param(encode_tone(7), "too long", id="long"),
        pytest.param(bytes(MAX_UPLOAD_SIZE_BYTES + 1), "larger than 10 MB", id="large"),
        pytest.param(b"Meeting notes\n" * 50, "Not audio", id="text"),
        pytest.param(encode_image(), "Not audio", id="image"),
        pytest.param(encode_tone(4, container="flac", codec="flac"), "Not audio", id="flac"),
    ],
)
def test_invalid_upload_error_names_cause(content, expected_message):
    with pytest.raises(ApiError, match=expected_message):
        read_content(content)


@settings(max_examples=150)
@given(
    st.sampled_from([encode_tone(0.3), encode_tone(0.3, **MP3)]), st.integers(0, 90), st.binary()
)
def test_corrupted_file_decodes_within_limit_or_is_rejected(content, offset, noise):
    corrupted = content[:offset] + noise + content[offset + len(noise) :]

    try:
        audio = decode_audio(corrupted, CONSTRAINTS.demuxers, max_duration_sec=1)
    except UndecodableAudioError:
        return
    assert audio.duration_sec < 10


def test_mp3_encoding_keeps_audio_and_reduces_size():
    tone = create_tone(4)

    content = encode_mp3(tone)

    assert len(content) < len(tone.pcm) / 3
    assert get_dominant_frequency(read_content(content)) == 440
