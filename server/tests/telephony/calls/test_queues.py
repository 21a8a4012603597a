import pytest

from deskline.audio.library import Sound, get_audio_path
from tests.telephony.calls.steps import HOLD_MUSIC_PATH, answer_call
from tests.telephony.harness.audio import wait_for_conversation


@pytest.fixture
def support_id(maya):
    return next(queue["id"] for queue in maya.get("/queues")["items"] if queue["name"] == "Support")


def set_signed_in(agent, queue_id, is_signed_in):
    path = f"/queues/{queue_id}/sign-in"
    agent.http.put(path, json={"isSignedIn": is_signed_in}).raise_for_status()


def set_status(agent, **body):
    agent.http.put("/queues/agent-status", json=body).raise_for_status()


@pytest.fixture
def waiting_customer(maya, support_id, customer):
    set_status(maya, state="notReady", reason="Break")
    set_signed_in(maya, support_id, True)
    customer.dial(maya.numbers["Support"])
    customer.wait_to_hear_file(HOLD_MUSIC_PATH)
    return customer


def test_caller_waits_with_music_then_talks_to_the_agent(
    maya, maya_app, support_id, waiting_customer
):
    set_status(maya, state="ready")

    answer_call(maya_app)

    wait_for_conversation(maya_app, waiting_customer)
    waiting_customer.hang_up()
    [record] = maya.wait_for_records("in")
    assert record["queueId"] == support_id
    assert maya.get("/queues")["agentStatus"]["state"] == "wrapUp"


def test_waiting_caller_reaches_a_desk_phone_after_a_worker_restart(
    server, company, maya, waiting_customer
):
    desk_phone = company.start_desk_phone("maya")
    server.call_worker.kill()
    set_status(maya, state="ready")

    server.call_worker.start()

    assert desk_phone.wait_for_ring()[1].startswith("Support")
    desk_phone.answer()
    wait_for_conversation(desk_phone, waiting_customer)
    waiting_customer.hang_up()


def test_waiting_caller_reaches_voicemail_when_the_last_agent_signs_out(
    maya, support_id, waiting_customer
):
    set_signed_in(maya, support_id, False)

    waiting_customer.wait_to_hear_file(get_audio_path(Sound.VOICEMAIL_GREETING))
    waiting_customer.hang_up()
