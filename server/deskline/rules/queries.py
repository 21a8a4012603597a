"""Look-ups of answering rules."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from deskline.core.database import db
from deskline.rules.models import AnsweringRule

_RULES = (
    select(AnsweringRule)
    .where(AnsweringRule.user_id == bindparam("user_id"))
    .order_by(AnsweringRule.priority, AnsweringRule.created_at)
)


def list_rules(user_id: UUID) -> Sequence[AnsweringRule]:
    """Return the user's rules in the order in which they are checked."""
    return db.session.scalars(_RULES, {"user_id": user_id}).all()
