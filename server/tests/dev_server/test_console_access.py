import pytest

from deskline.app import create_api
from dev.clock import FakeClock
from dev.console.page import register_console


@pytest.fixture(scope="module")
def console_client():
    app = create_api()
    app.extensions["clock"] = FakeClock()
    register_console(app)
    return app.test_client()


def test_console_answers_on_loopback(console_client):
    assert console_client.get("/dev/static/console.js").status_code == 200


@pytest.mark.parametrize(
    "request_options",
    [
        {"environ_base": {"REMOTE_ADDR": "192.0.2.1"}},
        {"headers": {"Host": "other.example"}},
        {"headers": {"Origin": "https://other.example"}},
        {"headers": {"Origin": "null"}},
    ],
)
def test_console_is_hidden_from_other_hosts(console_client, request_options):
    assert console_client.get("/dev/static/console.js", **request_options).status_code == 404


def test_production_api_has_no_console_route():
    assert not [rule for rule in create_api().url_map.iter_rules() if rule.rule.startswith("/dev/")]
