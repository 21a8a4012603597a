"""Normalization and formatting of phone numbers."""

import re
import unicodedata

import phonenumbers
from phonenumbers import PhoneNumberFormat, ValidationResult

from deskline.companies.emergency import list_emergency_numbers

EXTENSION_PATTERN = re.compile(r"[0-9]{2,6}")
# Invisible format characters, dashes, brackets and spaces.
SEPARATOR_CATEGORIES = {"Cf", "Pd", "Ps", "Pe", "Zs"}


def remove_separators(text: str) -> str:
    """Return `text` without the punctuation of a written number, and with ASCII digits."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text).strip()
        if unicodedata.category(character) not in SEPARATOR_CATEGORIES and character not in "./"
    )


def is_extension(text: str) -> bool:
    return EXTENSION_PATTERN.fullmatch(text) is not None


def normalize_number(text: str, region: str) -> str | None:
    """Return `text` in E.164, or None if it is not a complete number as dialed in `region`."""
    digits = remove_separators(text)
    # In some regions, an extension or an SMS short code has the length of a national number.
    if is_extension(digits) or not re.fullmatch(r"\+?[0-9]+", digits):
        return None
    try:
        number = phonenumbers.parse(digits, region)
    except phonenumbers.NumberParseException:
        return None
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_number(number: str, region: str) -> str:
    """Return an E.164 number or an extension as a user in `region` reads it."""
    if is_extension(number) and number not in list_emergency_numbers(region):
        return f"Ext. {number}"
    try:
        parsed_number = phonenumbers.parse(number)
    except phonenumbers.NumberParseException:
        return number or "Unknown caller"
    is_national = parsed_number.country_code == phonenumbers.country_code_for_region(region)
    number_format = PhoneNumberFormat.NATIONAL if is_national else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(parsed_number, number_format)
