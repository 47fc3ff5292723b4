"""The base class and field types of all request and response schemas."""

import time
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# JavaScript's Number.MAX_SAFE_INTEGER: the app cannot represent larger integers.
MAX_SAFE_INTEGER = 2**53 - 1


class RequestSchema(BaseModel):
    """Accepts camelCase keys only, with no unknown fields and no type coercion."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        serialize_by_alias=True,
        extra="forbid",
        strict=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, serialize_by_alias=True, validate_by_name=True
    )


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError("string_nul", "String should not contain a NUL character")
    return text


# PostgreSQL stores neither NUL nor lone surrogates. Pydantic itself rejects the latter in every
# string that has a length or pattern constraint.
NoNul = AfterValidator(reject_nul)

Timestamp = Annotated[
    int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Milliseconds since the Unix epoch.")
]


def get_current_timestamp() -> int:
    return time.time_ns() // 1_000_000
