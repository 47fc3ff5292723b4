"""The envelopes of the sync protocol: changes, the request and the page."""

from typing import Annotated, Literal, Self

from pydantic import Discriminator, Field, Tag, model_validator
from pydantic_core import PydanticCustomError
from typing_extensions import TypeAliasType

from app.schemas import MAX_SAFE_INTEGER, RequestSchema, ResponseSchema, Timestamp
from app.sync import record_data

MAX_BATCH_CHANGES = 500
MAX_PAGE_RECORDS = 500

# Ids stay text, so that the app gets back exactly the id that it sent.
UuidText = Annotated[str, Field(pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$")]
Cursor = Annotated[
    int, Field(ge=0, le=MAX_SAFE_INTEGER, description="An account revision; 0 is the start.")
]
PageLimit = Annotated[
    int,
    Field(
        ge=1,
        le=MAX_PAGE_RECORDS,
        description="The most records after the cursor that the page may hold.",
    ),
]


class BaseChange(RequestSchema):
    updated_at: Timestamp
    deleted: bool


class EntryChange(BaseChange):
    kind: Literal["entry"]
    id: UuidText
    data: record_data.EntryData


class FavoriteChange(BaseChange):
    kind: Literal["favorite"]
    id: record_data.FoodId
    data: record_data.FavoriteData


class PresetChange(BaseChange):
    kind: Literal["preset"]
    id: UuidText
    data: record_data.PresetData


class CustomFoodChange(BaseChange):
    kind: Literal["customFood"]
    id: UuidText
    data: record_data.CustomFoodData


class GoalChange(BaseChange):
    kind: Literal["goal"]
    id: Annotated[str, Field(max_length=20, description="`<effectiveDate>:<scope>`")]
    data: record_data.GoalData

    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.id != f"{self.data.effective_date}:{self.data.scope}":
            raise PydanticCustomError("goal_id", "A goal's id should be <effectiveDate>:<scope>")
        return self


class UnitsSettingChange(BaseChange):
    kind: Literal["setting"]
    id: Literal["units"]
    data: record_data.UnitsSettingData


class HeadlineSettingChange(BaseChange):
    kind: Literal["setting"]
    id: Literal["headline"]
    data: record_data.HeadlineSettingData


def get_change_tag(change: object) -> str | None:
    """Select a change's schema by `kind`, and a setting's also by `id`."""
    fields = vars(change) if isinstance(change, BaseChange) else change
    if not isinstance(fields, dict):
        return None
    kind = fields.get("kind")
    return f"setting:{fields.get('id')}" if kind == "setting" else str(kind)


Change = TypeAliasType(
    "Change",
    Annotated[
        Annotated[EntryChange, Tag("entry")]
        | Annotated[FavoriteChange, Tag("favorite")]
        | Annotated[PresetChange, Tag("preset")]
        | Annotated[CustomFoodChange, Tag("customFood")]
        | Annotated[GoalChange, Tag("goal")]
        | Annotated[UnitsSettingChange, Tag("setting:units")]
        | Annotated[HeadlineSettingChange, Tag("setting:headline")],
        Discriminator(
            get_change_tag,
            custom_error_type="change_kind",
            custom_error_message="A change should have a known kind, and a setting a known id",
        ),
    ],
)


class SyncRequest(RequestSchema):
    cursor: Cursor
    changes: Annotated[list[Change], Field(max_length=MAX_BATCH_CHANGES)]
    limit: PageLimit | None = None


class SyncPage(ResponseSchema):
    """Records after the request's cursor in revision order, then winners over pushed changes."""

    changes: list[Change]
    cursor: Cursor
    has_more: bool
    synced_at: Timestamp
