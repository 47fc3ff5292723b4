"""SQL for the records table. Every statement is scoped to one account."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import FromClause, Select, Text, cast, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from app.sync.models import Record
from app.sync.schemas import Change

MAX_PAGE_BYTES = 1_000_000

RecordKey = tuple[str, str]
"""A record's kind and id."""


class StoredChange(NamedTuple):
    kind: str
    id: str
    revision: int
    json: str


CHANGES_ADAPTER = TypeAdapter(list[Change])

# One statement with one JSON parameter writes the whole batch. A change that loses leaves a gap in
# the revisions, which is harmless: cursors rely only on their order.
UPSERT_CHANGES = text("""
    INSERT INTO records (account_id, kind, id, updated_at, deleted, data, revision)
    SELECT :account_id, kind, id, updated_at, deleted, data, :base_revision + position
    FROM ROWS FROM (
        jsonb_to_recordset(CAST(:changes AS jsonb))
        AS (kind text, id text, "updatedAt" bigint, deleted boolean, data jsonb)
    ) WITH ORDINALITY AS change (kind, id, updated_at, deleted, data, position)
    ON CONFLICT (account_id, kind, id) DO UPDATE
    SET updated_at = excluded.updated_at,
        deleted = excluded.deleted,
        data = excluded.data,
        revision = excluded.revision
    WHERE excluded.updated_at > records.updated_at
    RETURNING kind, id, revision
""")


async def upsert_changes(
    db: AsyncSession, account_id: UUID, base_revision: int, changes: list[Change]
) -> dict[RecordKey, int]:
    """Store each change that is newer than its record, and return the new revisions by key.

    `changes` must have distinct keys, and the caller must hold the account's row lock.
    """
    result = await db.execute(
        UPSERT_CHANGES,
        {
            "account_id": account_id,
            "base_revision": base_revision,
            "changes": CHANGES_ADAPTER.dump_json(changes).decode(),
        },
    )
    return {(kind, record_id): revision for kind, record_id, revision in result.all()}


async def list_changes_after(
    db: AsyncSession, account_id: UUID, cursor: int, limit: int
) -> list[StoredChange]:
    """Return one page in revision order. The record that crosses `MAX_PAGE_BYTES` is its last."""
    running_bytes = func.sum(Record.size_bytes).over(order_by=Record.revision, rows=(None, 0))
    candidates = (
        select(Record, (running_bytes - Record.size_bytes).label("preceding_bytes"))
        .where(Record.account_id == account_id, Record.revision > cursor)
        .order_by(Record.revision)
        .limit(limit)
        .subquery()
    )
    result = await db.execute(
        select_changes(candidates)
        .where(candidates.c.preceding_bytes < MAX_PAGE_BYTES)
        .order_by(candidates.c.revision)
    )
    return [StoredChange(*row) for row in result.all()]


async def list_changes_by_key(
    db: AsyncSession, account_id: UUID, keys: Collection[RecordKey]
) -> list[StoredChange]:
    changes = []
    for kind in sorted({kind for kind, _ in keys}):
        ids = [record_id for key_kind, record_id in keys if key_kind == kind]
        result = await db.execute(
            select_changes(Record.__table__).where(
                Record.account_id == account_id, Record.kind == kind, Record.id.in_(ids)
            )
        )
        changes += [StoredChange(*row) for row in result.all()]
    return changes


def select_changes(records: FromClause) -> Select[str, str, int, str]:
    """Select the fields of StoredChange.

    Records were validated on upload, so PostgreSQL serializes them and Python never parses them.
    """
    change_json = func.json_build_object(
        *("kind", records.c.kind),
        *("id", records.c.id),
        *("updatedAt", records.c.updated_at),
        *("deleted", records.c.deleted),
        *("data", records.c.data),
    )
    return select(records.c.kind, records.c.id, records.c.revision, cast(change_json, Text))
