"""Factories that add a row with valid defaults to the session and flush it."""

from itertools import count

from deskline.companies.models import (
    BusinessNumber,
    Company,
    DestinationType,
    NumberAssignment,
    User,
)
from deskline.core.database import db
from deskline.devices.models import Device, DeviceType

sequence = count(1)


def add_row(row):
    db.session.add(row)
    db.session.flush()
    return row


def create_company(**values):
    defaults = {
        "domain": f"company{next(sequence)}.example",
        "name": "Test Company",
        "region": "US",
        "time_zone": "America/New_York",
    }
    return add_row(Company(**defaults | values))


def create_user(company, **values):
    index = next(sequence)
    defaults = {
        "username": f"user{index}",
        "extension": str(10_000 + index),
        "display_name": f"User {index}",
        "email": f"user{index}@{company.domain}",
        "time_zone": company.time_zone,
    }
    return add_row(User(company=company, **defaults | values))


def create_number(user, *, allows_sms=False, is_primary=False, **values):
    """Create a business number that rings `user` and is assigned to `user`."""
    defaults = {
        "e164": f"+1415{2_000_000 + next(sequence)}",
        "label": "Direct line",
        "destination_type": DestinationType.USER,
        "destination_id": user.id,
    }
    number = BusinessNumber(company=user.company, **defaults | values)
    add_row(
        NumberAssignment(user=user, number=number, allows_sms=allows_sms, is_primary=is_primary)
    )
    return number


def create_device(user, device_type=DeviceType.MOBILE, **values):
    defaults = {"label": device_type.value, "sip_username": f"device{next(sequence)}"}
    return add_row(Device(user=user, type=device_type, **defaults | values))
