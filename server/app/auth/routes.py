"""Registration, sign-in, password reset and account deletion."""

from fastapi import APIRouter, BackgroundTasks, HTTPException, Response, status
from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.auth.dependencies import INVALID_TOKEN_RESPONSE, CurrentUser
from app.auth.models import User
from app.auth.password_reset import create_reset_mail, issue_reset_code, redeem_reset_code
from app.auth.passwords import hash_password, verify_password
from app.auth.rate_limits import PASSWORD_ATTEMPT_LIMIT, RESET_MAIL_LIMIT
from app.auth.schemas import (
    DeleteAccountRequest,
    LoginRequest,
    PasswordResetConfirmRequest,
    PasswordResetRequest,
    RegisterRequest,
    SessionResponse,
)
from app.auth.tokens import TokenClaims, create_access_token
from app.auth.users import create_user, find_user_by_email, lock_user_by_email
from app.dependencies import Services, ServicesDependency
from app.errors import describe_errors
from app.live.listener import publish_change
from app.mail import deliver_mail

router = APIRouter(prefix="/auth", tags=["auth"])

RATE_LIMIT_RESPONSE = describe_errors({429: "Too many wrong passwords for this address"})


@router.post(
    "/register",
    status_code=status.HTTP_201_CREATED,
    responses=describe_errors({409: "The address is taken"}),
)
def register_user(body: RegisterRequest, services: ServicesDependency) -> SessionResponse:
    password_hash = hash_password(body.password, services.settings.bcrypt_rounds)
    with Session(services.engine) as session, session.begin():
        user = create_user(session, body.email, password_hash)
        if user is None:
            raise HTTPException(status.HTTP_409_CONFLICT, "email is already registered")
        return create_session_response(services, user)


@router.post(
    "/login",
    responses=describe_errors({401: "The address or password is wrong"}) | RATE_LIMIT_RESPONSE,
)
def log_in_user(body: LoginRequest, services: ServicesDependency) -> SessionResponse:
    user = authenticate_password(services, body.email, body.password)
    if user is None:
        raise HTTPException(status.HTTP_401_UNAUTHORIZED, "email or password is wrong")
    return create_session_response(services, user)


@router.post(
    "/password-reset/request", status_code=status.HTTP_202_ACCEPTED, response_class=Response
)
def request_password_reset(
    body: PasswordResetRequest, services: ServicesDependency, background_tasks: BackgroundTasks
) -> None:
    """Answers 202 whether or not a mail is sent."""
    with Session(services.engine) as session, session.begin():
        user = lock_user_by_email(session, body.email)
        if user is None or not RESET_MAIL_LIMIT.acquire_attempt(session, body.email):
            return
        code = issue_reset_code(session, user.id, services.settings.secret_key)
    mail = create_reset_mail(body.email, code, body.language)
    background_tasks.add_task(deliver_mail, services.mailer, mail)


@router.post(
    "/password-reset/confirm",
    responses=describe_errors({400: "The code is wrong, expired or used"}),
)
def confirm_password_reset(
    body: PasswordResetConfirmRequest, services: ServicesDependency
) -> SessionResponse:
    """Sets the password and revokes all earlier tokens."""
    settings = services.settings
    with Session(services.engine) as session, session.begin():
        user = lock_user_by_email(session, body.email)
        if user is not None and redeem_reset_code(session, user.id, body.code, settings.secret_key):
            user.password_hash = hash_password(body.password, settings.bcrypt_rounds)
            user.token_version += 1
            PASSWORD_ATTEMPT_LIMIT.clear_attempts(session, body.email)
            publish_change(session, user.id)  # Closes the live sockets of the revoked tokens.
            return create_session_response(services, user)
    # Raised after the commit, so that the wrong guess stays counted.
    raise HTTPException(status.HTTP_400_BAD_REQUEST, "code is wrong, expired or already used")


@router.post(
    "/delete-account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=INVALID_TOKEN_RESPONSE
    | describe_errors({403: "The password is wrong"})
    | RATE_LIMIT_RESPONSE,
)
def delete_account(
    body: DeleteAccountRequest, user: CurrentUser, services: ServicesDependency
) -> None:
    """Removes the user with all records and files."""
    if authenticate_password(services, user.email, body.password) is None:
        raise HTTPException(status.HTTP_403_FORBIDDEN, "password is wrong")
    with Session(services.engine) as session, session.begin():
        session.execute(delete(User).where(User.id == user.id))
        RESET_MAIL_LIMIT.clear_attempts(session, user.email)
        publish_change(session, user.id)  # Closes the user's live sockets.
        # Before the commit: after a crash here the user can retry, and no file is orphaned.
        services.media_storage.delete_owner_files(user.id)


def authenticate_password(services: Services, email: str, password: str) -> User | None:
    """Return None for a wrong address or password. Raise 429 after too many failures."""
    # The attempt is committed before the slow hash, so parallel guesses count too.
    with Session(services.engine, expire_on_commit=False) as session, session.begin():
        if not PASSWORD_ATTEMPT_LIMIT.acquire_attempt(session, email):
            raise HTTPException(
                status.HTTP_429_TOO_MANY_REQUESTS,
                f"{PASSWORD_ATTEMPT_LIMIT.max_attempt_count} wrong passwords within "
                f"{PASSWORD_ATTEMPT_LIMIT.window.seconds // 60} minutes; retry later",
            )
        user = find_user_by_email(session, email)

    if user is None:
        # An unknown address must take as long as a wrong password.
        hash_password(password, services.settings.bcrypt_rounds)
        return None
    if not verify_password(password, user.password_hash):
        return None

    with Session(services.engine) as session, session.begin():
        PASSWORD_ATTEMPT_LIMIT.clear_attempts(session, email)
    return user


def create_session_response(services: Services, user: User) -> SessionResponse:
    claims = TokenClaims(user.id, user.token_version)
    token = create_access_token(claims, services.settings.secret_key)
    return SessionResponse(token=token, user_id=user.id)
