"""Builds the FastAPI application. The entry points differ only in the arguments they pass."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from app import health
from app.auth.router import router as auth_router
from app.database import open_database
from app.entitlements.router import router as entitlements_router
from app.entitlements.verifier import ReceiptVerifier
from app.error_handlers import register_error_handlers
from app.live.listener import run_listener
from app.live.router import router as live_router
from app.middleware import BodyLimitMiddleware, SecurityHeadersMiddleware
from app.settings import ApiSettings
from app.sync.router import router as sync_router
from app.web.account_router import router as account_router
from app.web.diary_router import router as diary_router
from app.web.rendering import WEB_DIRECTORY

API_DESCRIPTION = """\
Accounts, entitlement and sync for the Crumbtrail app.

`WS /sync/live` takes the bare token as its first text message. It sends `{"cursor": n}` once
authenticated and again whenever the account's records change. It closes with code 4401 for an
invalid session, 4403 without the add-on and 1013 when the database is unavailable.
"""


def create_app(settings: ApiSettings, receipt_verifier: ReceiptVerifier) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with (
            open_database(settings) as session_factory,
            run_listener(settings.database_url) as listener,
        ):
            yield {
                "session_factory": session_factory,
                "listener": listener,
                "sync_semaphore": asyncio.Semaphore(settings.database_pool_size),
            }

    app = FastAPI(
        title="Crumbtrail sync API",
        version="1.0.0",
        description=API_DESCRIPTION,
        lifespan=lifespan,
        # The committed openapi.json is the reference; FastAPI's doc pages load third-party scripts.
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=get_operation_id,
    )
    app.state.settings = settings
    app.state.receipt_verifier = receipt_verifier

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware, https_only=settings.https_only)
    register_error_handlers(app)

    for router in (
        auth_router,
        entitlements_router,
        sync_router,
        live_router,
        health.router,
        account_router,
        diary_router,
    ):
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=WEB_DIRECTORY / "static"))
    return app


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
