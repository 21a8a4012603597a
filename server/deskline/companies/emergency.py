"""The emergency numbers of a region."""

import re
from functools import cache

from phonenumbers import PhoneMetadata, PhoneNumberDesc

UNIVERSAL_NUMBERS = ("112", "911")
CRISIS_LINES = {"US": ("988",)}


@cache
def list_emergency_numbers(region: str) -> tuple[str, ...]:
    # phonenumbers has a pattern per region but no list, so the short numbers are enumerated.
    metadata = PhoneMetadata.short_metadata_for_region(region)
    description = metadata.emergency if metadata else None
    regional_numbers = _enumerate_matches(description) if description else []
    return tuple(sorted({*UNIVERSAL_NUMBERS, *CRISIS_LINES.get(region, ()), *regional_numbers}))


def _enumerate_matches(description: PhoneNumberDesc) -> list[str]:
    pattern = re.compile(description.national_number_pattern or "")
    candidates = (
        str(value).zfill(length)
        for length in description.possible_length
        for value in range(10**length)
    )
    return [number for number in candidates if pattern.fullmatch(number)]
