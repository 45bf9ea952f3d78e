"""Queries on the users table."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.auth.models import User


def create_user(session: Session, email: str, password_hash: str) -> User | None:
    """Return None if `email` is taken."""
    return session.scalar(
        insert(User)
        .values(id=uuid4(), email=email, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )


def lock_user_by_email(session: Session, email: str) -> User | None:
    """Lock the user's row until the transaction ends."""
    return session.scalar(select(User).where(User.email == email).with_for_update())


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Lock the user's row until the transaction ends. Return None if the user was deleted."""
    return session.get(User, user_id, with_for_update=True)
