"""The sample company's queues and agents."""

from datetime import timedelta

from deskline.companies.models import DestinationType
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.queues.models import Agent, AgentState, Queue, QueueMember
from deskline.queues.queries import list_memberships
from dev.seeds.company import SeededCompany

# Each queue takes the calls to the business number that has its name as label.
QUEUES = {
    "Support": ("500", ("maya", "amir", "bianca", "dana", "daniel")),
    "Sales": ("510", ("maya", "daniel", "priya")),
    "Billing": ("520", ("maya", "aisha", "dana")),
}
# Nobody plays these agents, so an offer to them would only be missed.
NOT_READY_REASONS = {
    "aisha": "Admin work",
    "amir": "Training",
    "bianca": "Lunch",
    "dana": "Break",
    "daniel": "Meeting",
    "priya": "Meeting",
}
STATE_AGE = timedelta(minutes=18)


def seed_configuration(seeded: SeededCompany) -> None:
    agents = {
        user_key: Agent(user=seeded.users[user_key], company_id=seeded.company.id)
        for user_key in ("maya", *NOT_READY_REASONS)
    }
    for name, (extension, user_keys) in QUEUES.items():
        queue = Queue(
            company=seeded.company,
            name=name,
            extension=extension,
            voicemail_user=seeded.users["maya"],
        )
        db.session.add_all(QueueMember(queue=queue, agent=agents[key]) for key in user_keys)
        number = seeded.numbers[name]
        number.destination_type, number.destination_id = DestinationType.QUEUE, queue.id


def seed_activity(seeded: SeededCompany) -> None:
    for user_key in ("maya", *NOT_READY_REASONS):
        agent = db.session.get_one(Agent, seeded.users[user_key].id)
        agent.reason = NOT_READY_REASONS.get(user_key)
        agent.state = AgentState.NOT_READY if agent.reason else AgentState.READY
        agent.state_changed_at = agent.idle_since = get_current_time() - STATE_AGE
        for member in list_memberships(agent.user_id):
            member.is_signed_in = (user_key, member.queue.name) != ("maya", "Billing")
