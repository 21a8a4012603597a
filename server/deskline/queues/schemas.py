from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationInfo, field_validator

from deskline.core.events import Event
from deskline.core.schemas import RequestSchema, Schema
from deskline.queues.models import AgentState

MAX_REASON_LENGTH = 40
VERSION_DESCRIPTION = "Increases with each change; keep the highest."


class QueueSchema(Schema):
    id: UUID
    name: str
    extension: str
    waiting: int = Field(description="Includes the calls that are ringing an agent.")
    oldest_entered_at: datetime | None = Field(description="The start of the longest wait.")
    max_wait_sec: int
    agent_ids: list[UUID] = Field(description="The agents who are signed in.")
    version: int = Field(description=VERSION_DESCRIPTION)


class AgentStatusSchema(Schema):
    user_id: UUID
    state: AgentState
    reason: str | None
    state_changed_at: datetime
    wrap_up_ends_at: datetime | None
    assigned_queue_ids: list[UUID]
    signed_in_queue_ids: list[UUID]
    version: int = Field(description=VERSION_DESCRIPTION)


class QueueList(Schema):
    items: list[QueueSchema]
    agent_status: AgentStatusSchema | None = Field(description="Null for a user who is no agent.")


class QueueEvent(Event):
    """Carries a queue, to its agents, or an agent's status, to that agent."""

    event_name = "queue"

    queue: QueueSchema | None = None
    agent_status: AgentStatusSchema | None = None


class SignInRequest(RequestSchema):
    is_signed_in: bool


class ExtendWrapUpRequest(RequestSchema):
    wrap_up_ends_at: AwareDatetime = Field(
        description="The value in the agent's status. A repeat of the request adds no time."
    )


class AgentStatusRequest(RequestSchema):
    state: AgentState
    reason: str | None = Field(
        default=None, validate_default=True, description="Required for notReady, else ignored."
    )

    @field_validator("reason")
    @classmethod
    def normalize_reason(cls, reason: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("state") is not AgentState.NOT_READY:
            return None
        reason = " ".join((reason or "").split())
        if not reason:
            raise ValueError("Choose a reason.")
        if len(reason) > MAX_REASON_LENGTH:
            raise ValueError(f"Use {MAX_REASON_LENGTH} characters or fewer.")
        return reason
