"""Decides what a call to a user does. Routing and the "Right now" card both use it."""

from deskline.calls.values import RingAction, RingPlan
from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.core.errors import InvalidInputError
from deskline.dialing.limits import check_number_allowed
from deskline.rules.matching import find_matching_rule
from deskline.rules.models import AnsweringRule
from deskline.rules.queries import list_rules


def find_current_rule(user: User) -> AnsweringRule | None:
    return find_matching_rule(list_rules(user.id), get_current_time(), user.time_zone)


def build_ring_plan(user: User, rule: AnsweringRule | None) -> RingPlan:
    if rule is None:
        return RingPlan()
    is_forward_blocked = rule.forward_to and not _can_call(user, rule.forward_to)
    return RingPlan(
        action=RingAction.VOICEMAIL if is_forward_blocked else rule.action,
        ring_timeout_sec=rule.ring_timeout_sec,
        forward_to=None if is_forward_blocked else rule.forward_to,
        greeting_id=rule.greeting_id,
        rule_name=rule.name,
    )


def _can_call(user: User, e164: str) -> bool:
    # The company may have turned off international calls since the rule was saved.
    try:
        check_number_allowed(e164, user.company)
    except InvalidInputError:
        return False
    return True
