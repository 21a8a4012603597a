"""The production processes, started as the manual says from the files of the server's image."""

import compileall
import os
import shlex
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack, closing, contextmanager
from pathlib import Path
from secrets import token_hex

import httpx
import sqlalchemy as sa

from deskline.core.database import build_engine_url
from tests.support.relay import start_relay
from tests.telephony.harness.mailbox import SMTP_PORT, start_mailbox
from tests.telephony.harness.manual import get_service_commands
from tests.telephony.harness.processes import ManagedProcess, start_processes
from tests.telephony.harness.server import (
    API_URL,
    REDIS_PORT,
    SERVER_DIRECTORY,
    create_database,
    create_http_client,
    create_redis,
)
from tests.waiting import wait_for_value

STOP_TIMEOUT_SEC = 90


class Deployment:
    def __init__(self, asterisk, directory, database_url, mailbox, relay):
        self.mailbox = mailbox
        self.relay = relay
        self.media_directory = directory / "media"
        self.database = sa.create_engine(build_engine_url(database_url), poolclass=sa.NullPool)
        self.environment = build_environment(asterisk, relay) | {
            "DATABASE_URL": database_url,
            "MEDIA_DIRECTORY": str(self.media_directory),
        }
        self._release_directory = copy_release(directory / "release")
        self._redis = create_redis(directory)
        commands = get_service_commands()
        self._migration_command = commands.pop("migrate")
        probes = {"api": is_api_ready, "call-worker": asterisk.has_event_consumer}
        self.services = {
            name: ManagedProcess(
                shlex.split(command),
                directory / f"{name}.log",
                # A job waits in Redis until its worker is up.
                probes.get(name, lambda: True),
                environment=self.environment,
                directory=self._release_directory,
            )
            for name, command in commands.items()
        }

    def start(self):
        self._redis.start()
        self.run_command(self._migration_command)
        start_processes(*self.services.values())

    def stop(self):
        """Send SIGTERM to each service, as a supervisor does, and wait for it to exit."""
        for service in self.services.values():
            os.kill(service.pid, signal.SIGTERM)
        wait_for_value(self._list_running_services, [], STOP_TIMEOUT_SEC)

    def close(self):
        for process in (*self.services.values(), self._redis):
            process.kill()

    def erase(self):
        """Stop every process and leave no table, media file or queued job."""
        self.close()
        with self.database.begin() as connection:
            connection.execute(sa.text("DROP SCHEMA public CASCADE; CREATE SCHEMA public"))
        shutil.rmtree(self.media_directory, ignore_errors=True)
        self.media_directory.mkdir()

    def run_command(self, command, stdin=""):
        """Run a shell command as the operator, and return its output."""
        result = subprocess.run(
            command,
            shell=True,
            input=stdin,
            capture_output=True,
            text=True,
            env=os.environ | self.environment,
            cwd=self._release_directory,
        )
        assert result.returncode == 0, f"{command}: {result.stderr}"
        return result.stdout

    def read_logs(self):
        return "".join(service.read_log() for service in self.services.values())

    def _list_running_services(self):
        return [name for name, service in self.services.items() if service.is_running]


def build_environment(asterisk, relay):
    return {
        "PATH": f"{Path(sys.executable).absolute().parent}:{os.environ['PATH']}",
        "PYTHONPATH": "",
        "WEB_CONCURRENCY": "2",
        "SECRET_KEY": token_hex(),
        "PUBLIC_URL": API_URL,
        "REDIS_URL": f"redis://127.0.0.1:{REDIS_PORT}",
        "ASTERISK_URL": asterisk.url,
        "ASTERISK_PASSWORD": asterisk.password,
        "SIP_WEBSOCKET_URL": asterisk.websocket_url,
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(SMTP_PORT),
        "MAIL_USE_TLS": "false",
        "MAIL_DEFAULT_SENDER": "Deskline <phone@example.com>",
        "PUSH_WEBHOOK_URL": f"{relay.url}/push",
        "PUSH_WEBHOOK_SECRET": token_hex(),
        "SMS_WEBHOOK_URL": f"{relay.url}/sms",
        "SMS_WEBHOOK_SECRET": token_hex(),
    }


def copy_release(directory):
    """Copy what .dockerignore lets into the image, which leaves out dev/ and tests/."""
    directory.mkdir()
    patterns = (SERVER_DIRECTORY / ".dockerignore").read_text().split()
    for name in (pattern[1:] for pattern in patterns if pattern.startswith("!")):
        source = SERVER_DIRECTORY / name
        (shutil.copytree if source.is_dir() else shutil.copy)(source, directory / name)
    compileall.compile_dir(directory, quiet=1)
    return directory


def is_api_ready():
    with create_http_client(API_URL) as client:
        try:
            return client.get("/ready").is_success
        except httpx.TransportError:
            return False


@contextmanager
def run_deployment(asterisk, directory):
    with ExitStack() as cleanup:
        services = (create_database(), start_mailbox(), start_relay())
        deployment = Deployment(asterisk, directory, *map(cleanup.enter_context, services))
        cleanup.enter_context(closing(deployment))
        deployment.erase()
        deployment.start()
        yield deployment
