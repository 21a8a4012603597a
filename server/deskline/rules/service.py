"""Changes to answering rules, each under a lock on the user ID."""

from collections.abc import Iterable
from uuid import UUID

from deskline.calls.values import RingAction
from deskline.companies.models import Company, User
from deskline.core.database import db
from deskline.core.errors import ConflictError, InvalidFieldError, InvalidInputError
from deskline.core.idempotency import derive_entity_id
from deskline.core.queries import get_or_404
from deskline.core.transactions import acquire_advisory_lock
from deskline.dialing.limits import check_number_allowed
from deskline.dialing.numbers import normalize_number
from deskline.greetings.queries import list_greetings
from deskline.rules.models import AnsweringRule
from deskline.rules.queries import list_rules
from deskline.rules.schemas import RuleRequest

MAX_RULE_COUNT = 50


def lock_rule(user_id: UUID, rule_id: UUID) -> AnsweringRule:
    acquire_advisory_lock(user_id)
    return get_or_404(AnsweringRule, AnsweringRule.id == rule_id, AnsweringRule.user_id == user_id)


def create_rule(
    user: User, request: RuleRequest, idempotency_key: str | None = None
) -> AnsweringRule:
    """A repeated `idempotency_key` updates the rule that it created."""
    acquire_advisory_lock(user.id)
    rule_id = derive_entity_id(user.id, idempotency_key)
    if existing_rule := db.session.get(AnsweringRule, rule_id):
        update_rule(user, existing_rule, request)
        return existing_rule
    rules = list_rules(user.id)
    if len(rules) >= MAX_RULE_COUNT:
        message = f"You can have up to {MAX_RULE_COUNT} rules. Delete one first."
        raise ConflictError("too_many_rules", message)
    rule = AnsweringRule(
        id=rule_id, user_id=user.id, priority=rules[-1].priority + 1 if rules else 1
    )
    update_rule(user, rule, request)
    db.session.add(rule)
    return rule


def update_rule(user: User, rule: AnsweringRule, request: RuleRequest) -> None:
    if request.greeting_id and request.greeting_id not in {
        greeting.id for greeting in list_greetings(user.id)
    }:
        raise InvalidFieldError("greetingId", "This greeting is no longer available.")
    is_forward = request.action is RingAction.FORWARD
    rule.forward_to = parse_forward_number(request.forward_to, user.company) if is_forward else None
    if request.priority is not None:
        rule.priority = request.priority
    for name, value in request.model_dump(
        exclude={"forward_to", "priority"}, by_alias=False
    ).items():
        setattr(rule, name, value)


def reorder_rules(user_id: UUID, rule_ids: list[UUID]) -> None:
    acquire_advisory_lock(user_id)
    rules_by_id = {rule.id: rule for rule in list_rules(user_id)}
    if sorted(rule_ids) != sorted(rules_by_id):
        raise ConflictError("rules_changed", "Your rules changed on another phone. Try again.")
    assign_priorities(rules_by_id[rule_id] for rule_id in rule_ids)


def assign_priorities(rules: Iterable[AnsweringRule]) -> None:
    for priority, rule in enumerate(rules, start=1):
        rule.priority = priority


def parse_forward_number(text: str | None, company: Company) -> str:
    """Return `text` in E.164, if it is a number that `company` may call."""
    e164 = normalize_number(text or "", company.region)
    if e164 is None:
        raise InvalidFieldError("forwardTo", "Enter a full phone number, with its area code.")
    try:
        check_number_allowed(e164, company)
    except InvalidInputError as error:
        error.body.field_errors["forwardTo"] = error.body.message
        raise
    return e164
