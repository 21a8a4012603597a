"""Parsing of the phone numbers that users type into a contact."""

import re

from deskline.contacts.models import StoredNumber
from deskline.contacts.schemas import ContactNumberRequest
from deskline.core.errors import InvalidInputError
from deskline.dialing.numbers import normalize_number

EXTENSION_SUFFIX = re.compile(r",?\s*(?:extension|ext\.?|x|,)\s*([0-9]{1,10})\s*$", re.IGNORECASE)
INVALID_NUMBER_MESSAGE = "Enter a full phone number, with its area code."


def parse_contact_number(number: ContactNumberRequest, region: str) -> StoredNumber | None:
    suffix = EXTENSION_SUFFIX.search(number.e164)
    e164 = normalize_number(number.e164[: suffix.start()] if suffix else number.e164, region)
    if e164 is None:
        return None
    return StoredNumber(label=number.label, e164=e164, extension=suffix[1] if suffix else None)


def parse_contact_numbers(numbers: list[ContactNumberRequest], region: str) -> list[StoredNumber]:
    """Parse all of `numbers`, or raise one error that names each invalid field."""
    parsed_numbers = [parse_contact_number(number, region) for number in numbers]
    field_errors = {
        f"numbers.{index}.e164": INVALID_NUMBER_MESSAGE
        for index, number in enumerate(parsed_numbers)
        if number is None
    }
    if field_errors:
        raise InvalidInputError("invalid_input", INVALID_NUMBER_MESSAGE, field_errors=field_errors)
    return [number for number in parsed_numbers if number is not None]
