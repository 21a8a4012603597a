from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from deskline.companies.models import Company
from deskline.core.database import db
from deskline.core.errors import InvalidFieldError
from deskline.core.pagination import KeysetQuery, PageQuery, decode_cursor, encode_cursor


@given(st.datetimes(timezones=st.just(UTC)), st.uuids())
def test_cursor_round_trips(timestamp, row_id):
    assert decode_cursor(encode_cursor(timestamp, row_id)) == (timestamp, row_id)


@given(st.text(max_size=30))
def test_malformed_cursor_is_rejected(cursor):
    with pytest.raises(InvalidFieldError):
        decode_cursor(cursor)


def test_pages_return_each_row_once_when_timestamps_are_equal(app):
    created_at = datetime(2027, 1, 1, tzinfo=UTC)
    companies = [
        Company(domain=str(index), name="", region="US", time_zone="UTC", created_at=created_at)
        for index in range(4)
    ]
    db.session.add_all(companies)
    keyset_query = KeysetQuery(select(Company.id, Company.created_at), Company.created_at)

    first_page, cursor = keyset_query.fetch_page(PageQuery(limit=2))
    second_page, last_cursor = keyset_query.fetch_page(PageQuery(limit=2, cursor=cursor))

    assert {row.id for row in [*first_page, *second_page]} == {row.id for row in companies}
    assert last_cursor is None
