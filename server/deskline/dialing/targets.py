"""Parsing of dialer input."""

from dataclasses import dataclass

from deskline.companies.emergency import list_emergency_numbers
from deskline.core.errors import InvalidInputError
from deskline.dialing.numbers import is_extension, normalize_number, remove_separators

FORWARD_STAR_CODE = "*72"
VOICEMAIL_STAR_CODE = "*99"
STAR_CODES_WITH_ARGUMENT = (FORWARD_STAR_CODE, VOICEMAIL_STAR_CODE)


@dataclass(frozen=True)
class EmergencyNumber:
    digits: str


@dataclass(frozen=True)
class StarCode:
    code: str
    argument: str


@dataclass(frozen=True)
class Extension:
    digits: str


@dataclass(frozen=True)
class ExternalNumber:
    e164: str


DialTarget = EmergencyNumber | StarCode | Extension | ExternalNumber


def parse_dial_target(text: str, region: str) -> DialTarget:
    digits = remove_separators(text)
    if digits in list_emergency_numbers(region):
        return EmergencyNumber(digits)
    if digits.startswith("*"):
        digits = digits.removesuffix("#")
        code = next(filter(digits.startswith, STAR_CODES_WITH_ARGUMENT), digits)
        return StarCode(code, digits.removeprefix(code))
    if is_extension(digits):
        return Extension(digits)
    if e164 := normalize_number(digits, region):
        return ExternalNumber(e164)
    raise InvalidInputError("invalid_number", "Enter an extension or a full phone number.")
