from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from deskline.companies.models import Role
from deskline.core.schemas import RequestSchema, Schema

list_time_zones = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("Choose a time zone such as America/New_York.")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class UpdateProfileRequest(RequestSchema):
    time_zone: TimeZoneName


class CompanySchema(Schema):
    name: str
    region: str
    time_zone: str
    emergency_numbers: list[str]


class BusinessNumberSchema(Schema):
    e164: str
    label: str
    allows_voice: bool
    allows_sms: bool
    is_primary: bool


class UserSchema(Schema):
    id: UUID
    domain: str
    user_id: str = Field(description="The name that the user signs in with.")
    extension: str
    display_name: str
    email: str
    role: Role
    time_zone: str
    mfa_enabled: bool
    business_numbers: list[str] = Field(description="The caller IDs, primary first.")
    primary_caller_id: str | None
    numbers: list[BusinessNumberSchema]
    contact_center_enabled: bool
    has_desk_phone: bool
    company: CompanySchema
