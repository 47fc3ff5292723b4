from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.sessions import Identity, authenticate_token
from app.dependencies import Database, Settings
from app.errors import InvalidSessionError

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def authenticate_bearer(
    db: Database,
    settings: Settings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Identity:
    if credentials is None:
        raise InvalidSessionError
    return await authenticate_token(db, settings, credentials.credentials)


BearerIdentity = Annotated[Identity, Depends(authenticate_bearer)]
