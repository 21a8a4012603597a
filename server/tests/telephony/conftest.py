import os
from contextlib import closing

import pytest

from tests.telephony.harness.asterisk import Asterisk
from tests.telephony.harness.carrier import Carrier
from tests.telephony.harness.phones import PhoneFactory
from tests.telephony.harness.preview import export_preview


def pytest_xdist_setupnodes():
    """Export the app once, before the parallel workers start."""
    export_preview()
    os.environ["SKIP_EXPORT"] = "1"


@pytest.fixture(scope="session")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("logs")


@pytest.fixture(scope="session")
def shared_asterisk(log_directory):
    with Asterisk(log_directory) as asterisk:
        yield asterisk


@pytest.fixture
def asterisk(shared_asterisk):
    """Asterisk, started again if the previous test killed it."""
    shared_asterisk.start()
    return shared_asterisk


@pytest.fixture(scope="session")
def shared_carrier():
    return Carrier()


@pytest.fixture
def carrier(shared_carrier):
    shared_carrier.reset()
    return shared_carrier


@pytest.fixture
def gateway(asterisk):
    """A gateway of the test's own. Its `receive_event` would displace the call worker."""
    with closing(asterisk.create_gateway()) as gateway:
        yield gateway


@pytest.fixture
def phones(tmp_path, carrier, gateway):
    with closing(PhoneFactory(tmp_path, carrier, gateway)) as phones:
        yield phones
