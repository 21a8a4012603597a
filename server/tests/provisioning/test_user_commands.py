import pytest

from deskline.companies.queries import find_active_user
from deskline.devices.queries import list_active_devices, list_desk_phones
from tests.factories import create_number, create_user

ADD_COMMAND = "user add acme.example Ana --name 'Ana Ruiz' --email ana@acme.example --extension 012"


@pytest.fixture
def user(company):
    return create_user(company, username="ben", display_name="Ben Carver", extension="231")


def test_add_creates_an_invited_user(run_command, company, gateways):
    run_command(f"{ADD_COMMAND} --role admin --mfa")

    user = find_active_user("acme.example", "ana")
    assert (user.extension, user.role, user.mfa_enabled) == ("012", "admin", True)
    assert (user.password_hash, user.time_zone) == (None, company.time_zone)
    assert [email.to for email in gateways.mail.messages] == ["ana@acme.example"]


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ("--extension 231", "Extension 231 belongs to Ben Carver."),
        ("--extension 911", "Extension 911 is an emergency number."),
        ("--extension 988", "Extension 988 is an emergency number."),
        ("--extension 1234567", "Use 2 to 6 digits."),
        ("--email ana", "Invalid email 'ana'"),
        ("--name ' '", "Invalid name"),
    ],
)
def test_refused_user_gets_no_row_and_no_mail(
    run_command, user, gateways, options, expected_message
):
    assert expected_message in run_command(f"{ADD_COMMAND} {options}").output
    assert find_active_user("acme.example", "ana") is None
    assert not gateways.mail.messages


def test_default_extension_follows_its_user(run_command, user, company):
    company.default_extension = "231"

    run_command("user update acme.example ben --extension 232")

    assert (user.extension, company.default_extension) == ("232", "232")


def test_update_refuses_a_used_extension(run_command, user, company):
    create_user(company, extension="232")

    assert run_command("user update acme.example ben --extension 232").exit_code == 1


def test_deactivation_revokes_every_device(run_command, user, sign_in):
    client = sign_in(user)
    run_command("desk-phone add acme.example ben")

    run_command("user deactivate acme.example ben")

    assert client.get("/me").status_code == 401
    assert list_active_devices([user.id]) == []
    assert "deactivated" in run_command("user list acme.example").output


def test_deactivation_keeps_the_call_history(run_command, calls, maya):
    calls.hang_up(calls.call_from_trunk(maya.number))

    run_command(f"user deactivate acme.example {maya.user.username}")
    run_command(f"user activate acme.example {maya.user.username}")

    assert len(calls.create_mobile(maya.user).list_records()) == 1


def test_deactivation_names_the_numbers_that_still_ring(run_command, user):
    number = create_number(user)

    assert f"{number.e164} still rings" in run_command("user deactivate acme.example ben").output


def test_deactivated_user_can_be_activated(run_command, user):
    user.is_active = False

    run_command("user activate acme.example ben")

    assert user.is_active


def test_reset_mfa_signs_out_and_changes_the_address(run_command, user, sign_in):
    client = sign_in(user)

    run_command("user reset-mfa acme.example ben --email new@acme.example")

    assert client.get("/me").status_code == 401
    assert user.email == "new@acme.example"


def test_desk_phone_settings_are_printed(run_command, user):
    output = run_command("desk-phone add acme.example ben").output

    [desk_phone] = list_desk_phones(user)
    assert f"Username: {desk_phone.sip_username}\nPassword: {desk_phone.sip_password}\n" in output
    assert "Registered: yes" in run_command("desk-phone show acme.example ben").output


def test_removed_desk_phone_loses_its_endpoint(run_command, user, gateways):
    run_command("desk-phone add acme.example ben")
    [desk_phone] = list_desk_phones(user)

    run_command(f"desk-phone remove acme.example ben {desk_phone.sip_username}")

    assert not gateways.telephony.is_endpoint_registered(desk_phone.sip_username)


def test_sync_endpoints_restores_a_lost_endpoint(run_command, user, gateways):
    run_command("desk-phone add acme.example ben")
    [desk_phone] = list_desk_phones(user)
    gateways.telephony.remove_endpoint(desk_phone.sip_username)

    run_command("system sync-endpoints")

    assert gateways.telephony.is_endpoint_registered(desk_phone.sip_username)
