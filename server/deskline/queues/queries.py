"""Lookups of queues and their members."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from deskline.core.database import db
from deskline.queues.models import Queue, QueueMember


def find_queue(company_id: UUID, extension: str) -> Queue | None:
    return db.session.scalar(select(Queue).filter_by(company_id=company_id, extension=extension))


def list_queues(company_id: UUID) -> Sequence[Queue]:
    statement = select(Queue).filter_by(company_id=company_id)
    return db.session.scalars(statement.order_by(Queue.extension)).all()


def list_members(queue: Queue) -> Sequence[QueueMember]:
    return db.session.scalars(select(QueueMember).filter_by(queue_id=queue.id)).all()


def list_memberships(user_id: UUID) -> Sequence[QueueMember]:
    return db.session.scalars(select(QueueMember).filter_by(user_id=user_id)).all()
