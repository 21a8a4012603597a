import logging
import os

import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from deskline.app import create_app
from deskline.core.clock import SystemClock
from deskline.core.database import Base, db
from deskline.core.events import socketio
from deskline.core.rate_limits import limiter
from deskline.core.transactions import rollback_transaction
from deskline.devices.service import create_mobile_device
from deskline.settings import Settings
from dev.databases import DEFAULT_DATABASE_URL, create_temporary_database
from dev.gateways import create_fake_gateways
from tests.factories import create_company, create_user
from tests.support.api_client import ApiClient
from tests.support.call_driver import CallDriver
from tests.support.clock import SteppingClock
from tests.support.socket_events import SocketEventRecorder

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)) as url:
        yield url


@pytest.fixture(scope="session")
def shared_app(database_url, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-32-characters",
        public_url="http://localhost",
        redis_url=None,
        media_directory=tmp_path_factory.mktemp("media"),
    )
    app = create_app(settings, create_fake_gateways(), SystemClock())
    app.testing = True
    app.extensions["celery"].conf.task_always_eager = True
    return app


@pytest.fixture
def clock():
    return SteppingClock()


@pytest.fixture
def gateways():
    return create_fake_gateways()


@pytest.fixture
def app(shared_app, gateways, clock):
    """The application on an empty database, with an application context pushed."""
    shared_app.extensions.update(gateways=gateways, clock=clock)
    limiter.reset()
    with shared_app.app_context():
        yield shared_app
        rollback_transaction()
        delete_all_rows()


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def sign_in(app):
    """Return a function that gives a user's API client, on `device` or on a new mobile."""
    return lambda user, device=None: ApiClient(app, device or create_mobile_device(user))


@pytest.fixture
def company(app):
    return create_company()


@pytest.fixture
def user(company):
    return create_user(company)


@pytest.fixture
def client(user, sign_in):
    """The API client of `user`."""
    return sign_in(user)


@pytest.fixture
def socket_events(app, monkeypatch):
    recorder = SocketEventRecorder()
    monkeypatch.setattr(socketio, "emit", recorder.record)
    return recorder


@pytest.fixture
def calls(app, gateways, clock, caplog):
    """Fails the test on a logged error, because the call worker continues after a failed step."""
    yield CallDriver(app, gateways.telephony, clock)
    records = caplog.get_records("setup") + caplog.get_records("call")
    assert [record.exc_info for record in records if record.levelno >= logging.ERROR] == []


@pytest.fixture
def maya(calls, company):
    return calls.create_employee(company, "201", "Maya Okafor")


@pytest.fixture
def daniel(calls, company):
    return calls.create_employee(company, "204", "Daniel Reyes")


@pytest.fixture
def desk(calls, maya):
    return calls.create_desk_phone(maya.user)


def delete_all_rows():
    for table in reversed(Base.metadata.sorted_tables):
        db.session.execute(table.delete())
    db.session.commit()
