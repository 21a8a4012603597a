from datetime import UTC, datetime, timedelta
from uuid import uuid4

from deskline.history.models import CallRecord
from deskline.history.service import mark_voicemail_left
from deskline.history.values import EndReason, RecordDirection
from tests.factories import add_row, create_user
from tests.support.query_log import record_queries

START_TIME = datetime(2027, 1, 5, tzinfo=UTC)


def create_record(user, minute=0, **values):
    defaults = {
        "call_id": uuid4(),
        "direction": RecordDirection.IN,
        "remote": "+12025550142",
        "started_at": START_TIME + timedelta(minutes=minute),
        "duration_sec": 0,
        "end_reason": EndReason.HUNG_UP,
    }
    return add_row(CallRecord(user_id=user.id, **defaults | values))


def get_ids(items):
    return [item["id"] for item in items]


def test_pages_list_newest_first(user, sign_in):
    record_ids = [str(create_record(user, minute).id) for minute in range(3)]
    client = sign_in(user)
    first_page = client.get("/history?limit=2").json
    last_page = client.get("/history", query_string={"cursor": first_page["nextCursor"]}).json

    assert get_ids(first_page["items"] + last_page["items"]) == record_ids[::-1]
    assert last_page["nextCursor"] is None


def test_missed_filter(user, sign_in):
    create_record(user)
    missed_record = create_record(user, direction=RecordDirection.MISSED)

    items = sign_in(user).get("/history?filter=missed").json["items"]
    assert get_ids(items) == [str(missed_record.id)]


def test_records_of_coworker_are_hidden(user, sign_in):
    record = create_record(create_user(user.company))
    client = sign_in(user)

    assert client.get("/history").json["items"] == []
    assert client.get(f"/history/{record.id}").status_code == 404


def test_detail_lists_earlier_calls_of_same_number(user, sign_in):
    earlier_record, record, _ = (create_record(user, minute) for minute in range(3))
    create_record(user, remote="204")

    detail = sign_in(user).get(f"/history/{record.id}").json
    assert get_ids(detail["earlierCalls"]) == [str(earlier_record.id)]


def test_withheld_numbers_are_not_grouped(user, sign_in):
    _, record = (create_record(user, minute, remote="") for minute in range(2))

    assert sign_in(user).get(f"/history/{record.id}").json["earlierCalls"] == []


def test_voicemail_is_marked_once(user, sign_in):
    record = create_record(user)
    for _ in range(2):
        mark_voicemail_left(record.call_id, user.id)

    detail = sign_in(user).get(f"/history/{record.id}").json
    assert detail["hasVoicemail"]
    assert [entry["kind"] for entry in detail["timeline"]] == ["voicemail"]


def test_page_takes_one_query_after_authentication(user, sign_in):
    for minute in range(20):
        create_record(user, minute)
    client = sign_in(user)
    with record_queries() as statements:
        assert len(client.get("/history").json["items"]) == 20

    assert len(statements) <= 2


def test_earlier_calls_take_one_query(user, sign_in):
    *_, record = (create_record(user, minute) for minute in range(4))
    client = sign_in(user)
    with record_queries() as statements:
        assert len(client.get(f"/history/{record.id}").json["earlierCalls"]) == 3

    # The others read the device, the record and its timeline.
    assert len(statements) <= 4
