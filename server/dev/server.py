"""Runs the API, the workers and the dev console in one process."""

import logging
import signal
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import gevent
from flask import Flask
from flask_cors import CORS
from gevent.event import Event
from gevent.pywsgi import WSGIServer
from sqlalchemy.exc import DBAPIError

from deskline.app import create_app
from deskline.core.transactions import transaction
from deskline.devices.endpoints import sync_all_endpoints
from deskline.gateways.telephony import TelephonyUnavailableError
from deskline.settings import load_settings
from dev.accounts import ACCOUNTS
from dev.clock import FakeClock
from dev.console.page import register_console
from dev.databases import create_temporary_database, explain_database_error, prepare_database
from dev.gateways import create_dev_gateways
from dev.seed import seed_empty_database
from dev.settings import DevSettings
from dev.workers import start_workers


@click.command()
@click.option("--temporary-database", is_flag=True, help="Use a database that is dropped on exit.")
def run_dev_server(temporary_database: bool) -> None:
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    settings = load_settings(DevSettings)
    server = bind_server(settings)
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, stop_event.set)
    with ExitStack() as cleanup:
        open_storage(settings, cleanup, is_temporary=temporary_database)
        app = create_dev_app(settings)
        load_sample_data(app)
        start_workers(app, cleanup)
        server.application = app
        server.start()
        print_addresses(settings)
        stop_event.wait()
        # The workers would log errors once their database is dropped.
        logging.disable()


def bind_server(settings: DevSettings) -> WSGIServer:
    server = WSGIServer((settings.api_host, settings.api_port), log=None)
    try:
        server.init_socket()
    except OSError as error:
        raise click.ClickException(
            f"Port {settings.api_port} is unavailable. Stop its process, or set API_PORT."
        ) from error
    return server


def open_storage(settings: DevSettings, cleanup: ExitStack, *, is_temporary: bool) -> None:
    url = settings.database_url
    try:
        if is_temporary:
            settings.database_url = cleanup.enter_context(create_temporary_database(url))
            settings.media_directory = Path(cleanup.enter_context(TemporaryDirectory()))
        else:
            prepare_database(url)
    except DBAPIError as error:
        raise click.ClickException(explain_database_error(error, url)) from error


def create_dev_app(settings: DevSettings) -> Flask:
    app = create_app(settings, create_dev_gateways(settings), FakeClock())
    preview_origins = [
        f"http://{host}:{settings.preview_port}" for host in ("localhost", "127.0.0.1")
    ]
    CORS(app, origins=preview_origins, max_age=600, expose_headers=["Date"])
    register_console(app)
    return app


def load_sample_data(app: Flask) -> None:
    try:
        with app.app_context(), transaction():
            sync_all_endpoints()
            seed_empty_database()
    except TelephonyUnavailableError as error:
        raise click.ClickException(
            f"Cannot use Asterisk ({error}). Start it, or unset ASTERISK_URL."
        ) from error


def print_addresses(settings: DevSettings) -> None:
    click.echo(f"API          {settings.public_url}")
    click.echo(f"Dev console  http://localhost:{settings.api_port}/dev/")
    click.echo("Test logins (domain, user ID, password)")
    for account in ACCOUNTS:
        detail = "MFA code in the dev console" if account.mfa_enabled else account.role
        credentials = f"{account.domain}  {account.user_id:<13} {account.password}"
        click.echo(f"  {credentials}  ext. {account.extension}, {detail}")
