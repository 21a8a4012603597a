from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from deskline.core.schemas import RequestSchema, Schema

AccountName = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, min_length=1, max_length=253)
]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
Password = Annotated[str, Field(min_length=1, max_length=128, repr=False)]
NewPassword = Annotated[str, Field(min_length=10, max_length=128, repr=False)]


class AccountRequest(RequestSchema):
    domain: AccountName
    user_id: AccountName


class LoginRequest(AccountRequest):
    password: Password


class ResetPasswordRequest(AccountRequest):
    code: Code = Field(description="The code of a password reset or of an invitation.")
    new_password: NewPassword


class ChangePasswordRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class ResendCodeRequest(RequestSchema):
    challenge_id: UUID


class MfaRequest(ResendCodeRequest):
    code: Code


class RefreshRequest(RequestSchema):
    refresh_token: str = Field(max_length=2000)


class TokensSchema(Schema):
    access_token: str
    refresh_token: str
    device_id: UUID


class MfaChallengeSchema(Schema):
    mfa_required: Literal[True] = True
    challenge_id: UUID
    masked_email: str
    resend_after_sec: int


class LoginResponse(RootModel[TokensSchema | MfaChallengeSchema]):
    """Tokens, or a challenge if the user has MFA enabled."""
