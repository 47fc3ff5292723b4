from fastapi import APIRouter, Response

from app import errors
from app.auth import password_reset, schemas, service, sessions
from app.auth.dependencies import BearerIdentity
from app.dependencies import ClientIp, Database, Settings
from app.errors import describe_errors

router = APIRouter(tags=["auth"])

COMMON_ERRORS = (*errors.BODY_ERRORS, errors.RateLimitedError)


@router.post("/auth/signup", responses=describe_errors(*COMMON_ERRORS, errors.EmailTakenError))
async def sign_up(
    body: schemas.SignupRequest, db: Database, settings: Settings, client_ip: ClientIp
) -> schemas.SessionResponse:
    return await service.sign_up(db, settings, body, client_ip)


@router.post(
    "/auth/login", responses=describe_errors(*COMMON_ERRORS, errors.InvalidCredentialsError)
)
async def log_in(
    body: schemas.LoginRequest, db: Database, settings: Settings, client_ip: ClientIp
) -> schemas.SessionResponse:
    return await service.log_in(db, settings, body, client_ip)


@router.post("/auth/logout", status_code=204, responses=describe_errors(errors.InvalidSessionError))
async def log_out(identity: BearerIdentity, db: Database) -> None:
    await sessions.end_session(db, identity)


@router.post(
    "/auth/password-reset",
    status_code=202,
    response_class=Response,
    responses=describe_errors(*COMMON_ERRORS),
)
async def request_password_reset(
    body: schemas.PasswordResetRequest, db: Database, settings: Settings, client_ip: ClientIp
) -> None:
    """Mails a code. The response is the same whether or not the account exists."""
    await password_reset.request_password_reset(db, settings, body.email, client_ip)


@router.post(
    "/auth/password-reset/confirm",
    status_code=204,
    responses=describe_errors(*COMMON_ERRORS, errors.InvalidResetCodeError),
)
async def confirm_password_reset(
    body: schemas.PasswordResetConfirmation, db: Database, settings: Settings, client_ip: ClientIp
) -> None:
    """Sets the password and ends every session of the account."""
    await password_reset.confirm_password_reset(db, settings, body, client_ip)


@router.post(
    "/account/delete",
    status_code=204,
    responses=describe_errors(
        *COMMON_ERRORS, errors.InvalidSessionError, errors.WrongPasswordError
    ),
)
async def delete_account(
    body: schemas.AccountDeletionRequest,
    identity: BearerIdentity,
    db: Database,
    settings: Settings,
    client_ip: ClientIp,
) -> None:
    """Erases the account and its records, and releases its receipts."""
    await service.delete_account(db, settings, identity.account, body.password, client_ip)
