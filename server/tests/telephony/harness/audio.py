"""Each test phone sends a tone of its own, so the tones that it receives say whom it hears."""

import wave

import numpy as np

from tests.waiting import wait_for_value, wait_until

SAMPLE_RATE = 8000
# None is a harmonic of another, a DTMF frequency or part of a call progress tone.
TONE_FREQUENCIES = (560, 1090, 1730, 1910, 2390, 2570, 2930, 3110)
WINDOW_SEC = 0.4
MIN_TONE_AMPLITUDE = 40
MIN_CORRELATION = 0.7


def write_tone(path, frequency, duration_sec):
    times = np.arange(SAMPLE_RATE) / SAMPLE_RATE
    one_second = (4000 * np.sin(2 * np.pi * frequency * times)).astype("<i2")
    with wave.open(str(path), "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(one_second.tobytes() * duration_sec)


def read_samples(wav_file):
    """Decode an 8 kHz mono WAV from a binary file object."""
    with wave.open(wav_file) as reader:
        return np.frombuffer(reader.readframes(reader.getnframes()), "<i2").astype(float)


def detect_tones(samples):
    """Return the test tones that each hold at least 5% of the energy of `samples`."""
    if len(samples) < SAMPLE_RATE * WINDOW_SEC / 2 or np.std(samples) < MIN_TONE_AMPLITUDE:
        return set()
    energies = np.abs(np.fft.rfft(samples * np.hanning(len(samples)))) ** 2
    frequencies = np.fft.rfftfreq(len(samples), 1 / SAMPLE_RATE)
    return {
        tone
        for tone in TONE_FREQUENCIES
        if energies[np.abs(frequencies - tone) < 15].sum() > 0.05 * energies.sum()
    }


def is_excerpt(samples, reference):
    """True when `samples` is audible and matches some part of `reference`."""
    length = len(samples)
    if length < SAMPLE_RATE * WINDOW_SEC / 2 or np.std(samples) < MIN_TONE_AMPLITUDE:
        return False
    padded = np.pad(reference, length)
    spectrum = np.fft.rfft(padded) * np.conj(np.fft.rfft(samples, len(padded)))
    products = np.fft.irfft(spectrum, len(padded))[:-length]
    cumulative_energy = np.cumsum(np.pad(padded, (1, 0)) ** 2)
    window_energies = (cumulative_energy[length:] - cumulative_energy[:-length])[:-1]
    correlations = products / np.sqrt((window_energies + 1) * np.sum(samples**2))
    return np.abs(correlations).max() > MIN_CORRELATION


class Listener:
    """Assertions on what a phone hears. Subclasses have a `tone` and capture samples."""

    def capture_samples(self, duration_sec):
        """Return the 8 kHz samples that arrive during the next `duration_sec`."""
        raise NotImplementedError

    def wait_to_hear(self, *speakers):
        """Wait until this phone hears all of `speakers` and no other phone."""
        expected_tones = {speaker.tone for speaker in speakers}
        wait_for_value(lambda: detect_tones(self.capture_samples(WINDOW_SEC)), expected_tones)

    def wait_to_hear_file(self, wav_path):
        with wav_path.open("rb") as wav_file:
            reference = read_samples(wav_file)
        wait_until(lambda: is_excerpt(self.capture_samples(WINDOW_SEC), reference), wav_path.name)


def wait_for_conversation(*phones):
    """Wait until each of `phones` hears exactly the others."""
    for phone in phones:
        phone.wait_to_hear(*(other for other in phones if other is not phone))
