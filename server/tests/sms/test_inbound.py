from base64 import b64encode
from datetime import timedelta

import pytest
from sqlalchemy import select

from deskline.core.database import db
from deskline.gateways.push import Platform
from deskline.provisioning.numbers import assign_number, unassign_number
from deskline.sms.models import SmsWebhookEvent
from deskline.sms.tasks import purge_webhook_events
from tests.factories import create_device, create_number, create_user
from tests.support.api_client import run_isolated
from tests.support.messaging import (
    REMOTE_NUMBER,
    encode_image,
    list_messages,
    list_threads,
    open_sms,
    post_inbound_sms,
    post_webhook,
    send_text,
)


def test_inbound_sms_is_unread_and_pushed(client, user, number, anonymous_client, gateways):
    create_device(user, platform=Platform.ANDROID, push_token="token")

    assert post_inbound_sms(anonymous_client, number, "Hello").status_code == 204

    [thread] = list_threads(client)
    assert (thread["lineLabel"], thread["toNumber"], thread["unread"]) == (
        "Sales",
        REMOTE_NUMBER,
        1,
    )
    push = gateways.push.deliveries[0].message
    assert (push.kind, push.title, push.body) == ("sms", "(202) 555-0142 · Sales", "Hello")


@pytest.mark.parametrize("secret", [None, "another-secret"])
def test_unsigned_webhook_changes_nothing(client, number, secret):
    payload = {"from": REMOTE_NUMBER, "to": number.e164, "text": "Hello"}

    assert post_webhook(client, "messages", payload, secret).status_code == 401
    assert post_webhook(client, "receipts", {}, secret).status_code == 401
    assert list_threads(client) == []


def test_replayed_webhook_changes_nothing(client, number, thread):
    post_inbound_sms(client, number, "STOP", eventId="first")
    post_inbound_sms(client, number, "START")

    assert post_inbound_sms(client, number, "STOP", eventId="first").status_code == 204

    assert len(list_messages(client, thread)) == 2
    assert not list_threads(client)[0]["isOptedOut"]


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_event_id_is_kept_for_30_days(client, number, clock, age_days, expected_count):
    post_inbound_sms(client, number, "Hello")
    clock.advance_time(timedelta(days=age_days))

    run_isolated(purge_webhook_events)

    assert len(db.session.scalars(select(SmsWebhookEvent)).all()) == expected_count


def test_each_image_becomes_a_message_and_an_unreadable_one_a_notice(client, number, thread):
    images = [b64encode(content).decode() for content in (encode_image(), b"0" * 100_000)]

    post_inbound_sms(client, number, "Look", images=images)

    notice, photo = list_messages(client, thread)
    assert (photo["text"], photo["imageSize"]["width"]) == ("Look", 40)
    assert notice["text"] == "This message has content that can’t be shown."


@pytest.mark.parametrize("keyword", ["STOP", " stop. ", "Stop all", "unsubscribe", "opt-out"])
def test_stop_blocks_the_pair_until_start(client, number, thread, keyword):
    post_inbound_sms(client, number, keyword)
    assert send_text(client, thread, "Hello").json["code"] == "opted_out"

    post_inbound_sms(client, number, "start")
    assert send_text(client, thread, "Hello").status_code == 201


def test_stop_leaves_other_business_numbers_usable(client, user, number):
    post_inbound_sms(client, number, "STOP")

    other_thread = open_sms(client, create_number(user, allows_sms=True)).json
    assert send_text(client, other_thread, "Hello").status_code == 201


def test_stop_inside_a_sentence_is_ordinary_text(client, number, thread):
    post_inbound_sms(client, number, "Stop by at noon")

    assert send_text(client, thread, "Hello").status_code == 201


def test_short_code_is_received_and_cannot_be_answered(client, number):
    post_inbound_sms(client, number, "Your code is 123456", **{"from": "22395"})

    [thread] = list_threads(client)
    assert send_text(client, thread, "Hello").json["code"] == "number_not_allowed"


def test_access_follows_the_sms_assignment(client, user, number, thread, sign_in):
    coworker = create_user(user.company)
    coworker_client = sign_in(coworker)
    post_inbound_sms(client, number, "Hello")
    assign_number(coworker, number)
    assert list_threads(coworker_client) == []

    assign_number(coworker, number, allows_sms=True)
    send_text(client, thread, "Reply")
    assert [(item["id"], item["unread"]) for item in list_threads(coworker_client)] == [
        (thread["id"], 0)
    ]

    unassign_number(coworker, number)
    assert coworker_client.get(f"/threads/{thread['id']}/messages").status_code == 404
