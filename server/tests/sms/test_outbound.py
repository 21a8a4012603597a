from base64 import b64decode
from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest

from deskline.gateways.sms import SmsRejectedError
from deskline.gateways.webhooks import WebhookUnavailableError
from deskline.sms.tasks import resume_sms_submissions, submit_next_sms
from tests.factories import create_number
from tests.support.api_client import run_isolated
from tests.support.messaging import (
    REMOTE_NUMBER,
    list_messages,
    open_sms,
    post_inbound_sms,
    post_webhook,
    send_image,
    send_text,
)


def list_statuses(client, thread):
    return [message["status"] for message in list_messages(client, thread)]


def retry_last_message(client, thread):
    message_id = list_messages(client, thread)[0]["id"]
    return client.post(f"/threads/{thread['id']}/messages/{message_id}/retry")


def post_receipt(client, sms, status):
    return post_webhook(client, "receipts", {"messageId": str(sms.id), "status": status})


def test_text_and_image_are_submitted_from_the_chosen_number(client, number, thread, gateways):
    send_image(client, thread, text="2027")

    [sms] = gateways.sms.submissions
    assert (sms.from_number, sms.to_number, sms.text) == (number.e164, REMOTE_NUMBER, "2027")
    assert b64decode(sms.image).startswith(b"\xff\xd8")
    assert list_statuses(client, thread) == ["sent"]


def test_national_format_opens_the_same_thread(client, number, thread):
    assert open_sms(client, number, "(202) 555-0142").json["id"] == thread["id"]


def test_number_without_sms_assignment_is_refused(client, user):
    assert open_sms(client, create_number(user)).status_code == 422


@pytest.mark.parametrize("recipient", ["204", "+19005550100", "+442079460018"])
def test_incomplete_premium_or_international_recipient_is_refused(client, number, recipient):
    assert open_sms(client, number, recipient).status_code == 422


@pytest.mark.parametrize(("length", "expected_status"), [(1600, 201), (1601, 422)])
def test_length_limit(client, thread, length, expected_status):
    assert send_text(client, thread, "a" * length).status_code == expected_status


def test_send_is_refused_without_a_relay(app, client, thread, gateways):
    app.extensions["gateways"] = replace(gateways, sms=None)

    assert send_text(client, thread, "Hello").json["code"] == "sms_unavailable"


def test_repeat_after_a_lost_response_is_submitted_once(client, thread, gateways):
    send_text(client, thread, "Hello", key="key")
    send_text(client, thread, "Hello", key="key")
    retry_last_message(client, thread)

    assert len(list_messages(client, thread)) == len(gateways.sms.submissions) == 1


def test_order_survives_a_relay_outage(client, thread, gateways):
    gateways.sms.error = WebhookUnavailableError()
    for text in "abc":
        send_text(client, thread, text)
    assert set(list_statuses(client, thread)) == {"sending"}

    gateways.sms.error = None
    run_isolated(resume_sms_submissions.delay)

    assert [sms.text for sms in gateways.sms.submissions] == list("abc")


def test_resumed_submission_expires_at_the_next_run(client, thread, gateways, monkeypatch):
    gateways.sms.error = WebhookUnavailableError()
    send_text(client, thread, "Hello")
    monkeypatch.setattr(submit_next_sms, "apply_async", apply_async := Mock())

    run_isolated(resume_sms_submissions.delay)

    apply_async.assert_called_once_with((thread["id"],), expires=30)


def test_long_outage_fails_the_message(client, thread, gateways, clock):
    gateways.sms.error = WebhookUnavailableError()
    send_text(client, thread, "Hello")

    clock.advance_time(timedelta(minutes=11))
    run_isolated(resume_sms_submissions.delay)

    assert list_statuses(client, thread) == ["failed"]


def test_rejected_message_can_be_retried(client, thread, gateways):
    gateways.sms.error = SmsRejectedError()
    send_text(client, thread, "Hello")
    assert list_statuses(client, thread) == ["failed"]

    gateways.sms.error = None
    retry_last_message(client, thread)

    assert list_statuses(client, thread) == ["sent"]


def test_delivered_is_final(client, thread, gateways):
    send_text(client, thread, "Hello")

    post_receipt(client, gateways.sms.submissions[0], "delivered")
    post_receipt(client, gateways.sms.submissions[0], "failed")

    assert list_statuses(client, thread) == ["delivered"]


def test_receipt_of_an_earlier_attempt_does_not_fail_the_retry(client, thread, gateways):
    send_text(client, thread, "Hello")
    post_receipt(client, gateways.sms.submissions[0], "failed")
    retry_last_message(client, thread)

    post_receipt(client, gateways.sms.submissions[0], "failed")

    assert len({sms.id for sms in gateways.sms.submissions}) == 2
    assert list_statuses(client, thread) == ["sent"]


def test_stop_cancels_a_waiting_message(client, number, thread, gateways):
    gateways.sms.error = WebhookUnavailableError()
    send_text(client, thread, "Hello")
    post_inbound_sms(client, number, "STOP")

    gateways.sms.error = None
    run_isolated(resume_sms_submissions.delay)

    assert not gateways.sms.submissions
    assert list_statuses(client, thread)[-1] == "failed"
