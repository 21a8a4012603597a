"""API errors. Each becomes `{code, message, fieldErrors}`, where `message` is for the user."""

from flask import Response
from pydantic import Field, ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, ServiceUnavailable

from deskline.core.schemas import Schema

INVALID_INPUT_MESSAGE = "Check what you entered and try again."
NOT_FOUND_MESSAGE = "This item is no longer available."
SERVER_ERROR_MESSAGE = "Something went wrong. Try again."
HTTP_ERROR_MESSAGES = {
    404: NOT_FOUND_MESSAGE,
    413: "That is too large to send.",
    429: "Too many attempts. Wait a moment and try again.",
    503: "The server is busy. Try again in a moment.",
}


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str] = Field(default_factory=dict)
    prompt_url: str | None = Field(default=None, description="A spoken form of the message.")


class ApiError(Exception):
    status_code = 400

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        prompt_url: str | None = None,
    ) -> None:
        super().__init__(f"{code}: {message}")
        self.body = ErrorResponse(
            code=code, message=message, field_errors=field_errors or {}, prompt_url=prompt_url
        )


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: str = NOT_FOUND_MESSAGE) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__("invalid_input", message, field_errors={field_name: message})


def render_api_error(error: ApiError) -> Response:
    return error.body.to_response(error.status_code)


def render_http_error(error: HTTPException) -> Response:
    body = ErrorResponse(
        code=error.name.lower().replace(" ", "_"),
        message=HTTP_ERROR_MESSAGES.get(error.code or 500, SERVER_ERROR_MESSAGE),
    )
    response = body.to_response(error.code or 500)
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def render_pool_timeout(_error: PoolTimeoutError) -> Response:
    """Every database connection stayed in use, which is overload and not a defect."""
    return render_http_error(ServiceUnavailable())


def get_field_message(detail: ErrorDetails) -> str:
    """Replace Pydantic's wording for the length errors that a user can cause by typing."""
    limits = detail.get("ctx", {})
    if detail["type"] == "string_too_short" and limits["min_length"] == 1:
        return "Fill in this field."
    if detail["type"] == "string_too_long":
        return f"Use at most {limits['max_length']} characters."
    return detail["msg"].removeprefix("Value error, ")


def render_validation_error(error: ValidationError) -> Response:
    """Report every invalid field. A validator's own ValueError text becomes the message."""
    field_errors: dict[str, str] = {}
    validator_messages: list[str] = []
    for detail in error.errors():
        message = get_field_message(detail)
        field_errors.setdefault(".".join(map(str, detail["loc"])), message)
        if detail["type"] == "value_error":
            validator_messages.append(message)
    summary = next(iter(validator_messages), INVALID_INPUT_MESSAGE)
    return render_api_error(InvalidInputError("invalid_input", summary, field_errors=field_errors))
