from datetime import UTC, datetime

from tests.factories import create_company, create_user


def test_time_zones_have_their_current_offsets(app, sign_in, clock):
    clock.set_current_time(datetime(2027, 7, 1, tzinfo=UTC))

    items = sign_in(create_user(create_company())).get("/time-zones").json["items"]

    offsets = {item["name"]: item["utcOffsetMin"] for item in items}
    assert (offsets["America/New_York"], offsets["Asia/Kolkata"], offsets["UTC"]) == (-240, 330, 0)
    assert "US/Eastern" not in offsets
