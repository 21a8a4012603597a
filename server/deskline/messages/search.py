"""Search of a user's threads by name, and of their messages by word prefix."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, cast, func, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY

from deskline.companies.models import User
from deskline.contacts.models import PersonalContact
from deskline.core.database import db
from deskline.core.pagination import KeysetQuery
from deskline.dialing.numbers import remove_separators
from deskline.media.urls import MediaUrlBuilder
from deskline.messages.models import Message, Thread, ThreadMember
from deskline.messages.queries import MESSAGE_ROWS, fetch_threads
from deskline.messages.schemas import SearchPage, SearchQuery, SearchResultSchema
from deskline.messages.serializers import serialize_message, serialize_thread
from deskline.messages.terms import extract_terms, matches_terms

MAX_NAME_MATCH_COUNT = 20

# An array, because a join lets the planner scan the whole word index once for each thread.
_OWN_THREAD_IDS = func.array(
    select(ThreadMember.thread_id).filter_by(user_id=bindparam("user_id")).scalar_subquery()
)
_MATCHING_MESSAGES = KeysetQuery(
    MESSAGE_ROWS.where(
        Message.thread_id == any_(_OWN_THREAD_IDS),
        Message.search_vector.bool_op("@@")(cast(bindparam("prefixes"), TSQUERY)),
    ),
    Message.sent_at,
)


def search_messages(user: User, urls: MediaUrlBuilder, query: SearchQuery) -> SearchPage:
    """The first page starts with the threads whose name matches."""
    terms = extract_terms(query.query)
    if not terms:
        return SearchPage(items=[], next_cursor=None)
    named_ids = [] if query.cursor else _find_threads_by_name(user, query.query, terms)
    # A term has only letters and digits, so it needs no escaping.
    prefixes = " & ".join(f"'{term}':*" for term in terms)
    messages, next_cursor = _MATCHING_MESSAGES.fetch_page(query, user_id=user.id, prefixes=prefixes)
    thread_rows = fetch_threads(user.id, {*named_ids, *(row.thread_id for row in messages)})
    threads = {row.thread_id: serialize_thread(row, urls) for row in thread_rows}
    name_results = [
        SearchResultSchema(thread=threads[thread_id], message=None) for thread_id in named_ids
    ]
    text_results = [
        SearchResultSchema(thread=threads[row.thread_id], message=serialize_message(row, urls))
        for row in messages
    ]
    return SearchPage(items=name_results + text_results, next_cursor=next_cursor)


def _find_threads_by_name(user: User, text: str, terms: list[str]) -> Sequence[UUID]:
    conditions = [*_match_chats(user, terms), _match_contact_numbers(user, terms)]
    # Leading zeros are a national or international prefix, which E.164 omits.
    if digits := re.fullmatch(r"\+?0*([0-9]{3,})", remove_separators(text)):
        conditions.append(Thread.remote_number.contains(digits[1]))
    return db.session.scalars(
        select(ThreadMember.thread_id)
        .join(ThreadMember.thread)
        .where(ThreadMember.user_id == user.id, Thread.last_sequence > 0, or_(*conditions))
        .order_by(ThreadMember.last_message_at.desc())
        .limit(MAX_NAME_MATCH_COUNT)
    ).all()


def _match_chats(user: User, terms: list[str]) -> list[ColumnElement[bool]]:
    own_threads = select(Thread).join(ThreadMember).where(ThreadMember.user_id == user.id)
    titles = db.session.execute(
        own_threads.with_only_columns(Thread.id, Thread.title).where(Thread.title.is_not(None))
    )
    partner_ids = own_threads.with_only_columns(func.unnest(Thread.chat_member_ids))
    names = db.session.execute(
        select(User.id, User.display_name).where(User.id.in_(partner_ids), User.id != user.id)
    )
    return [
        Thread.id.in_([row.id for row in titles if matches_terms(row.title, terms)]),
        Thread.chat_member_ids.overlap(
            [row.id for row in names if matches_terms(row.display_name, terms)]
        ),
    ]


def _match_contact_numbers(user: User, terms: list[str]) -> ColumnElement[bool]:
    contacts = db.session.execute(
        select(PersonalContact.name, PersonalContact.numbers).filter_by(owner_id=user.id)
    ).all()
    matches = [contact for contact in contacts if matches_terms(contact.name, terms)]
    return Thread.remote_number.in_([item["e164"] for match in matches for item in match.numbers])
