"""The read-only directory: a company's active users and their direct lines."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, select

from deskline.companies.models import BusinessNumber, NumberAssignment, User
from deskline.contacts.schemas import ContactNumberSchema, ContactSchema, ContactSource
from deskline.core.database import db

# A number that rings a user identifies them, unless it is shared or only for texting.
IS_DIRECT_LINE = ~exists().where(
    NumberAssignment.number_id == BusinessNumber.id,
    (NumberAssignment.user_id != BusinessNumber.destination_id) | ~NumberAssignment.allows_voice,
)


def list_directory(company_id: UUID, after_id: UUID, limit: int) -> list[ContactSchema]:
    users = db.session.execute(
        select(User.id, User.display_name, User.extension, User.email)
        .where(User.company_id == company_id, User.is_active, User.id > after_id)
        .order_by(User.id)
        .limit(limit)
    ).all()
    if not users:
        return []
    numbers_by_user_id = _get_direct_lines(company_id, users[0].id, users[-1].id)
    return [
        ContactSchema(
            id=user_id,
            source=ContactSource.DIRECTORY,
            name=display_name,
            extension=extension,
            numbers=numbers_by_user_id[user_id],
            email=email,
            presence_user_id=user_id,
        )
        for user_id, display_name, extension, email in users
    ]


def _get_direct_lines(
    company_id: UUID, first_user_id: UUID, last_user_id: UUID
) -> defaultdict[UUID | None, list[ContactNumberSchema]]:
    rows = db.session.execute(
        select(BusinessNumber.destination_id, BusinessNumber.label, BusinessNumber.e164)
        .where(
            BusinessNumber.company_id == company_id,
            BusinessNumber.destination_id.between(first_user_id, last_user_id),
            IS_DIRECT_LINE,
        )
        .order_by(BusinessNumber.label.icontains("direct").desc(), BusinessNumber.e164)
    )
    numbers_by_user_id = defaultdict(list)
    for user_id, label, e164 in rows:
        numbers_by_user_id[user_id].append(ContactNumberSchema(label=label, e164=e164))
    return numbers_by_user_id
