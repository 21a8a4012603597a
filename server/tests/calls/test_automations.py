from uuid import uuid4

import pytest

from deskline.calls import automations
from deskline.calls.hooks import Automation, hooks
from deskline.calls.routing import offer_call
from deskline.calls.values import AutomatedDestination
from deskline.companies.models import User
from deskline.core.database import db


class LoggingAutomation(Automation):
    """Plays a prompt, then records. The key 1 offers the call to `agent_id`."""

    def __init__(self):
        self.log = []
        self.agent_id = None

    def on_start(self, call):
        automations.play_audio(call, "http://localhost/prompt.wav")

    def on_playback_finished(self, call):
        automations.start_recording(call, max_duration_sec=60, max_silence_sec=5)

    def on_digit(self, call, digit):
        call.queue_id, call.queue_name = uuid4(), "Support"
        automations.stop_audio(call)
        offer_call(call, db.session.get(User, self.agent_id), 20)

    def on_recording_finished(self, call):
        self.log.append("recorded")

    def on_offer_missed(self, call, party):
        self.log.append("missed")

    def on_stop(self, call):
        self.log.append("stopped")


@pytest.fixture
def automation(daniel):
    automation = hooks.automations["test"] = LoggingAutomation()
    automation.agent_id = daniel.user.id
    hooks.find_extension = lambda company, digits: AutomatedDestination(
        number=digits, name="Support", automation_name="test"
    )
    return automation


def test_restart_delivers_lost_playback_and_recording_events(calls, maya, automation):
    maya.dial("600")
    calls.remote.finish_playbacks()
    calls.restart_worker()
    calls.remote.finish_recording(maya.channel_id)
    calls.restart_worker()

    assert automation.log == ["recorded"]


def test_recording_stops_before_channel_returns_to_other_call(calls, maya, active, automation):
    maya.dial("600")
    calls.finish_playbacks()
    maya.act(active.call, "resume")

    assert calls.remote.get_channel(maya.channel_id).recording_name is None
    assert automation.log == ["recorded"]


def test_missed_offer_stays_with_automation(calls, maya, daniel, automation):
    call = maya.act(maya.dial("600"), "dtmf", digits="1")
    calls.advance_time(21)

    assert automation.log == ["missed"]
    assert maya.get_call(call)["state"] == "active"


def test_answered_offer_carries_queue_name(calls, maya, daniel, automation):
    maya.act(maya.dial("600"), "dtmf", digits="1")
    call = daniel.answer()
    assert calls.get_audible_ids(maya.channel_id) == {daniel.channel_id}

    daniel.act(call, "end")
    assert (call["queueName"], daniel.list_records()[0]["queueName"]) == ("Support", "Support")
    assert automation.log == ["stopped"]


def test_attended_transfer_hands_automation_to_caller(calls, maya, active, automation):
    maya.act(active.call, "transfer", to="600", mode="attended")
    maya.act(active.call, "complete")

    assert calls.get_sound(active.far_end) == "prompt"


def test_attended_transfer_restarts_automation_that_is_recording(calls, maya, active, automation):
    maya.act(active.call, "transfer", to="600", mode="attended")
    calls.finish_playbacks()
    maya.act(active.call, "complete")

    assert calls.get_sound(active.far_end) == "prompt"
