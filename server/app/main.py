"""Production entry point: `uvicorn app.main:app`."""

from app.entitlements.verifier import RefusingReceiptVerifier
from app.factory import create_app
from app.settings import ApiSettings

app = create_app(ApiSettings(), RefusingReceiptVerifier())
