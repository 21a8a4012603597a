"""Describes the current ring plan in the user's words."""

from deskline.calls.values import RingAction, RingPlan
from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.devices.models import DeviceType
from deskline.devices.queries import list_active_devices
from deskline.dialing.numbers import format_number
from deskline.greetings.queries import find_effective_greeting
from deskline.rules.ring_plan import build_ring_plan, find_current_rule, is_forwarding_loop
from deskline.rules.schemas import RightNowSchema


def describe_right_now(user: User) -> RightNowSchema:
    rule = find_current_rule(user)
    plan = build_ring_plan(user, rule)
    if rule and rule.forward_to and not plan.forward_to:
        title = _describe_blocked_forward(user, rule.forward_to)
    else:
        title = _describe_action(user, plan)
    return RightNowSchema(
        at=get_current_time(),
        time_zone=user.time_zone,
        rule_id=rule.id if rule else None,
        action=plan.action,
        title=title,
        detail=_describe_voicemail(user, plan),
    )


def _describe_blocked_forward(user: User, forward_to: str) -> str:
    number = format_number(forward_to, user.company.region)
    cause = "makes a loop" if is_forwarding_loop(user, forward_to) else "is no longer allowed"
    return f"Forwarding to {number} {cause}, so callers go straight to voicemail."


def _describe_action(user: User, plan: RingPlan) -> str:
    duration = f"{plan.ring_timeout_sec} seconds"
    if plan.action is RingAction.VOICEMAIL:
        return "Callers go straight to voicemail."
    if plan.forward_to:
        number = format_number(plan.forward_to, user.company.region)
        return f"Calls are forwarded to {number} and ring for {duration}."
    # The request comes from a signed-in mobile, so only the desk phone is in question.
    if all(device.type is DeviceType.MOBILE for device in list_active_devices([user.id])):
        return f"Your mobile rings for {duration}."
    if plan.action is RingAction.SEQUENTIAL:
        return f"Your mobile rings, then your desk phone, for {duration} each."
    return f"Your mobile and desk phone ring together for {duration}."


def _describe_voicemail(user: User, plan: RingPlan) -> str:
    greeting = find_effective_greeting(user.id, plan.greeting_id)
    greeting_name = f"your “{greeting.name}”" if greeting else "the built-in"
    sentence = f"The caller hears {greeting_name} greeting and can leave a voicemail."
    return sentence if plan.action is RingAction.VOICEMAIL else f"No answer? {sentence}"
