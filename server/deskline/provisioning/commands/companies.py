import click
from sqlalchemy import select

from deskline.companies.models import Company
from deskline.core.commands import CommandGroup, print_table
from deskline.core.database import db
from deskline.provisioning import companies
from deskline.provisioning.inputs import CompanyChanges, NewCompany

group = CommandGroup("company", help="Create and update companies.")


@group.command("create")
@click.argument("domain")
@click.option("--name", required=True)
@click.option("--region", required=True, help="ISO 3166 code, such as US.")
@click.option("--time-zone", required=True, help="IANA name, such as America/New_York.")
def create_company(**values: str) -> None:
    """Create a company. Its users sign in with DOMAIN."""
    company = companies.create_company(NewCompany.model_validate(values))
    click.echo(f"Created {company.domain}.")


@group.command("update")
@click.argument("domain")
@click.option("--name")
@click.option("--region")
@click.option("--time-zone", help="The default for new users.")
@click.option("--default-extension", help="Gets main number calls when none is keyed in.")
@click.option("--contact-center/--no-contact-center", "contact_center_enabled", default=None)
@click.option("--international/--no-international", "international_calls_enabled", default=None)
def update_company(domain: str, **changes: object) -> None:
    """Change a company's details and switches."""
    company = companies.lock_company(domain)
    companies.update_company(company, CompanyChanges.model_validate(changes))
    click.echo(f"Updated {company.domain}.")


@group.command("list")
def list_companies() -> None:
    """List the companies."""
    rows = [
        (
            company.domain,
            company.name,
            company.region,
            company.time_zone,
            company.default_extension or "-",
            "on" if company.contact_center_enabled else "off",
            "on" if company.international_calls_enabled else "off",
        )
        for company in db.session.scalars(select(Company).order_by(Company.domain))
    ]
    header = ("Domain", "Name", "Region", "Time zone", "Default", "Contact center", "International")
    print_table(header, rows)
