from deskline.auth import credentials, login, rate_limits
from deskline.auth.current import get_current_device
from deskline.auth.schemas import (
    AccountRequest,
    ChangePasswordRequest,
    LoginRequest,
    LoginResponse,
    MfaChallengeSchema,
    MfaRequest,
    RefreshRequest,
    ResendCodeRequest,
    ResetPasswordRequest,
    TokensSchema,
)
from deskline.auth.tokens import rotate_tokens
from deskline.core.api import allow_anonymous, create_blueprint

blueprint = create_blueprint("auth")


@blueprint.post("/auth/login", responses={200: LoginResponse})
@allow_anonymous
@rate_limits.limit_address
@rate_limits.limit_failed_logins
def log_in(body: LoginRequest) -> TokensSchema | MfaChallengeSchema:
    return login.log_in(body)


@blueprint.post("/auth/mfa", responses={200: TokensSchema})
@allow_anonymous
@rate_limits.limit_address
def complete_challenge(body: MfaRequest) -> TokensSchema:
    return login.complete_challenge(body.challenge_id, body.code)


@blueprint.post("/auth/mfa/resend", responses={200: MfaChallengeSchema})
@allow_anonymous
@rate_limits.limit_address
def resend_challenge(body: ResendCodeRequest) -> MfaChallengeSchema:
    return login.resend_challenge(body.challenge_id)


@blueprint.post("/auth/refresh", responses={200: TokensSchema})
@allow_anonymous
def refresh_tokens(body: RefreshRequest) -> TokensSchema:
    return rotate_tokens(body.refresh_token)


@blueprint.post("/auth/password/forgot", responses={204: None})
@allow_anonymous
@rate_limits.limit_address
@rate_limits.limit_reset_emails
def request_password_reset(body: AccountRequest) -> None:
    credentials.request_password_reset(body)


@blueprint.post("/auth/password/reset", responses={200: TokensSchema})
@allow_anonymous
@rate_limits.limit_address
def reset_password(body: ResetPasswordRequest) -> TokensSchema:
    return credentials.reset_password(body)


@blueprint.post("/me/password", responses={204: None})
@rate_limits.limit_failed_password_changes
def change_password(body: ChangePasswordRequest) -> None:
    credentials.change_password(get_current_device(), body.current_password, body.new_password)
