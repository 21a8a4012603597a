"""Lets a client repeat a request whose response was lost, without it acting twice."""

from uuid import UUID, uuid4, uuid5

from pydantic import Field

from deskline.core.schemas import RequestSchema


class IdempotencyHeaders(RequestSchema):
    idempotency_key: str | None = Field(default=None, alias="Idempotency-Key", max_length=200)


def derive_entity_id(owner_id: UUID, idempotency_key: str | None) -> UUID:
    """Return the same ID for each repeat of `idempotency_key`, or a random ID without one."""
    return uuid5(owner_id, idempotency_key) if idempotency_key else uuid4()
