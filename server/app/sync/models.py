from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Record(Base):
    """The winning version of one synced record. A deletion is a row with `deleted` set."""

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "account_id", "revision", unique=True),
        Index(None, "account_id", "entry_date", postgresql_where=text("entry_date IS NOT NULL")),
    )

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    deleted: Mapped[bool]
    revision: Mapped[int] = mapped_column(BigInteger)
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Lets a page be limited by size without reading `data`.
    size_bytes: Mapped[int] = mapped_column(Computed("octet_length(data::text)", persisted=True))
    # YYYY-MM-DD for an entry that is not deleted, otherwise NULL. The casts spell the expression
    # as PostgreSQL prints it, so that Alembic can compare the two.
    entry_date: Mapped[str | None] = mapped_column(
        Computed(
            "CASE WHEN kind = 'entry'::text AND NOT deleted "
            "THEN data ->> 'date'::text ELSE NULL::text END",
            persisted=True,
        )
    )
