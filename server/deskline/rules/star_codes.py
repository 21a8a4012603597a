"""Forward all and do not disturb: answering rules that star codes turn on and off."""

from deskline.calls.values import RingAction
from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.transactions import acquire_advisory_lock
from deskline.rules.models import AnsweringRule, StarCodeFeature
from deskline.rules.queries import list_rules
from deskline.rules.service import assign_priorities, parse_forward_number


def enable_forwarding(user: User, number: str) -> None:
    forward_to = parse_forward_number(number, user.company)
    rule = _enable_feature(user, StarCodeFeature.FORWARD_ALL, "Forward all calls")
    rule.action, rule.forward_to = RingAction.FORWARD, forward_to


def enable_do_not_disturb(user: User) -> None:
    rule = _enable_feature(user, StarCodeFeature.DO_NOT_DISTURB, "Do not disturb")
    rule.action, rule.forward_to = RingAction.VOICEMAIL, None


def disable_feature(user: User, feature: StarCodeFeature) -> None:
    acquire_advisory_lock(user.id)
    for rule in list_rules(user.id):
        if rule.star_code_feature is feature:
            rule.enabled = False


def _enable_feature(user: User, feature: StarCodeFeature, name: str) -> AnsweringRule:
    """Make the rule of `feature` the first rule, at all times. The caller sets its action."""
    acquire_advisory_lock(user.id)
    rules = list_rules(user.id)
    rule = next((rule for rule in rules if rule.star_code_feature is feature), None)
    if rule is None:
        rule = AnsweringRule(user_id=user.id, name=name, star_code_feature=feature)
        db.session.add(rule)
    rule.enabled = True
    rule.days = rule.start = rule.end = None
    assign_priorities([rule, *(other for other in rules if other is not rule)])
    return rule
