import pytest

from tests.factories import create_company, create_user
from tests.support.messaging import (
    list_messages,
    list_threads,
    open_chat,
    send_image,
    send_receipt,
    send_text,
)
from tests.support.query_log import record_queries


def test_same_members_share_one_thread(user, thread, coworker_client):
    assert open_chat(coworker_client, user, user)["id"] == thread["id"]


def test_only_a_group_takes_a_title(client, user, coworker):
    group = open_chat(client, coworker, create_user(user.company), title=" Front desk ")

    assert group["title"] == "Front desk"
    assert open_chat(client, coworker, title="Front desk")["title"] is None


def test_chat_needs_an_active_coworker(client, user):
    assert open_chat(client, create_user(create_company()))["code"] == "not_found"
    assert open_chat(client, create_user(user.company, is_active=False))["code"] == "not_found"
    assert open_chat(client, user)["code"] == "invalid_input"


def test_list_has_only_threads_with_messages_most_recent_first(client, user, thread):
    other_thread = open_chat(client, create_user(user.company))
    open_chat(client, create_user(user.company))
    send_text(client, other_thread, "first")
    send_text(client, thread, "second")

    assert [item["lastMessage"]["text"] for item in list_threads(client)] == ["second", "first"]


def test_unread_count_is_per_user(client, coworker_client, thread):
    send_text(client, thread, "one")
    send_text(client, thread, "two")

    assert client.get("/threads").json["unreadCount"] == 0
    assert coworker_client.get("/threads").json["unreadCount"] == 2


def test_read_receipt_leaves_later_messages_unread(client, coworker_client, thread):
    for text in ("one", "two", "three"):
        send_text(client, thread, text)

    send_receipt(coworker_client, thread, 2, is_read=True)
    send_receipt(coworker_client, thread, 1, is_read=True)

    assert list_threads(coworker_client)[0]["unread"] == 1


def test_only_a_recipient_receipt_marks_delivered(
    client, user, coworker_client, thread, socket_events
):
    send_text(client, thread, "one")
    send_text(client, thread, "two")
    send_receipt(client, thread, 2, is_read=True)
    send_receipt(coworker_client, thread, 1, is_read=False)

    assert [item["status"] for item in list_messages(client, thread)] == ["sent", "delivered"]
    assert socket_events.list_payloads("message", user)[-1]["message"]["status"] == "delivered"
    assert list_threads(coworker_client)[0]["unread"] == 2


def test_non_member_gets_404_on_every_route(client, user, thread, sign_in):
    message_id = send_text(client, thread, "private").json["id"]
    outsider = sign_in(create_user(user.company))
    path = f"/threads/{thread['id']}"

    responses = [
        outsider.get(path),
        outsider.get(f"{path}/messages"),
        outsider.get(f"{path}/messages/{message_id}"),
        outsider.post(f"{path}/messages/{message_id}/retry"),
        send_text(outsider, thread, "hello"),
        send_image(outsider, thread),
        send_receipt(outsider, thread, 1, is_read=True),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize(
    "path", ["/threads", "/threads/search?query=photo", "/threads/{}/messages"]
)
def test_query_count_is_independent_of_row_count(client, user, thread, sign_in, path):
    def count_queries():
        with record_queries() as statements:
            assert client.get(path.format(thread["id"])).json["items"]
        return len(statements)

    send_image(client, thread, text="photo")
    initial_count = count_queries()
    for _ in range(4):
        sender_client = sign_in(create_user(user.company))
        send_image(sender_client, open_chat(sender_client, user), text="photo")
        send_image(client, thread, text="photo")

    assert count_queries() <= initial_count <= 14
