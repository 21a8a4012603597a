from collections.abc import Sequence

from deskline.auth.current import get_current_device, get_current_user
from deskline.core.api import create_blueprint
from deskline.core.idempotency import IdempotencyHeaders
from deskline.core.schemas import IdPath
from deskline.greetings import queries, service
from deskline.greetings.models import Greeting
from deskline.greetings.schemas import (
    ActivateGreetingRequest,
    CreateGreetingForm,
    GreetingList,
    GreetingSchema,
    GreetingScope,
    RenameGreetingRequest,
)
from deskline.media.uploads import accept_upload, decode_audio_upload, read_upload
from deskline.rules.models import AnsweringRule
from deskline.rules.queries import list_rules

blueprint = create_blueprint("greetings")


@blueprint.get("/greetings", responses={200: GreetingList})
def list_greetings() -> GreetingList:
    return _build_greeting_list()


@blueprint.post("/greetings", responses={201: GreetingSchema})
@accept_upload
def create_greeting(
    form: CreateGreetingForm, header: IdempotencyHeaders
) -> tuple[GreetingSchema, int]:
    audio = decode_audio_upload(read_upload(form.file), service.GREETING_CONSTRAINTS)
    user_id = get_current_user().id
    greeting = service.create_greeting(user_id, form.name, audio, header.idempotency_key)
    return _serialize_greeting(greeting, list_rules(user_id)), 201


@blueprint.patch("/greetings/<uuid:id>", responses={200: GreetingList})
def rename_greeting(path: IdPath, body: RenameGreetingRequest) -> GreetingList:
    service.lock_greeting(get_current_user().id, path.id).name = body.name
    return _build_greeting_list()


@blueprint.post("/greetings/<uuid:id>/activate", responses={200: GreetingList})
def activate_greeting(path: IdPath, body: ActivateGreetingRequest) -> GreetingList:
    service.activate_greeting(service.lock_greeting(get_current_user().id, path.id), body.rule_id)
    return _build_greeting_list()


@blueprint.post("/greetings/<uuid:id>/deactivate", responses={200: GreetingList})
def deactivate_greeting(path: IdPath) -> GreetingList:
    """Stop using the greeting as the default and in every rule."""
    service.deactivate_greeting(service.lock_greeting(get_current_user().id, path.id))
    return _build_greeting_list()


@blueprint.delete("/greetings/<uuid:id>", responses={204: None})
def delete_greeting(path: IdPath) -> None:
    service.delete_greeting(service.lock_greeting(get_current_user().id, path.id))


def _serialize_greeting(greeting: Greeting, rules: Sequence[AnsweringRule]) -> GreetingSchema:
    referring_rules = [rule for rule in rules if rule.greeting_id == greeting.id]
    return GreetingSchema.from_media_file(
        greeting.media_file,
        get_current_device().id,
        id=greeting.id,
        owner_id=greeting.user_id,
        scope=GreetingScope.USER,
        name=greeting.name,
        active=greeting.is_default or bool(referring_rules),
        is_default=greeting.is_default,
        rules=referring_rules,
        created_at=greeting.created_at,
    )


def _build_greeting_list() -> GreetingList:
    user_id = get_current_user().id
    rules = list_rules(user_id)
    return GreetingList(
        items=[_serialize_greeting(greeting, rules) for greeting in queries.list_greetings(user_id)]
    )
