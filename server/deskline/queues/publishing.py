"""What the apps see of queues and agents, in responses and in the `queue` event."""

from sqlalchemy import ColumnExpressionArgument, func, select, update

from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.events import publish_to_users
from deskline.queues.models import Agent, Queue, QueueEntry, QueueMember
from deskline.queues.queries import list_members, list_memberships
from deskline.queues.schemas import AgentStatusSchema, QueueEvent, QueueList, QueueSchema


def build_queue_list(user: User) -> QueueList:
    agent = db.session.get(Agent, user.id)
    return QueueList(
        items=serialize_queues(Queue.company_id == user.company_id),
        agent_status=_serialize_agent(agent) if agent else None,
    )


def publish_queue(queue: Queue) -> None:
    # In SQL, because `queue` may have been read before the company lock was taken.
    db.session.execute(update(Queue).filter_by(id=queue.id).values(version=Queue.version + 1))
    [payload] = serialize_queues(Queue.id == queue.id)
    publish_to_users(QueueEvent(queue=payload), [member.user_id for member in list_members(queue)])


def publish_agent(agent: Agent) -> None:
    agent.version += 1
    publish_to_users(QueueEvent(agent_status=_serialize_agent(agent)), [agent.user_id])


def serialize_queues(condition: ColumnExpressionArgument[bool]) -> list[QueueSchema]:
    """Use one statement, so that each queue's counts match its version."""
    entries = select(QueueEntry).where(QueueEntry.queue_id == Queue.id)
    agent_ids = (
        select(QueueMember.user_id)
        .where(QueueMember.queue_id == Queue.id, QueueMember.is_signed_in)
        .order_by(QueueMember.user_id)
    )
    statement = select(
        Queue.id,
        Queue.name,
        Queue.extension,
        Queue.max_wait_sec,
        Queue.version,
        entries.with_only_columns(func.count(QueueEntry.call_id)).label("waiting"),
        entries.with_only_columns(func.min(QueueEntry.entered_at)).label("oldest_entered_at"),
        func.array(agent_ids.scalar_subquery()).label("agent_ids"),
    )
    rows = db.session.execute(statement.where(condition).order_by(Queue.extension))
    return [QueueSchema.model_validate(row) for row in rows]


def _serialize_agent(agent: Agent) -> AgentStatusSchema:
    memberships = list_memberships(agent.user_id)
    return AgentStatusSchema(
        user_id=agent.user_id,
        state=agent.state,
        reason=agent.reason,
        state_changed_at=agent.state_changed_at,
        wrap_up_ends_at=agent.wrap_up_ends_at,
        assigned_queue_ids=[member.queue_id for member in memberships],
        signed_in_queue_ids=[member.queue_id for member in memberships if member.is_signed_in],
        version=agent.version,
    )
