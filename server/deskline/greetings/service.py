"""Changes to greetings. The lock on the user ID also covers the user's answering rules."""

from uuid import UUID

from sqlalchemy import exists, select, update

from deskline.core.database import db
from deskline.core.errors import ConflictError
from deskline.core.idempotency import derive_entity_id
from deskline.core.queries import get_or_404
from deskline.core.transactions import acquire_advisory_lock
from deskline.greetings.models import Greeting
from deskline.greetings.queries import list_greetings
from deskline.media.audio import Audio
from deskline.media.storage import delete_media, store_audio
from deskline.media.uploads import AudioConstraints
from deskline.rules.models import AnsweringRule
from deskline.rules.service import lock_rule

MAX_GREETING_COUNT = 30
GREETING_CONSTRAINTS = AudioConstraints(
    demuxers=("wav", "mp3", "mov", "aac", "matroska", "ogg"),
    min_duration_sec=3,
    max_duration_sec=120,
    format_message="This file isn’t audio that we can play. Use an MP3, WAV or M4A file.",
    duration_hint="A greeting lasts 3 seconds to 2 minutes.",
)
# Ends a playback whose end the telephony engine never reports.
GREETING_TIMEOUT_SEC = GREETING_CONSTRAINTS.max_duration_sec + 10


def lock_greeting(user_id: UUID, greeting_id: UUID) -> Greeting:
    acquire_advisory_lock(user_id)
    return get_or_404(Greeting, Greeting.id == greeting_id, Greeting.user_id == user_id)


def create_greeting(
    user_id: UUID, name: str, audio: Audio, idempotency_key: str | None = None
) -> Greeting:
    """A repeated `idempotency_key` renames the greeting that it created."""
    acquire_advisory_lock(user_id)
    greeting_id = derive_entity_id(user_id, idempotency_key)
    if existing_greeting := db.session.get(Greeting, greeting_id):
        existing_greeting.name = name
        return existing_greeting
    if len(list_greetings(user_id)) >= MAX_GREETING_COUNT:
        message = f"You can keep up to {MAX_GREETING_COUNT} greetings. Delete one first."
        raise ConflictError("too_many_greetings", message)
    greeting = Greeting(id=greeting_id, user_id=user_id, name=name, media_file=store_audio(audio))
    db.session.add(greeting)
    db.session.flush()
    return greeting


def activate_greeting(greeting: Greeting, rule_id: UUID | None) -> None:
    """Use `greeting` for the rule with `rule_id`, or as the default if that is None."""
    if rule_id:
        lock_rule(greeting.user_id, rule_id).greeting_id = greeting.id
        return
    db.session.execute(
        update(Greeting).where(Greeting.user_id == greeting.user_id).values(is_default=False)
    )
    greeting.is_default = True


def deactivate_greeting(greeting: Greeting) -> None:
    greeting.is_default = False
    db.session.execute(
        update(AnsweringRule)
        .where(AnsweringRule.greeting_id == greeting.id)
        .values(greeting_id=None)
    )


def delete_greeting(greeting: Greeting) -> None:
    has_rule = db.session.scalar(select(exists().where(AnsweringRule.greeting_id == greeting.id)))
    if greeting.is_default or has_rule:
        raise ConflictError("greeting_in_use", "An active greeting can’t be deleted.")
    db.session.delete(greeting)
    delete_media(greeting.media_file)
