"""Password reset by a mailed, single-use code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import Account, AuthSession, ResetCode
from app.auth.passwords import hash_password
from app.auth.schemas import PasswordResetConfirmation
from app.digests import compute_digest
from app.errors import InvalidResetCodeError
from app.live.notifications import notify_account
from app.mail.models import OutboxMessage
from app.rate_limits.service import clear_email_attempts, count_attempt
from app.settings import ApiSettings

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MINUTES = 30
MAX_CODE_ATTEMPTS = 5

MAIL_SUBJECT = "Your Crumbtrail password reset code"
MAIL_BODY = """\
Your Crumbtrail password reset code is:

{code}

Enter it in the app or on the web page where you asked for it.
It works once and expires in {minutes} minutes.

If you did not ask for a code, you can ignore this message.
Your password has not changed.
"""


async def request_password_reset(
    db: AsyncSession, settings: ApiSettings, email: str, client_ip: str
) -> None:
    """Queue a mail with a code that replaces any earlier one; do nothing for an unknown email."""
    await count_attempt(db, settings, "request_reset", email, client_ip)
    account = await lock_account_by_email(db, email)
    if account is None:
        return

    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    expires_at = func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    await db.execute(delete(ResetCode).where(ResetCode.account_id == account.id))
    db.add(
        ResetCode(
            account_id=account.id,
            code_hash=hash_code(settings, account, code),
            attempt_count=0,
            expires_at=expires_at,
        )
    )
    db.add(
        OutboxMessage(
            account_id=account.id,
            recipient=email,
            subject=MAIL_SUBJECT,
            body=MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES),
            expires_at=expires_at,
        )
    )
    await db.commit()


async def confirm_password_reset(
    db: AsyncSession, settings: ApiSettings, request: PasswordResetConfirmation, client_ip: str
) -> None:
    """Set the new password and end every session of the account."""
    await count_attempt(db, settings, "confirm_reset", request.email, client_ip)
    # Hashing first keeps bcrypt outside the row lock and makes every refusal equally slow.
    password_hash = await hash_password(request.password, settings.bcrypt_rounds)
    account = await lock_account_by_email(db, request.email)
    if account is None:
        raise InvalidResetCodeError
    await consume_code(db, settings, account, request.code)

    account.password_hash = password_hash
    await db.execute(delete(AuthSession).where(AuthSession.account_id == account.id))
    await clear_email_attempts(db, settings, "login", account.email)
    await notify_account(db, account.id)
    await db.commit()


async def consume_code(
    db: AsyncSession, settings: ApiSettings, account: Account, code: str
) -> None:
    reset_code = await db.scalar(
        select(ResetCode)
        .where(
            ResetCode.account_id == account.id,
            ResetCode.expires_at > func.now(),
            ResetCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .with_for_update()
    )
    if reset_code is None:
        raise InvalidResetCodeError
    if not hmac.compare_digest(reset_code.code_hash, hash_code(settings, account, code)):
        reset_code.attempt_count += 1
        await db.commit()
        raise InvalidResetCodeError
    await db.delete(reset_code)


async def lock_account_by_email(db: AsyncSession, email: str) -> Account | None:
    return await db.scalar(
        select(Account).where(Account.email == email).with_for_update(key_share=True)
    )


def hash_code(settings: ApiSettings, account: Account, code: str) -> str:
    return compute_digest(settings, "reset_code", str(account.id), code)
