"""Captures the RTP packets that reach a baresip phone, with the kernel's arrival times."""

import socket
import struct
import time
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from tests.telephony.harness.audio import MIN_TONE_AMPLITUDE, Listener
from tests.telephony.harness.network import require_isolation

# Linux socket options that the socket module does not name.
SO_RCVBUFFORCE = 33
SO_TIMESTAMPNS = 35
UDP_OFFSET = 20
RTP_OFFSET = 28
PAYLOAD_OFFSET = 40
PCMU_PAYLOAD_TYPE = 0


class RtpPacket(NamedTuple):
    arrival_time: float
    samples: np.ndarray

    @property
    def is_audible(self):
        return np.std(self.samples) > MIN_TONE_AMPLITUDE


def decode_ulaw(payload):
    codes = (~np.frombuffer(payload, np.uint8)).astype(int)
    magnitudes = ((((codes & 0x0F) << 3) + 0x84) << ((codes >> 4) & 0x07)) - 0x84
    return np.where(codes & 0x80, -magnitudes, magnitudes).astype(float)


class RtpCapture:
    """Buffers packets from its creation. `arrival_time` is comparable with `time.time()`."""

    def __init__(self, phone):
        require_isolation()
        self._rtp_ports = phone.rtp_ports
        self._socket = socket.socket(socket.AF_INET, socket.SOCK_RAW, socket.IPPROTO_UDP)
        self._socket.setsockopt(socket.SOL_SOCKET, SO_RCVBUFFORCE, 32 * 1024 * 1024)
        self._socket.setsockopt(socket.SOL_SOCKET, SO_TIMESTAMPNS, 1)
        self._socket.setblocking(False)

    def read_packets(self):
        """Return the G.711 packets that have arrived since the previous call."""
        packets = []
        while True:
            try:
                datagram, [(_, _, timestamp)], _, _ = self._socket.recvmsg(2048, 64)
            except BlockingIOError:
                return packets
            _, port = struct.unpack_from("!HH", datagram, UDP_OFFSET)
            has_audio = len(datagram) > PAYLOAD_OFFSET and port in self._rtp_ports
            if has_audio and datagram[RTP_OFFSET + 1] & 0x7F == PCMU_PAYLOAD_TYPE:
                seconds, nanoseconds = struct.unpack("qq", timestamp)
                samples = decode_ulaw(datagram[PAYLOAD_OFFSET:])
                packets.append(RtpPacket(seconds + nanoseconds / 1e9, samples))

    def close(self):
        self._socket.close()

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        self.close()


def get_longest_gap_ms(packets):
    """Return the longest interval between two audible packets."""
    times = [packet.arrival_time for packet in packets if packet.is_audible]
    return max(later - earlier for earlier, later in pairwise(times)) * 1000


class RtpListener(Listener):
    def __init__(self, phone):
        self._phone = phone

    def capture_samples(self, duration_sec):
        with RtpCapture(self._phone) as capture:
            time.sleep(duration_sec)
            return np.concatenate([[], *(packet.samples for packet in capture.read_packets())])
