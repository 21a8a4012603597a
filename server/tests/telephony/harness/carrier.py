"""The carrier's SIP server: relays each request from the trunk to the phone with that number."""

import re
import socket
import threading

from tests.telephony.harness.network import ASTERISK_IP, CARRIER_IP, SIP_PORT
from tests.telephony.harness.sip_responses import build_response

REQUEST_LINE = re.compile(rb"(?P<method>[A-Z]+) sip:(?P<number>[^@ ]+)@")


class Carrier:
    def __init__(self):
        self.invites = []
        self._ports_by_number = {}
        self._socket = socket.socket(type=socket.SOCK_DGRAM)
        self._socket.bind((CARRIER_IP, SIP_PORT))
        threading.Thread(target=self._relay_messages, daemon=True).start()

    @property
    def dialed_numbers(self):
        """Every number that Asterisk has dialed on the trunk."""
        return {REQUEST_LINE.match(invite)["number"].decode() for invite in self.invites}

    def reset(self):
        self._ports_by_number.clear()
        self.invites.clear()

    def add_route(self, number, sip_port):
        """Send calls for `number` to CARRIER_IP:`sip_port`."""
        self._ports_by_number[number] = sip_port

    def _relay_messages(self):
        while True:
            message, (source_ip, _) = self._socket.recvfrom(65535)
            if source_ip != ASTERISK_IP:
                self._socket.sendto(message, (ASTERISK_IP, SIP_PORT))
            elif request := REQUEST_LINE.match(message):
                if request["method"] == b"INVITE":
                    self.invites.append(message)
                if port := self._ports_by_number.get(request["number"].decode()):
                    self._socket.sendto(message, (CARRIER_IP, port))
                elif request["method"] == b"INVITE":
                    response = build_response(message, "404 Not Found")
                    self._socket.sendto(response, (ASTERISK_IP, SIP_PORT))
