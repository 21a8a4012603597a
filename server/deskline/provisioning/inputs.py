"""The rules for an operator's input, from command options and CSV files alike."""

import re
import unicodedata
from collections.abc import Callable
from typing import Annotated, Any

import phonenumbers
from pydantic import AfterValidator, BaseModel, BeforeValidator, EmailStr, Field, StringConstraints

from deskline.auth.schemas import AccountName
from deskline.companies.models import Role
from deskline.companies.schemas import TimeZoneName
from deskline.dialing.numbers import EXTENSION_PATTERN


def require_pattern(pattern: str | re.Pattern[str], message: str) -> Callable[[str], str]:
    def validate_text(text: str) -> str:
        if not re.fullmatch(pattern, text):
            raise ValueError(message)
        return text

    return validate_text


def validate_region(region: str) -> str:
    if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError("Use a two-letter ISO 3166 code, such as US.")
    return region.upper()


Domain = Annotated[
    AccountName,
    AfterValidator(require_pattern(r"[a-z0-9-]+(\.[a-z0-9-]+)+", "Use a form like example.com.")),
]
Username = Annotated[
    AccountName, AfterValidator(require_pattern(r"[\w.@+'-]+", "Use letters, digits and . _ - @."))
]
Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=100),
    BeforeValidator(lambda text: " ".join(unicodedata.normalize("NFC", text).split())),
    AfterValidator(require_pattern(r"[^\x00-\x1f\x7f-\x9f]+", "Remove the control characters.")),
]
Extension = Annotated[str, AfterValidator(require_pattern(EXTENSION_PATTERN, "Use 2 to 6 digits."))]
Region = Annotated[str, AfterValidator(validate_region)]
MaxWaitSec = Annotated[int, Field(ge=30, le=3600)]


class NewCompany(BaseModel):
    domain: Domain
    name: Name
    region: Region
    time_zone: TimeZoneName


class Changes(BaseModel):
    """None leaves a value as it is."""

    def apply_to(self, row: Any) -> None:
        for name, value in self.model_dump(exclude_none=True).items():
            setattr(row, name, value)


class CompanyChanges(Changes):
    name: Name | None = None
    region: Region | None = None
    time_zone: TimeZoneName | None = None
    default_extension: Extension | None = None
    contact_center_enabled: bool | None = None
    international_calls_enabled: bool | None = None


class NewUser(BaseModel):
    user_id: Username
    name: Name
    email: EmailStr
    extension: Extension
    role: Annotated[Role, BeforeValidator(str.lower)] = Role.USER
    mfa: bool = False
    time_zone: TimeZoneName | None = None


class UserChanges(Changes):
    display_name: Name | None = None
    email: EmailStr | None = None
    extension: Extension | None = None
    role: Role | None = None
    mfa_enabled: bool | None = None
    time_zone: TimeZoneName | None = None


class NewQueue(BaseModel):
    name: Name
    extension: Extension
    max_wait_sec: MaxWaitSec


class QueueChanges(Changes):
    name: Name | None = None
    extension: Extension | None = None
    max_wait_sec: MaxWaitSec | None = None


class LabelInput(BaseModel):
    label: Name
