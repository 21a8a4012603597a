import re
from pathlib import Path

import pytest

from deskline.production.settings import ProductionSettings
from deskline.settings import load_settings

CONFIGURATION_PAGE = Path(__file__).parents[3] / "docs" / "configuration.md"


@pytest.fixture(autouse=True)
def empty_environment(monkeypatch):
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.mark.parametrize(
    "name", ["REDIS_URL", "SECRET_KEY", "ASTERISK_PASSWORD", "PUSH_WEBHOOK_SECRET"]
)
def test_production_needs_redis_and_secrets(name, monkeypatch):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(ProductionSettings)


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32") as raised:
        load_settings(ProductionSettings)

    assert "hunter2" not in str(raised.value)


def test_redis_url_that_celery_cannot_open_is_refused(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "unix:///run/redis.sock")

    with pytest.raises(SystemExit, match="REDIS_URL: String should match"):
        load_settings(ProductionSettings)


def test_every_setting_is_documented():
    documented_names = set(re.findall(r"`(\w+)`", CONFIGURATION_PAGE.read_text()))

    assert {name.upper() for name in ProductionSettings.model_fields} - documented_names == set()
