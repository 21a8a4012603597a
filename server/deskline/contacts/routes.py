from deskline.auth.current import get_current_user
from deskline.contacts import service
from deskline.contacts.checksum import compute_contacts_checksum
from deskline.contacts.schemas import (
    ContactChecksum,
    ContactPage,
    ContactPageQuery,
    ContactRequest,
    ContactSchema,
)
from deskline.core.api import create_blueprint
from deskline.core.idempotency import IdempotencyHeaders
from deskline.core.schemas import IdPath

blueprint = create_blueprint("contacts")


@blueprint.get("/contacts", responses={200: ContactPage})
def list_contacts(query: ContactPageQuery) -> ContactPage:
    return service.list_contacts(get_current_user(), query)


@blueprint.get("/contacts/checksum", responses={200: ContactChecksum})
def get_contacts_checksum() -> ContactChecksum:
    """Return a value that changes whenever the user's contact list does."""
    return ContactChecksum(checksum=compute_contacts_checksum(get_current_user()))


@blueprint.post("/contacts", responses={201: ContactSchema})
def create_contact(body: ContactRequest, header: IdempotencyHeaders) -> tuple[ContactSchema, int]:
    contact = service.create_contact(get_current_user(), body, header.idempotency_key)
    return service.serialize_contact(contact), 201


@blueprint.put("/contacts/<uuid:id>", responses={200: ContactSchema})
def update_contact(path: IdPath, body: ContactRequest) -> ContactSchema:
    return service.serialize_contact(service.update_contact(get_current_user(), path.id, body))


@blueprint.delete("/contacts/<uuid:id>", responses={204: None})
def delete_contact(path: IdPath) -> None:
    service.delete_contact(get_current_user(), path.id)
