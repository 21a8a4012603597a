import re
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from flask_jwt_extended import create_access_token

from deskline.devices.service import revoke_device
from tests.security.route_table import PRIVATE_ROUTES, ROUTES


def revoke_token(client):
    revoke_device(client.device)
    return client.tokens.access_token


def sign_token(client, key, algorithm):
    claims = jwt.decode(client.tokens.access_token, options={"verify_signature": False})
    return jwt.encode(claims, key, algorithm)


TOKEN_FACTORIES = {
    "missing": lambda client: None,
    "refresh": lambda client: client.tokens.refresh_token,
    "expired": lambda client: create_access_token(
        str(client.device.id), expires_delta=timedelta(seconds=-1)
    ),
    "other key": lambda client: sign_token(client, "another-secret-key-of-32-characters", "HS256"),
    "unsigned": lambda client: sign_token(client, None, "none"),
    "revoked": revoke_token,
}


def is_token_refused(client, route, token):
    method, path = route.split()
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    response = client.open(re.sub(r"{\w+}", str(uuid4()), path), method=method, headers=headers)
    return response.status_code == 401 and response.json["code"] == "invalid_token"


@pytest.mark.parametrize("token_kind", TOKEN_FACTORIES)
def test_exactly_the_private_routes_need_a_valid_token(anonymous_client, client, token_kind):
    token = TOKEN_FACTORIES[token_kind](client)

    refusing_routes = [
        route for route in ROUTES if is_token_refused(anonymous_client, route, token)
    ]

    assert refusing_routes == PRIVATE_ROUTES
