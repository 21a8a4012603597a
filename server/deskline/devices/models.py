"""A user's mobiles and desk phones. A mobile's row is also its auth session."""

from datetime import datetime, timedelta
from enum import StrEnum
from secrets import token_hex
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.core.database import CreatedAt, Entity
from deskline.gateways.push import Platform

AUTH_SESSION_LIFETIME = timedelta(days=30)


class DeviceType(StrEnum):
    MOBILE = "mobile"
    DESK = "desk"


def generate_sip_password() -> str:
    # Some desk phones truncate a password of more than 31 characters.
    return token_hex(15)


class Device(Entity):
    __tablename__ = "devices"
    # Partial, so that a token update takes no key lock, which would deadlock with a new call leg.
    __table_args__ = tuple(
        Index(None, name, unique=True, postgresql_where=text(f"{name} IS NOT NULL"))
        for name in ("push_token", "voip_token")
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[DeviceType]
    label: Mapped[str]
    # Also the ID of the device's endpoint in the telephony engine.
    sip_username: Mapped[str] = mapped_column(unique=True)
    sip_password: Mapped[str] = mapped_column(default=generate_sip_password)
    platform: Mapped[Platform | None]
    push_token: Mapped[str | None]
    voip_token: Mapped[str | None]
    # Counts refresh token rotations; a refresh token is valid for one generation.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[CreatedAt]
    # The row is purged later, because call rows and queued jobs still refer to it.
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
