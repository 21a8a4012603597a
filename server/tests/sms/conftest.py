import pytest

from tests.factories import create_number
from tests.support.messaging import open_sms


@pytest.fixture
def number(user):
    return create_number(user, allows_sms=True, label="Sales")


@pytest.fixture
def thread(client, number):
    return open_sms(client, number).json
