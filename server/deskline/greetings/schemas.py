from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from deskline.core.schemas import RequestSchema, Schema
from deskline.media.schemas import AudioSchema
from deskline.media.uploads import UploadForm

GreetingName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]


class GreetingScope(StrEnum):
    USER = "user"
    COMPANY = "company"


class CreateGreetingForm(UploadForm):
    name: GreetingName


class RenameGreetingRequest(RequestSchema):
    name: GreetingName


class ActivateGreetingRequest(RequestSchema):
    rule_id: UUID | None = Field(default=None, description="Omit it to set the default greeting.")


class GreetingRuleSchema(Schema):
    id: UUID
    name: str


class GreetingSchema(AudioSchema):
    id: UUID
    owner_id: UUID
    scope: GreetingScope
    name: str
    active: bool = Field(description="It is the default or a rule names it; it cannot be deleted.")
    is_default: bool
    rules: list[GreetingRuleSchema]
    created_at: datetime


class GreetingList(Schema):
    items: list[GreetingSchema]
