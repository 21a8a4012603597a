"""The Flask application class and the blueprint factory of the REST API."""

import logging
from collections.abc import Callable
from typing import Any, TypeVar

from flask import Flask, Request, Response, request
from flask.sessions import SessionInterface
from flask_openapi3 import APIBlueprint, OpenAPI, Tag

from deskline.core.errors import INVALID_INPUT_MESSAGE, ErrorResponse, InvalidInputError
from deskline.core.schemas import Schema

logger = logging.getLogger(__name__)

BEARER_SCHEME = "accessToken"

View = TypeVar("View", bound=Callable[..., Any])


class ApiRequest(Request):
    def get_json(self, *args: Any, **kwargs: Any) -> Any:
        """Refuse a body that is neither empty nor a JSON object."""
        try:
            body = super().get_json(*args, **kwargs)
        except RecursionError:
            body = None
        # flask-openapi3 would take anything else for {}, or parse a string a second time.
        if not isinstance(body, dict) and self.get_data():
            raise InvalidInputError("invalid_json", INVALID_INPUT_MESSAGE)
        return body


class NoCookieSessions(SessionInterface):
    """Flask's default prepares a cookie signer for every request and socket event."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None


class Application(OpenAPI):
    """Lets a view return a schema instance, or None for 204 No Content."""

    request_class = ApiRequest
    session_interface = NoCookieSessions()

    def make_response(self, rv: Any) -> Response:
        body, *status_and_headers = rv if isinstance(rv, tuple) else (rv,)
        if body is None:
            return Response(status=204)
        if isinstance(body, Schema):
            body = body.to_response()
        return super().make_response((body, *status_and_headers) if status_and_headers else body)

    def log_exception(self, exc_info: Any) -> None:
        # Flask's own message has the request path, which can hold a signature.
        logger.error("Unhandled exception in %s", request.endpoint, exc_info=exc_info)


def create_blueprint(name: str) -> APIBlueprint:
    """Create a feature's blueprint. Its routes need an access token unless marked public."""
    return APIBlueprint(
        name,
        name,
        abp_tags=[Tag(name=name)],
        # Unless 422 is declared, flask-openapi3 documents it as an array.
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
    )


def allow_anonymous(view: View) -> View:
    """Mark `view` as public. Apply it below the route decorator."""
    view.__dict__["allows_anonymous"] = True
    return view


def is_public_view(view: Callable[..., Any]) -> bool:
    return getattr(view, "allows_anonymous", False)
