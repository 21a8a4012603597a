"""Look-ups of greetings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from deskline.core.database import db
from deskline.greetings.models import Greeting


def list_greetings(user_id: UUID) -> Sequence[Greeting]:
    """Return the default greeting first, then the newest first."""
    return db.session.scalars(
        select(Greeting)
        .where(Greeting.user_id == user_id)
        .order_by(Greeting.is_default.desc(), Greeting.created_at.desc())
    ).all()


def find_effective_greeting(user_id: UUID, greeting_id: UUID | None) -> Greeting | None:
    """Return the greeting with a rule's `greeting_id`, else the user's default greeting."""
    return db.session.scalar(
        select(Greeting)
        .where(Greeting.user_id == user_id, (Greeting.id == greeting_id) | Greeting.is_default)
        .order_by(Greeting.is_default)
        .limit(1)
    )
