import re
import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from app.auth.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from app.schemas import NoNul, RequestSchema, ResponseSchema


def normalize_email(text: str) -> str:
    try:
        return validate_email(text.strip().lower(), check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise PydanticCustomError("email", "{reason}", {"reason": str(error)}) from error


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", password)


def check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise PydanticCustomError(
            "password_too_short", "Use at least {limit} characters.", {"limit": MIN_PASSWORD_LENGTH}
        )
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise PydanticCustomError(
            "password_too_long",
            "Use at most {limit} characters. Accented letters and emoji count as several.",
            {"limit": MAX_PASSWORD_BYTES},
        )
    return password


def normalize_reset_code(code: str) -> str:
    """Remove spaces and hyphens, and convert full-width digits."""
    return re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code))


Email = Annotated[
    str,
    Field(max_length=320, description="Trimmed and case-insensitive."),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(max_length=1024), NoNul, AfterValidator(normalize_password)]
NewPassword = Annotated[
    Password,
    Field(description="8 characters to 72 bytes of UTF-8."),
    AfterValidator(check_password_length),
]


class SignupRequest(RequestSchema):
    email: Email
    password: NewPassword


class LoginRequest(RequestSchema):
    email: Email
    password: Password


class PasswordResetRequest(RequestSchema):
    email: Email


class PasswordResetConfirmation(RequestSchema):
    email: Email
    code: Annotated[
        str,
        Field(max_length=64, description="The 8 mailed digits. Spaces and hyphens are ignored."),
        AfterValidator(normalize_reset_code),
    ]
    password: NewPassword


class AccountDeletionRequest(RequestSchema):
    password: Password


class SessionResponse(ResponseSchema):
    token: str
    account_id: UUID
