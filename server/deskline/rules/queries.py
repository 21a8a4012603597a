"""Look-ups of answering rules."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from deskline.core.database import db
from deskline.rules.models import AnsweringRule


def list_rules(user_id: UUID) -> Sequence[AnsweringRule]:
    """Return the user's rules in the order in which they are checked."""
    return db.session.scalars(
        select(AnsweringRule)
        .where(AnsweringRule.user_id == user_id)
        .order_by(AnsweringRule.priority, AnsweringRule.created_at)
    ).all()
