"""Creates the sample company's users, numbers and desk phones."""

import unicodedata
from dataclasses import dataclass, field
from functools import cache

from deskline.auth.passwords import hash_password
from deskline.companies.models import (
    BusinessNumber,
    Company,
    DestinationType,
    NumberAssignment,
    User,
)
from deskline.core.database import db
from deskline.devices.service import create_desk_phone
from dev.accounts import SEED_PASSWORD
from dev.seeds.directory import MAIN_NUMBER, PEOPLE, SMS_LINES, TIME_ZONE, VOICE_LINES, Person

MAIN_LINE_LABEL = "Main line"


@dataclass
class SeededCompany:
    company: Company
    # Replaces all but the last four digits of each business number.
    number_prefix: str | None
    # By first name in lower case ASCII. "noah" has MFA and must get no activity.
    users: dict[str, User] = field(default_factory=dict)
    # The shared numbers, by label.
    numbers: dict[str, BusinessNumber] = field(default_factory=dict)


@cache
def get_password_hash() -> str:
    return hash_password(SEED_PASSWORD)


def create_company(domain: str, number_prefix: str | None) -> SeededCompany:
    company = Company(
        domain=domain,
        name="Harbor & Pine",
        region="US",
        time_zone=TIME_ZONE,
        contact_center_enabled=True,
        default_extension=PEOPLE[0].extension,
    )
    db.session.add(company)
    seeded = SeededCompany(company, number_prefix)
    main_line = _create_number(seeded, MAIN_LINE_LABEL, MAIN_NUMBER, None)
    seeded.numbers[MAIN_LINE_LABEL] = main_line
    for person in PEOPLE:
        _create_user(seeded, person)
    maya = seeded.users["maya"]
    for label, e164 in (VOICE_LINES | SMS_LINES).items():
        seeded.numbers[label] = _create_number(seeded, label, e164, maya)
        _assign_number(maya, seeded.numbers[label], allows_voice=label in VOICE_LINES)
    db.session.flush()
    for person, user in zip(PEOPLE, seeded.users.values(), strict=True):
        if person.has_desk_phone:
            create_desk_phone(user, "Desk phone")
    return seeded


def _create_user(seeded: SeededCompany, person: Person) -> None:
    ascii_name = unicodedata.normalize("NFKD", person.name).encode("ascii", "ignore").decode()
    first_name, last_name = ascii_name.lower().split()
    user = User(
        company=seeded.company,
        username=f"{first_name}.{last_name}",
        extension=person.extension,
        display_name=person.name,
        email=f"{first_name}.{last_name}@{seeded.company.domain}",
        role=person.role,
        time_zone=seeded.company.time_zone,
        password_hash=get_password_hash(),
        mfa_enabled=person.mfa_enabled,
    )
    db.session.add(user)
    seeded.users[first_name] = user
    main_line = seeded.numbers[MAIN_LINE_LABEL]
    _assign_number(user, main_line, is_primary=True, allows_sms=not person.mfa_enabled)
    _assign_number(user, _create_number(seeded, "Direct line", person.direct_number, user))


def _create_number(
    seeded: SeededCompany, label: str, e164: str, user: User | None
) -> BusinessNumber:
    number = BusinessNumber(
        company=seeded.company,
        e164=seeded.number_prefix + e164[-4:] if seeded.number_prefix else e164,
        label=label,
        destination_type=DestinationType.USER if user else DestinationType.COMPANY_GREETING,
        destination_id=user.id if user else None,
    )
    db.session.add(number)
    return number


def _assign_number(user: User, number: BusinessNumber, **flags: bool) -> None:
    db.session.add(NumberAssignment(user=user, number=number, **{"allows_sms": True} | flags))
