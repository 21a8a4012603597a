from datetime import timedelta

import pytest

from deskline.auth.credentials import send_invitation
from deskline.core.transactions import commit_transaction
from deskline.devices.service import create_desk_phone
from tests.auth.credentials import ACCOUNT, NEW_PASSWORD, PASSWORD, get_other_code


@pytest.fixture
def request_reset(anonymous_client, user):
    return lambda **overrides: anonymous_client.post(
        "/auth/password/forgot", json=ACCOUNT | overrides
    )


@pytest.fixture
def reset_code(request_reset, get_emailed_code):
    request_reset()
    return get_emailed_code()


@pytest.fixture
def invitation_code(user, get_emailed_code):
    user.password_hash = None
    send_invitation(user)
    commit_transaction()
    return get_emailed_code()


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/me/password", json=body)


def test_reset_replaces_the_password(reset_code, reset_password, log_in):
    assert "accessToken" in reset_password(reset_code).json
    assert log_in().status_code == 401
    assert log_in(password=NEW_PASSWORD).status_code == 200


def test_new_password_is_stored_as_argon2id(invitation_code, reset_password, user):
    reset_password(invitation_code)

    assert user.password_hash.startswith("$argon2id$")


def test_reset_code_is_single_use(reset_code, reset_password):
    reset_password(reset_code)

    assert reset_password(reset_code).status_code == 422


def test_reset_code_expires(reset_code, reset_password, clock):
    clock.advance_time(timedelta(minutes=15))

    assert "code" in reset_password(reset_code).json["fieldErrors"]


def test_reset_code_allows_five_attempts(reset_code, reset_password):
    for _ in range(5):
        reset_password(get_other_code(reset_code))

    assert reset_password(reset_code).status_code == 422


def test_short_password_does_not_use_up_the_code(reset_code, reset_password):
    assert "newPassword" in reset_password(reset_code, newPassword="short").json["fieldErrors"]
    assert reset_password(reset_code).status_code == 200


def test_reset_signs_out_mobiles_and_keeps_desk_phones(reset_code, reset_password, sign_in, user):
    client, desk_phone = sign_in(user), create_desk_phone(user, "Desk phone")

    reset_password(reset_code)

    assert client.get("/me").status_code == 401
    assert desk_phone.revoked_at is None


def test_reset_does_not_reveal_an_unknown_account(request_reset, reset_password, gateways):
    assert request_reset(userId="unknown").status_code == 204
    assert not gateways.mail.messages
    assert reset_password("123456", userId="unknown").json == reset_password("123456").json


@pytest.mark.parametrize("user_id", ["maya", "unknown"])
def test_reset_requests_are_limited_per_account(request_reset, user_id):
    assert [request_reset(userId=user_id).status_code for _ in range(4)] == [204, 204, 204, 429]


def test_invitation_names_the_account(invitation_code, gateways):
    assert "Company domain: harborpine.example\nUser ID: maya\n" in gateways.mail.messages[0].body


@pytest.mark.parametrize(("days", "expected_status"), [(6, 200), (7, 422)])
def test_invitation_lasts_seven_days(invitation_code, reset_password, clock, days, expected_status):
    clock.advance_time(timedelta(days=days))

    assert reset_password(invitation_code).status_code == expected_status


def test_reset_request_leaves_the_invitation_valid(invitation_code, request_reset, reset_password):
    request_reset()

    assert reset_password(invitation_code).status_code == 200


def test_change_signs_out_only_the_other_mobiles(sign_in, user, log_in):
    client, other_client = sign_in(user), sign_in(user)

    assert change_password(client).status_code == 204

    assert client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401
    assert log_in(password=NEW_PASSWORD).status_code == 200


def test_change_cancels_outstanding_codes(reset_code, reset_password, sign_in, user):
    change_password(sign_in(user))

    assert reset_password(reset_code).status_code == 422


def test_change_needs_the_current_password(sign_in, user, log_in):
    response = change_password(sign_in(user), "wrong")

    assert "currentPassword" in response.json["fieldErrors"]
    assert log_in().status_code == 200


def test_guessing_the_current_password_is_limited(sign_in, user):
    client = sign_in(user)
    for _ in range(10):
        change_password(client, "wrong")

    assert change_password(client).status_code == 429
