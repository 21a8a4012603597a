"""A digest of a user's contact list, with which the app skips the download of an unchanged one."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, bindparam, func, select

from deskline.companies.models import BusinessNumber, User
from deskline.contacts.directory import IS_DIRECT_LINE
from deskline.contacts.models import PersonalContact
from deskline.core.clock import get_current_time
from deskline.core.database import db

DIRECTORY_CACHE_TTL_SEC = 10


def _sum_row_hashes(*columns: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    row_hash = func.hashtextextended(func.concat_ws("\n", *columns), 0)
    return select(func.sum(row_hash)).scalar_subquery()


_DIRECTORY_SUMS = select(
    _sum_row_hashes(User.id, User.display_name, User.extension, User.email).where(
        (User.company_id == bindparam("company_id")) & User.is_active
    ),
    _sum_row_hashes(BusinessNumber.destination_id, BusinessNumber.label, BusinessNumber.e164).where(
        (BusinessNumber.company_id == bindparam("company_id")) & IS_DIRECT_LINE
    ),
)
_PERSONAL_SUM = select(
    _sum_row_hashes(
        PersonalContact.id, PersonalContact.name, PersonalContact.numbers, PersonalContact.email
    ).where(PersonalContact.owner_id == bindparam("user_id"))
)


def compute_contacts_checksum(user: User) -> str:
    """A directory change shows within DIRECTORY_CACHE_TTL_SEC, and a personal one at once."""
    period_index = int(get_current_time().timestamp() // DIRECTORY_CACHE_TTL_SEC)
    sums = (
        *_sum_directory(user.company_id, period_index),
        db.session.scalar(_PERSONAL_SUM, {"user_id": user.id}),
    )
    return ":".join(str(value or 0) for value in sums)


@lru_cache(maxsize=1000)
def _sum_directory(company_id: UUID, _period_index: int) -> tuple[object, ...]:
    """Cached, because it reads the whole directory and every phone asks when it reconnects."""
    return tuple(db.session.execute(_DIRECTORY_SUMS, {"company_id": company_id}).one())
