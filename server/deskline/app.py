"""The application factories of the API and of the workers."""

from flask import Flask
from flask_openapi3 import Info
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from deskline.auth.middleware import init_auth
from deskline.core import errors
from deskline.core.api import BEARER_SCHEME, Application
from deskline.core.clock import Clock
from deskline.core.database import init_database
from deskline.core.dependencies import Gateways
from deskline.core.jobs import init_jobs
from deskline.core.logs import init_request_log
from deskline.core.rate_limits import init_rate_limits
from deskline.core.transactions import finish_request_transaction
from deskline.features import import_feature_modules
from deskline.media.uploads import prepare_upload
from deskline.realtime.server import init_socket
from deskline.settings import Settings

# Upload routes raise the limit for their own requests.
MAX_BODY_SIZE_BYTES = 64 * 1024


def create_api() -> Application:
    """Create an application with every route and no connection to a service."""
    app = Application(
        "deskline",
        info=Info(title="Deskline API", version="1.0.0"),
        security_schemes={BEARER_SCHEME: {"type": "http", "scheme": "bearer"}},
        validation_error_model=errors.ErrorResponse,
        validation_error_callback=errors.render_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    # First, so that its hooks enclose those of the features.
    init_request_log(app)
    app.register_error_handler(errors.ApiError, errors.render_api_error)
    app.register_error_handler(HTTPException, errors.render_http_error)
    app.register_error_handler(PoolTimeoutError, errors.render_pool_timeout)
    for module in import_feature_modules("routes"):
        app.register_api(module.blueprint)
    return app


def create_app(settings: Settings, gateways: Gateways, clock: Clock) -> Application:
    app = create_api()
    _init_services(app, settings, gateways, clock)
    app.config.update(MAX_CONTENT_LENGTH=MAX_BODY_SIZE_BYTES)
    init_auth(app)
    init_rate_limits(app, settings.redis_url or "memory://")
    app.before_request(prepare_upload)
    app.after_request(finish_request_transaction)
    for module in import_feature_modules("commands"):
        for group in module.groups:
            app.cli.add_command(group)
    return app


def create_worker_app(settings: Settings, gateways: Gateways, clock: Clock) -> Flask:
    """Create an application with no routes or commands, which saves memory and start-up time."""
    app = Flask("deskline", static_folder=None)
    _init_services(app, settings, gateways, clock)
    return app


def _init_services(app: Flask, settings: Settings, gateways: Gateways, clock: Clock) -> None:
    app.config.update(SECRET_KEY=settings.secret_key)
    app.extensions.update(settings=settings, gateways=gateways, clock=clock)
    for module_name in ("models", "tasks", "receivers"):
        import_feature_modules(module_name)
    init_database(app, settings.database_url)
    init_jobs(app, settings.redis_url or "memory://localhost/")
    init_socket(app, settings.redis_url)
