from collections.abc import Iterable

import click
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from deskline.auth.credentials import end_auth_sessions, send_invitation
from deskline.companies.models import BusinessNumber, Role, User
from deskline.companies.queries import list_caller_ids
from deskline.core.commands import CommandError, CommandGroup, print_table
from deskline.core.database import db
from deskline.core.transactions import rollback_transaction
from deskline.provisioning import user_import, users
from deskline.provisioning.companies import lock_company
from deskline.provisioning.csv_table import read_table
from deskline.provisioning.inputs import NewUser, UserChanges
from deskline.queues.models import Queue

group = CommandGroup("user", help="Add, import, update and deactivate users.")

ROLE_CHOICE = click.Choice([role.value for role in Role])
invite_option = click.option("--invite/--no-invite", default=True, help="Email an invitation.")


@group.command("add")
@click.argument("domain")
@click.argument("user_id")
@click.option("--name", required=True)
@click.option("--email", required=True)
@click.option("--extension", required=True)
@click.option("--role", type=ROLE_CHOICE, default=Role.USER.value)
@click.option("--mfa/--no-mfa", default=False, help="Require an emailed code at sign-in.")
@click.option("--time-zone", help="Defaults to the company's.")
@invite_option
def add_user(domain: str, invite: bool, **values: object) -> None:
    """Add a user, who sets a password with the code in the invitation."""
    user = users.create_user(lock_company(domain), NewUser.model_validate(values))
    if invite:
        send_invitation(user)
    click.echo(f"Added {user.username} on extension {user.extension}.")


@group.command("list")
@click.argument("domain")
def list_users(domain: str) -> None:
    """List a company's users."""
    statement = select(User).where(User.company_id == lock_company(domain).id)
    statement = statement.options(selectinload(User.number_assignments))
    print_users(db.session.scalars(statement.order_by(User.extension)))


@group.command("update")
@click.argument("domain")
@click.argument("user_id")
@click.option("--name", "display_name")
@click.option("--email")
@click.option("--extension")
@click.option("--role", type=ROLE_CHOICE)
@click.option("--mfa/--no-mfa", "mfa_enabled", default=None)
@click.option("--time-zone")
def update_user(domain: str, user_id: str, **changes: object) -> None:
    """Change a user's details."""
    user = users.get_user(domain, user_id)
    users.update_user(user, UserChanges.model_validate(changes))
    click.echo(f"Updated {user.username}.")


@group.command("invite")
@click.argument("domain")
@click.argument("user_id")
def invite_user(domain: str, user_id: str) -> None:
    """Email a new invitation, which replaces the previous one."""
    user = users.get_active_user(domain, user_id)
    send_invitation(user)
    click.echo(f"Invited {user.email}.")


@group.command("reset-mfa")
@click.argument("domain")
@click.argument("user_id")
@click.option("--email", help="Send future codes to this address.")
def reset_mfa(domain: str, user_id: str, email: str | None) -> None:
    """Cancel the user's codes and sign out their mobiles."""
    user = users.get_active_user(domain, user_id)
    users.update_user(user, UserChanges(email=email))
    end_auth_sessions(user)
    click.echo(f"Signed out {user.username}. New codes go to {user.email}.")


@group.command("deactivate")
@click.argument("domain")
@click.argument("user_id")
def deactivate_user(domain: str, user_id: str) -> None:
    """Block sign-in and revoke every device. History stays."""
    user = users.get_user(domain, user_id)
    users.deactivate_user(user)
    click.echo(f"Deactivated {user.username}.")
    for number in db.session.scalars(select(BusinessNumber).filter_by(destination_id=user.id)):
        click.echo(f"{number.e164} still rings this user. Change it with: number update")
    for queue in db.session.scalars(select(Queue).filter_by(voicemail_user_id=user.id)):
        click.echo(f"{queue.name} still uses this user's voicemail. Change it with: queue update")
    if user.company.default_extension == user.extension:
        click.echo("This user is still the default extension. Change it with: company update")


@group.command("activate")
@click.argument("domain")
@click.argument("user_id")
def activate_user(domain: str, user_id: str) -> None:
    """Let a deactivated user sign in again."""
    user = users.get_user(domain, user_id)
    user.is_active = True
    click.echo(f"Activated {user.username}.")


@group.command("import")
@click.argument("domain")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, allow_dash=True))
@click.option("--dry-run", is_flag=True, help="Check the file and change nothing.")
@click.option("--encoding", default="utf-8-sig", help="Such as cp1252 or utf-16. Default: UTF-8.")
@invite_option
def import_users(domain: str, path: str, dry_run: bool, encoding: str, invite: bool) -> None:
    """Add every user of a CSV file, or none. PATH may be - for standard input."""
    table = read_table(read_text(path, encoding))
    if table.ignored_columns:
        click.echo(f"Ignored columns: {', '.join(table.ignored_columns)}", err=True)
    imported_users = user_import.import_users(lock_company(domain), table.rows)
    print_users(imported_users)
    if dry_run:
        rollback_transaction()
        click.echo(f"Dry run: {len(imported_users)} to import. Nothing was changed.")
        return
    if invite:
        for user in imported_users:
            send_invitation(user)
    click.echo(f"Imported {len(imported_users)}.")


def read_text(path: str, encoding: str) -> str:
    try:
        with click.open_file(path, encoding=encoding) as file:
            return str(file.read())
    except (UnicodeError, LookupError) as error:
        raise CommandError(
            f"Cannot decode the file ({error}). Save it as CSV UTF-8, or pass --encoding."
        ) from error


def print_users(listed_users: Iterable[User]) -> None:
    rows = [
        (
            user.extension,
            user.username,
            user.display_name,
            user.email,
            user.role,
            "on" if user.mfa_enabled else "off",
            user.time_zone,
            next(iter(list_caller_ids(user)), "-"),
            describe_status(user),
        )
        for user in listed_users
    ]
    print_table(
        ("Ext.", "User ID", "Name", "Email", "Role", "MFA", "Time zone", "Number", "Status"), rows
    )


def describe_status(user: User) -> str:
    if not user.is_active:
        return "deactivated"
    return "active" if user.password_hash else "no password yet"
