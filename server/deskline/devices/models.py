"""A user's mobiles and desk phones."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.companies.models import User
from deskline.core.database import CreatedAt, Entity


class DeviceType(StrEnum):
    MOBILE = "mobile"
    DESK = "desk"


class Device(Entity):
    __tablename__ = "devices"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[DeviceType]
    label: Mapped[str]
    # Also the ID of the device's endpoint in the telephony engine.
    sip_username: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
    # A revoked device keeps its row, because call history refers to it.
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
