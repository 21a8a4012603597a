"""Assigning agents to queues, and signing them in and out. The caller holds the company lock."""

from deskline.companies.models import User
from deskline.core.database import db
from deskline.queues.agents import set_state
from deskline.queues.models import Agent, AgentState, Queue, QueueMember
from deskline.queues.publishing import publish_agent, publish_queue
from deskline.queues.queries import list_memberships


def add_member(queue: Queue, user: User) -> QueueMember:
    """Return the existing membership, or a new one that is signed out."""
    if member := db.session.get(QueueMember, (queue.id, user.id)):
        return member
    agent = db.session.get(Agent, user.id) or Agent(user=user, company_id=user.company_id)
    member = QueueMember(queue=queue, agent=agent)
    db.session.add(member)
    _publish_change(queue, agent)
    return member


def remove_member(member: QueueMember) -> None:
    queue, agent = member.queue, member.agent
    db.session.delete(member)
    _publish_change(queue, agent)


def set_signed_in(member: QueueMember, *, is_signed_in: bool) -> None:
    if member.is_signed_in == is_signed_in:
        return
    is_shift_start = not any(other.is_signed_in for other in list_memberships(member.user_id))
    member.is_signed_in = is_signed_in
    if is_shift_start and member.agent.state is AgentState.READY:
        # Time spent signed out is not idle time.
        set_state(member.agent, AgentState.READY)
    _publish_change(member.queue, member.agent)


def sign_out_of_queues(user: User) -> None:
    for member in list_memberships(user.id):
        set_signed_in(member, is_signed_in=False)


def _publish_change(queue: Queue, agent: Agent) -> None:
    db.session.flush()
    publish_queue(queue)
    publish_agent(agent)
