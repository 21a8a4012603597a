"""The identifiers that go with each log record, and the request log."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"


def bind_log_fields(**fields: object) -> None:
    """Add `fields` to the log records of the current request, job or call worker step."""
    g.log_fields = get_log_fields() | fields


def get_log_fields() -> dict[str, object]:
    fields: dict[str, object] = g.get("log_fields", {}) if has_app_context() else {}
    return fields


def init_request_log(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _start_request() -> None:
    g.start_time = time.perf_counter()
    bind_log_fields(request_id=uuid4().hex)


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = str(get_log_fields()["request_id"])
    # The route stands in for the URL, which can hold a signature or search text.
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "resource_id": (request.view_args or {}).get("id"),
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
        "remote_address": request.remote_addr,
    }
    logger.info("Request completed", extra={"fields": fields})
    return response
