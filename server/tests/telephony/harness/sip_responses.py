import socket
import threading

from tests.telephony.harness.network import ASTERISK_IP

COPIED_HEADERS = ("Via:", "From:", "To:", "Call-ID:", "CSeq:")


def build_response(request, status, *extra_headers):
    headers = [line for line in request.decode().splitlines() if line.startswith(COPIED_HEADERS)]
    lines = [f"SIP/2.0 {status}", *headers, *extra_headers, "Content-Length: 0", "", ""]
    return "\r\n".join(lines).encode()


class RedirectServer:
    """Answers each INVITE with 302, as a desk phone with call forwarding does."""

    def __init__(self, ip, sip_port, forward_number):
        self.redirect_count = 0
        self._contact = f"Contact: <sip:{forward_number}@{ASTERISK_IP}>"
        self._socket = socket.socket(type=socket.SOCK_DGRAM)
        self._socket.bind((ip, sip_port))
        threading.Thread(target=self._answer_invites, daemon=True).start()

    def _answer_invites(self):
        while True:
            request, source_address = self._socket.recvfrom(65535)
            if request.startswith(b"INVITE"):
                response = build_response(request, "302 Moved Temporarily", self._contact)
                self._socket.sendto(response, source_address)
                self.redirect_count += 1
