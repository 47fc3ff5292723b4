"""Development entry point: `python -m dev.server`. Reads HOST, PORT and DATABASE_URL."""

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.factory import create_app
from dev.sandbox_verifier import SandboxReceiptVerifier
from dev.settings import DevSettings

BROWSER_PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?"


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = create_app(settings, SandboxReceiptVerifier())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGIN_PATTERN,
        allow_methods=["GET", "POST"],
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Retry-After"],
    )
    return app


if __name__ == "__main__":
    dev_settings = DevSettings()
    uvicorn.run(
        create_dev_app(dev_settings),
        host=dev_settings.host,
        port=dev_settings.port,
        log_level=dev_settings.log_level,
    )
