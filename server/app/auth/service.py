"""Sign-up, login and account deletion."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import Account
from app.auth.passwords import build_dummy_hash, hash_password, verify_password
from app.auth.schemas import LoginRequest, SessionResponse, SignupRequest
from app.auth.sessions import add_session
from app.errors import (
    EmailTakenError,
    InvalidCredentialsError,
    InvalidSessionError,
    WrongPasswordError,
)
from app.live.notifications import notify_account
from app.rate_limits.service import clear_email_attempts, count_attempt
from app.settings import ApiSettings


async def find_account(db: AsyncSession, email: str) -> Account | None:
    return await db.scalar(select(Account).where(Account.email == email))


async def lock_account(db: AsyncSession, account_id: UUID) -> Account:
    """Reload the account and hold its row lock until the transaction ends."""
    account = await db.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if account is None:
        raise InvalidSessionError
    return account


async def sign_up(
    db: AsyncSession, settings: ApiSettings, request: SignupRequest, client_ip: str
) -> SessionResponse:
    await count_attempt(db, settings, "signup", request.email, client_ip)
    password_hash = await hash_password(request.password, settings.bcrypt_rounds)
    account_id = await db.scalar(
        insert(Account)
        .values(email=request.email, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[Account.email])
        .returning(Account.id)
    )
    if account_id is None:
        raise EmailTakenError
    token = add_session(db, settings, account_id)
    await db.commit()
    return SessionResponse(token=token, account_id=account_id)


async def log_in(
    db: AsyncSession, settings: ApiSettings, request: LoginRequest, client_ip: str
) -> SessionResponse:
    account = await find_account(db, request.email)
    # This commits, so no connection is held while bcrypt runs.
    await count_attempt(db, settings, "login", request.email, client_ip)
    password_hash = account.password_hash if account else build_dummy_hash(settings.bcrypt_rounds)
    if not await verify_password(request.password, password_hash):
        raise InvalidCredentialsError

    # A reset that finished during verification must not be followed by a session for the old
    # password, so the hash is compared again under the row lock.
    account_id = await db.scalar(
        select(Account.id)
        .where(Account.email == request.email, Account.password_hash == password_hash)
        .with_for_update(read=True)
    )
    if account_id is None:
        raise InvalidCredentialsError
    await clear_email_attempts(db, settings, "login", request.email)
    token = add_session(db, settings, account_id)
    await db.commit()
    return SessionResponse(token=token, account_id=account_id)


async def delete_account(
    db: AsyncSession, settings: ApiSettings, account: Account, password: str, client_ip: str
) -> None:
    """Erase the account. Foreign keys cascade to its records, sessions, receipts and mail."""
    await count_attempt(db, settings, "delete_account", account.email, client_ip)
    if not await verify_password(password, account.password_hash):
        raise WrongPasswordError
    await db.execute(delete(Account).where(Account.id == account.id))
    await notify_account(db, account.id)
    await db.commit()
