import re

import pytest

from tests.auth.credentials import ACCOUNT, NEW_PASSWORD, PASSWORD, PASSWORD_HASH
from tests.factories import create_company, create_user


@pytest.fixture
def user(app):
    company = create_company(domain="harborpine.example")
    return create_user(company, username="maya", password_hash=PASSWORD_HASH)


@pytest.fixture
def log_in(anonymous_client, user):
    def post_login(**overrides):
        body = ACCOUNT | {"password": PASSWORD}
        return anonymous_client.post("/auth/login", json=body | overrides)

    return post_login


@pytest.fixture
def get_emailed_code(gateways):
    return lambda: re.search(r"code is (\d{6})", gateways.mail.messages[-1].body)[1]


@pytest.fixture
def reset_password(anonymous_client, user):
    def post_reset(code, **overrides):
        body = ACCOUNT | {"code": code, "newPassword": NEW_PASSWORD}
        return anonymous_client.post("/auth/password/reset", json=body | overrides)

    return post_reset
