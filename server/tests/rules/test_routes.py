import pytest

from deskline.rules import service
from tests.factories import create_user
from tests.rules.factories import FORWARD, OFFICE_HOURS, build_rule, create_rule, list_rules
from tests.support.uploads import upload_greeting


def list_names(client):
    return [rule["name"] for rule in list_rules(client)]


def test_created_rule_is_listed_with_its_fields(client):
    values = OFFICE_HOURS | FORWARD | {"ringTimeoutSec": 25, "enabled": True}

    rule = create_rule(client, **values)

    assert list_rules(client) == [rule]
    assert rule.items() >= values.items()


def test_input_is_normalized(client):
    values = OFFICE_HOURS | {"name": " Lunch ", "days": [5, 1, 5], "forwardTo": "(628) 555-0199"}

    rule = create_rule(client, action="forward", **values)

    assert (rule["name"], rule["days"], rule["forwardTo"]) == ("Lunch", [1, 5], "+16285550199")


@pytest.mark.parametrize("end", ["08:00", "09:00", "00:00"])
def test_end_not_after_start_is_rejected(client, end):
    response = client.post("/rules", json=build_rule(**OFFICE_HOURS | {"end": end}))

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"end": "End time must be after the start time."}


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"name": "  "}, "name"),
        ({"name": "a\0b"}, "name"),
        ({"ringTimeoutSec": 9}, "ringTimeoutSec"),
        ({"ringTimeoutSec": 61}, "ringTimeoutSec"),
        (OFFICE_HOURS | {"days": []}, "days"),
        (OFFICE_HOURS | {"days": [0]}, "days.0"),
        (OFFICE_HOURS | {"start": "24:00"}, "start"),
        (OFFICE_HOURS | {"end": "24:01"}, "end"),
        ({"days": [1], "start": "09:00"}, "end"),
        ({"start": "09:00"}, "start"),
        ({"action": "forward"}, "forwardTo"),
        (FORWARD | {"forwardTo": "204"}, "forwardTo"),
        (FORWARD | {"forwardTo": "911"}, "forwardTo"),
        (FORWARD | {"forwardTo": "+19005550100"}, "forwardTo"),
        (FORWARD | {"forwardTo": "+442079460000"}, "forwardTo"),
    ],
    ids=str,
)
def test_invalid_field_is_named_and_nothing_is_stored(client, values, field_name):
    response = client.post("/rules", json=build_rule(**values))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
    assert list_rules(client) == []


def test_rule_cannot_name_greeting_of_other_user(client, user, sign_in):
    greeting = upload_greeting(sign_in(create_user(user.company)))

    response = client.post("/rules", json=build_rule(greetingId=greeting["id"]))

    assert list(response.json["fieldErrors"]) == ["greetingId"]


def test_new_rule_goes_last_unless_it_has_priority(client):
    create_rule(client, name="B", priority=10)
    create_rule(client, name="C")
    create_rule(client, name="A", priority=5)

    assert list_names(client) == ["A", "B", "C"]


def test_update_replaces_fields_and_keeps_priority(client):
    rule = create_rule(client, **OFFICE_HOURS | FORWARD)
    create_rule(client, name="Second")

    client.put(f"/rules/{rule['id']}", json=build_rule(name="Away", action="voicemail"))

    updated = list_rules(client)[0]
    assert (updated["name"], updated["days"], updated["forwardTo"]) == ("Away", None, None)


def test_reorder_changes_priorities(client):
    rule_ids = [create_rule(client, name=name)["id"] for name in "ABC"]

    client.put("/rules/order", json={"ruleIds": rule_ids[::-1]})

    assert list_names(client) == ["C", "B", "A"]


def test_reorder_with_stale_list_is_rejected(client):
    rule_ids = [create_rule(client, name=name)["id"] for name in "AB"]

    response = client.put("/rules/order", json={"ruleIds": [rule_ids[1], rule_ids[1]]})

    assert (response.status_code, list_names(client)) == (409, ["A", "B"])


def test_covered_rule_never_matches_until_covering_rule_is_disabled(client):
    vacation = create_rule(client, name="Vacation", action="voicemail")
    assert create_rule(client, **OFFICE_HOURS)["neverMatches"]

    client.patch(f"/rules/{vacation['id']}", json={"enabled": False})

    assert [rule["neverMatches"] for rule in list_rules(client)] == [False, False]


def test_deleted_rule_is_not_listed(client):
    response = client.delete(f"/rules/{create_rule(client)['id']}")

    assert (response.status_code, list_rules(client)) == (204, [])


def test_rule_count_is_limited(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_RULE_COUNT", 1)
    create_rule(client)

    assert client.post("/rules", json=build_rule()).json["code"] == "too_many_rules"


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
def test_rule_of_other_user_is_not_found(client, user, sign_in, method):
    rule = create_rule(client)
    other_client = sign_in(create_user(user.company))

    response = other_client.open(f"/rules/{rule['id']}", method=method, json=rule)

    assert (response.status_code, list_rules(other_client)) == (404, [])
