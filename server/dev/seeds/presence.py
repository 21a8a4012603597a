"""The sample company's statuses."""

from datetime import timedelta

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.presence.models import ManualState, Presence
from dev.seeds.company import SeededCompany

STATUSES = {
    "maya": (ManualState.AVAILABLE, "At my desk until 4"),
    "aisha": (ManualState.AVAILABLE, "At the front desk"),
    "amir": (ManualState.BUSY, "Support queue"),
    "ben": (ManualState.BUSY, "In a workshop until 11"),
    "bianca": (ManualState.AWAY, "Back after lunch"),
    "chloe": (ManualState.AWAY, "Out until Thursday"),
    "dana": (ManualState.AVAILABLE, "Working from home"),
    "daniel": (ManualState.AVAILABLE, "In the showroom"),
    "priya": (ManualState.AVAILABLE, None),
}
OFFLINE_USER_KEYS = {"maya", "chloe"}
# Sample users send no heartbeats. The first real one replaces this deadline.
ONLINE_DURATION = timedelta(days=3650)


def seed_activity(seeded: SeededCompany) -> None:
    online_until = get_current_time() + ONLINE_DURATION
    for user_key, (state, note) in STATUSES.items():
        presence = Presence(
            user_id=seeded.users[user_key].id,
            company_id=seeded.company.id,
            manual_state=state,
            note=note,
            online_until=None if user_key in OFFLINE_USER_KEYS else online_until,
        )
        db.session.merge(presence)
