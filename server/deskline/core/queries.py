"""Query helpers that the features share."""

from typing import TypeVar

from sqlalchemy import ColumnExpressionArgument, DateTime, bindparam, select

from deskline.core.clock import get_current_time
from deskline.core.database import Base, db
from deskline.core.errors import NotFoundError

ModelType = TypeVar("ModelType", bound=Base)

# Reads the clock at each execution, for a statement that is built once.
CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True), callable_=get_current_time)


def get_or_404(model: type[ModelType], *conditions: ColumnExpressionArgument[bool]) -> ModelType:
    """Return the row that matches `conditions`, which must include its owner or company."""
    row = db.session.scalar(select(model).where(*conditions))
    if row is None:
        raise NotFoundError
    return row
