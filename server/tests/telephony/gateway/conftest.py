import threading
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer

import pytest

from deskline.audio.library import AUDIO_DIRECTORY
from tests.gateways.telephony_contract.driver import GatewayDriver
from tests.waiting import wait_for_value


@pytest.fixture(scope="session")
def audio_url():
    handler = partial(SimpleHTTPRequestHandler, directory=AUDIO_DIRECTORY)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture
def driver(gateway, phones, audio_url):
    yield GatewayDriver(gateway, phones, audio_url)
    for channel in gateway.list_channels():
        gateway.hang_up_channel(channel.id)
    for bridge in gateway.list_bridges():
        gateway.destroy_bridge(bridge.id)
    wait_for_value(gateway.list_channels, [])
