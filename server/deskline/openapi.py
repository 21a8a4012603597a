"""Print the OpenAPI document: `python -m deskline.openapi`."""

import json
from typing import Any

from pydantic import BaseModel, create_model
from pydantic.json_schema import models_json_schema

from deskline.app import create_api
from deskline.core.events import Event


def create_server_events_model() -> type[BaseModel]:
    """Create the model that maps each socket event name to its payload."""
    events = sorted(Event.__subclasses__(), key=lambda event: event.event_name)
    fields: dict[str, Any] = {event.event_name: (event, ...) for event in events}
    return create_model("ServerEvents", **fields)


def build_openapi_document() -> dict[str, Any]:
    document = create_api().api_doc
    _, event_schemas = models_json_schema(
        [(create_server_events_model(), "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = event_schemas["$defs"] | document["components"].get("schemas", {})
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
