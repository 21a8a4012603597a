"""The settings of the dev entry, which has a default for each of them."""

from pydantic import Field
from pydantic_settings import BaseSettings

from deskline.settings import DatabaseUrl, Settings
from dev.databases import DEFAULT_DATABASE_URL


class AddressSettings(BaseSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    preview_port: int = 8081


# The fields of the last base come first, and the default of public_url reads them.
class DevSettings(Settings, AddressSettings):
    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    secret_key: str = "deskline-development-only-secret-key"
    public_url: str = Field(default_factory=lambda values: f"http://localhost:{values['api_port']}")
    # Parallel end-to-end tests all sign in from one address.
    auth_rate_limit_per_address: str = "10000/minute"
    asterisk_url: str | None = None
    asterisk_username: str = "deskline"
    asterisk_password: str = ""
