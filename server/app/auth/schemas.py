"""Request and response bodies of the account routes."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.limits import MAX_NAME_LENGTH, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from app.schemas import ApiModel, Language


def check_password_size(password: str) -> str:
    byte_count = len(password.encode())
    if byte_count > MAX_PASSWORD_BYTES:
        raise ValueError(
            f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8, got {byte_count}"
        )
    return password


Email = Annotated[EmailStr, AfterValidator(str.lower)]  # EmailStr trims whitespace.
Password = Annotated[str, AfterValidator(check_password_size)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH), AfterValidator(check_password_size)
]


class RegisterRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


class PasswordResetRequest(ApiModel):
    email: Email
    language: Language = "en"


class PasswordResetConfirmRequest(ApiModel):
    email: Email
    code: str = Field(max_length=MAX_NAME_LENGTH)
    password: NewPassword


class DeleteAccountRequest(ApiModel):
    password: Password


class SessionResponse(ApiModel):
    token: str
    user_id: UUID
