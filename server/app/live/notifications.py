"""Tells every API process, on commit, that an account's records, sessions or add-on changed."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "account_changed"
ALL_ACCOUNTS_PAYLOAD = "*"


async def notify_account(db: AsyncSession, account_id: UUID) -> None:
    await db.execute(select(func.pg_notify(CHANNEL, str(account_id))))


async def notify_all_accounts(db: AsyncSession) -> None:
    await db.execute(select(func.pg_notify(CHANNEL, ALL_ACCOUNTS_PAYLOAD)))
