from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from deskline.auth.models import OneTimeCode
from deskline.auth.tasks import purge_expired_codes
from deskline.core.database import db
from tests.auth.credentials import get_other_code
from tests.support.api_client import run_isolated


@pytest.fixture
def challenge(user, log_in):
    user.mfa_enabled = True
    return log_in().json


@pytest.fixture
def submit_code(anonymous_client, challenge):
    return lambda code: anonymous_client.post(
        "/auth/mfa", json={"challengeId": challenge["challengeId"], "code": code}
    )


@pytest.fixture
def resend_code(anonymous_client, challenge):
    body = {"challengeId": challenge["challengeId"]}
    return lambda: anonymous_client.post("/auth/mfa/resend", json=body)


def test_login_returns_a_challenge_and_no_tokens(challenge, gateways, user):
    assert challenge["mfaRequired"] is True
    assert challenge["maskedEmail"] == "u•••@harborpine.example"
    assert "accessToken" not in challenge
    assert [email.to for email in gateways.mail.messages] == [user.email]


def test_code_is_stored_hashed(challenge, get_emailed_code):
    code_hash = db.session.scalars(select(OneTimeCode.code_hash)).one()

    assert len(code_hash) == 64
    assert code_hash != get_emailed_code()


def test_code_gives_tokens_once(submit_code, get_emailed_code):
    assert "accessToken" in submit_code(get_emailed_code()).json
    assert submit_code(get_emailed_code()).json["message"] == "Code expired"


def test_code_expires_after_five_minutes(submit_code, get_emailed_code, clock):
    clock.advance_time(timedelta(minutes=5))

    response = submit_code(get_emailed_code())

    assert (response.status_code, response.json["message"]) == (401, "Code expired")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(submit_code, get_emailed_code, failure_count, expected_status):
    for _ in range(failure_count):
        assert submit_code(get_other_code(get_emailed_code())).json["code"] == "invalid_code"

    assert submit_code(get_emailed_code()).status_code == expected_status


def test_unknown_challenge_is_expired(anonymous_client):
    body = {"challengeId": str(uuid4()), "code": "123456"}

    assert anonymous_client.post("/auth/mfa", json=body).json["code"] == "code_expired"


def test_resend_is_refused_within_thirty_seconds(resend_code, gateways):
    assert resend_code().status_code == 429
    assert len(gateways.mail.messages) == 1


def test_resend_replaces_an_expired_code(resend_code, submit_code, get_emailed_code, clock):
    clock.advance_time(timedelta(minutes=6))

    resend_code()

    assert submit_code(get_emailed_code()).status_code == 200


def test_old_challenge_cannot_be_resent(resend_code, clock):
    clock.advance_time(timedelta(minutes=31))

    assert resend_code().json["code"] == "challenge_expired"


def test_logins_and_resends_share_one_email_limit(log_in, resend_code, clock, gateways):
    for _ in range(9):
        clock.advance_time(timedelta(seconds=31))
        resend_code()

    assert log_in().status_code == 429
    assert len(gateways.mail.messages) == 10


def test_mfa_code_cannot_reset_the_password(challenge, reset_password, get_emailed_code):
    assert reset_password(get_emailed_code()).status_code == 422


@pytest.mark.parametrize(("minutes", "expected_count"), [(20, 1), (60, 0)])
def test_purge_keeps_a_challenge_that_can_be_resent(challenge, clock, minutes, expected_count):
    clock.advance_time(timedelta(minutes=minutes))

    run_isolated(purge_expired_codes)

    assert len(db.session.scalars(select(OneTimeCode)).all()) == expected_count
