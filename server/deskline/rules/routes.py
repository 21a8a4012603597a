from deskline.auth.current import get_current_user
from deskline.core.api import create_blueprint
from deskline.core.database import db
from deskline.core.idempotency import IdempotencyHeaders
from deskline.core.schemas import IdPath
from deskline.rules import queries, service
from deskline.rules.matching import find_unreachable_rule_ids
from deskline.rules.models import AnsweringRule
from deskline.rules.right_now import describe_right_now
from deskline.rules.schemas import (
    AnsweringRuleSchema,
    ReorderRulesRequest,
    RuleList,
    RuleRequest,
    ToggleRuleRequest,
)

blueprint = create_blueprint("rules")


@blueprint.get("/rules", responses={200: RuleList})
def list_rules() -> RuleList:
    return _build_rule_list()


@blueprint.post("/rules", responses={201: AnsweringRuleSchema})
def create_rule(body: RuleRequest, header: IdempotencyHeaders) -> tuple[AnsweringRuleSchema, int]:
    rule = service.create_rule(get_current_user(), body, header.idempotency_key)
    return _serialize_rule(rule), 201


@blueprint.put("/rules/order", responses={200: RuleList})
def reorder_rules(body: ReorderRulesRequest) -> RuleList:
    service.reorder_rules(get_current_user().id, body.rule_ids)
    return _build_rule_list()


@blueprint.put("/rules/<uuid:id>", responses={200: AnsweringRuleSchema})
def update_rule(path: IdPath, body: RuleRequest) -> AnsweringRuleSchema:
    user = get_current_user()
    rule = service.lock_rule(user.id, path.id)
    service.update_rule(user, rule, body)
    return _serialize_rule(rule)


@blueprint.patch("/rules/<uuid:id>", responses={200: AnsweringRuleSchema})
def toggle_rule(path: IdPath, body: ToggleRuleRequest) -> AnsweringRuleSchema:
    rule = service.lock_rule(get_current_user().id, path.id)
    rule.enabled = body.enabled
    return _serialize_rule(rule)


@blueprint.delete("/rules/<uuid:id>", responses={204: None})
def delete_rule(path: IdPath) -> None:
    db.session.delete(service.lock_rule(get_current_user().id, path.id))


def _serialize_rules() -> list[AnsweringRuleSchema]:
    rules = queries.list_rules(get_current_user().id)
    unreachable_ids = find_unreachable_rule_ids(rules)
    items = [AnsweringRuleSchema.model_validate(rule) for rule in rules]
    for item in items:
        item.never_matches = item.id in unreachable_ids
    return items


def _serialize_rule(rule: AnsweringRule) -> AnsweringRuleSchema:
    # `never_matches` depends on the other rules.
    return next(item for item in _serialize_rules() if item.id == rule.id)


def _build_rule_list() -> RuleList:
    return RuleList(items=_serialize_rules(), right_now=describe_right_now(get_current_user()))
