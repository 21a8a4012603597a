import pytest

from deskline.companies.queries import list_caller_ids
from deskline.provisioning.numbers import get_number
from tests.factories import create_company, create_number, create_user
from tests.support.messaging import list_threads, open_sms, post_inbound_sms

MAIN, SALES = "+14155550100", "+14155550110"


@pytest.fixture
def user(company, run_command):
    user = create_user(company, username="ben", extension="231")
    run_command("number add acme.example '(415) 555-0100' --label Main --rings main")
    run_command(f"number add acme.example {SALES} --label Sales --rings 231")
    run_command(f"number assign acme.example {SALES} ben")
    return user


def test_numbers_ring_the_greeting_or_an_extension(user, company):
    assert get_number(company, MAIN).destination_type == "companyGreeting"
    assert get_number(company, SALES).destination_id == user.id


def test_update_reroutes_a_number(user, company, run_command):
    run_command(f"number update acme.example {SALES} --rings main")

    assert get_number(company, SALES).destination_id is None


def test_empty_destination_is_refused(user, run_command):
    result = run_command(f"number update acme.example {MAIN} --rings ''")

    assert "No active user or queue" in result.output


def test_first_voice_number_stays_primary(user, run_command):
    run_command(f"number assign acme.example {MAIN} ben --sms")

    output = run_command("number list acme.example").output
    assert "ben (voice sms)" in output
    assert "ben (voice primary)" in output
    assert list_caller_ids(user) == [SALES, MAIN]


def test_primary_number_can_be_replaced(user, run_command):
    run_command(f"number assign acme.example {MAIN} ben --primary")

    assert [item.number.e164 for item in user.number_assignments if item.is_primary] == [MAIN]


@pytest.mark.parametrize(
    "command",
    [
        "unassign acme.example {} ben",
        "assign acme.example {} ben --no-voice",
        "remove acme.example {}",
    ],
)
def test_losing_the_primary_number_promotes_another(user, run_command, command):
    run_command(f"number assign acme.example {MAIN} ben")

    run_command(f"number {command.format(SALES)}")

    assert [item.number.e164 for item in user.number_assignments if item.is_primary] == [MAIN]


def test_primary_number_must_allow_voice(user, run_command):
    result = run_command(f"number assign acme.example {MAIN} ben --no-voice --primary")

    assert "must allow voice" in result.output
    assert len(user.number_assignments) == 1


def test_desk_phone_makes_emergency_calls_from_the_new_primary(user, run_command, gateways):
    endpoints = []
    gateways.telephony.provision_endpoint = endpoints.append
    run_command("desk-phone add acme.example ben")

    run_command(f"number assign acme.example {MAIN} ben --primary")

    assert [endpoint.emergency_caller_id for endpoint in endpoints] == [SALES, MAIN]


def test_number_of_another_company_cannot_be_added_or_assigned(user, run_command):
    e164 = create_number(create_user(create_company())).e164

    assert "in use" in run_command(f"number add acme.example {e164} --label A --rings main").output
    assert "has no number" in run_command(f"number assign acme.example {e164} ben").output


def test_number_with_only_an_unused_thread_is_removed(user, company, client, run_command):
    run_command(f"number assign acme.example {SALES} ben --sms")
    assert open_sms(client, get_number(company, SALES)).status_code == 200

    assert run_command(f"number remove acme.example {SALES}").exit_code == 0
    assert SALES not in run_command("number list acme.example").output


def test_number_with_texts_is_not_removed(user, company, client, run_command):
    run_command(f"number assign acme.example {SALES} ben --sms")
    post_inbound_sms(client, get_number(company, SALES), "Hello")

    assert "has texts" in run_command(f"number remove acme.example {SALES}").output
    assert len(list_threads(client)) == 1
