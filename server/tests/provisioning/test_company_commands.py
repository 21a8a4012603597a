import pytest
from sqlalchemy import select

from deskline.companies.models import Company
from deskline.core.database import db
from tests.factories import create_user

CREATE_COMMAND = "company create Acme.Example --name Acme --region us --time-zone America/Denver"


def test_create_normalizes_domain_and_region(run_command):
    run_command(CREATE_COMMAND)

    company = db.session.scalars(select(Company)).one()
    assert (company.domain, company.region) == ("acme.example", "US")
    assert "America/Denver" in run_command("company list").output


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [("--region USA", "Invalid region 'USA'"), ("--time-zone PST", "Invalid time zone 'PST'")],
)
def test_create_names_the_invalid_value(run_command, options, expected_message):
    result = run_command(f"{CREATE_COMMAND} {options}")

    assert result.exit_code == 1
    assert expected_message in result.output


def test_domain_is_unique(run_command, company):
    assert "already exists" in run_command(CREATE_COMMAND).output


def test_update_changes_only_the_given_switch(run_command, company):
    run_command("company update acme.example --contact-center --international")
    run_command("company update acme.example --no-international")

    assert (company.contact_center_enabled, company.international_calls_enabled) == (True, False)


def test_default_extension_must_exist(run_command, company):
    result = run_command("company update acme.example --default-extension 300")

    assert "No active user or queue has extension 300" in result.output


def test_region_cannot_turn_an_extension_into_an_emergency_number(run_command, company):
    create_user(company, extension="999")

    assert "emergency number in GB" in run_command("company update acme.example --region GB").output
    assert company.region == "US"


def test_unknown_company_is_named(run_command):
    assert "No company has the domain a.example" in run_command("user list a.example").output
