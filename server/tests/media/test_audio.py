from hypothesis import given
from hypothesis import strategies as st

from deskline.media.audio import (
    AMPLITUDE_COUNT,
    Audio,
    compute_amplitudes,
    encode_wav,
    has_speech,
    read_wav,
)
from tests.support.audio_files import create_tone

audio_values = st.binary(max_size=600).map(lambda data: Audio(data * 2))


@given(audio_values)
def test_wav_round_trip_keeps_samples(audio):
    assert read_wav(encode_wav(audio)) == audio


@given(audio_values)
def test_amplitudes_have_fixed_count_and_unit_range(audio):
    amplitudes = compute_amplitudes(audio)

    assert len(amplitudes) == AMPLITUDE_COUNT
    assert all(0 <= amplitude <= 1 for amplitude in amplitudes)


def test_amplitudes_follow_loudness():
    audio = Audio(b"".join(create_tone(1, level=level).pcm for level in (0, 8000, 4000, 0)))

    assert compute_amplitudes(audio)[8::16] == [0, 1, 0.5, 0]


def test_quiet_word_is_speech():
    assert has_speech(Audio(create_tone(3, level=0).pcm + create_tone(0.3, level=400).pcm))


def test_line_noise_with_click_is_not_speech():
    assert not has_speech(Audio(create_tone(5, level=60).pcm + create_tone(0.05).pcm))
