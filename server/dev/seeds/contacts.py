"""Maya's personal contacts."""

from deskline.contacts.models import PersonalContact, StoredNumber
from deskline.core.database import db
from dev.seeds.company import SeededCompany

CONTACTS = (
    ("Elena Marsh", {"Work": "+14155550142", "Mobile": "+14155550143"}, "elena@marsh.example"),
    ("Tom Whitaker", {"Work": "+14155550157"}, "tom@alderstudio.example"),
    ("Grace Lindqvist", {"Work": "+15105550148"}, None),
    ("Owen Park", {"Mobile": "+16505550186"}, None),
)


def seed_activity(seeded: SeededCompany) -> None:
    for name, e164_by_label, email in CONTACTS:
        numbers = [
            StoredNumber(label=label, e164=e164, extension=None)
            for label, e164 in e164_by_label.items()
        ]
        owner_id = seeded.users["maya"].id
        db.session.add(PersonalContact(owner_id=owner_id, name=name, numbers=numbers, email=email))
