from threading import Thread

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from deskline.gateways.transcription import (
    TranscriptionRejectedError,
    TranscriptionUnavailableError,
)
from deskline.gateways.transcription_http import HttpTranscriptionGateway


@pytest.fixture
def server():
    """A local speech-to-text server that answers with its `response`."""

    @Request.application
    def handle_request(request):
        content = request.files["file"].read()
        server.received = (request.authorization.token, request.form["model"], content)
        return server.response

    server = make_server("127.0.0.1", 0, handle_request)
    Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    yield server
    server.shutdown()


@pytest.fixture
def gateway(server):
    url = f"http://127.0.0.1:{server.port}/v1/audio/transcriptions"
    return HttpTranscriptionGateway(url, "small", "api-key")


def test_audio_is_posted_and_text_is_returned(server, gateway):
    server.response = Response('{"text": "Ça va?", "language": "fr"}')

    assert gateway.transcribe_audio(b"RIFF") == "Ça va?"
    assert server.received == ("api-key", "small", b"RIFF")


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (503, TranscriptionUnavailableError),
        (429, TranscriptionUnavailableError),
        (401, TranscriptionRejectedError),
        (200, TranscriptionRejectedError),
    ],
)
def test_failure_says_whether_retry_may_help(server, gateway, status_code, expected_error):
    server.response = Response("<html>", status_code)

    with pytest.raises(expected_error):
        gateway.transcribe_audio(b"RIFF")


def test_stopped_server_is_unavailable(server, gateway):
    server.shutdown()
    server.server_close()

    with pytest.raises(TranscriptionUnavailableError):
        gateway.transcribe_audio(b"RIFF")
