import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from deskline.core.jobs import LOG_FIELDS_HEADER, forward_log_fields
from deskline.core.logs import bind_log_fields
from deskline.production.json_logs import JsonFormatter
from tests.factories import create_company, create_user
from tests.support.api_client import ApiClient

logger = logging.getLogger("deskline.test")


@pytest.fixture
def read_entries(app, caplog):
    caplog.set_level(logging.INFO, "deskline")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_with_its_id_and_user(read_entries, sign_in):
    user = create_user(create_company())

    response = sign_in(user).get("/me")

    [entry] = read_entries()
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["route"], entry["status"], entry["user_id"]) == ("/me", 200, str(user.id))


def test_request_log_omits_url_and_body(read_entries, anonymous_client):
    anonymous_client.get("/internal/media/secret/00000000-0000-0000-0000-000000000000.wav?a=secret")
    anonymous_client.post("/auth/refresh", json={"refreshToken": "secret"})

    assert [entry["status"] for entry in read_entries()] == [404, 401]
    assert "secret" not in json.dumps(read_entries())


def test_database_error_is_logged_without_row_values(read_entries):
    company = create_company(domain="confidential.example")
    with pytest.raises(IntegrityError) as raised:
        create_company(domain=company.domain)

    logger.error("Job raised %r", raised.value, exc_info=raised.value)

    [entry] = read_entries()
    assert "uq_companies_domain" in entry["error"]
    assert "confidential" not in json.dumps(entry)


def test_job_message_carries_the_bound_fields(app):
    headers = {}
    bind_log_fields(call_id="call-1")

    forward_log_fields(headers)

    assert headers[LOG_FIELDS_HEADER] == {"call_id": "call-1"}


def test_unhandled_exception_is_logged_without_the_path(app, read_entries, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setitem(app.view_functions, "media.get_sound", lambda name: 1 / 0)
    app.view_functions["media.get_sound"].allows_anonymous = True

    response = ApiClient(app).get("/sounds/secret.wav")

    assert (response.status_code, response.json["code"]) == (500, "internal_server_error")
    assert read_entries()[0]["error"] == "ZeroDivisionError: division by zero"
    assert "secret" not in json.dumps(read_entries())
