"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import ipaddress
import math
from datetime import timedelta
from typing import Literal

from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.digests import compute_digest
from app.errors import RateLimitedError
from app.rate_limits.models import RateLimitCounter
from app.settings import ApiSettings

Action = Literal["signup", "login", "request_reset", "confirm_reset", "delete_account"]


async def count_attempt(
    db: AsyncSession, settings: ApiSettings, action: Action, email: str, client_ip: str
) -> None:
    """Count an attempt and raise RateLimitedError when it is over a limit.

    Commits, so the attempt counts even when the rest of the request fails.
    """
    window = timedelta(seconds=settings.rate_limit_window_seconds)
    ip_key = compute_digest(settings, action, "ip", get_client_network(client_ip))
    await increment_counter(db, ip_key, settings.rate_limit_per_ip, window)
    email_key = compute_digest(settings, action, "email", email)
    await increment_counter(db, email_key, settings.rate_limit_per_email, window)


async def clear_email_attempts(
    db: AsyncSession, settings: ApiSettings, action: Action, email: str
) -> None:
    key = compute_digest(settings, action, "email", email)
    await db.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


async def increment_counter(db: AsyncSession, key: str, limit: int, window: timedelta) -> None:
    is_expired = RateLimitCounter.expires_at <= func.now()
    result = await db.execute(
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=func.now() + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, func.now() + window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at, func.now())
    )
    attempt_count, expires_at, now = result.one()
    await db.commit()
    if attempt_count > limit:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))


def get_client_network(client_ip: str) -> str:
    """Group IPv6 addresses by /64, because one subscriber controls a whole such network."""
    try:
        address = ipaddress.IPv6Address(client_ip)
    except ipaddress.AddressValueError:
        return client_ip
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))
