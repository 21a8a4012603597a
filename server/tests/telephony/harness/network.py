"""The addresses that isolate.sh adds to the test's network namespace."""

import os
import socket
import subprocess
from contextlib import contextmanager

ASTERISK_IP = "10.77.0.1"
CARRIER_IP = "10.77.0.2"
OFFICE_IP = "10.77.0.3"
SIP_PORT = 5060


def require_isolation():
    if os.environ.get("DESKLINE_IS_ISOLATED") != "1":
        raise RuntimeError("Start this through tests/telephony/isolate.sh: it binds fixed ports")


def is_port_open(port, host="127.0.0.1"):
    with socket.socket() as probe:
        return probe.connect_ex((host, port)) == 0


@contextmanager
def drop_app_media():
    """Drop UDP to and from ephemeral ports, which only Chromium uses."""
    require_isolation()
    rules = [f"priority 10 ipproto udp {side} 32768-60999 blackhole" for side in ("sport", "dport")]
    for rule in rules:
        subprocess.run(["ip", "rule", "add", *rule.split()], check=True)
    try:
        yield
    finally:
        for rule in rules:
            subprocess.run(["ip", "rule", "delete", *rule.split()], check=True)
