"""The name that a user knows a number by, for pushes and call records."""

from sqlalchemy import bindparam, func, or_, select

from deskline.companies.models import BusinessNumber, User
from deskline.contacts.directory import IS_DIRECT_LINE
from deskline.contacts.models import PersonalContact
from deskline.core.database import db

_LINE_OWNER_ID = select(BusinessNumber.destination_id).where(
    BusinessNumber.e164 == bindparam("number"), IS_DIRECT_LINE
)
_COWORKER_NAME = select(User.display_name).where(
    User.company_id == bindparam("company_id"),
    User.is_active,
    or_(User.extension == bindparam("number"), User.id == _LINE_OWNER_ID.scalar_subquery()),
)
_PERSONAL_NAME = (
    select(PersonalContact.name)
    .where(
        PersonalContact.owner_id == bindparam("user_id"),
        PersonalContact.numbers.contains(bindparam("numbers")),
    )
    .order_by(PersonalContact.name)
)
_CONTACT_NAME = select(
    func.coalesce(
        _COWORKER_NAME.limit(1).scalar_subquery(), _PERSONAL_NAME.limit(1).scalar_subquery()
    )
)


def find_contact_name(user: User, number: str) -> str | None:
    """Look up an extension or E.164 `number` in the directory, then in `user`'s contacts."""
    parameters = {
        "company_id": user.company_id,
        "user_id": user.id,
        "number": number,
        "numbers": [{"e164": number}],
    }
    name: str | None = db.session.scalar(_CONTACT_NAME, parameters)
    return name
