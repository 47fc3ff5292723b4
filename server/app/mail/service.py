"""Delivers the outbox. Delivery is at least once, and several workers may run together."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.mail.mailer import Mailer
from app.mail.models import OutboxMessage

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=5)


async def deliver_due_messages(db: AsyncSession, mailer: Mailer) -> None:
    while message := await lock_next_message(db):
        try:
            await asyncio.to_thread(
                mailer.send_mail, message.recipient, message.subject, message.body
            )
        except Exception as error:
            # Any failure is rescheduled, so that one bad message cannot block the others. The
            # exception text is not logged, because SMTP replies quote the recipient.
            logger.warning("Delivery of message %s failed: %s", message.id, type(error).__name__)
            delay = min(FIRST_RETRY_DELAY * 2**message.attempt_count, MAX_RETRY_DELAY)
            message.attempt_count += 1
            message.next_attempt_at = func.clock_timestamp() + delay
        else:
            await db.delete(message)
        await db.commit()


async def lock_next_message(db: AsyncSession) -> OutboxMessage | None:
    return await db.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= func.now(), OutboxMessage.expires_at > func.now())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
