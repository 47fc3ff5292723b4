"""Every error that the API returns, and the schema of its response body."""

from enum import StrEnum, auto
from typing import Any

from app.schemas import ResponseSchema


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    WRONG_PASSWORD = auto()
    INVALID_RESET_CODE = auto()
    RECEIPT_REFUSED = auto()
    INVALID_SESSION = auto()
    INVALID_CREDENTIALS = auto()
    ENTITLEMENT_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_TAKEN = auto()
    RECEIPT_TAKEN = auto()
    CURSOR_AHEAD = auto()
    BODY_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str


class InvalidValue(ResponseSchema):
    """`location` is a path such as `["body", "changes", 3, "data", "grams"]`."""

    location: list[str | int]
    message: str


class ValidationErrorResponse(ErrorResponse):
    errors: list[InvalidValue]


class ApiError(Exception):
    """Base class. `message` is shown to users, so it is written in their words."""

    status_code: int
    code: ErrorCode
    message: str

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"} if self.status_code == 401 else {}

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class BadRequestError(ApiError):
    status_code = 400
    code = ErrorCode.BAD_REQUEST
    message = "The request could not be read."


class WrongPasswordError(ApiError):
    status_code = 400
    code = ErrorCode.WRONG_PASSWORD
    message = "That password is not correct."


class InvalidResetCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_RESET_CODE
    message = "That code is wrong or has expired. Check it, or ask for a new one."


class ReceiptRefusedError(ApiError):
    status_code = 400
    code = ErrorCode.RECEIPT_REFUSED
    message = "The purchase could not be verified."


class InvalidSessionError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_SESSION
    message = "Your session has ended. Sign in again."


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS
    message = "The e-mail address or password is not correct."


class EntitlementRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.ENTITLEMENT_REQUIRED
    message = "This account does not have the sync add-on."


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND
    message = "There is nothing at this address."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED
    message = "This address does not accept that kind of request."


class EmailTakenError(ApiError):
    status_code = 409
    code = ErrorCode.EMAIL_TAKEN
    message = "An account with this e-mail address already exists."


class ReceiptTakenError(ApiError):
    status_code = 409
    code = ErrorCode.RECEIPT_TAKEN
    message = "This purchase belongs to another account."


class CursorAheadError(ApiError):
    status_code = 409
    code = ErrorCode.CURSOR_AHEAD
    message = "This device is ahead of the server and must sync from the start."


class BodyTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.BODY_TOO_LARGE
    message = "The request is larger than 2 MB."


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED
    message = "Some values are not valid."

    def __init__(self, invalid_values: list[InvalidValue]) -> None:
        self.invalid_values = invalid_values

    def build_body(self) -> ErrorResponse:
        return ValidationErrorResponse(
            code=self.code, message=self.message, errors=self.invalid_values
        )


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED
    message = "Too many attempts. Wait a few minutes, then try again."

    def __init__(self, retry_after_seconds: int) -> None:
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class InternalError(ApiError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR
    message = "Something went wrong on our side. Try again in a moment."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
    message = "Crumbtrail is briefly unavailable. Try again in a moment."


BODY_ERRORS = (BadRequestError, BodyTooLargeError, ValidationFailedError)


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI `responses` for `error_types` and the two 5xx errors."""
    all_types: list[type[ApiError]] = [*error_types, InternalError, ServiceUnavailableError]
    responses: dict[int | str, dict[str, Any]] = {}
    for status_code in sorted({error_type.status_code for error_type in all_types}):
        codes = [f"`{each.code}`" for each in all_types if each.status_code == status_code]
        responses[status_code] = {
            "model": ValidationErrorResponse if status_code == 422 else ErrorResponse,
            "description": " or ".join(codes),
        }
    if 429 in responses:
        responses[429]["headers"] = {
            "Retry-After": {"description": "Seconds to wait.", "schema": {"type": "integer"}}
        }
    return responses
