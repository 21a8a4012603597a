"""Sign-in with a password and, where enabled, an emailed code."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from werkzeug.exceptions import TooManyRequests

from deskline.auth.codes import attempt_code, is_code_expired, send_code
from deskline.auth.models import CodePurpose, OneTimeCode
from deskline.auth.passwords import verify_password
from deskline.auth.rate_limits import limit_mfa_emails
from deskline.auth.schemas import LoginRequest, MfaChallengeSchema, TokensSchema
from deskline.auth.tokens import start_auth_session
from deskline.companies.queries import find_active_user
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.errors import UnauthorizedError
from deskline.core.transactions import commit_transaction

RESEND_INTERVAL = timedelta(seconds=30)
CHALLENGE_LIFETIME = timedelta(minutes=30)


def log_in(credentials: LoginRequest) -> TokensSchema | MfaChallengeSchema:
    # The lock makes a concurrent password change or deactivation revoke this sign-in too.
    user = find_active_user(credentials.domain, credentials.user_id, lock=True)
    is_password_correct = verify_password(
        user.password_hash if user else None, credentials.password
    )
    if user is None or not is_password_correct:
        raise UnauthorizedError("invalid_credentials", "Incorrect credentials")
    if user.mfa_enabled:
        return _send_challenge(OneTimeCode(user=user, purpose=CodePurpose.MFA))
    return start_auth_session(user)


def complete_challenge(challenge_id: UUID, code: str) -> TokensSchema:
    challenge = _lock_challenge(challenge_id)
    if challenge is None or is_code_expired(challenge):
        raise UnauthorizedError("code_expired", "Code expired")
    if not attempt_code(challenge, code):
        # The error response rolls back, and the attempt count must persist.
        commit_transaction()
        raise UnauthorizedError("invalid_code", "Incorrect code")
    db.session.delete(challenge)
    return start_auth_session(challenge.user)


def resend_challenge(challenge_id: UUID) -> MfaChallengeSchema:
    challenge = _lock_challenge(challenge_id)
    current_time = get_current_time()
    if challenge is None or current_time - challenge.created_at > CHALLENGE_LIFETIME:
        raise UnauthorizedError("challenge_expired", "Sign in again to get a new code.")
    if current_time - challenge.sent_at < RESEND_INTERVAL:
        raise TooManyRequests(retry_after=RESEND_INTERVAL.seconds)
    return _send_challenge(challenge)


def _lock_challenge(challenge_id: UUID) -> OneTimeCode | None:
    return db.session.scalar(
        select(OneTimeCode)
        .where(OneTimeCode.id == challenge_id, OneTimeCode.purpose == CodePurpose.MFA)
        .with_for_update()
    )


def _send_challenge(challenge: OneTimeCode) -> MfaChallengeSchema:
    with limit_mfa_emails(challenge.user.id):
        send_code(challenge)
    local_part, _, mail_domain = challenge.user.email.rpartition("@")
    return MfaChallengeSchema(
        challenge_id=challenge.id,
        masked_email=f"{local_part[:1]}•••@{mail_domain}",
        resend_after_sec=RESEND_INTERVAL.seconds,
    )
