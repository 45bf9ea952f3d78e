"""Settings, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class EnvironmentSettings(BaseSettings):
    # A validation error must not print the other settings, which contain secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    secret_key: SecretStr
    media_directory: Path
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters, "
                f"{MIN_SECRET_KEY_DISTINCT_CHARACTERS} of them distinct; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


class SmtpSettings(EnvironmentSettings):
    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
