from typing import Annotated

from fastapi import Depends, Request

from app.auth.models import Account
from app.auth.sessions import Identity, authenticate_token
from app.dependencies import Database, Settings
from app.entitlements.service import require_sync_add_on
from app.errors import InvalidSessionError
from app.web.cookies import read_cookie


async def find_cookie_identity(
    request: Request, db: Database, settings: Settings
) -> Identity | None:
    try:
        return await authenticate_token(db, settings, read_cookie(request, "session") or "")
    except InvalidSessionError:
        return None


CookieIdentity = Annotated[Identity | None, Depends(find_cookie_identity)]


async def get_diary_account(request: Request, identity: CookieIdentity) -> Account:
    if identity is None:
        raise InvalidSessionError
    # Error pages also show who is signed in and offer Sign out.
    request.state.account_email = identity.account.email
    require_sync_add_on(identity.account)
    return identity.account


DiaryAccount = Annotated[Account, Depends(get_diary_account)]
