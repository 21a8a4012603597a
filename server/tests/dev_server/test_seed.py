from sqlalchemy import func, select

from deskline.companies.models import Company
from deskline.core.database import db
from dev.accounts import ACCOUNTS
from dev.seed import seed_company_copy, seed_empty_database
from dev.seeds.directory import PEOPLE


def test_published_accounts_can_log_in(anonymous_client):
    seed_empty_database()

    for account in ACCOUNTS:
        response = anonymous_client.post("/auth/login", json=account.model_dump())
        assert ("challengeId" if account.mfa_enabled else "accessToken") in response.json


def test_published_accounts_match_the_directory():
    expected_values = {(person.extension, person.role, person.mfa_enabled) for person in PEOPLE}

    assert {(item.extension, item.role, item.mfa_enabled) for item in ACCOUNTS} <= expected_values


def test_database_with_a_company_is_not_seeded(app):
    seed_company_copy(with_activity=False)

    seed_empty_database()

    assert db.session.scalar(select(func.count(Company.id))) == 1


def test_each_copy_gives_the_admin_forty_sms_numbers_of_its_own(app):
    admins = [seed_company_copy(with_activity=False).users["maya"] for _ in range(2)]

    numbers = {
        item.number.e164 for admin in admins for item in admin.number_assignments if item.allows_sms
    }

    assert len(numbers) == 80


def test_sample_threads_are_listed_with_three_unread_messages(app, sign_in):
    maya = seed_company_copy(with_activity=True).users["maya"]

    page = sign_in(maya).get("/threads").json

    assert (len(page["items"]), page["unreadCount"]) == (8, 3)
