"""Keyset pagination, newest first, on a timestamp column and the primary key."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from deskline.core.database import ResultRow, db
from deskline.core.errors import InvalidFieldError
from deskline.core.schemas import RequestSchema, Schema

cursor_adapter: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=100)


class Page(Schema):
    """A subclass adds `items`."""

    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(cursor_adapter.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "Refresh the list and try again.") from error


class KeysetQuery:
    """Pages through `statement`, which must select `time_column` and the `id` of its table.

    Create it once per list: building a statement costs about as much as running it.
    """

    def __init__(
        self, statement: Select[*tuple[Any, ...]], time_column: InstrumentedAttribute[datetime]
    ) -> None:
        id_column = time_column.class_.id
        cursor = tuple_(bindparam("cursor_time", type_=time_column.type), bindparam("cursor_id"))
        statement = statement.order_by(time_column.desc(), id_column.desc())
        self._time_key = time_column.key
        self._first_page = statement.limit(bindparam("row_limit"))
        self._later_page = self._first_page.where(tuple_(time_column, id_column) < cursor)

    def fetch_page(
        self, query: PageQuery, **parameters: object
    ) -> tuple[Sequence[ResultRow], str | None]:
        """Return one page and the cursor of the next page, if there is one."""
        parameters["row_limit"] = query.limit + 1
        if query.cursor:
            parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(query.cursor)
        statement = self._later_page if query.cursor else self._first_page
        rows = db.session.execute(statement, parameters).all()
        if len(rows) <= query.limit:
            return rows, None
        last_row = rows[query.limit - 1]
        return rows[: query.limit], encode_cursor(getattr(last_row, self._time_key), last_row.id)
