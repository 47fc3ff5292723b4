from typing import Protocol


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> str | None:
        """Return the store's stable id of the purchase, or None if `receipt` is not valid."""


class RefusingReceiptVerifier:
    """The production verifier while no store is connected. Operators grant the add-on instead."""

    async def verify_receipt(self, receipt: str) -> str | None:
        return None
