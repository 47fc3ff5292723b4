"""The development login. It has the add-on and a diary."""

from datetime import datetime

from app.auth.models import Account
from app.auth.passwords import hash_password
from app.auth.service import find_account
from app.database import open_database
from app.settings import ApiSettings
from app.sync.repository import CHANGES_ADAPTER
from app.sync.service import push_changes
from dev.demo_diary import build_demo_diary

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "crumbtrail-demo"


async def create_demo_account_if_missing(settings: ApiSettings) -> None:
    async with open_database(settings) as session_factory, session_factory() as db:
        if await find_account(db, DEMO_EMAIL) is not None:
            return
        password_hash = await hash_password(DEMO_PASSWORD, settings.bcrypt_rounds)
        account = Account(email=DEMO_EMAIL, password_hash=password_hash, has_sync_add_on=True)
        db.add(account)
        await db.flush()
        diary = build_demo_diary(last_day=datetime.now().astimezone().date())
        await push_changes(db, account, CHANGES_ADAPTER.validate_python(diary))
        await db.commit()
