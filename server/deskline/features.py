"""The feature packages, and discovery of their conventionally named modules."""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Literal

FEATURE_NAMES = (
    "auth",
    "calls",
    "companies",
    "company_audio",
    "contacts",
    "devices",
    "greetings",
    "health",
    "history",
    "mail",
    "media",
    "messages",
    "notifications",
    "presence",
    "provisioning",
    "push",
    "queues",
    "realtime",
    "rules",
    "sms",
    "voicemail",
)

ModuleName = Literal["models", "routes", "tasks", "receivers", "commands"]


def import_feature_modules(module_name: ModuleName) -> list[ModuleType]:
    """Import `deskline.<feature>.<module_name>` for each feature that has that module."""
    qualified_names = [f"deskline.{feature}.{module_name}" for feature in FEATURE_NAMES]
    return [import_module(name) for name in qualified_names if find_spec(name)]
