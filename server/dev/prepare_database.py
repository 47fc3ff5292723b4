"""Creates and migrates the development database: `python -m dev.prepare_database`."""

import sys

import psycopg

from dev.databases import create_database_if_missing, migrate_database
from dev.settings import DevSettings

if __name__ == "__main__":
    settings = DevSettings()
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
    migrate_database(settings.database_url)
