import pytest

from deskline.gateways.push import Platform
from tests.factories import create_device, create_user
from tests.support.messaging import open_chat


@pytest.fixture
def coworker(user):
    return create_user(user.company, display_name="José Álvarez")


@pytest.fixture
def coworker_client(coworker, sign_in):
    return sign_in(coworker, create_device(coworker, platform=Platform.IOS, push_token="token"))


@pytest.fixture
def thread(client, coworker):
    return open_chat(client, coworker)
