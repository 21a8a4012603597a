import pytest

from tests.factories import create_company
from tests.queues.factories import QueueDriver, set_status


@pytest.fixture
def company(app):
    return create_company(contact_center_enabled=True)


@pytest.fixture
def support(calls, company):
    return QueueDriver(calls, company, "Support", "500")


@pytest.fixture
def sales(calls, company):
    return QueueDriver(calls, company, "Sales", "510")


@pytest.fixture
def waiting_caller(support, maya):
    support.sign_in(maya)
    set_status(maya, "notReady", "Lunch")
    return support.add_caller()
