from collections import defaultdict
from uuid import UUID

import click
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from deskline.companies.models import BusinessNumber, Company, NumberAssignment, User
from deskline.core.commands import CommandGroup, print_table
from deskline.core.database import db
from deskline.provisioning import numbers
from deskline.provisioning.companies import lock_company
from deskline.provisioning.extensions import list_extension_owners
from deskline.provisioning.inputs import LabelInput
from deskline.provisioning.users import get_active_user, get_user

group = CommandGroup("number", help="Add, route, assign and remove business numbers.")

MAIN_DESTINATION = "main"
RINGS_HELP = f'An extension, or "{MAIN_DESTINATION}" for the company greeting.'


@group.command("add")
@click.argument("domain")
@click.argument("number")
@click.option("--label", required=True, help="Users see it, such as Sales.")
@click.option("--rings", required=True, help=RINGS_HELP)
def add_number(domain: str, number: str, label: str, rings: str) -> None:
    """Add a number that the carrier delivers to the trunk."""
    business_number = numbers.create_number(
        lock_company(domain), number, LabelInput(label=label).label, parse_destination(rings)
    )
    click.echo(f"Added {business_number.e164}.")


@group.command("update")
@click.argument("domain")
@click.argument("number")
@click.option("--label")
@click.option("--rings", help=RINGS_HELP)
def update_number(domain: str, number: str, label: str | None, rings: str | None) -> None:
    """Change a number's label or where it rings."""
    business_number = numbers.get_number(lock_company(domain), number)
    if label is not None:
        business_number.label = LabelInput(label=label).label
    if rings is not None:
        numbers.set_destination(business_number, parse_destination(rings))
    click.echo(f"Updated {business_number.e164}.")


@group.command("remove")
@click.argument("domain")
@click.argument("number")
def remove_number(domain: str, number: str) -> None:
    """Remove a number that has no texts, with its assignments. Call history stays."""
    business_number = numbers.get_number(lock_company(domain), number)
    numbers.remove_number(business_number)
    click.echo(f"Removed {business_number.e164}.")


@group.command("assign")
@click.argument("domain")
@click.argument("number")
@click.argument("user_id")
@click.option("--voice/--no-voice", default=None, help="Use as caller ID. On at first.")
@click.option("--sms/--no-sms", default=None, help="Send and read its texts. Off at first.")
@click.option("--primary", is_flag=True, help="Make it the user's default caller ID.")
def assign_number(
    domain: str, number: str, user_id: str, voice: bool | None, sms: bool | None, primary: bool
) -> None:
    """Let a user call or text from a number."""
    user = get_active_user(domain, user_id)
    business_number = numbers.get_number(user.company, number)
    numbers.assign_number(
        user, business_number, allows_voice=voice, allows_sms=sms, is_primary=primary
    )
    click.echo(f"Assigned {business_number.e164} to {user.username}.")


@group.command("unassign")
@click.argument("domain")
@click.argument("number")
@click.argument("user_id")
def unassign_number(domain: str, number: str, user_id: str) -> None:
    """Stop a user calling or texting from a number."""
    user = get_user(domain, user_id)
    business_number = numbers.get_number(user.company, number)
    numbers.unassign_number(user, business_number)
    click.echo(f"Unassigned {business_number.e164} from {user.username}.")


@group.command("list")
@click.argument("domain")
def list_numbers(domain: str) -> None:
    """List a company's numbers and their users."""
    company = lock_company(domain)
    extensions = {owner.id: owner.extension for owner in list_extension_owners(company)}
    assignments = describe_assignments(company)
    statement = select(BusinessNumber).filter_by(company_id=company.id)
    rows = [
        (
            number.e164,
            number.label,
            extensions[number.destination_id] if number.destination_id else MAIN_DESTINATION,
            ", ".join(assignments[number.id]),
        )
        for number in db.session.scalars(statement.order_by(BusinessNumber.e164))
    ]
    print_table(("Number", "Label", "Rings", "Users"), rows)


def parse_destination(rings: str) -> str | None:
    return None if rings == MAIN_DESTINATION else rings


def describe_assignments(company: Company) -> defaultdict[UUID, list[str]]:
    descriptions = defaultdict(list)
    for item in db.session.scalars(
        select(NumberAssignment)
        .join(NumberAssignment.user)
        .options(contains_eager(NumberAssignment.user))
        .where(User.company_id == company.id)
        .order_by(User.username)
    ):
        flags = {"voice": item.allows_voice, "sms": item.allows_sms, "primary": item.is_primary}
        uses = " ".join(name for name, is_set in flags.items() if is_set)
        descriptions[item.number_id].append(f"{item.user.username} ({uses})")
    return descriptions
