from sqlalchemy.orm import Mapped, mapped_column

from deskline.core.database import Base, CreatedAt


class SmsWebhookEvent(Base):
    """An event that has been applied, so that a repeat of it changes nothing."""

    __tablename__ = "sms_webhook_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
