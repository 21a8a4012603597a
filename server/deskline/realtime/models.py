from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deskline.core.database import Base


class DeviceSocket(Base):
    """An open socket. The row lets any process disconnect it when its device is revoked."""

    __tablename__ = "device_sockets"

    sid: Mapped[str] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), index=True)
