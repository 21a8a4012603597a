from contextlib import ExitStack

import pytest
import socketio

from tests.support.audio_files import encode_tone
from tests.telephony.harness.company import ApiUser, parse_response
from tests.telephony.harness.server import API_URL
from tests.telephony.production.steps import log_in, post_anonymously
from tests.waiting import wait_until

# Enough that both API processes are likely to hold some.
SOCKET_COUNT = 8


@pytest.fixture
def open_socket():
    def connect_socket(user):
        socket = socketio.Client(reconnection=False)
        auth = {"token": user.session["accessToken"]}
        socket.connect(API_URL, auth=auth, transports="websocket", socketio_path="ws")
        cleanup.callback(socket.disconnect)
        return socket

    with ExitStack() as cleanup:
        yield connect_socket


def get_sip_status(phone):
    phone.dial("0000")
    return phone.wait_for_hangup()[:3]


def test_revoked_device_loses_all_access_at_once(ben, phones, open_socket):
    lost_mobile = ApiUser("ben", log_in("ben"))
    kept_socket = open_socket(ben)
    sockets = [open_socket(lost_mobile) for _ in range(SOCKET_COUNT)]
    upload = {"data": {"name": "Away"}, "files": {"file": encode_tone(3)}}
    media_url = parse_response(lost_mobile.http.post("/greetings", **upload))["audioUrl"]
    join = lost_mobile.post("/calls", to="+12025550142")["join"]
    sip_phone = phones.start_unregistered_phone(join["sipUsername"], join["sipPassword"])
    assert ben.http.get(media_url).status_code == 200
    assert get_sip_status(sip_phone) != "401"

    parse_response(ben.http.delete(f"/devices/{lost_mobile.session['deviceId']}"))

    refresh_token = lost_mobile.session["refreshToken"]
    assert lost_mobile.http.get("/me").status_code == 401
    assert post_anonymously("/auth/refresh", refreshToken=refresh_token).status_code == 401
    assert ben.http.get(media_url).status_code == 404
    assert get_sip_status(sip_phone) == "401"
    assert ben.list_calls() == []
    wait_until(lambda: not any(socket.connected for socket in sockets), "the sockets to close")
    assert kept_socket.connected
