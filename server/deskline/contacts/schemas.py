from enum import StrEnum
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import Field, field_validator

from deskline.core.events import Event
from deskline.core.pagination import Page
from deskline.core.schemas import RequestSchema, Schema

MAX_NAME_LENGTH = 100
MAX_NUMBER_COUNT = 10


class ContactSource(StrEnum):
    DIRECTORY = "directory"
    PERSONAL = "personal"
    # Device contacts share this schema in the app, and never reach the server.
    DEVICE = "device"


class ContactNumberSchema(Schema):
    label: str
    e164: str
    extension: str | None = Field(default=None, description="Keyed in after the call connects.")


class ContactSchema(Schema):
    id: UUID
    owner_id: UUID | None = None
    source: ContactSource
    name: str
    extension: str | None = None
    numbers: list[ContactNumberSchema]
    email: str | None
    presence_user_id: UUID | None = None


class ContactPageQuery(RequestSchema):
    cursor: UUID | None = None
    limit: int = Field(default=100, ge=1, le=1000)


class ContactPage(Page):
    items: list[ContactSchema]


class ContactChecksum(Schema):
    checksum: str


class ContactEvent(Event):
    """Keeps a user's personal contacts equal on all of that user's devices."""

    event_name = "contact"

    id: UUID


class ContactNumberRequest(RequestSchema):
    label: str = Field(min_length=1, max_length=30)
    e164: str = Field(max_length=100, description="As typed; the server normalizes it.")

    @field_validator("e164")
    @classmethod
    def require_text(cls, text: str) -> str:
        if not text.strip():
            raise ValueError("Enter a phone number.")
        return text


class ContactRequest(RequestSchema):
    name: str
    numbers: list[ContactNumberRequest] = Field(max_length=MAX_NUMBER_COUNT)
    email: str | None = None

    @field_validator("name")
    @classmethod
    def normalize_name(cls, name: str) -> str:
        name = " ".join(name.split())
        if not name:
            raise ValueError("Enter a name.")
        if len(name) > MAX_NAME_LENGTH:
            raise ValueError(f"Use {MAX_NAME_LENGTH} characters or fewer.")
        return name

    @field_validator("numbers")
    @classmethod
    def require_number(cls, numbers: list[ContactNumberRequest]) -> list[ContactNumberRequest]:
        if not numbers:
            raise ValueError("Enter a phone number.")
        return numbers

    @field_validator("email")
    @classmethod
    def normalize_email(cls, email: str | None) -> str | None:
        if not email or not email.strip():
            return None
        try:
            return validate_email(email.strip(), check_deliverability=False).normalized
        except EmailNotValidError as error:
            raise ValueError("Enter an email address like name@example.com.") from error
