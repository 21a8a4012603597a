from contextlib import ExitStack, closing

import pytest
from playwright.sync_api import sync_playwright

from tests.telephony.harness.app_phone import AppPhone
from tests.telephony.harness.company import Company
from tests.telephony.harness.preview import serve_preview
from tests.telephony.harness.server import run_server
from tests.waiting import wait_for_value


@pytest.fixture(scope="package")
def shared_server(shared_asterisk, log_directory):
    shared_asterisk.start()
    with run_server(shared_asterisk, log_directory) as server:
        yield server


@pytest.fixture
def server(shared_server, asterisk):
    """The server, with the processes that the previous test killed started again."""
    shared_server.start()
    return shared_server


@pytest.fixture(scope="package")
def playwright():
    with serve_preview(), sync_playwright() as playwright:
        yield playwright


@pytest.fixture
def company(server, phones, gateway):
    """A company of the test's own. Once its phones hang up, nothing may remain in Asterisk."""
    company = Company(server, phones)
    yield company
    phones.close()
    company.end_calls()
    wait_for_value(lambda: (gateway.list_channels(), gateway.list_bridges()), ([], []))


@pytest.fixture
def open_app(playwright, company, phones, tmp_path):
    with ExitStack() as cleanup:
        yield lambda employee: cleanup.enter_context(
            closing(AppPhone(playwright, tmp_path, employee.session, phones.allocate_tone()))
        )


@pytest.fixture
def maya(company):
    return company.sign_in("maya")


@pytest.fixture
def maya_app(open_app, maya):
    return open_app(maya)


@pytest.fixture
def customer(phones):
    return phones.start_outside_phone("+12025550142")


@pytest.fixture
def supplier(phones):
    return phones.start_outside_phone("+12025550143")
