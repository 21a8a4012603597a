import pytest

from tests.factories import create_user
from tests.queues.factories import get_status, list_offers, set_status

NUMBER = "+13125550115"


@pytest.fixture
def ana(calls, company, run_command):
    """The mobile of an agent who is signed in to the queue on extension 500."""
    mobile = calls.create_mobile(create_user(company, username="ana", extension="201"))
    for command_line in (
        "company update acme.example --contact-center",
        "queue add acme.example 500 --name Support --voicemail ana",
        "queue add-agent acme.example 500 ana",
    ):
        assert run_command(command_line).exit_code == 0
    [queue_id] = get_status(mobile)["assignedQueueIds"]
    mobile.request(f"/queues/{queue_id}/sign-in", "PUT", isSignedIn=True)
    return mobile


def list_queue_rows(run_command):
    return [line.split() for line in run_command("queue list acme.example").output.splitlines()[1:]]


def test_number_leads_to_the_queues_agent(calls, ana, run_command):
    run_command(f"number add acme.example {NUMBER} --label Help --rings 500")

    calls.call_from_trunk(NUMBER)

    assert [offer["queueName"] for offer in list_offers(ana)] == ["Support"]


def test_update_keeps_the_queue_as_the_default_extension(company, ana, run_command):
    create_user(company, username="ben")
    run_command("company update acme.example --default-extension 500")

    run_command(
        "queue update acme.example 500 --name Help --extension 0600 --max-wait 60 --voicemail ben"
    )

    assert list_queue_rows(run_command) == [
        ["0600", "Help", "60", "s", "ben", "ana", "(signed", "in)"]
    ]
    assert company.default_extension == "0600"


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("queue add acme.example 201 --name Sales --voicemail ana", "Extension 201 belongs to"),
        ("queue add acme.example 911 --name Sales --voicemail ana", "is an emergency number"),
        ("queue add acme.example 510 --name Sales --voicemail nobody", "has no user nobody"),
        ("queue update acme.example 500 --max-wait 5", "greater than or equal to 30"),
        ("queue update acme.example 510 --name Sales", "has no queue on extension 510"),
        ("user update acme.example ana --extension 500", "Extension 500 belongs to Support"),
    ],
)
def test_invalid_input_is_refused(ana, run_command, command_line, expected_message):
    result = run_command(command_line)

    assert result.exit_code == 1
    assert expected_message in result.output


def test_adding_an_agent_again_keeps_them_signed_in(ana, run_command):
    run_command("queue add-agent acme.example 500 ana")

    assert len(get_status(ana)["signedInQueueIds"]) == 1


def test_removed_agent_is_told_by_an_event(ana, run_command, socket_events):
    run_command("queue remove-agent acme.example 500 ana")

    [event] = socket_events.list_payloads("queue", ana.user)
    assert event["agentStatus"]["assignedQueueIds"] == []


def test_deactivation_signs_the_agent_out_and_warns_about_the_mailbox(ana, run_command):
    result = run_command("user deactivate acme.example ana")

    assert "Support still uses this user's voicemail" in result.output
    assert list_queue_rows(run_command) == [["500", "Support", "300", "s", "ana", "ana"]]


def test_unused_queue_is_removed_with_its_agents(ana, run_command):
    run_command("queue remove acme.example 500")

    assert list_queue_rows(run_command) == get_status(ana)["assignedQueueIds"] == []


@pytest.mark.parametrize(
    "command_line",
    [
        f"number add acme.example {NUMBER} --label Help --rings 500",
        "company update acme.example --default-extension 500",
    ],
)
def test_queue_that_calls_lead_to_is_not_removed(ana, run_command, command_line):
    run_command(command_line)

    assert "Change it with" in run_command("queue remove acme.example 500").output


def test_queue_with_waiting_callers_is_not_removed(ana, daniel, run_command):
    set_status(ana, "notReady", "Lunch")
    daniel.dial("500")

    assert "Callers are waiting" in run_command("queue remove acme.example 500").output
