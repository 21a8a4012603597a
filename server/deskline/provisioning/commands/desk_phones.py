from urllib.parse import urlsplit

import click

from deskline.companies.queries import list_caller_ids
from deskline.core.commands import CommandError, CommandGroup
from deskline.core.dependencies import get_settings
from deskline.devices.endpoints import is_desk_phone_registered
from deskline.devices.models import Device
from deskline.devices.queries import list_desk_phones
from deskline.devices.service import create_desk_phone, revoke_device
from deskline.provisioning.inputs import LabelInput
from deskline.provisioning.users import get_active_user

SIP_PORT = 5060

group = CommandGroup("desk-phone", help="Add and remove SIP desk phones.")


@group.command("add")
@click.argument("domain")
@click.argument("user_id")
@click.option("--label", default="Desk phone")
def add_desk_phone(domain: str, user_id: str, label: str) -> None:
    """Add a desk phone and print the SIP settings to enter on it."""
    user = get_active_user(domain, user_id)
    print_sip_settings(create_desk_phone(user, LabelInput(label=label).label))


@group.command("show")
@click.argument("domain")
@click.argument("user_id")
def show_desk_phones(domain: str, user_id: str) -> None:
    """Print the SIP settings and registration state of a user's desk phones."""
    desk_phones = list_desk_phones(get_active_user(domain, user_id))
    if not desk_phones:
        click.echo(f"{user_id} has no desk phone.")
    for desk_phone in desk_phones:
        print_sip_settings(desk_phone)
        click.echo(f"Registered: {'yes' if is_desk_phone_registered(desk_phone) else 'no'}\n")


@group.command("remove")
@click.argument("domain")
@click.argument("user_id")
@click.argument("sip_username")
def remove_desk_phone(domain: str, user_id: str, sip_username: str) -> None:
    """Revoke a desk phone's SIP credentials."""
    desk_phones = list_desk_phones(get_active_user(domain, user_id))
    desk_phone = next((item for item in desk_phones if item.sip_username == sip_username), None)
    if desk_phone is None:
        raise CommandError(f"{user_id} has no desk phone with the SIP username {sip_username}.")
    revoke_device(desk_phone)
    click.echo(f"Removed {sip_username}.")


def print_sip_settings(desk_phone: Device) -> None:
    missing_number_warning = "none; assign a voice number before anyone relies on this phone"
    settings = {
        "Label": desk_phone.label,
        "Server": urlsplit(get_settings().public_url).hostname,
        "Port": f"{SIP_PORT} (UDP or TCP)",
        "Username": desk_phone.sip_username,
        "Password": desk_phone.sip_password,
        "Emergency caller ID": next(iter(list_caller_ids(desk_phone.user)), missing_number_warning),
    }
    for name, value in settings.items():
        click.echo(f"{name}: {value}")
