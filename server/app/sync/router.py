import json
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from app import errors
from app.dependencies import Database
from app.entitlements.dependencies import EntitledAccount
from app.errors import describe_errors
from app.schemas import get_current_timestamp
from app.sync import service
from app.sync.admission import acquire_sync_slot
from app.sync.schemas import Cursor, PageLimit, SyncPage, SyncRequest

router = APIRouter(tags=["sync"], dependencies=[Depends(acquire_sync_slot, scope="function")])

COMMON_ERRORS = (
    errors.InvalidSessionError,
    errors.EntitlementRequiredError,
    errors.CursorAheadError,
)


@router.post(
    "/sync",
    response_model=SyncPage,
    responses=describe_errors(*COMMON_ERRORS, *errors.BODY_ERRORS),
)
async def sync_changes(body: SyncRequest, account: EntitledAccount, db: Database) -> Response:
    """Stores the changes that win by `updatedAt`, then returns the page after `cursor`.

    The page includes the changes that were just stored. One invalid change rejects the whole
    batch with 422, whose `location` holds that change's index.
    """
    page = await service.sync_changes(db, account, body.cursor, body.changes, body.limit)
    return build_page_response(page)


@router.get(
    "/sync/export",
    response_model=SyncPage,
    responses=describe_errors(*COMMON_ERRORS, errors.ValidationFailedError),
)
async def export_records(
    account: EntitledAccount,
    db: Database,
    cursor: Annotated[Cursor, Query()] = 0,
    limit: Annotated[PageLimit | None, Query()] = None,
) -> Response:
    """Returns every record, tombstones included, one page at a time."""
    return build_page_response(
        await service.sync_changes(db, account, cursor, changes=[], limit=limit)
    )


def build_page_response(page: service.Page) -> Response:
    """Serialize a SyncPage around changes that are already JSON text."""
    changes = ",".join(change.json for change in page.changes)
    return Response(
        f'{{"changes":[{changes}],"cursor":{page.cursor},'
        f'"hasMore":{json.dumps(page.has_more)},"syncedAt":{get_current_timestamp()}}}',
        media_type="application/json",
    )
