"""Invitations, password resets and password changes."""

from sqlalchemy import delete, select

from deskline.auth.codes import attempt_code, is_code_expired, send_code
from deskline.auth.models import CodePurpose, OneTimeCode
from deskline.auth.passwords import hash_password, verify_password
from deskline.auth.schemas import AccountRequest, ResetPasswordRequest, TokensSchema
from deskline.auth.tokens import start_auth_session
from deskline.companies.models import User
from deskline.companies.queries import find_active_user
from deskline.core.database import db
from deskline.core.errors import InvalidFieldError
from deskline.core.transactions import commit_transaction
from deskline.devices.models import Device, DeviceType
from deskline.devices.queries import list_active_devices
from deskline.devices.service import revoke_device


def send_invitation(user: User) -> None:
    _replace_code(user, CodePurpose.INVITATION)


def request_password_reset(account: AccountRequest) -> None:
    """Does nothing for an unknown account, so that the response does not reveal it."""
    if user := find_active_user(account.domain, account.user_id):
        _replace_code(user, CodePurpose.PASSWORD_RESET)


def reset_password(reset: ResetPasswordRequest) -> TokensSchema:
    user = find_active_user(reset.domain, reset.user_id)
    if user is None or not _attempt_password_codes(user, reset.code):
        # The error response rolls back, and the attempt count must persist.
        commit_transaction()
        raise InvalidFieldError("code", "That code is incorrect or has expired.")
    user.password_hash = hash_password(reset.new_password)
    end_auth_sessions(user)
    return start_auth_session(user)


def change_password(device: Device, current_password: str, new_password: str) -> None:
    if not verify_password(device.user.password_hash, current_password):
        raise InvalidFieldError("currentPassword", "That isn’t your current password.")
    device.user.password_hash = hash_password(new_password)
    end_auth_sessions(device.user, kept_device=device)


def end_auth_sessions(user: User, kept_device: Device | None = None) -> None:
    """Revoke the user's mobiles other than `kept_device`, and every outstanding code."""
    delete_codes(user)
    for device in list_active_devices([user.id]):
        if device.type is DeviceType.MOBILE and device is not kept_device:
            revoke_device(device)


def delete_codes(user: User) -> None:
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.user_id == user.id))


def _replace_code(user: User, purpose: CodePurpose) -> None:
    db.session.execute(
        delete(OneTimeCode).where(OneTimeCode.user_id == user.id, OneTimeCode.purpose == purpose)
    )
    send_code(OneTimeCode(user=user, purpose=purpose))


def _attempt_password_codes(user: User, code: str) -> bool:
    records = db.session.scalars(
        select(OneTimeCode)
        .where(OneTimeCode.user_id == user.id, OneTimeCode.purpose != CodePurpose.MFA)
        .with_for_update()
    ).all()
    return any(attempt_code(record, code) for record in records if not is_code_expired(record))
