"""Seeds the sample company, and isolated copies of it for end-to-end tests."""

from uuid import UUID

from sqlalchemy import func, select

from deskline.companies.models import Company
from deskline.core.database import db
from deskline.core.transactions import acquire_advisory_lock
from dev.accounts import SEED_DOMAIN
from dev.discovery import import_submodules
from dev.seeds.company import SeededCompany, create_company

COPY_LOCK_ID = UUID(int=0)
COPY_NUMBER_PREFIXES = [
    f"+1{area_code}{exchange}"
    for area_code in (415, 510, 628, 650, 925)
    for exchange in range(200, 900)
    if exchange != 555 and exchange % 100 != 11
]


def seed_empty_database() -> None:
    if _count_companies() == 0:
        _seed_company(SEED_DOMAIN, None, with_activity=True)


def seed_company_copy(*, with_activity: bool) -> SeededCompany:
    """Create a company that shares no domain, email address or number with another."""
    acquire_advisory_lock(COPY_LOCK_ID)
    index = _count_companies()
    domain = f"copy{index}.{SEED_DOMAIN}"
    return _seed_company(domain, COPY_NUMBER_PREFIXES[index], with_activity=with_activity)


def _seed_company(domain: str, number_prefix: str | None, *, with_activity: bool) -> SeededCompany:
    seeded = create_company(domain, number_prefix)
    _run_seed_functions("seed_configuration", seeded)
    if with_activity:
        _run_seed_functions("seed_activity", seeded)
    return seeded


def _run_seed_functions(function_name: str, seeded: SeededCompany) -> None:
    for module in import_submodules("dev.seeds"):
        if seed_function := getattr(module, function_name, None):
            seed_function(seeded)
            db.session.flush()


def _count_companies() -> int:
    return db.session.scalars(select(func.count(Company.id))).one()
