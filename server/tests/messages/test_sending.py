from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient

from tests.factories import create_user
from tests.support.messaging import list_messages, send_text


def test_message_reaches_members_only(client, user, coworker, thread, socket_events):
    outsider = create_user(user.company)

    message = send_text(client, thread, "Hello").json

    assert socket_events.list_payloads("message", coworker)[0]["message"] == message
    assert socket_events.list_payloads("message", outsider) == []


def test_chat_refuses_a_message_when_every_recipient_is_deactivated(client, coworker, thread):
    coworker.is_active = False

    response = send_text(client, thread, "Hello")

    assert (response.status_code, response.json["code"]) == (409, "no_recipient")


def test_repeated_key_returns_the_first_message(client, coworker_client, thread, gateways):
    first, second = (send_text(client, thread, "Hello", key="key").json for _ in range(2))

    assert first == second
    assert len(list_messages(coworker_client, thread)) == len(gateways.push.deliveries) == 1


def test_concurrent_sends_get_consecutive_sequences_once_each(app, client, thread):
    def send_in_own_context(index):
        thread_client = FlaskClient(app, app.response_class)
        thread_client.environ_base = client.environ_base
        return send_text(thread_client, thread, "Hello", key=str(index % 4)).status_code

    with ThreadPoolExecutor(8) as executor:
        assert set(executor.map(send_in_own_context, range(8))) == {201}

    assert [message["sequence"] for message in list_messages(client, thread)] == [4, 3, 2, 1]


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("🚀" * 4000, 201), ("a" * 4001, 422), (" \n", 422), ("a\0", 422)],
    ids=["at limit", "over limit", "blank", "NUL"],
)
def test_text_limits(client, thread, text, expected_status):
    assert send_text(client, thread, text).status_code == expected_status


def test_meeting_time_is_stored_as_utc(client, coworker_client, thread):
    meeting = {"title": "Review", "startsAt": "2027-01-13T14:30:00-08:00"}
    client.post(f"/threads/{thread['id']}/messages", json={"meeting": meeting})

    [message] = list_messages(coworker_client, thread)
    assert message["meeting"] == {"title": "Review", "startsAt": "2027-01-13T22:30:00Z"}


def test_pages_are_stable_while_messages_arrive(client, thread):
    for index in range(5):
        send_text(client, thread, str(index))
    path = f"/threads/{thread['id']}/messages?limit=3"

    first_page = client.get(path).json
    send_text(client, thread, "later")
    second_page = client.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert [item["text"] for item in first_page["items"] + second_page["items"]] == list("43210")
    assert second_page["nextCursor"] is None
