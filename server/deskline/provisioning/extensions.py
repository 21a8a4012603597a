"""A company's extensions, which its users and queues share."""

from collections.abc import Iterator
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from deskline.companies.emergency import list_emergency_numbers
from deskline.companies.models import Company, DestinationType, User
from deskline.core.commands import CommandError
from deskline.core.database import db
from deskline.queues.models import Queue


class ExtensionOwner(NamedTuple):
    type: DestinationType
    id: UUID
    extension: str
    name: str
    is_active: bool = True


def list_extension_owners(
    company: Company, extension: str | None = None
) -> Iterator[ExtensionOwner]:
    """Yield the owner of `extension`, or of every extension."""
    filters: dict[str, object] = {"company_id": company.id}
    if extension is not None:
        filters["extension"] = extension
    for user in db.session.scalars(select(User).filter_by(**filters)):
        yield ExtensionOwner(
            DestinationType.USER, user.id, user.extension, user.display_name, user.is_active
        )
    for queue in db.session.scalars(select(Queue).filter_by(**filters)):
        yield ExtensionOwner(DestinationType.QUEUE, queue.id, queue.extension, queue.name)


def get_extension_owner(company: Company, extension: str) -> ExtensionOwner:
    owner = next(list_extension_owners(company, extension), None)
    if owner is None or not owner.is_active:
        raise CommandError(f"No active user or queue has extension {extension}.")
    return owner


def check_extension_available(company: Company, extension: str) -> None:
    """`company` must come from `lock_company`, so that the answer holds until the commit."""
    if extension in list_emergency_numbers(company.region):
        raise CommandError(f"Extension {extension} is an emergency number.")
    if owner := next(list_extension_owners(company, extension), None):
        state = "" if owner.is_active else " (deactivated; give them another extension first)"
        raise CommandError(f"Extension {extension} belongs to {owner.name}{state}.")


def change_extension(owner: User | Queue, extension: str) -> None:
    """The company's default extension follows its owner."""
    if extension == owner.extension:
        return
    check_extension_available(owner.company, extension)
    if owner.company.default_extension == owner.extension:
        owner.company.default_extension = extension
    owner.extension = extension
