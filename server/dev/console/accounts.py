"""Test logins, isolated companies and sign-in without a password."""

from uuid import UUID

from deskline.auth.credentials import send_invitation
from deskline.auth.schemas import AccountRequest, TokensSchema
from deskline.auth.tokens import start_auth_session
from deskline.companies.models import User
from deskline.companies.profile import serialize_user
from deskline.companies.queries import find_active_user
from deskline.companies.schemas import UserSchema
from deskline.core.errors import NotFoundError
from deskline.core.schemas import RequestSchema, Schema
from dev.accounts import ACCOUNTS, SEED_PASSWORD
from dev.console.framework import Panel, create_console_blueprint
from dev.seed import seed_company_copy
from dev.seeds.company import MAIN_LINE_LABEL

blueprint = create_console_blueprint("accounts")


class CreateCompanyRequest(RequestSchema):
    with_activity: bool = False


class SeededUser(UserSchema):
    password: str = SEED_PASSWORD


class CompanyCopy(Schema):
    id: UUID
    domain: str
    main_number: str
    users: dict[str, SeededUser]


@blueprint.post("/companies")
def create_company_copy(body: CreateCompanyRequest) -> CompanyCopy:
    seeded = seed_company_copy(with_activity=body.with_activity)
    return CompanyCopy(
        id=seeded.company.id,
        domain=seeded.company.domain,
        main_number=seeded.numbers[MAIN_LINE_LABEL].e164,
        users={key: SeededUser(**dict(serialize_user(user))) for key, user in seeded.users.items()},
    )


@blueprint.post("/sessions")
def create_auth_session(body: AccountRequest) -> TokensSchema:
    return start_auth_session(get_user(body))


@blueprint.post("/invitations")
def invite_user(body: AccountRequest) -> None:
    send_invitation(get_user(body))


def get_user(account: AccountRequest) -> User:
    user = find_active_user(account.domain, account.user_id)
    if user is None:
        raise NotFoundError(f"{account.domain} has no user {account.user_id}.")
    return user


PANELS = [Panel("accounts", "Test logins", lambda: {"accounts": ACCOUNTS}, order=90)]
