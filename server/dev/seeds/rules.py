"""Maya's greetings and answering rules, and the company greeting."""

from datetime import timedelta

from deskline.calls.values import RingAction
from deskline.companies.models import User
from deskline.company_audio.service import replace_greeting
from deskline.core.clock import get_current_time
from deskline.greetings.models import Greeting
from deskline.greetings.service import activate_greeting, create_greeting
from deskline.rules.schemas import RuleRequest
from deskline.rules.service import create_rule
from dev.seeds.company import SeededCompany
from dev.speech.samples import load_sample

WEEKDAYS = [1, 2, 3, 4, 5]


def seed_activity(seeded: SeededCompany) -> None:
    maya = seeded.users["maya"]
    replace_greeting(seeded.company.id, "Welcome message", load_sample("welcome"))
    standard = _create_greeting(maya, "Standard", "standard", age_days=6)
    closed = _create_greeting(maya, "Closed for the day", "closed", age_days=6)
    _create_greeting(maya, "Out of office", "away", age_days=23)
    _create_greeting(maya, "Trade show", "trade-show", age_days=62)
    _create_greeting(maya, "Holidays", "holidays", age_days=74)
    activate_greeting(standard, rule_id=None)
    # Only Office hours is enabled, so that a test call rings Maya at any time of day.
    requests = [
        RuleRequest(name="Vacation", enabled=False, action=RingAction.VOICEMAIL),
        RuleRequest(
            name="Lunch cover",
            enabled=False,
            days=WEEKDAYS,
            start="12:00",
            end="13:00",
            action=RingAction.FORWARD,
            forward_to=_get_direct_number(seeded.users["daniel"]),
        ),
        RuleRequest(
            name="Office hours",
            days=WEEKDAYS,
            start="09:00",
            end="17:00",
            action=RingAction.SIMULTANEOUS,
            ring_timeout_sec=25,
            greeting_id=standard.id,
        ),
        RuleRequest(
            name="After hours", enabled=False, action=RingAction.VOICEMAIL, greeting_id=closed.id
        ),
    ]
    for request in requests:
        create_rule(maya, request)


def _create_greeting(user: User, name: str, sample_name: str, *, age_days: int) -> Greeting:
    greeting = create_greeting(user.id, name, load_sample(sample_name))
    greeting.created_at = get_current_time() - timedelta(days=age_days)
    return greeting


def _get_direct_number(user: User) -> str:
    numbers = [assignment.number for assignment in user.number_assignments]
    return next(number.e164 for number in numbers if number.destination_id == user.id)
