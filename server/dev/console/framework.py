"""What a console module builds on."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import TypeVar

from flask_openapi3 import APIBlueprint

from deskline.core.api import View
from deskline.core.errors import ConflictError

Fake = TypeVar("Fake")


@dataclass(frozen=True)
class Panel:
    """A card that renders templates/<name>.html with the result of `get_context`."""

    name: str
    title: str
    get_context: Callable[[], Mapping[str, object]] = dict
    order: int = 50


def create_console_blueprint(name: str) -> APIBlueprint:
    """Its routes are under /dev, need no token, and answer on loopback only."""
    return APIBlueprint(f"dev_{name}", __name__, url_prefix="/dev", doc_ui=False)


def allow_lan(view: View) -> View:
    """Let a phone on the network call `view`. Apply it below the route decorator."""
    view.__dict__["allows_lan"] = True
    return view


def require_fake(dependency: object, fake_class: type[Fake]) -> Fake:
    if not isinstance(dependency, fake_class):
        raise ConflictError("not_fake", f"This needs {fake_class.__name__}, which is not in use.")
    return dependency
