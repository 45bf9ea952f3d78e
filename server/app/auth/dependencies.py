"""Resolves a bearer token to its user."""

from typing import Annotated

from fastapi import Depends, HTTPException, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from app.auth.models import User
from app.auth.tokens import decode_access_token
from app.dependencies import Services, ServicesDependency
from app.errors import describe_errors

INVALID_TOKEN_RESPONSE = describe_errors({401: "The token is missing, expired or revoked"})


class InvalidTokenError(HTTPException):
    def __init__(self) -> None:
        super().__init__(
            status.HTTP_401_UNAUTHORIZED,
            "bearer token is missing, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def authenticate_token(services: Services, token: str) -> User:
    claims = decode_access_token(token, services.settings.secret_key)
    if claims is None:
        raise InvalidTokenError
    with Session(services.engine) as session:
        user = session.get(User, claims.user_id)
    if user is None or user.token_version != claims.token_version:
        raise InvalidTokenError
    return user


def get_current_user(
    services: ServicesDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> User:
    if credentials is None:
        raise InvalidTokenError
    return authenticate_token(services, credentials.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]
