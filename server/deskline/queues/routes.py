from flask import request

from deskline.auth.current import get_current_user
from deskline.core.api import create_blueprint
from deskline.core.database import db
from deskline.core.errors import ForbiddenError
from deskline.core.queries import get_or_404
from deskline.core.schemas import IdPath
from deskline.core.transactions import acquire_advisory_lock
from deskline.queues import agents, members
from deskline.queues.models import Agent, QueueMember
from deskline.queues.publishing import build_queue_list
from deskline.queues.schemas import (
    AgentStatusRequest,
    ExtendWrapUpRequest,
    QueueList,
    SignInRequest,
)

blueprint = create_blueprint("queues")


@blueprint.before_request
def require_contact_center() -> None:
    # A CORS preflight request has no token.
    if request.method != "OPTIONS" and not get_current_user().company.contact_center_enabled:
        raise ForbiddenError("contact_center_disabled", "Queues are turned off for your company.")


@blueprint.get("/queues", responses={200: QueueList})
def list_queues() -> QueueList:
    """List all of the company's queues, since anyone may transfer a call to one."""
    return build_queue_list(get_current_user())


@blueprint.put("/queues/<uuid:id>/sign-in", responses={200: QueueList})
def set_signed_in(path: IdPath, body: SignInRequest) -> QueueList:
    user = get_current_user()
    acquire_advisory_lock(user.company_id)
    member = get_or_404(
        QueueMember, QueueMember.queue_id == path.id, QueueMember.user_id == user.id
    )
    members.set_signed_in(member, is_signed_in=body.is_signed_in)
    return build_queue_list(user)


@blueprint.put("/queues/agent-status", responses={200: QueueList})
def set_agent_status(body: AgentStatusRequest) -> QueueList:
    agents.choose_state(_lock_current_agent(), body.state, body.reason)
    return build_queue_list(get_current_user())


@blueprint.post("/queues/agent-status/extend-wrap-up", responses={200: QueueList})
def extend_wrap_up(body: ExtendWrapUpRequest) -> QueueList:
    agents.extend_wrap_up(_lock_current_agent(), body.wrap_up_ends_at)
    return build_queue_list(get_current_user())


def _lock_current_agent() -> Agent:
    user = get_current_user()
    acquire_advisory_lock(user.company_id)
    agent = db.session.get(Agent, user.id)
    if agent is None:
        raise ForbiddenError(
            "not_an_agent", "You aren’t in a queue. Ask your office administrator."
        )
    return agent
