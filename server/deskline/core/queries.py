"""Query helpers that the features share."""

from typing import TypeVar

from sqlalchemy import ColumnExpressionArgument, select

from deskline.core.database import Base, db
from deskline.core.errors import NotFoundError

ModelType = TypeVar("ModelType", bound=Base)


def get_or_404(model: type[ModelType], *conditions: ColumnExpressionArgument[bool]) -> ModelType:
    """Return the row that matches `conditions`, which must include its owner or company."""
    row = db.session.scalar(select(model).where(*conditions))
    if row is None:
        raise NotFoundError
    return row
