from typing import Annotated

from fastapi import Depends, Request

from app.auth.dependencies import BearerIdentity
from app.auth.models import Account
from app.entitlements.service import require_sync_add_on
from app.entitlements.verifier import ReceiptVerifier


async def get_receipt_verifier(request: Request) -> ReceiptVerifier:
    verifier: ReceiptVerifier = request.app.state.receipt_verifier
    return verifier


async def get_entitled_account(identity: BearerIdentity) -> Account:
    require_sync_add_on(identity.account)
    return identity.account


Verifier = Annotated[ReceiptVerifier, Depends(get_receipt_verifier)]
EntitledAccount = Annotated[Account, Depends(get_entitled_account)]
