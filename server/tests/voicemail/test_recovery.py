from unittest.mock import Mock

import pytest
from sqlalchemy import select

from deskline.core.database import db
from deskline.gateways.telephony import TelephonyUnavailableError
from deskline.voicemail import recordings
from deskline.voicemail.models import PendingRecording
from deskline.voicemail.tasks import collect_missed_recordings
from tests.support.api_client import run_isolated
from tests.voicemail.factories import leave_message, list_voicemails, start_message


@pytest.fixture
def assert_stored_once(calls, maya):
    def assert_state():
        assert (len(list_voicemails(maya.client)), calls.gateway.list_recordings()) == (1, [])

    return assert_state


def run_audit():
    run_isolated(collect_missed_recordings.delay)


def test_worker_restart_during_recording_loses_nothing(calls, caller, assert_stored_once):
    start_message(calls, caller)

    calls.restart_worker()
    calls.hang_up(caller)

    assert_stored_once()


def test_hang_up_while_worker_is_down_loses_nothing(calls, caller, assert_stored_once):
    start_message(calls, caller)

    calls.remote.hang_up(caller)
    calls.restart_worker()

    assert_stored_once()


@pytest.mark.parametrize(
    ("get_target", "function_name", "error"),
    [
        (lambda calls: recordings, "store_audio", OSError("disk full")),
        (lambda calls: calls.gateway, "fetch_recording", TelephonyUnavailableError()),
        (lambda calls: calls.gateway, "delete_recording", TelephonyUnavailableError()),
    ],
)
def test_audit_completes_import_that_failed(
    calls, caller, assert_stored_once, monkeypatch, caplog, get_target, function_name, error
):
    with monkeypatch.context() as patch:
        patch.setattr(get_target(calls), function_name, Mock(side_effect=error))
        leave_message(calls, caller)
    # The injected failure is logged as an error, which the `calls` fixture would report.
    caplog.clear()
    assert len(calls.gateway.list_recordings()) == 1

    run_audit()

    assert_stored_once()


def test_audit_leaves_running_recording_alone(calls, caller, assert_stored_once):
    start_message(calls, caller)

    run_audit()
    calls.hang_up(caller)

    assert_stored_once()


def test_audit_removes_rows_of_imported_recordings(calls, caller):
    leave_message(calls, caller)

    run_audit()

    assert db.session.scalars(select(PendingRecording)).all() == []
