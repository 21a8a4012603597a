import pytest

from deskline.companies.emergency import list_emergency_numbers
from deskline.devices.models import DeviceType
from tests.factories import create_device, create_number


def test_business_numbers_are_the_voice_numbers_with_the_primary_first(user, sign_in):
    billing = create_number(user, label="Billing")
    sales = create_number(user, label="Sales", is_primary=True)
    sms_only = create_number(user, label="Texts", allows_sms=True)
    next(item for item in user.number_assignments if item.number is sms_only).allows_voice = False

    profile = sign_in(user).get("/me").json

    assert profile["businessNumbers"] == [sales.e164, billing.e164]
    assert profile["primaryCallerId"] == sales.e164
    assert [number["label"] for number in profile["numbers"]] == ["Sales", "Billing", "Texts"]


def test_user_without_numbers_has_no_primary_caller_id(user, sign_in):
    assert sign_in(user).get("/me").json["primaryCallerId"] is None


def test_profile_reports_a_desk_phone(user, sign_in):
    client = sign_in(user)
    assert client.get("/me").json["hasDeskPhone"] is False

    create_device(user, DeviceType.DESK)

    assert client.get("/me").json["hasDeskPhone"] is True


def test_time_zone_can_be_changed(user, sign_in):
    sign_in(user).patch("/me", json={"timeZone": "Europe/Paris"})

    assert user.time_zone == "Europe/Paris"


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "America", ""])
def test_unknown_time_zone_is_rejected(user, sign_in, time_zone):
    assert sign_in(user).patch("/me", json={"timeZone": time_zone}).status_code == 422


@pytest.mark.parametrize(
    ("region", "expected_numbers"),
    [
        ("US", ("112", "911", "988")),
        ("GB", ("112", "911", "999")),
        ("AU", ("000", "106", "112", "911")),
    ],
)
def test_emergency_numbers_include_those_of_the_region(region, expected_numbers):
    assert list_emergency_numbers(region) == expected_numbers
