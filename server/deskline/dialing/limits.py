"""Toll-fraud limits, for every call that leaves through the trunk."""

import phonenumbers

from deskline.companies.models import Company
from deskline.core.errors import InvalidInputError


def check_number_allowed(e164: str, company: Company) -> None:
    number = phonenumbers.parse(e164)
    if phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.PREMIUM_RATE:
        raise InvalidInputError("number_not_allowed", "Premium-rate numbers can’t be called.")
    if not company.international_calls_enabled and not _is_domestic(number, company.region):
        raise InvalidInputError(
            "number_not_allowed", "International calls are turned off for your company."
        )


def _is_domestic(number: phonenumbers.PhoneNumber, region: str) -> bool:
    # Regions can share a country code: +1 876 is Jamaica, and +1 800 is domestic in all of them.
    return number.country_code == phonenumbers.country_code_for_region(region) and (
        phonenumbers.region_code_for_number(number) in (region, None)
        or phonenumbers.is_valid_number_for_region(number, region)
    )
