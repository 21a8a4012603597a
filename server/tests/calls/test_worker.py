from threading import Thread

import pytest

from deskline.calls.worker import CallWorker
from deskline.gateways.telephony import TelephonyUnavailableError
from tests.waiting import wait_until


def fail_command(*arguments, **options):
    raise TelephonyUnavailableError


@pytest.fixture
def running_worker(app, calls, active):
    worker = CallWorker(app)
    calls.remote.drop_events()
    thread = Thread(target=worker.run)
    thread.start()
    yield
    worker.stop()
    thread.join()


def test_running_worker_applies_actions_and_events(calls, maya, active, running_worker):
    maya.client.post(f"/calls/{active.call['id']}/hold")
    wait_until(lambda: calls.get_sound(active.far_end), "the hold music")

    calls.remote.hang_up(active.far_end)
    wait_until(calls.is_engine_idle, "the hang-up")
    assert len(maya.list_records()) == 1


def test_failed_command_is_retried(calls, maya, active, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(calls.gateway, "play_audio", fail_command)
        maya.act(active.call, "hold")
    assert calls.get_sound(active.far_end) is None

    calls.run_worker()
    assert calls.get_sound(active.far_end) is not None


def test_resume_after_partly_applied_hold_restores_audio(calls, maya, active, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(calls.gateway, "play_audio", fail_command)
        maya.act(active.call, "hold")
    maya.act(active.call, "resume")

    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}


def test_hold_after_timed_out_resume_removes_channel_from_bridge(calls, maya, active, monkeypatch):
    add_to_bridge = calls.gateway.add_to_bridge
    maya.act(active.call, "hold")
    with monkeypatch.context() as patch:
        patch.setattr(
            calls.gateway, "add_to_bridge", lambda *ids: fail_command(add_to_bridge(*ids))
        )
        maya.act(active.call, "resume")
    maya.act(active.call, "hold")

    assert calls.get_audible_ids(active.far_end) == set()
