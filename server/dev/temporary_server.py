"""A throwaway server and database for the TypeScript suites: `python -m dev.temporary_server`.

Prints the base URL once healthy. Each line on stdin delivers the outbox and prints the mails as one
line of JSON. The end of stdin stops the server and drops the database, so nothing is left behind
when the parent process dies.
"""

import asyncio
import json
import sys

from app.database import open_database
from app.mail.service import deliver_due_messages
from app.settings import DatabaseSettings
from dev.databases import create_temporary_database
from dev.processes import run_server
from dev.recording_mailer import RecordingMailer


async def collect_mail(database_url: str) -> list[dict[str, str]]:
    mailer = RecordingMailer()
    settings = DatabaseSettings(database_url=database_url)
    async with open_database(settings) as session_factory, session_factory() as db:
        await deliver_due_messages(db, mailer)
    return mailer.mails


def main() -> None:
    with create_temporary_database() as database_url, run_server(database_url) as server:
        print(server.base_url, flush=True)
        for _ in sys.stdin:
            print(json.dumps(asyncio.run(collect_mail(database_url))), flush=True)


if __name__ == "__main__":
    main()
