import click

from deskline.core.commands import CommandError, CommandGroup
from deskline.devices.endpoints import sync_all_endpoints
from deskline.gateways.telephony import TelephonyUnavailableError

group = CommandGroup("system", help="Maintain the server.")


@group.command("sync-endpoints")
def sync_endpoints() -> None:
    """Send every device's SIP credentials to Asterisk again, such as after a restore."""
    try:
        click.echo(f"Provisioned {sync_all_endpoints()} devices.")
    except TelephonyUnavailableError as error:
        raise CommandError(f"Asterisk is unavailable: {error}") from error
