"""The base of every request, response and event schema."""

from functools import cache
from typing import Any
from uuid import UUID

from flask import Response
from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    def to_response(self, status_code: int = 200) -> Response:
        return Response(self.model_dump_json(), status_code, mimetype="application/json")


class RequestSchema(Schema):
    """Input from a client: its text must be storable in PostgreSQL."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cached, because flask-openapi3 calls it for each request with a query or header."""
        return super().model_json_schema(*args, **kwargs)

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: Any) -> Any:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and not is_storable_text(item) for item in items):
            raise ValueError("Remove the unsupported characters.")
        return value


class IdPath(RequestSchema):
    id: UUID


def is_storable_text(text: str) -> bool:
    """Return False if `text` has a NUL character or a lone surrogate."""
    return not any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text)
