from dataclasses import dataclass

import pytest

from deskline.calls.announcements import ANNOUNCEMENT, Announcement
from deskline.calls.hooks import CallHooks, hooks


@pytest.fixture(autouse=True)
def default_hooks(app, monkeypatch):
    """Test call control alone, without what the other features add to it."""
    for name, value in vars(CallHooks(automations={ANNOUNCEMENT: Announcement()})).items():
        monkeypatch.setattr(hooks, name, value)


@dataclass
class ActiveCall:
    call: dict
    far_end: str


@pytest.fixture
def active(calls, maya):
    """A call from the trunk that Maya has answered on her mobile."""
    far_end = calls.call_from_trunk(maya.number)
    return ActiveCall(maya.answer(), far_end)
