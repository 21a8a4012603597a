import pytest

from tests.auth.credentials import PASSWORD


def test_login_returns_tokens_that_authenticate(log_in, anonymous_client, user):
    access_token = log_in().json["accessToken"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json["id"] == str(user.id)


def test_domain_and_user_id_are_trimmed_and_case_insensitive(log_in):
    assert log_in(domain=" HarborPine.Example ", userId=" MAYA ").status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [{"domain": "unknown.example"}, {"userId": "unknown"}, {"password": f"{PASSWORD} "}],
)
def test_wrong_credentials_are_indistinguishable(log_in, overrides):
    response = log_in(**overrides)

    assert response.status_code == 401
    assert response.json["code"] == "invalid_credentials"
    assert response.json["message"] == "Incorrect credentials"


@pytest.mark.parametrize(("field_name", "value"), [("is_active", False), ("password_hash", None)])
def test_deactivated_or_invited_user_cannot_log_in(log_in, user, field_name, value):
    setattr(user, field_name, value)

    assert log_in().json["code"] == "invalid_credentials"


@pytest.mark.parametrize("value", ["ma\0ya", "\ud800", ""])
@pytest.mark.parametrize("field_name", ["userId", "password"])
def test_unstorable_credentials_are_rejected(log_in, field_name, value):
    assert log_in(**{field_name: value}).status_code == 422


def test_ten_failures_lock_only_that_account(log_in):
    for _ in range(10):
        log_in(userId=" Maya", password="wrong")

    assert log_in().status_code == 429
    assert log_in(userId="daniel").status_code == 401


def test_successful_logins_do_not_lock_the_account(log_in):
    assert {log_in().status_code for _ in range(11)} == {200}


def test_one_address_is_limited_across_accounts(app, log_in, anonymous_client, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "auth_rate_limit_per_address", "2/minute")

    status_codes = [log_in(userId=f"user{index}").status_code for index in range(3)]
    anonymous_client.environ_base["REMOTE_ADDR"] = "192.0.2.1"

    assert status_codes == [401, 401, 429]
    assert log_in().status_code == 200


def test_login_provisions_the_sip_endpoint(log_in, gateways, monkeypatch):
    endpoints = []
    monkeypatch.setattr(gateways.telephony, "provision_endpoint", endpoints.append)

    log_in()
    log_in()

    assert len({(endpoint.id, endpoint.password) for endpoint in endpoints}) == 2


def test_login_succeeds_while_the_telephony_engine_is_down(log_in, gateways):
    gateways.telephony.remote.stop_engine()

    assert log_in().status_code == 200
