"""Access and refresh tokens. Their subject is a device, whose row is the auth session."""

import time
from datetime import timedelta
from functools import lru_cache
from typing import Literal, NamedTuple
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import joinedload

from deskline.auth.schemas import TokensSchema
from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_settings
from deskline.core.errors import UnauthorizedError
from deskline.core.transactions import commit_transaction
from deskline.devices.models import AUTH_SESSION_LIFETIME, Device
from deskline.devices.service import create_mobile_device, revoke_device

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_GRACE_PERIOD = timedelta(minutes=5)

_ACTIVE_DEVICE = select(Device).where(
    Device.id == bindparam("device_id"), Device.revoked_at.is_(None)
)
_DEVICE_WITH_USER = _ACTIVE_DEVICE.options(
    joinedload(Device.user, innerjoin=True).joinedload(User.company, innerjoin=True)
)
_LOCKED_DEVICE_WITH_USER = _DEVICE_WITH_USER.with_for_update(of=Device, read=True)


class Claims(NamedTuple):
    device_id: UUID
    token_type: str
    expiry_timestamp: int
    generation: int | None


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "Your session has ended. Sign in again.")


def start_auth_session(user: User) -> TokensSchema:
    return create_tokens(create_mobile_device(user))


def create_tokens(device: Device) -> TokensSchema:
    subject = str(device.id)
    return TokensSchema(
        device_id=device.id,
        access_token=create_access_token(subject, expires_delta=ACCESS_TOKEN_LIFETIME),
        refresh_token=create_refresh_token(
            subject,
            expires_delta=AUTH_SESSION_LIFETIME,
            additional_claims={"generation": device.refresh_generation},
        ),
    )


def authenticate_device(access_token: str, *, lock: bool = False) -> Device:
    """Return the token's device with its user and company, in one query."""
    claims = _decode_claims(access_token, "access")
    return _load_device(claims, _LOCKED_DEVICE_WITH_USER if lock else _DEVICE_WITH_USER)


def rotate_tokens(refresh_token: str) -> TokensSchema:
    claims = _decode_claims(refresh_token, "refresh")
    device = _load_device(claims, _ACTIVE_DEVICE.with_for_update(key_share=True))
    if claims.generation == device.refresh_generation:
        device.refresh_generation += 1
        device.refreshed_at = get_current_time()
    elif not _is_within_grace_period(device, claims.generation):
        # Releases the device's row lock, which must not be held while waiting for the company's.
        commit_transaction()
        # A replaced token in use means that a copy exists, so the auth session ends for both.
        revoke_device(device)
        commit_transaction()
        raise InvalidTokenError
    return create_tokens(device)


def _is_within_grace_period(device: Device, generation: int | None) -> bool:
    is_previous_token = generation == device.refresh_generation - 1
    return is_previous_token and get_current_time() - device.refreshed_at <= REFRESH_GRACE_PERIOD


def _decode_claims(token: str, token_type: Literal["access", "refresh"]) -> Claims:
    try:
        claims = _verify_token(token, get_settings().secret_key)
    except (PyJWTError, JWTExtendedException, UnicodeError) as error:
        raise InvalidTokenError from error
    if claims.token_type != token_type or claims.expiry_timestamp <= time.time():
        raise InvalidTokenError
    return claims


@lru_cache(maxsize=10_000)
def _verify_token(token: str, _secret_key: str) -> Claims:
    """Cached per key, because it costs as much as a query. The caller must check the expiry."""
    payload = decode_token(token)
    return Claims(UUID(payload["sub"]), payload["type"], payload["exp"], payload.get("generation"))


def _load_device(claims: Claims, statement: Select[Device]) -> Device:
    device = db.session.scalar(statement, {"device_id": claims.device_id})
    if device is None:
        raise InvalidTokenError
    return device
