from contextlib import contextmanager
from threading import Thread
from types import SimpleNamespace

from werkzeug import Request, Response
from werkzeug.serving import make_server


@contextmanager
def start_relay():
    """Serve a webhook receiver on loopback that records requests and returns `status_code`."""
    relay = SimpleNamespace(requests=[], status_code=204)

    @Request.application
    def record_request(request):
        request.get_data()
        relay.requests.append(request)
        return Response(status=relay.status_code)

    server = make_server("127.0.0.1", 0, record_request)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    relay.url = f"http://127.0.0.1:{server.port}"
    try:
        yield relay
    finally:
        server.shutdown()
