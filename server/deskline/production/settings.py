"""The settings that production requires. docs/configuration.md describes each one."""

from pydantic import Field, HttpUrl, ValidationInfo, field_validator

from deskline.settings import Settings

MIN_SECRET_LENGTH = 32


class ProductionSettings(Settings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    sip_websocket_url: str = Field(pattern=r"^wss?://")
    asterisk_url: str = Field(pattern=r"^https?://")
    asterisk_username: str = "deskline"
    asterisk_password: str = Field(repr=False)
    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_default_sender: str
    push_webhook_url: HttpUrl
    push_webhook_secret: str = Field(min_length=MIN_SECRET_LENGTH, repr=False)
    sms_webhook_url: HttpUrl | None = None
    sms_webhook_secret: str = Field(default="", validate_default=True, repr=False)
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: str = Field(default="INFO", pattern=r"^(DEBUG|INFO|WARNING|ERROR)$")

    @field_validator("sms_webhook_secret")
    @classmethod
    def require_sms_secret(cls, secret: str, info: ValidationInfo) -> str:
        if info.data.get("sms_webhook_url") and len(secret) < MIN_SECRET_LENGTH:
            raise ValueError(f"SMS_WEBHOOK_URL needs a secret of {MIN_SECRET_LENGTH} characters")
        return secret
