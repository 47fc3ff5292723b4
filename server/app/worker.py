"""The background worker: `python -m app.worker`. Delivers mail and purges expired rows."""

import asyncio
import logging
import signal
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import AuthSession, ResetCode
from app.database import DATABASE_UNAVAILABLE_ERRORS, SessionFactory, open_database
from app.mail.mailer import Mailer, SmtpMailer
from app.mail.models import OutboxMessage
from app.mail.service import deliver_due_messages
from app.rate_limits.models import RateLimitCounter
from app.settings import DatabaseSettings, SmtpSettings

logger = logging.getLogger(__name__)

DELIVERY_INTERVAL_SECONDS = 2
PURGE_INTERVAL_SECONDS = 600

Job = Callable[[AsyncSession], Awaitable[None]]


async def purge_expired_rows(db: AsyncSession) -> None:
    for model in (AuthSession, ResetCode, RateLimitCounter, OutboxMessage):
        await db.execute(delete(model).where(model.expires_at <= func.now()))
        await db.commit()


async def run_job(session_factory: SessionFactory, job: Job) -> None:
    try:
        async with session_factory() as db:
            await job(db)
    except DATABASE_UNAVAILABLE_ERRORS as error:
        logger.warning("Database unavailable: %s", type(error).__name__)


async def run_worker(settings: DatabaseSettings, mailer: Mailer) -> None:
    """Run the jobs until SIGINT or SIGTERM."""
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)

    async with open_database(settings) as session_factory:
        scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        for job, interval_seconds in (
            (partial(deliver_due_messages, mailer=mailer), DELIVERY_INTERVAL_SECONDS),
            (purge_expired_rows, PURGE_INTERVAL_SECONDS),
        ):
            scheduler.add_job(
                run_job,
                "interval",
                args=(session_factory, job),
                seconds=interval_seconds,
                next_run_time=datetime.now(UTC),
            )
        scheduler.start()
        await stop_requested.wait()
        scheduler.shutdown()


if __name__ == "__main__":
    asyncio.run(run_worker(DatabaseSettings(), SmtpMailer(SmtpSettings())))
