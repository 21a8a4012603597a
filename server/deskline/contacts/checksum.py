"""A digest of a user's contact list, with which the app skips the download of an unchanged one."""

from typing import Any

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select

from deskline.companies.models import BusinessNumber, User
from deskline.contacts.directory import IS_DIRECT_LINE
from deskline.contacts.models import PersonalContact
from deskline.core.database import db


def compute_contacts_checksum(user: User) -> str:
    users = _sum_row_hashes(User.id, User.display_name, User.extension, User.email).where(
        (User.company_id == user.company_id) & User.is_active
    )
    numbers = _sum_row_hashes(
        BusinessNumber.destination_id, BusinessNumber.label, BusinessNumber.e164
    ).where((BusinessNumber.company_id == user.company_id) & IS_DIRECT_LINE)
    contacts = _sum_row_hashes(
        PersonalContact.id, PersonalContact.name, PersonalContact.numbers, PersonalContact.email
    ).where(PersonalContact.owner_id == user.id)
    return str(db.session.scalar(select(func.concat_ws(":", users, numbers, contacts))))


def _sum_row_hashes(*columns: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    row_hash = func.hashtextextended(func.concat_ws("\n", *columns), 0)
    return select(func.sum(row_hash)).scalar_subquery()
