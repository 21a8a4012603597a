import logging
from dataclasses import dataclass

import pytest

from deskline.calls.announcements import ANNOUNCEMENT, Announcement
from deskline.calls.hooks import CallHooks, hooks


@pytest.fixture(autouse=True)
def default_hooks(app, monkeypatch):
    """Test call control alone, without what the other features add to it."""
    for name, value in vars(CallHooks(automations={ANNOUNCEMENT: Announcement()})).items():
        monkeypatch.setattr(hooks, name, value)


@pytest.fixture(autouse=True)
def fail_on_worker_error(caplog):
    """The call worker logs an exception and continues, which must not pass unnoticed."""
    yield
    records = caplog.get_records("setup") + caplog.get_records("call")
    assert [record.exc_info for record in records if record.levelno >= logging.ERROR] == []


@dataclass
class ActiveCall:
    call: dict
    far_end: str


@pytest.fixture
def active(calls, maya):
    """A call from the trunk that Maya has answered on her mobile."""
    far_end = calls.call_from_trunk(maya.number)
    return ActiveCall(maya.answer(), far_end)
