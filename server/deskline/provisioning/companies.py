"""Creation and update of companies."""

from sqlalchemy import select

from deskline.companies.emergency import list_emergency_numbers
from deskline.companies.models import Company
from deskline.core.commands import CommandError
from deskline.core.database import db
from deskline.provisioning.extensions import get_extension_owner, list_extension_owners
from deskline.provisioning.inputs import CompanyChanges, NewCompany


def lock_company(domain: str) -> Company:
    """Return the company, with other commands on it blocked until the transaction ends."""
    statement = select(Company).where(Company.domain == domain.strip().lower())
    company = db.session.scalar(statement.with_for_update(key_share=True))
    if company is None:
        raise CommandError(f"No company has the domain {domain}.")
    return company


def create_company(values: NewCompany) -> Company:
    if db.session.scalar(select(Company).where(Company.domain == values.domain)):
        raise CommandError(f"A company with the domain {values.domain} already exists.")
    company = Company(**values.model_dump())
    db.session.add(company)
    return company


def update_company(company: Company, changes: CompanyChanges) -> None:
    if changes.default_extension:
        get_extension_owner(company, changes.default_extension)
    if changes.region:
        _check_no_emergency_extensions(company, changes.region)
    changes.apply_to(company)


def _check_no_emergency_extensions(company: Company, region: str) -> None:
    for owner in list_extension_owners(company):
        if owner.extension in list_emergency_numbers(region):
            raise CommandError(
                f"Extension {owner.extension} of {owner.name} is an emergency number in {region}."
            )
