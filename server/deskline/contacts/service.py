"""A user's contact list, and changes to their personal contacts."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from deskline.companies.models import User
from deskline.contacts.directory import list_directory
from deskline.contacts.models import PersonalContact
from deskline.contacts.numbers import parse_contact_numbers
from deskline.contacts.schemas import (
    ContactEvent,
    ContactNumberSchema,
    ContactPage,
    ContactPageQuery,
    ContactRequest,
    ContactSchema,
    ContactSource,
)
from deskline.core.database import ResultRow, db
from deskline.core.errors import ConflictError
from deskline.core.events import publish_to_users
from deskline.core.idempotency import derive_entity_id
from deskline.core.queries import get_or_404
from deskline.core.transactions import acquire_advisory_lock

MAX_CONTACT_COUNT = 5000

_PERSONAL_PAGE = (
    select(PersonalContact.__table__)
    .where(PersonalContact.owner_id == bindparam("owner_id"))
    .where(PersonalContact.id > bindparam("after_id"))
    .order_by(PersonalContact.id)
    .limit(bindparam("row_limit"))
)


def list_contacts(user: User, query: ContactPageQuery) -> ContactPage:
    """Return one page of the directory merged with the personal contacts, in ID order."""
    after_id = query.cursor or UUID(int=0)
    parameters = {"owner_id": user.id, "after_id": after_id, "row_limit": query.limit + 1}
    contacts = [serialize_contact(row) for row in db.session.execute(_PERSONAL_PAGE, parameters)]
    contacts += list_directory(user.company_id, after_id, query.limit + 1)
    contacts.sort(key=lambda contact: contact.id)
    items = contacts[: query.limit]
    next_cursor = str(items[-1].id) if len(contacts) > query.limit else None
    return ContactPage(items=items, next_cursor=next_cursor)


def create_contact(
    owner: User, values: ContactRequest, idempotency_key: str | None
) -> PersonalContact:
    """A repeated `idempotency_key` updates the contact that it created."""
    acquire_advisory_lock(owner.id)
    contact_id = derive_entity_id(owner.id, idempotency_key)
    if db.session.get(PersonalContact, contact_id):
        return update_contact(owner, contact_id, values)
    contact_count = db.session.scalars(
        select(func.count()).where(PersonalContact.owner_id == owner.id)
    ).one()
    if contact_count >= MAX_CONTACT_COUNT:
        raise ConflictError(
            "too_many_contacts",
            f"You can keep up to {MAX_CONTACT_COUNT:,} contacts. Delete one to add another.",
        )
    contact = PersonalContact(id=contact_id, owner_id=owner.id)
    _assign_values(contact, values, owner.company.region)
    db.session.add(contact)
    return contact


def update_contact(owner: User, contact_id: UUID, values: ContactRequest) -> PersonalContact:
    contact = _get_contact(owner, contact_id)
    _assign_values(contact, values, owner.company.region)
    return contact


def delete_contact(owner: User, contact_id: UUID) -> None:
    db.session.delete(_get_contact(owner, contact_id))
    publish_to_users(ContactEvent(id=contact_id), [owner.id])


def serialize_contact(contact: PersonalContact | ResultRow) -> ContactSchema:
    return ContactSchema(
        id=contact.id,
        owner_id=contact.owner_id,
        source=ContactSource.PERSONAL,
        name=contact.name,
        numbers=[ContactNumberSchema(**number) for number in contact.numbers],
        email=contact.email,
    )


def _get_contact(owner: User, contact_id: UUID) -> PersonalContact:
    return get_or_404(
        PersonalContact, PersonalContact.id == contact_id, PersonalContact.owner_id == owner.id
    )


def _assign_values(contact: PersonalContact, values: ContactRequest, region: str) -> None:
    contact.numbers = parse_contact_numbers(values.numbers, region)
    contact.name = values.name
    contact.email = values.email
    publish_to_users(ContactEvent(id=contact.id), [contact.owner_id])
