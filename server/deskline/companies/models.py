"""Companies, their users and their business numbers."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.core.database import Base, CreatedAt, Entity


class Role(StrEnum):
    USER = "user"
    ADMIN = "admin"


class DestinationType(StrEnum):
    USER = "user"
    QUEUE = "queue"
    COMPANY_GREETING = "companyGreeting"


class Company(Entity):
    __tablename__ = "companies"

    domain: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    region: Mapped[str]
    time_zone: Mapped[str]
    contact_center_enabled: Mapped[bool] = mapped_column(default=False)
    international_calls_enabled: Mapped[bool] = mapped_column(default=False)
    # The user or queue that gets a main number call when the caller enters no extension.
    default_extension: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("company_id", "username"),
        UniqueConstraint("company_id", "extension"),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    # The "user ID" of the sign-in form, in lower case.
    username: Mapped[str]
    extension: Mapped[str]
    display_name: Mapped[str]
    email: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.USER)
    time_zone: Mapped[str]
    # None until the user accepts the invitation.
    password_hash: Mapped[str | None]
    mfa_enabled: Mapped[bool] = mapped_column(default=False)
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]

    company: Mapped[Company] = relationship()
    number_assignments: Mapped[list["NumberAssignment"]] = relationship(
        back_populates="user", cascade="all, delete-orphan"
    )


class BusinessNumber(Entity):
    __tablename__ = "business_numbers"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    e164: Mapped[str] = mapped_column(unique=True)
    label: Mapped[str]
    destination_type: Mapped[DestinationType]
    # The ID of the user or queue; None for the company greeting.
    destination_id: Mapped[UUID | None] = mapped_column(index=True)

    company: Mapped[Company] = relationship()


class NumberAssignment(Base):
    """Permits a user to use a business number as caller ID, for SMS, or both."""

    __tablename__ = "number_assignments"
    __table_args__ = (Index(None, "user_id", unique=True, postgresql_where=text("is_primary")),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    number_id: Mapped[UUID] = mapped_column(
        ForeignKey("business_numbers.id"), primary_key=True, index=True
    )
    allows_voice: Mapped[bool] = mapped_column(default=True)
    allows_sms: Mapped[bool] = mapped_column(default=False)
    is_primary: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship(back_populates="number_assignments")
    number: Mapped[BusinessNumber] = relationship(lazy="joined", innerjoin=True)
