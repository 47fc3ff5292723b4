"""Imports every table, so that `Base.metadata` is complete for Alembic."""

from app.auth.models import Account, AuthSession, ResetCode
from app.database import Base
from app.entitlements.models import Purchase
from app.mail.models import OutboxMessage
from app.rate_limits.models import RateLimitCounter
from app.sync.models import Record

__all__ = [
    "Account",
    "AuthSession",
    "Base",
    "OutboxMessage",
    "Purchase",
    "RateLimitCounter",
    "Record",
    "ResetCode",
]
