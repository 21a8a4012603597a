"""Personal contacts. The directory is the company's users, and has no table of its own."""

from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from deskline.core.database import Entity


class StoredNumber(TypedDict):
    label: str
    e164: str
    extension: str | None


class PersonalContact(Entity):
    __tablename__ = "personal_contacts"
    __table_args__ = (Index(None, "owner_id", "id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    numbers: Mapped[list[StoredNumber]] = mapped_column(JSONB)
    email: Mapped[str | None]
