"""The application as every production process creates it."""

from collections.abc import Callable

from flask import Flask
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from deskline.app import create_app
from deskline.core.clock import Clock, SystemClock
from deskline.core.dependencies import Gateways
from deskline.production.gateways import create_gateways
from deskline.production.json_logs import configure_logging
from deskline.production.settings import ProductionSettings
from deskline.settings import Settings, load_settings


def create_production_app(
    app_factory: Callable[[Settings, Gateways, Clock], Flask] = create_app,
) -> Flask:
    settings = load_settings(ProductionSettings)
    configure_logging(settings.log_level)
    app = app_factory(settings, create_gateways(settings), SystemClock())
    app.config.update({name.upper(): value for name, value in settings if name.startswith("mail_")})
    Mail(app)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
