"""Matches waiting calls with free agents.

The call worker derives each step from the rows alone, so a restart loses no offer or deadline.
"""

from collections.abc import Callable
from functools import partial
from uuid import UUID

from sqlalchemy import exists, select, union

from deskline.calls.changes import change_calls
from deskline.calls.models import Call, Party
from deskline.calls.queries import IS_LIVE_PARTY, select_busy_user_ids
from deskline.calls.routing import offer_call
from deskline.calls.states import CallState
from deskline.core.database import db
from deskline.core.queries import CURRENT_TIME
from deskline.queues.agents import set_state
from deskline.queues.automation import IS_QUEUE_OPEN
from deskline.queues.models import Agent, AgentState, Queue, QueueEntry, QueueMember
from deskline.queues.unanswered import send_to_voicemail

OFFER_TIMEOUT_SEC = 20
HAS_NO_OFFER = ~exists().where(
    Party.call_id == QueueEntry.call_id, Party.state == CallState.RINGING
)
# A forwarded call does not make its user busy, and a transfer can put it in that user's queue.
IS_AGENT_IN_CALL = exists().where(
    Party.call_id == QueueEntry.call_id, Party.user_id == Agent.user_id, IS_LIVE_PARTY
)

_FINISHED_WRAP_UPS = select(Agent).where(Agent.wrap_up_ends_at <= CURRENT_TIME)
# An offer that is already ringing may finish first.
_OVERFLOWS = (
    select(QueueEntry.call_id, Queue)
    .join_from(QueueEntry, Queue)
    .where(HAS_NO_OFFER, (QueueEntry.overflows_at <= CURRENT_TIME) | ~IS_QUEUE_OPEN)
)
_MATCHES = (
    select(QueueEntry.call_id, Agent)
    .join_from(QueueEntry, QueueMember, QueueMember.queue_id == QueueEntry.queue_id)
    .join(Agent)
    .where(
        HAS_NO_OFFER,
        ~IS_AGENT_IN_CALL,
        QueueMember.is_signed_in,
        Agent.state == AgentState.READY,
        Agent.idle_since <= CURRENT_TIME,
        Agent.user_id.not_in(select_busy_user_ids(include_ringing=True)),
    )
)
_DUE_COMPANY_IDS = union(
    _FINISHED_WRAP_UPS.with_only_columns(Agent.company_id),
    _OVERFLOWS.with_only_columns(Queue.company_id),
    _MATCHES.with_only_columns(Agent.company_id),
)


def list_due_distributions() -> list[Callable[[], None]]:
    """Return one step for each company that has a wrap-up to end or a call to offer or overflow."""
    company_ids = db.session.scalars(_DUE_COMPANY_IDS)
    return [partial(distribute_calls, company_id) for company_id in company_ids]


def distribute_calls(company_id: UUID) -> None:
    with change_calls(company_id):
        wrap_ups = _FINISHED_WRAP_UPS.where(Agent.company_id == company_id)
        for agent in db.session.scalars(wrap_ups.order_by(Agent.wrap_up_ends_at)).all():
            set_state(agent, AgentState.READY)
        overflows = _OVERFLOWS.where(Queue.company_id == company_id)
        for call_id, queue in db.session.execute(overflows).all():
            send_to_voicemail(db.session.get_one(Call, call_id), queue)
        while match := _find_next_match(company_id):
            call_id, agent = match
            offer_call(db.session.get_one(Call, call_id), agent.user, OFFER_TIMEOUT_SEC)


def _find_next_match(company_id: UUID) -> tuple[UUID, Agent] | None:
    """Return the earliest call that an agent is free for, and the longest-idle such agent."""
    matches = _MATCHES.where(Agent.company_id == company_id)
    row = db.session.execute(
        matches.order_by(QueueEntry.position, Agent.idle_since).limit(1)
    ).first()
    return (row[0], row[1]) if row else None
