"""Emailed one-time codes."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.companies.models import User
from deskline.core.database import CreatedAt, Entity


class CodePurpose(StrEnum):
    MFA = "mfa"
    PASSWORD_RESET = "passwordReset"
    INVITATION = "invitation"


class OneTimeCode(Entity):
    """For the MFA purpose, `id` is the API's `challengeId`."""

    __tablename__ = "one_time_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    created_at: Mapped[CreatedAt]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
