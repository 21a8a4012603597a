"""Rate limits of the auth routes, per IP address and per account."""

from contextlib import AbstractContextManager
from uuid import UUID

from flask import Response, request
from pydantic import ValidationError

from deskline.auth.current import get_current_user
from deskline.auth.schemas import AccountRequest
from deskline.core.dependencies import get_settings
from deskline.core.rate_limits import limiter

FAILED_PASSWORD_LIMIT = "10/15 minutes"


def _is_failure(response: Response) -> bool:
    return response.status_code in (401, 422)


def _get_user_key() -> str:
    return str(get_current_user().id)


limit_address = limiter.shared_limit(
    lambda: get_settings().auth_rate_limit_per_address, scope="auth"
)
limit_failed_password_changes = limiter.limit(
    FAILED_PASSWORD_LIMIT, key_func=_get_user_key, deduct_when=_is_failure
)


def _get_account_key() -> str:
    """Return the normalized account of the request body, whether or not it exists."""
    try:
        account = AccountRequest.model_validate(request.get_json(silent=True))
    except ValidationError:
        return "invalid"
    return f"{account.domain}/{account.user_id}"


limit_failed_logins = limiter.limit(
    FAILED_PASSWORD_LIMIT, key_func=_get_account_key, deduct_when=_is_failure
)
limit_reset_emails = limiter.limit("3/15 minutes;10/day", key_func=_get_account_key)


def limit_mfa_emails(user_id: UUID) -> AbstractContextManager[None]:
    """Each code allows more guesses, so this also bounds guessing with a stolen password."""
    return limiter.shared_limit("10/15 minutes;50/day", scope="mfa", key_func=lambda: str(user_id))
