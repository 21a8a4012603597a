"""A real SIP phone, driven through baresip's control socket."""

import itertools
import json
import socket
import threading
import time
from urllib.parse import quote, unquote

import numpy as np

from tests.telephony.harness.audio import Listener, write_tone
from tests.telephony.harness.network import ASTERISK_IP, is_port_open
from tests.telephony.harness.processes import ManagedProcess
from tests.telephony.harness.sip_responses import RedirectServer
from tests.waiting import wait_until

CONFIG_TEMPLATE = """
sip_listen {ip}:{sip_port}
net_interface {ip}
ctrl_tcp_listen 127.0.0.1:{control_port}
audio_source aufile,{directory}/tone.wav
audio_player aubridge,speaker
audio_alert aubridge,alert
audio_path {directory}
snd_path {directory}
rtp_ports {rtp_ports.start}-{rtp_ports.stop}
module_path /usr/lib/baresip/modules
module g711.so
module aufile.so
module aubridge.so
module sndfile.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
"""
WAV_HEADER_SIZE = 44
PORTS_PER_PHONE = 40
sip_ports = itertools.count(12000, PORTS_PER_PHONE)


class SipPhone(Listener):
    def __init__(self, directory, ip, username, tone, account_parameters):
        self.username = username
        self.tone = tone
        self.sip_port = next(sip_ports)
        self._directory = directory / f"phone-{self.sip_port}"
        self._directory.mkdir()
        self._ip = ip
        self._events = []
        self._responses = {}
        control_port = self.sip_port + 2
        self.rtp_ports = range(self.sip_port + 4, self.sip_port + PORTS_PER_PHONE - 2)
        write_tone(self._directory / "tone.wav", tone, duration_sec=300)
        (self._directory / "accounts").write_text(
            f"<sip:{username}@{ASTERISK_IP}>;{account_parameters}\n"
        )
        (self._directory / "config").write_text(
            CONFIG_TEMPLATE.format(
                ip=ip,
                sip_port=self.sip_port,
                control_port=control_port,
                rtp_ports=self.rtp_ports,
                directory=self._directory,
            )
        )
        self._process = ManagedProcess(
            ["baresip", "-4", "-s", "-f", self._directory],
            self._directory / "baresip.log",
            lambda: is_port_open(control_port),
        )
        self._process.start()
        self._control_socket = socket.create_connection(("127.0.0.1", control_port))
        threading.Thread(target=self._read_messages, daemon=True).start()

    def dial(self, number):
        self._run_command("dial", f"sip:{quote(number, safe='+*')}@{ASTERISK_IP}")

    def wait_for_ring(self):
        """Return the caller's number and display name."""
        event = self._take_event("CALL_INCOMING")
        number = event["peeruri"].removeprefix("sip:").partition("@")[0]
        return unquote(number), event.get("peerdisplayname", "")

    def answer(self):
        self._run_command("accept")
        self.wait_for_answer()

    def wait_for_ringback(self):
        self._take_event("CALL_RINGING")

    def wait_for_answer(self):
        self._take_event("CALL_ESTABLISHED")

    def hang_up(self):
        """End the call, or reject a ringing one with 486 Busy Here."""
        self._run_command("hangup")
        self.wait_for_hangup()

    def wait_for_hangup(self):
        """Return the reason, which is the SIP status for a refused call."""
        return self._take_event("CALL_CLOSED")["param"]

    def press_keys(self, digits):
        for digit in digits:
            self._run_command("sndcode", digit)
            time.sleep(0.2)

    @property
    def received_keys(self):
        events = [event for event in self._events if event["type"] == "CALL_DTMF_START"]
        return "".join(event["param"] for event in events)

    def toggle_mute(self):
        self._run_command("mute")

    def hold(self):
        self._run_command("hold")

    def resume(self):
        self._run_command("resume")

    def transfer(self, number):
        """Press the phone's own Transfer key, which sends REFER."""
        self._run_command("transfer", f"sip:{number}@{ASTERISK_IP}")

    def wait_for_transfer_failure(self):
        return self._take_event("TRANSFER_FAILED")["param"]

    def forward_calls(self, number):
        """Answer each INVITE with 302. baresip has no such setting, so a socket takes its port."""
        self._process.kill()
        return RedirectServer(self._ip, self.sip_port, number)

    def capture_samples(self, duration_sec):
        start_sizes = {path: path.stat().st_size for path in self._directory.glob("*-dec.wav")}
        time.sleep(duration_sec)
        audio = b"".join(
            path.read_bytes()[max(start_sizes.get(path, 0), WAV_HEADER_SIZE) :]
            for path in sorted(self._directory.glob("*-dec.wav"))
        )
        return np.frombuffer(audio, "<i2").astype(float)

    def close(self):
        if self._process.is_running:
            self._run_command("hangup")
        self._process.kill()
        self._control_socket.close()
        for path in self._directory.glob("*.wav"):
            path.unlink()

    def _take_event(self, event_type):
        def find_event():
            return next((event for event in self._events if event["type"] == event_type), None)

        event = wait_until(find_event, f"{event_type} on {self.username}")
        self._events.remove(event)
        return event

    def _run_command(self, command, parameters=""):
        token = str(len(self._responses))
        payload = json.dumps({"command": command, "params": parameters, "token": token}).encode()
        self._control_socket.sendall(b"%d:%s," % (len(payload), payload))
        wait_until(lambda: token in self._responses, f"baresip to run {command}")

    def _read_messages(self):
        """Read netstrings, `<length>:<JSON>,`, until baresip exits."""
        buffer = b""
        while chunk := self._receive_chunk():
            buffer += chunk
            while b":" in buffer:
                length, _, remainder = buffer.partition(b":")
                if len(remainder) <= int(length):
                    break
                message, buffer = json.loads(remainder[: int(length)]), remainder[int(length) + 1 :]
                if message.get("event"):
                    self._events.append(message)
                elif message.get("response"):
                    self._responses[message["token"]] = message

    def _receive_chunk(self):
        try:
            return self._control_socket.recv(65536)
        except OSError:
            return b""
