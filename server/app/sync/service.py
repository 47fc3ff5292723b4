"""Applies pushed changes and reads the page that follows a cursor.

Revisions are assigned under the account's row lock, which is held until commit. They therefore
become visible in ascending order, and a reader, which takes no lock, cannot skip one.
"""

from collections import Counter
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import Account
from app.auth.service import lock_account
from app.errors import CursorAheadError
from app.live.notifications import notify_account
from app.sync import repository
from app.sync.repository import RecordKey, StoredChange
from app.sync.schemas import MAX_PAGE_RECORDS, Change


@dataclass(frozen=True)
class Page:
    changes: list[StoredChange]
    cursor: int
    has_more: bool


async def sync_changes(
    db: AsyncSession, account: Account, cursor: int, changes: list[Change], limit: int | None
) -> Page:
    """Store `changes` and return the page after `cursor` and the winners over lost changes."""
    if cursor > account.revision:
        raise CursorAheadError

    lost_keys = await push_changes(db, account, changes) if changes else set()

    page_changes = await repository.list_changes_after(
        db, account.id, cursor, limit or MAX_PAGE_RECORDS
    )
    next_cursor = page_changes[-1].revision if page_changes else cursor
    lost_keys -= {(change.kind, change.id) for change in page_changes}
    winners = await repository.list_changes_by_key(db, account.id, lost_keys)
    await db.commit()
    return Page(page_changes + winners, next_cursor, has_more=next_cursor < account.revision)


async def push_changes(db: AsyncSession, account: Account, changes: list[Change]) -> set[RecordKey]:
    """Write the winning changes, update `account.revision` and return the keys that lost."""
    latest_changes = select_latest_changes(changes)
    await lock_account(db, account.id)
    revisions = await repository.upsert_changes(
        db, account.id, account.revision, list(latest_changes.values())
    )
    if revisions:
        account.revision = max(revisions.values())
        await notify_account(db, account.id)

    # A change that lost to another one in its own batch needs its winner too.
    key_counts = Counter((change.kind, change.id) for change in changes)
    return {key for key, count in key_counts.items() if count > 1 or key not in revisions}


def select_latest_changes(changes: list[Change]) -> dict[RecordKey, Change]:
    """Resolve a key that repeats within a batch: the latest `updated_at`, the first on a tie."""
    latest_changes: dict[RecordKey, Change] = {}
    for change in changes:
        key = (change.kind, change.id)
        if key not in latest_changes or change.updated_at > latest_changes[key].updated_at:
            latest_changes[key] = change
    return latest_changes
