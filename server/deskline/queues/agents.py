"""An agent's states: Ready, Not ready and Wrap-up. The caller holds the company lock."""

from datetime import datetime, timedelta

from deskline.core.clock import get_current_time
from deskline.core.errors import ConflictError
from deskline.gateways.push import PushKind, PushMessage
from deskline.push.service import send_push_to_users
from deskline.queues.models import Agent, AgentState
from deskline.queues.publishing import publish_agent

WRAP_UP_DURATION = timedelta(seconds=30)
MAX_REMAINING_WRAP_UP = timedelta(minutes=10)
# Without it, a sole agent's phone would ring again at the moment of declining.
MISSED_OFFER_DELAY = timedelta(seconds=5)
MAX_MISSED_OFFER_COUNT = 2
MISSED_OFFERS_REASON = "Missed calls"


def choose_state(agent: Agent, state: AgentState, reason: str | None) -> None:
    """Apply the agent's own choice. Repeating it restarts neither idle time nor wrap-up."""
    if (agent.state, agent.reason) != (state, reason):
        set_state(agent, state, reason)


def set_state(agent: Agent, state: AgentState, reason: str | None = None) -> None:
    current_time = get_current_time()
    agent.state, agent.reason = state, reason
    agent.state_changed_at = agent.idle_since = current_time
    agent.wrap_up_ends_at = current_time + WRAP_UP_DURATION if state is AgentState.WRAP_UP else None
    agent.missed_offer_count = 0
    publish_agent(agent)


def extend_wrap_up(agent: Agent, expected_end: datetime) -> None:
    """Does nothing if the end is already after `expected_end`, so a repeat adds no time."""
    if agent.wrap_up_ends_at is None:
        raise ConflictError("not_in_wrap_up", "Your wrap-up has already ended.")
    if agent.wrap_up_ends_at > expected_end:
        return
    latest_end = get_current_time() + MAX_REMAINING_WRAP_UP
    agent.wrap_up_ends_at = min(agent.wrap_up_ends_at + WRAP_UP_DURATION, latest_end)
    publish_agent(agent)


def record_finished_call(agent: Agent, *, needs_wrap_up: bool) -> None:
    agent.idle_since = get_current_time()
    # Not ready, chosen during the call, means that the agent is leaving after it.
    if needs_wrap_up and agent.state is not AgentState.NOT_READY:
        set_state(agent, AgentState.WRAP_UP)


def record_missed_offer(agent: Agent) -> None:
    agent.missed_offer_count += 1
    agent.idle_since = get_current_time() + MISSED_OFFER_DELAY
    if agent.missed_offer_count >= MAX_MISSED_OFFER_COUNT and agent.state is AgentState.READY:
        set_state(agent, AgentState.NOT_READY, MISSED_OFFERS_REASON)
        message = PushMessage(
            kind=PushKind.MISSED_CALL,
            title="You’re now Not ready",
            body=f"You missed {MAX_MISSED_OFFER_COUNT} queue calls in a row.",
            route="/queues",
        )
        send_push_to_users([agent.user_id], message)
