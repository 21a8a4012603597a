"""Uploads audio as the app does, and reads it back."""

from io import BytesIO

from deskline.core.dependencies import get_settings
from deskline.media.codecs import decode_audio
from tests.support.audio_files import encode_tone, get_dominant_frequency


def upload_file(client, path, content, file_name="audio.wav", **fields):
    return client.post(path, data={"file": (BytesIO(content), file_name), **fields})


def upload_greeting(client, name="Standard", frequency=440):
    response = upload_file(client, "/greetings", encode_tone(3, frequency=frequency), name=name)
    assert response.status_code == 201, response.json
    return response.json


def upload_default_greeting(client, name="Standard", frequency=440):
    greeting = upload_greeting(client, name, frequency)
    client.post(f"/greetings/{greeting['id']}/activate", json={})
    return greeting


def fetch_tone_frequency(client, url):
    content = client.get(url, buffered=True).data
    return get_dominant_frequency(decode_audio(content, ["wav", "mp3"], max_duration_sec=600))


def list_media_paths():
    return set(get_settings().media_directory.glob("*/*"))
