from types import SimpleNamespace

from tests.support.audio_files import encode_tone
from tests.telephony.harness.company import parse_response

M4A = {"container": "mp4", "codec": "aac", "rate": 44_100}


def upload_tone(employee, phones, path, duration_sec, encoding):
    """Upload a test tone. The result has the response `body` and works with `wait_to_hear`."""
    tone = phones.allocate_tone()
    files = {"file": ("tone", encode_tone(duration_sec, frequency=tone, **encoding))}
    body = parse_response(employee.http.post(path, data={"name": "Tone"}, files=files))
    return SimpleNamespace(tone=tone, body=body)
