"""Sessions: rows in the database, each named by a signed JWT."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import Account, AuthSession
from app.errors import InvalidSessionError
from app.live.notifications import notify_account, notify_all_accounts
from app.settings import ApiSettings

SESSION_IDLE_TIMEOUT = timedelta(days=180)
# A session's expiry is extended at most this often, so most requests write nothing.
RENEWAL_INTERVAL = timedelta(hours=1)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Identity:
    session_id: UUID
    account: Account


def add_session(db: AsyncSession, settings: ApiSettings, account_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    session_id = uuid4()
    db.add(
        AuthSession(
            id=session_id, account_id=account_id, expires_at=func.now() + SESSION_IDLE_TIMEOUT
        )
    )
    return jwt.encode(
        {"sid": str(session_id)}, settings.secret_key.get_secret_value(), JWT_ALGORITHM
    )


async def authenticate_token(db: AsyncSession, settings: ApiSettings, token: str) -> Identity:
    session_id = decode_session_id(settings, token)
    is_renewal_due = AuthSession.expires_at < func.now() + (SESSION_IDLE_TIMEOUT - RENEWAL_INTERVAL)
    result = await db.execute(
        select(Account, is_renewal_due)
        .join(AuthSession)
        .where(AuthSession.id == session_id, AuthSession.expires_at > func.now())
    )
    row = result.one_or_none()
    if row is None:
        raise InvalidSessionError
    account, should_renew = row
    if should_renew:
        await db.execute(
            update(AuthSession)
            .where(AuthSession.id == session_id)
            .values(expires_at=func.now() + SESSION_IDLE_TIMEOUT)
        )
        await db.commit()
    return Identity(session_id, account)


def decode_session_id(settings: ApiSettings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return UUID(claims["sid"])


async def end_session(db: AsyncSession, identity: Identity) -> None:
    await db.execute(delete(AuthSession).where(AuthSession.id == identity.session_id))
    await notify_account(db, identity.account.id)
    await db.commit()


async def end_all_sessions(db: AsyncSession) -> None:
    await db.execute(delete(AuthSession))
    await notify_all_accounts(db)
    await db.commit()
