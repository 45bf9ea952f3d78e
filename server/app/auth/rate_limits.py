"""Sliding-window rate limits per e-mail address, stored in the database for all workers."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from uuid import uuid4

from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from app.auth.models import RateLimitAttempt


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def acquire_attempt(self, session: Session, email: str) -> bool:
        """Count one attempt. Return False, and count nothing, if the limit is reached."""
        key = self._create_key(email)
        # The lock keeps parallel requests from all seeing the same count.
        session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
        delete_expired_attempts(session)
        attempt_count = session.execute(
            select(func.count()).where(
                RateLimitAttempt.key == key, RateLimitAttempt.expires_at > func.now()
            )
        ).scalar_one()
        if attempt_count >= self.max_attempt_count:
            return False
        session.execute(
            insert(RateLimitAttempt).values(
                id=uuid4(), key=key, expires_at=func.now() + self.window
            )
        )
        return True

    def clear_attempts(self, session: Session, email: str) -> None:
        key = self._create_key(email)
        session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.key == key))

    def _create_key(self, email: str) -> str:
        # Hashed, because the address may belong to someone who has no account.
        return f"{self.name}:{sha256(email.encode()).hexdigest()}"


def delete_expired_attempts(session: Session) -> None:
    expired_ids = (
        select(RateLimitAttempt.id)
        .where(RateLimitAttempt.expires_at <= func.now())
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.id.in_(expired_ids)))


PASSWORD_ATTEMPT_LIMIT = RateLimit("password", 10, timedelta(minutes=15))
RESET_MAIL_LIMIT = RateLimit("resetMail", 3, timedelta(hours=1))
