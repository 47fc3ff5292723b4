from fastapi import APIRouter

from app import errors
from app.auth.dependencies import BearerIdentity
from app.dependencies import Database
from app.entitlements import service
from app.entitlements.dependencies import Verifier
from app.entitlements.schemas import Entitlement, ReceiptRequest
from app.errors import describe_errors
from app.schemas import get_current_timestamp

router = APIRouter(tags=["entitlement"])


@router.get("/entitlement", responses=describe_errors(errors.InvalidSessionError))
async def get_entitlement(identity: BearerIdentity) -> Entitlement:
    return Entitlement(
        sync_add_on=identity.account.has_sync_add_on, checked_at=get_current_timestamp()
    )


@router.post(
    "/entitlement",
    responses=describe_errors(
        *errors.BODY_ERRORS,
        errors.InvalidSessionError,
        errors.ReceiptRefusedError,
        errors.ReceiptTakenError,
    ),
)
async def redeem_receipt(
    body: ReceiptRequest, identity: BearerIdentity, db: Database, verifier: Verifier
) -> Entitlement:
    """Verifies a store receipt and grants the add-on to the account."""
    await service.redeem_receipt(db, verifier, identity.account.id, body.receipt)
    return Entitlement(sync_add_on=True, checked_at=get_current_timestamp())
