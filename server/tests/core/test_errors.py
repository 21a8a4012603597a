from unittest.mock import Mock

from sqlalchemy.exc import TimeoutError as PoolTimeoutError


def test_pool_timeout_returns_503(sign_in, user, monkeypatch):
    client = sign_in(user)
    authenticate_device = Mock(side_effect=PoolTimeoutError)
    monkeypatch.setattr("deskline.auth.middleware.authenticate_device", authenticate_device)

    response = client.get("/me")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
