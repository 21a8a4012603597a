"""Print the OpenAPI document: `python -m deskline.openapi`."""

import json
from typing import Any

from flask_openapi3.utils import parse_rule
from pydantic import BaseModel, create_model
from pydantic.json_schema import models_json_schema

from deskline.app import create_api
from deskline.core.api import BEARER_SCHEME, Application, is_public_view
from deskline.core.events import Event


def create_server_events_model() -> type[BaseModel]:
    """Create the model that maps each socket event name to its payload."""
    events = sorted(Event.__subclasses__(), key=lambda event: event.event_name)
    fields: dict[str, Any] = {event.event_name: (event, ...) for event in events}
    return create_model("ServerEvents", **fields)


def declare_security(app: Application, document: dict[str, Any]) -> None:
    """Require the access token in each operation whose view is not public."""
    for rule in app.url_map.iter_rules():
        is_public = is_public_view(app.view_functions[rule.endpoint])
        for method, operation in document["paths"].get(parse_rule(rule.rule), {}).items():
            if method.upper() in (rule.methods or ()):
                operation["security"] = [] if is_public else [{BEARER_SCHEME: []}]


def build_openapi_document() -> dict[str, Any]:
    app = create_api()
    document = app.api_doc
    declare_security(app, document)
    _, event_schemas = models_json_schema(
        [(create_server_events_model(), "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = event_schemas["$defs"] | document["components"].get("schemas", {})
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
