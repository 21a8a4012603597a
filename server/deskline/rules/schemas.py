from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator

from deskline.calls.values import RingAction
from deskline.core.schemas import RequestSchema, Schema
from deskline.rules.models import DEFAULT_RING_TIMEOUT_SEC, StarCodeFeature

TIME_OF_DAY_PATTERN = "([01][0-9]|2[0-3]):[0-5][0-9]"

Weekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday.")]


class RuleRequest(RequestSchema):
    """Omit `days`, `start` and `end` for a rule that always applies."""

    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
    priority: int | None = Field(
        default=None, ge=0, le=1_000_000, description="By default last, or unchanged in an update."
    )
    enabled: bool = True
    days: list[Weekday] | None = None
    start: str | None = Field(
        default=None, pattern=f"^{TIME_OF_DAY_PATTERN}$", validate_default=True
    )
    end: str | None = Field(
        default=None, pattern=f"^({TIME_OF_DAY_PATTERN}|24:00)$", validate_default=True
    )
    action: RingAction
    forward_to: str | None = Field(default=None, max_length=64)
    ring_timeout_sec: int = Field(default=DEFAULT_RING_TIMEOUT_SEC, ge=10, le=60)
    greeting_id: UUID | None = None

    @field_validator("days")
    @classmethod
    def normalize_days(cls, days: list[int] | None) -> list[int] | None:
        if days == []:
            raise ValueError("Choose at least one day.")
        return days and sorted(set(days))

    @field_validator("start", "end")
    @classmethod
    def require_time_with_days(cls, time_of_day: str | None, info: ValidationInfo) -> str | None:
        if "days" in info.data and (info.data["days"] is None) != (time_of_day is None):
            raise ValueError("Choose the days, a start time and an end time.")
        return time_of_day

    @field_validator("end")
    @classmethod
    def require_end_after_start(cls, end: str | None, info: ValidationInfo) -> str | None:
        start = info.data.get("start")
        if start and end and end <= start:
            raise ValueError("End time must be after the start time.")
        return end


class ToggleRuleRequest(RequestSchema):
    enabled: bool


class ReorderRulesRequest(RequestSchema):
    rule_ids: list[UUID] = Field(description="Every rule of the user, highest priority first.")


class AnsweringRuleSchema(Schema):
    id: UUID
    user_id: UUID
    name: str
    priority: int
    enabled: bool
    days: list[int] | None
    start: str | None
    end: str | None
    action: RingAction
    forward_to: str | None
    ring_timeout_sec: int
    greeting_id: UUID | None
    star_code_feature: StarCodeFeature | None
    never_matches: bool = Field(
        default=False, description="It is enabled, but earlier rules cover its whole time frame."
    )


class RightNowSchema(Schema):
    """What a caller gets at the time `at`."""

    at: datetime
    time_zone: str
    rule_id: UUID | None
    action: RingAction
    title: str
    detail: str


class RuleList(Schema):
    items: list[AnsweringRuleSchema]
    right_now: RightNowSchema
