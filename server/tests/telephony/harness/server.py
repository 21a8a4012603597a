"""The Deskline server on a temporary database, with Redis and Asterisk."""

import os
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
import sqlalchemy as sa

from deskline.core.database import build_engine_url
from dev.databases import DEFAULT_DATABASE_URL, create_temporary_database
from tests.telephony.harness.network import is_port_open
from tests.telephony.harness.processes import ManagedProcess, start_processes

SERVER_DIRECTORY = Path(__file__).parents[3]
API_PORT = 8000
API_URL = f"http://127.0.0.1:{API_PORT}"
REDIS_PORT = 6379


@dataclass
class Server:
    api: ManagedProcess
    call_worker: ManagedProcess
    database: sa.Engine
    console: httpx.Client

    def start(self):
        """Start whichever processes are not running."""
        start_processes(self.api, self.call_worker)

    def query(self, statement, **parameters):
        with self.database.begin() as connection:
            return connection.execute(sa.text(statement), parameters).all()


def create_redis(directory):
    command = ["redis-server", "--port", REDIS_PORT, "--save", "", "--dir", directory]
    return ManagedProcess(command, directory / "redis.log", lambda: is_port_open(REDIS_PORT))


def create_database():
    """The network namespace has no route to the host, so DATABASE_URL must name a Unix socket."""
    return create_temporary_database(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))


@contextmanager
def run_server(asterisk, directory):
    with ExitStack() as cleanup:
        database_url = cleanup.enter_context(create_database())
        cleanup.enter_context(create_redis(directory))
        environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{REDIS_PORT}",
            "API_PORT": str(API_PORT),
            "PUBLIC_URL": API_URL,
            "PREVIEW_PORT": "8081",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "ASTERISK_URL": asterisk.url,
            "ASTERISK_PASSWORD": asterisk.password,
            "SIP_WEBSOCKET_URL": asterisk.websocket_url,
        }

        def create_process(role, is_ready):
            command = [sys.executable, "-m", "tests.telephony.harness.server_entry", role]
            log_path = directory / f"{role}.log"
            process = ManagedProcess(
                command, log_path, is_ready, environment=environment, directory=SERVER_DIRECTORY
            )
            cleanup.callback(process.kill)
            return process

        server = Server(
            api=create_process("api", lambda: is_port_open(API_PORT)),
            call_worker=create_process("call-worker", asterisk.has_event_consumer),
            database=sa.create_engine(build_engine_url(database_url), poolclass=sa.NullPool),
            console=cleanup.enter_context(create_http_client(f"{API_URL}/dev")),
        )
        server.start()
        yield server


def create_http_client(base_url, access_token=None):
    headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
    return httpx.Client(base_url=base_url, headers=headers, timeout=30, trust_env=False)
