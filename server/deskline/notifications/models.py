"""The push kinds that a user has enabled. Incoming calls always ring."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deskline.core.database import Base


class NotificationSettings(Base):
    """A user without a row has every setting on."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    chat: Mapped[bool] = mapped_column(default=True)
    sms: Mapped[bool] = mapped_column(default=True)
    voicemail: Mapped[bool] = mapped_column(default=True)
    missed_calls: Mapped[bool] = mapped_column(default=True)
    previews: Mapped[bool] = mapped_column(default=True)
