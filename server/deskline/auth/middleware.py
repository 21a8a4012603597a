"""Authentication of every request, ahead of input validation."""

from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager

from deskline.auth.tokens import InvalidTokenError, authenticate_device
from deskline.core.api import is_public_view
from deskline.core.logs import bind_log_fields


def init_auth(app: Flask) -> None:
    JWTManager(app)
    app.before_request(authenticate_request)


def authenticate_request() -> None:
    # Flask answers OPTIONS and unknown URLs itself, without running a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if is_public_view(current_app.view_functions[request.endpoint]):
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidTokenError
    g.current_device = device = authenticate_device(authorization.token)
    bind_log_fields(user_id=device.user_id, device_id=device.id)
