"""The read-only directory: a company's active users and their direct lines."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import array

from deskline.companies.models import BusinessNumber, NumberAssignment, User
from deskline.contacts.schemas import ContactNumberSchema, ContactSchema, ContactSource
from deskline.core.database import db

# A number that rings a user identifies them, unless it is shared or only for texting.
IS_DIRECT_LINE = ~exists().where(
    NumberAssignment.number_id == BusinessNumber.id,
    (NumberAssignment.user_id != BusinessNumber.destination_id) | ~NumberAssignment.allows_voice,
)
_DIRECT_LINES = func.array(
    select(array([BusinessNumber.label, BusinessNumber.e164]))
    .where(BusinessNumber.destination_id == User.id, IS_DIRECT_LINE)
    .order_by(BusinessNumber.label.icontains("direct").desc(), BusinessNumber.e164)
    .scalar_subquery()
)
_DIRECTORY_PAGE = (
    select(User.id, User.display_name, User.extension, User.email, _DIRECT_LINES)
    .where(User.company_id == bindparam("company_id"), User.is_active)
    .where(User.id > bindparam("after_id"))
    .order_by(User.id)
    .limit(bindparam("row_limit"))
)


def list_directory(company_id: UUID, after_id: UUID, limit: int) -> list[ContactSchema]:
    parameters = {"company_id": company_id, "after_id": after_id, "row_limit": limit}
    rows = db.session.execute(_DIRECTORY_PAGE, parameters)
    return [
        ContactSchema(
            id=user_id,
            source=ContactSource.DIRECTORY,
            name=display_name,
            extension=extension,
            numbers=[ContactNumberSchema(label=label, e164=e164) for label, e164 in direct_lines],
            email=email,
            presence_user_id=user_id,
        )
        for user_id, display_name, extension, email, direct_lines in rows
    ]
