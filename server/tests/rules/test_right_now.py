import pytest

from deskline.devices.models import DeviceType
from tests.factories import create_company, create_device, create_number, create_user
from tests.rules.factories import FORWARD, OFFICE_HOURS, TUESDAY_MORNING, create_rule
from tests.support.uploads import upload_default_greeting, upload_greeting


def get_right_now(client):
    return client.get("/rules").json["rightNow"]


def test_without_rules_devices_ring_for_30_seconds(client):
    right_now = get_right_now(client)

    assert (right_now["ruleId"], right_now["title"]) == (None, "Your mobile rings for 30 seconds.")
    assert "the built-in greeting" in right_now["detail"]


@pytest.mark.parametrize(
    ("values", "expected_title"),
    [
        ({"action": "simultaneous"}, "Your mobile and desk phone ring together for 25 seconds."),
        ({"action": "sequential"}, "Your mobile rings, then your desk phone, for 25 seconds each."),
        (FORWARD, "Calls are forwarded to (628) 555-0199 and ring for 25 seconds."),
        ({"action": "voicemail"}, "Callers go straight to voicemail."),
    ],
)
def test_title_describes_action(client, user, values, expected_title):
    create_device(user, DeviceType.DESK)
    create_rule(client, ringTimeoutSec=25, **values)

    assert get_right_now(client)["title"] == expected_title


def test_rule_in_effect_depends_on_time_zone_of_user(client, user, clock):
    rule = create_rule(client, **OFFICE_HOURS)
    clock.set_current_time(TUESDAY_MORNING)
    assert get_right_now(client)["ruleId"] == rule["id"]

    user.time_zone = "America/Los_Angeles"

    assert get_right_now(client)["ruleId"] is None


def test_greeting_of_rule_takes_precedence_over_default(client):
    upload_default_greeting(client, "Standard")
    assert "your “Standard” greeting" in get_right_now(client)["detail"]

    create_rule(client, greetingId=upload_greeting(client, "Holidays")["id"])

    assert "your “Holidays” greeting" in get_right_now(client)["detail"]


def test_forward_that_company_no_longer_allows_goes_to_voicemail(client, user):
    user.company.international_calls_enabled = True
    create_rule(client, action="forward", forwardTo="+442079460000")

    user.company.international_calls_enabled = False

    right_now = get_right_now(client)
    assert right_now["action"] == "voicemail"
    assert "is no longer allowed" in right_now["title"]


@pytest.mark.parametrize(
    ("target_indexes", "expected_action"),
    [([0], "voicemail"), ([1, 0], "voicemail"), ([1, 2, 1], "voicemail"), ([1, 2], "forward")],
    ids=["own number", "back to the user", "between co-workers", "no loop"],
)
def test_forwarding_loop_goes_to_voicemail(company, sign_in, target_indexes, expected_action):
    users = [create_user(company) for _ in range(3)]
    numbers = [create_number(user).e164 for user in users]
    for user, target_index in zip(users, target_indexes, strict=False):
        create_rule(sign_in(user), action="forward", forwardTo=numbers[target_index])

    assert get_right_now(sign_in(users[0]))["action"] == expected_action


def test_title_explains_a_forwarding_loop(client, user):
    create_rule(client, action="forward", forwardTo=create_number(user, e164="+14155550121").e164)

    assert get_right_now(client)["title"] == (
        "Forwarding to (415) 555-0121 makes a loop, so callers go straight to voicemail."
    )


def test_rules_of_another_company_are_not_followed(client, user, sign_in):
    other_user = create_user(create_company())
    create_rule(sign_in(other_user), action="forward", forwardTo=create_number(user).e164)
    create_rule(client, action="forward", forwardTo=create_number(other_user).e164)

    assert get_right_now(client)["action"] == "forward"
