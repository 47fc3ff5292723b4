from typing import Annotated

from pydantic import Field

from app.schemas import NoNul, RequestSchema, ResponseSchema, Timestamp


class ReceiptRequest(RequestSchema):
    receipt: Annotated[str, Field(min_length=1, max_length=100_000), NoNul]


class Entitlement(ResponseSchema):
    sync_add_on: bool
    checked_at: Timestamp
