"""Runs deploy/asterisk under chroot, with state of its own."""

import os
import secrets
import shutil
import subprocess
import tempfile
from pathlib import Path

from deskline.gateways.asterisk.gateway import AsteriskGateway
from tests.telephony.harness.network import ASTERISK_IP, CARRIER_IP, require_isolation
from tests.telephony.harness.processes import ManagedProcess

DEPLOY_DIRECTORY = Path(__file__).parents[4] / "deploy" / "asterisk"


class Asterisk(ManagedProcess):
    url = "http://127.0.0.1:8088"
    websocket_url = "ws://127.0.0.1:8088/ws"
    username = "deskline"

    def __init__(self, log_directory):
        require_isolation()
        self.password = secrets.token_hex()
        self._root = Path(os.environ["ASTERISK_ROOT"])
        self._state_directory = Path(tempfile.mkdtemp(dir=self._root / "tmp"))
        self._chroot_path = Path("/tmp") / self._state_directory.name
        shutil.copytree(DEPLOY_DIRECTORY, self._state_directory / "deploy")
        # Without its host name in this file, Asterisk waits for DNS at start-up.
        (self._root / "etc" / "hosts").write_text("127.0.0.1 localhost\n")
        super().__init__(
            ["chroot", self._root, self._chroot_path / "deploy" / "entrypoint.sh"],
            log_directory / "asterisk.log",
            lambda: "fully booted" in self.run_command("core waitfullybooted"),
            environment={
                "ASTERISK_STATE_DIRECTORY": str(self._chroot_path),
                "ASTERISK_PASSWORD": self.password,
                "ASTERISK_LOCAL_IP": ASTERISK_IP,
                "ASTERISK_PUBLIC_IP": ASTERISK_IP,
                "TRUNK_HOST": CARRIER_IP,
                "EMERGENCY_NUMBERS": "911,112,988",
            },
        )

    def create_gateway(self):
        return AsteriskGateway(self.url, self.username, self.password)

    def has_event_consumer(self):
        return "deskline" in self.run_command("ari show websocket sessions")

    def run_command(self, command):
        """Run an Asterisk CLI command, such as `pjsip set logger on`, and return its output."""
        config_path = self._chroot_path / "config" / "asterisk.conf"
        arguments = ["chroot", self._root, "asterisk", "-C", config_path, "-rx", command]
        return subprocess.run(arguments, capture_output=True, text=True, timeout=60).stdout
