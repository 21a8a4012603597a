from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import event

from deskline.auth.tokens import authenticate_device
from deskline.core.database import db


@pytest.fixture
def refresh(anonymous_client):
    return lambda token: anonymous_client.post("/auth/refresh", json={"refreshToken": token})


def advance_system_time(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic YTpi", "Bearer a=b"])
def test_malformed_authorization_is_rejected(anonymous_client, header):
    response = anonymous_client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_authentication_precedes_validation(anonymous_client):
    assert anonymous_client.patch("/me", json={"timeZone": 1}).status_code == 401


def test_token_types_are_not_interchangeable(client, anonymous_client, refresh):
    headers = {"Authorization": f"Bearer {client.tokens.refresh_token}"}

    assert anonymous_client.get("/me", headers=headers).status_code == 401
    assert refresh(client.tokens.access_token).status_code == 401


def test_access_token_expires_after_it_was_accepted(client):
    assert client.get("/me").status_code == 200

    with advance_system_time(minutes=16):
        assert client.get("/me").status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_lasts_fifteen_minutes(client, minutes, expected_status):
    with advance_system_time(minutes=minutes):
        assert client.get("/me").status_code == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (31, 401)])
def test_refresh_token_lasts_thirty_days(client, refresh, days, expected_status):
    with advance_system_time(days=days):
        assert refresh(client.tokens.refresh_token).status_code == expected_status


def test_lost_refresh_response_can_be_retried(client, refresh, clock):
    refresh(client.tokens.refresh_token)

    retried_tokens = refresh(client.tokens.refresh_token).json
    clock.advance_time(timedelta(hours=1))

    assert refresh(retried_tokens["refreshToken"]).status_code == 200


def test_reuse_after_the_grace_period_ends_the_auth_session(client, refresh, clock):
    rotated_tokens = refresh(client.tokens.refresh_token).json
    clock.advance_time(timedelta(minutes=6))

    assert refresh(client.tokens.refresh_token).status_code == 401
    assert refresh(rotated_tokens["refreshToken"]).status_code == 401


def test_grace_period_covers_only_the_previous_token(client, refresh):
    refresh(refresh(client.tokens.refresh_token).json["refreshToken"])

    assert refresh(client.tokens.refresh_token).status_code == 401


def test_authentication_loads_user_and_company_in_one_query(client):
    statements = []
    db.session.expunge_all()
    event.listen(db.session(), "do_orm_execute", statements.append)

    device = authenticate_device(client.tokens.access_token)

    assert device.user.company.domain == "harborpine.example"
    assert len(statements) == 1
