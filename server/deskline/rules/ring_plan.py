"""Decides what a call to a user does. Routing and the "Right now" card both use it."""

from deskline.calls.destinations import find_business_number, find_number_destination
from deskline.calls.values import RingAction, RingPlan, UserDestination
from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.core.database import db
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
    is_forward_blocked = rule.forward_to and (
        not _can_call(user, rule.forward_to) or is_forwarding_loop(user, rule.forward_to)
    )
    return RingPlan(
        action=RingAction.VOICEMAIL if is_forward_blocked else rule.action,
        ring_timeout_sec=rule.ring_timeout_sec,
        forward_to=None if is_forward_blocked else rule.forward_to,
        greeting_id=rule.greeting_id,
        rule_name=rule.name,
    )


def is_forwarding_loop(user: User, forward_to: str) -> bool:
    """Return whether the co-workers' current rules forward the call to a user for a second time."""
    visited_ids = {user.id}
    next_number: str | None = forward_to
    while next_number and (coworker := _find_called_coworker(user, next_number)):
        if coworker.id in visited_ids:
            return True
        visited_ids.add(coworker.id)
        rule = find_current_rule(coworker)
        next_number = rule.forward_to if rule else None
    return False


def _find_called_coworker(user: User, e164: str) -> User | None:
    number = find_business_number(e164)
    if number is None or number.company_id != user.company_id:
        return None
    destination = find_number_destination(number)
    if isinstance(destination, UserDestination):
        return db.session.get(User, destination.user_id)
    return None


def _can_call(user: User, e164: str) -> bool:
    # The company may have turned off international calls since the rule was saved.
    try:
        check_number_allowed(e164, user.company)
    except InvalidInputError:
        return False
    return True
