import re

SANDBOX_RECEIPT_PATTERN = re.compile(r"sandbox:.{1,200}")


class SandboxReceiptVerifier:
    """Accepts `sandbox:<id>`, the receipt of the app's fake Billing."""

    async def verify_receipt(self, receipt: str) -> str | None:
        return receipt if SANDBOX_RECEIPT_PATTERN.fullmatch(receipt) else None
