"""Configuration, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+\w+)?://")]
SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    secret_key: str = Field(min_length=32, repr=False)
    public_url: str
    # The address of the API for the telephony engine, if it differs from public_url.
    internal_url: str | None = None
    # Where phones send SIP, such as wss://phone.example.com/sip.
    sip_websocket_url: str = ""
    # Comma-separated stun: and turn: URLs, and the TURN server's static-auth-secret.
    stun_urls: str = ""
    turn_urls: str = ""
    turn_secret: str = Field(default="", repr=False)
    redis_url: str | None = None
    media_directory: Path = Path("var/media")
    # The full URL of a /v1/audio/transcriptions endpoint. Without it there are no transcripts.
    transcription_url: str | None = None
    transcription_model: str = "whisper-1"
    transcription_api_key: str | None = Field(default=None, repr=False)
    auth_rate_limit_per_address: str = "60/minute;600/hour"


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Exit with one line per missing or invalid environment variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid configuration:", *lines])) from None
