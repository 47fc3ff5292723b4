"""Creates, migrates and seeds the development database: `python -m dev.prepare_database`."""

import asyncio
import sys

import psycopg

from dev.databases import create_database_if_missing, migrate_database
from dev.demo_account import DEMO_EMAIL, DEMO_PASSWORD, create_demo_account_if_missing
from dev.settings import DevSettings

if __name__ == "__main__":
    settings = DevSettings()
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
    migrate_database(settings.database_url)
    asyncio.run(create_demo_account_if_missing(settings))
    print(f"Demo account: {DEMO_EMAIL}, password {DEMO_PASSWORD}")
