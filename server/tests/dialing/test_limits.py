from contextlib import nullcontext

import pytest

from deskline.companies.models import Company
from deskline.core.errors import InvalidInputError
from deskline.dialing.limits import check_number_allowed

ALLOWED = nullcontext()
PREMIUM_RATE = pytest.raises(InvalidInputError, match="Premium-rate")
INTERNATIONAL = pytest.raises(InvalidInputError, match="International")


@pytest.mark.parametrize(
    ("e164", "region", "allows_international", "expected_outcome"),
    [
        ("+18005550142", "US", False, ALLOWED),
        ("+18005550142", "CA", False, ALLOWED),
        ("+19005550142", "US", True, PREMIUM_RATE),
        ("+14165550142", "US", False, INTERNATIONAL),
        ("+14165550142", "US", True, ALLOWED),
        ("+18769271234", "US", False, INTERNATIONAL),
        ("+442079460958", "US", False, INTERNATIONAL),
        ("+442079460958", "US", True, ALLOWED),
        ("+449098790000", "US", True, PREMIUM_RATE),
    ],
)
def test_toll_limits(e164, region, allows_international, expected_outcome):
    company = Company(region=region, international_calls_enabled=allows_international)

    with expected_outcome:
        check_number_allowed(e164, company)
