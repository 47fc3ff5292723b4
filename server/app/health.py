from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import Database
from app.errors import describe_errors
from app.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(db: Database) -> Health:
    """Answers 200 when the database answers."""
    await db.execute(select(1))
    return Health(status="ok")
