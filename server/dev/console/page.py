"""The console's page, and the registration and access control of all its routes."""

from ipaddress import ip_address
from pathlib import Path
from urllib.parse import urlsplit

from flask import Blueprint, Response, current_app, render_template, request, send_from_directory

from deskline.core.api import Application, allow_anonymous
from deskline.core.errors import NotFoundError
from dev.console.framework import Panel
from dev.discovery import import_submodules

LOOPBACK_HOST_NAMES = ("localhost", "127.0.0.1", "::1")
FONT_DIRECTORY = (
    Path(__file__).parents[3] / "node_modules/@expo-google-fonts/atkinson-hyperlegible-next"
)

page_blueprint = Blueprint("dev_page", __name__, url_prefix="/dev", template_folder="templates")


def register_console(app: Application) -> None:
    app.register_blueprint(page_blueprint)
    for module in import_submodules("dev.console"):
        if blueprint := getattr(module, "blueprint", None):
            app.register_api(blueprint)
    for endpoint, view in app.view_functions.items():
        if endpoint.startswith("dev_"):
            allow_anonymous(view)
    app.before_request(reject_remote_request)


def reject_remote_request() -> None:
    if request.endpoint is None or not request.endpoint.startswith("dev_"):
        return
    if getattr(current_app.view_functions[request.endpoint], "allows_lan", False):
        return
    # The host names keep out other sites that are open in the developer's browser.
    host_names = {urlsplit(url).hostname for url in (request.host_url, request.origin) if url}
    is_loopback = request.remote_addr is not None and ip_address(request.remote_addr).is_loopback
    if not is_loopback or not host_names.issubset(LOOPBACK_HOST_NAMES):
        raise NotFoundError


@page_blueprint.get("/")
def show_console() -> str:
    panels: list[Panel] = [
        panel
        for module in import_submodules("dev.console")
        for panel in getattr(module, "PANELS", ())
    ]
    contents = [
        (panel, render_template(f"{panel.name}.html", **panel.get_context()))
        for panel in sorted(panels, key=lambda panel: panel.order)
    ]
    return render_template("page.html", contents=contents)


@page_blueprint.get("/static/<name>")
def get_static_file(name: str) -> Response:
    return send_from_directory(Path(__file__).with_name("static"), name)


@page_blueprint.get("/fonts/<weight>.ttf")
def get_font(weight: str) -> Response:
    return send_from_directory(FONT_DIRECTORY, f"{weight}/AtkinsonHyperlegibleNext_{weight}.ttf")
