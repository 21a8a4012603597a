"""The test logins that dev/accounts.json publishes."""

from pathlib import Path

from pydantic import TypeAdapter

from deskline.companies.models import Role
from deskline.core.schemas import Schema

ACCOUNTS_PATH = Path(__file__).parents[2] / "dev" / "accounts.json"


class Account(Schema):
    domain: str
    user_id: str
    password: str
    extension: str
    role: Role
    mfa_enabled: bool


ACCOUNTS = TypeAdapter(list[Account]).validate_json(ACCOUNTS_PATH.read_bytes())
SEED_DOMAIN = ACCOUNTS[0].domain
SEED_PASSWORD = ACCOUNTS[0].password
