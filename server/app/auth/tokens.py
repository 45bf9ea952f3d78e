"""Signed access tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    token_version: int


def create_access_token(claims: TokenClaims, secret_key: SecretStr) -> str:
    payload = {
        "sub": str(claims.user_id),
        "ver": claims.token_version,
        "exp": datetime.now(UTC) + TOKEN_LIFETIME,
    }
    return jwt.encode(payload, secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(token: str, secret_key: SecretStr) -> TokenClaims | None:
    """Return None for a malformed, forged or expired token."""
    try:
        payload = jwt.decode(
            token,
            secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "ver", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return TokenClaims(UUID(payload["sub"]), payload["ver"])
