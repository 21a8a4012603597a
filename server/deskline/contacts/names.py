"""The name that a user knows a number by, for pushes and call records."""

from sqlalchemy import or_, select

from deskline.companies.models import BusinessNumber, User
from deskline.contacts.directory import IS_DIRECT_LINE
from deskline.contacts.models import PersonalContact
from deskline.core.database import db


def find_contact_name(user: User, number: str) -> str | None:
    """Look up an extension or E.164 `number` in the directory, then in `user`'s contacts."""
    line_owner_id = select(BusinessNumber.destination_id).where(
        BusinessNumber.e164 == number, IS_DIRECT_LINE
    )
    coworker_name = select(User.display_name).where(
        User.company_id == user.company_id,
        User.is_active,
        or_(User.extension == number, User.id == line_owner_id.scalar_subquery()),
    )
    personal_name = (
        select(PersonalContact.name)
        .where(
            PersonalContact.owner_id == user.id,
            PersonalContact.numbers.contains([{"e164": number}]),
        )
        .order_by(PersonalContact.name)
        .limit(1)
    )
    return db.session.scalar(coworker_name) or db.session.scalar(personal_name)
