"""Creation, update and deactivation of users."""

from sqlalchemy import select

from deskline.auth.credentials import delete_codes, end_auth_sessions
from deskline.companies.models import Company, User
from deskline.core.commands import CommandError
from deskline.core.database import db
from deskline.core.transactions import acquire_advisory_lock
from deskline.devices.queries import list_desk_phones
from deskline.devices.service import revoke_device
from deskline.provisioning.companies import lock_company
from deskline.provisioning.extensions import change_extension, check_extension_available
from deskline.provisioning.inputs import NewUser, UserChanges
from deskline.queues.members import sign_out_of_queues


def get_user(domain: str, username: str) -> User:
    user = _find_user(lock_company(domain), username.strip().lower())
    if user is None:
        raise CommandError(f"{domain} has no user {username}.")
    return user


def get_active_user(domain: str, username: str) -> User:
    user = get_user(domain, username)
    if not user.is_active:
        raise CommandError(f"{user.username} is deactivated.")
    return user


def create_user(company: Company, values: NewUser) -> User:
    if _find_user(company, values.user_id):
        raise CommandError(f"The user ID {values.user_id} is already in use.")
    check_extension_available(company, values.extension)
    user = User(
        company=company,
        username=values.user_id,
        display_name=values.name,
        email=values.email,
        extension=values.extension,
        role=values.role,
        mfa_enabled=values.mfa,
        time_zone=values.time_zone or company.time_zone,
    )
    db.session.add(user)
    db.session.flush()
    return user


def update_user(user: User, changes: UserChanges) -> None:
    if changes.extension:
        change_extension(user, changes.extension)
    if changes.email and changes.email != user.email:
        delete_codes(user)
    changes.apply_to(user)


def deactivate_user(user: User) -> None:
    """Revoke every device, desk phones included. The user's history stays."""
    acquire_advisory_lock(user.company_id)
    user.is_active = False
    sign_out_of_queues(user)
    end_auth_sessions(user)
    for desk_phone in list_desk_phones(user):
        revoke_device(desk_phone)


def _find_user(company: Company, username: str) -> User | None:
    return db.session.scalar(select(User).filter_by(company_id=company.id, username=username))
