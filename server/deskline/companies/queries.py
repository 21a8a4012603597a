"""Look-ups of users and their numbers."""

from sqlalchemy import select

from deskline.companies.models import Company, NumberAssignment, User
from deskline.core.database import db


def find_active_user(domain: str, username: str, *, lock: bool = False) -> User | None:
    statement = (
        select(User)
        .join(User.company)
        .where(Company.domain == domain, User.username == username, User.is_active)
    )
    return db.session.scalar(statement.with_for_update(of=User, read=True) if lock else statement)


def list_number_assignments(user: User) -> list[NumberAssignment]:
    """Return the primary number first, then the others by label."""
    return sorted(
        user.number_assignments,
        key=lambda item: (not item.is_primary, item.number.label, item.number.e164),
    )


def list_caller_ids(user: User) -> list[str]:
    """Return the numbers that `user` may call from. The first one is the default."""
    return [item.number.e164 for item in list_number_assignments(user) if item.allows_voice]
