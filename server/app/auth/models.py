"""Tables for accounts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # A token is valid only while it carries the current version.
    token_version: Mapped[int] = mapped_column(server_default="0")
    # The highest `synced_at` value reserved for this user's records.
    last_synced_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    guess_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitAttempt(Base):
    __tablename__ = "rate_limit_attempts"
    __table_args__ = (Index(None, "key"), Index(None, "expires_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str]
    expires_at: Mapped[datetime]
