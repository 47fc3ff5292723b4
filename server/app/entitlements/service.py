from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import Account
from app.auth.service import lock_account
from app.entitlements.models import Purchase
from app.entitlements.verifier import ReceiptVerifier
from app.errors import EntitlementRequiredError, ReceiptRefusedError, ReceiptTakenError
from app.live.notifications import notify_account


def require_sync_add_on(account: Account) -> None:
    if not account.has_sync_add_on:
        raise EntitlementRequiredError


async def redeem_receipt(
    db: AsyncSession, verifier: ReceiptVerifier, account_id: UUID, receipt: str
) -> None:
    """Grant the add-on for a valid receipt. Repeating it on the same account is allowed."""
    purchase_id = await verifier.verify_receipt(receipt)
    if purchase_id is None:
        raise ReceiptRefusedError

    await lock_account(db, account_id)
    await db.execute(
        insert(Purchase).values(id=purchase_id, account_id=account_id).on_conflict_do_nothing()
    )
    owner_id = await db.scalar(select(Purchase.account_id).where(Purchase.id == purchase_id))
    if owner_id != account_id:
        raise ReceiptTakenError
    await set_sync_add_on(db, account_id, is_granted=True)


async def set_sync_add_on(db: AsyncSession, account_id: UUID, *, is_granted: bool) -> None:
    await db.execute(
        update(Account).where(Account.id == account_id).values(has_sync_add_on=is_granted)
    )
    await notify_account(db, account_id)
    await db.commit()
