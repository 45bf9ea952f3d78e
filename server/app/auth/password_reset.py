"""One-time codes for resetting a password."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.orm import Session

from app.auth.models import PasswordResetCode
from app.mail import Mail
from app.schemas import Language

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MINUTES = 15
MAX_GUESS_COUNT = 5

MAIL_SUBJECTS: dict[Language, str] = {
    "en": "Your code for a new Tap70 password",
    "de": "Ihr Code für ein neues Tap70-Passwort",
}
MAIL_BODIES: dict[Language, str] = {
    "en": (
        "Enter this code in Tap70 to choose a new password:\n\n{code}\n\n"
        "It works once, within {minutes} minutes.\n"
        "If you did not ask for it, ignore this e-mail. Your password stays the same.\n"
    ),
    "de": (
        "Geben Sie diesen Code in Tap70 ein, um ein neues Passwort festzulegen:\n\n{code}\n\n"
        "Er gilt einmalig für {minutes} Minuten.\n"
        "Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail. "
        "Ihr Passwort bleibt unverändert.\n"
    ),
}


def issue_reset_code(session: Session, user_id: UUID, secret_key: SecretStr) -> str:
    """Replace the user's code with a new one. The caller must hold the user's row lock."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    session.merge(
        PasswordResetCode(
            user_id=user_id,
            code_hash=hash_reset_code(code, secret_key),
            guess_count=0,
            expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return code


def redeem_reset_code(session: Session, user_id: UUID, code: str, secret_key: SecretStr) -> bool:
    """Consume a correct code, or count a wrong guess. The caller must hold the user's row lock."""
    stored_code = session.get(PasswordResetCode, user_id)
    if (
        stored_code is None
        or stored_code.expires_at <= datetime.now(UTC)
        or stored_code.guess_count >= MAX_GUESS_COUNT
    ):
        return False
    if not hmac.compare_digest(stored_code.code_hash, hash_reset_code(code, secret_key)):
        stored_code.guess_count += 1
        return False
    session.delete(stored_code)
    return True


def hash_reset_code(code: str, secret_key: SecretStr) -> str:
    # Keyed, because an unkeyed hash of eight digits is reversed in seconds.
    return hmac.new(secret_key.get_secret_value().encode(), code.encode(), "sha256").hexdigest()


def create_reset_mail(recipient: str, code: str, language: Language) -> Mail:
    body = MAIL_BODIES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    return Mail(recipient, MAIL_SUBJECTS[language], body)
